import { MINUTE } from '../../rules/calendar.js';
import { refreshTurnNotices } from '../notifications/queue-jobs.js';
import { updateDueTurns } from '../queue/turns.js';

export const TODAY = '2027-03-01';

// A Monday, 10:00 in New York.
export const MID_MORNING = '2027-03-01T15:00:00Z';

export const minutesFromNow = minutes => new Date(Date.now() + minutes * MINUTE);

export const act = (person, action, appointment) =>
  person.ok.post(`/appointments/${appointment.id}/${action}`);

// Does now what the timed jobs do within seconds of the clock moving.
export async function runTurnJobs(context) {
  await updateDueTurns(context);
  await refreshTurnNotices(context);
}

// A family whose `visit` is booked this many minutes from now.
export async function bookedFamily(practice, doctor, minutes, { name, ...columns } = {}) {
  const family = await practice.addFamily({ child: name && { fullName: name } });
  const { child } = family;
  const startsAt = minutesFromNow(minutes);
  return {
    ...family,
    appointment: await practice.addAppointment({ child, doctor, startsAt, ...columns }),
  };
}

// A family with a child for each of `visits`, given as `[name, doctor, minutes from now]`.
export async function familyOnTrip(practice, visits, columns) {
  const family = await practice.addGuardian(columns);
  const now = Date.now();
  const appointments = [];
  for (const [fullName, doctor, minutes] of visits) {
    const child = await practice.addChild(family, { fullName });
    const startsAt = now - (now % MINUTE) + minutes * MINUTE;
    appointments.push({ ...(await practice.addAppointment({ child, doctor, startsAt })), child });
  }
  return { ...family, appointments };
}

export const actTogether = (person, action, [first, ...others], fields) =>
  person.post(`/appointments/${first.id}/${action}`, {
    alongWith: others.map(({ id }) => id),
    ...fields,
  });

// A family for each name, in slots that follow one another, checked in by the desk in that order.
export async function queuedFamilies(practice, { doctor, desk }, names) {
  const families = [];
  for (const name of names) {
    const family = await bookedFamily(practice, doctor, 15 * families.length + 1, { name });
    await act(desk, 'check-in', family.appointment);
    families.push(family);
  }
  return families;
}

// Completed consults of these lengths, on the days before today.
export async function addTimedConsults(practice, doctor, lengths) {
  const { child } = await practice.addFamily();
  for (const [index, consultMinutes] of lengths.entries()) {
    const startsAt = minutesFromNow(-24 * 60 - 60 * index);
    const timed = { status: 'completed', calledAt: startsAt, consultMinutes };
    await practice.addAppointment({ child, doctor, startsAt, ...timed });
  }
}

export const noticeKindsOf = async person =>
  (await person.ok.get('/notices')).items.map(notice => notice.kind).sort();

export async function namesInQueue(person, doctor) {
  const { entries } = await person.ok.get(`/doctors/${doctor.id}/queue`);
  return entries.map(entry => entry.appointment.child.fullName);
}
