import { book } from './booking.js';
import { act } from './queue.js';

// Changes that must succeed. Each gives the visit.

export const booked = (family, doctor, startsAt) =>
  book(family.ok, doctor, startsAt, { childId: family.child.id });

export const move = (person, appointment, startsAt) =>
  person.ok.post(`/appointments/${appointment.id}/reschedule`, { startsAt });

export const cancel = (person, appointment) => act(person, 'cancel', appointment);
