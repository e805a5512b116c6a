// Who runs a clinic's appointment book.
import { forbidden } from '../http/refusal.js';

export function checkRunsClinic(actor, clinic) {
  if (actor.role === 'admin' || (actor.role === 'staff' && actor.clinicId === clinic.id)) {
    return clinic;
  }
  throw forbidden();
}

// The desk can use a slot that is held, or one that is kept for the other purpose.
export const usesAnySlot = actor => actor.role === 'staff';

// The limit of upcoming visits is for families.
export const mayBookOverLimit = actor => actor.role === 'staff';

// A desk sees the part of a doctor's queue that is at its clinic.
export function queueAtDesk(queue, clinicId) {
  const isHere = appointment => appointment.clinic.id === clinicId;
  return {
    ...queue,
    entries: queue.entries.filter(entry => isHere(entry.appointment)),
    expected: queue.expected.filter(isHere),
    noShows: queue.noShows.filter(isHere),
  };
}
