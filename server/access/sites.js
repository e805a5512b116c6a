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
