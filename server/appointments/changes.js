import { audit } from '../access/audit.js';

// Every change to an appointment passes through here. `action` reads like "booked" or "cancelled";
// `actor` is null when the clock made the change. `appointment` is a row of `selectAppointments`,
// and so is `before`, which a move gives too.
export async function recordChange(trx, change) {
  const { actor, action, appointment } = change;
  const { id, childId } = appointment;
  await audit(trx, actor, `appointment.${action}`, { childId, subjectId: id });
  await trx.publish('appointment.changed', change);
}
