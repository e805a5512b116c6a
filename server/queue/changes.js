import { carriedOverSince } from '../../rules/appointment-status.js';
import { dateIn } from '../../rules/calendar.js';
import { audit } from '../access/audit.js';
import { doctorOf } from './day.js';
import { updateTurns } from './turns.js';

function isOfToday({ date, startsAt, timezone }) {
  const today = dateIn(timezone, Date.now());
  return date === today || (date < today && startsAt > carriedOverSince(Date.now()));
}

// Each of today's queues that these changes touch, once, with the guardians concerned.
function queuesOf(changes) {
  const versions = changes.flatMap(({ before, appointment }) => [
    before ?? appointment,
    appointment,
  ]);
  const queues = new Map();
  for (const row of versions.filter(isOfToday)) {
    const key = `${row.doctorId} ${row.clinicId}`;
    const guardianIds = new Set([...(queues.get(key)?.guardianIds ?? []), ...row.guardianIds]);
    queues.set(key, { doctor: doctorOf(row), guardianIds: [...guardianIds] });
  }
  return queues.values();
}

// Every change to an appointment passes through here. `action` reads like "booked" or "cancelled";
// `actor` is null when the clock made the change. `appointment` is a row of `selectAppointments`,
// and so is `before`, which a step or a move gives too. The caller holds the lock of each one's doctor.
// Changes that were made together are all announced before any turn is worked out.
export async function recordChange(trx, ...changes) {
  for (const change of changes) {
    const { id, childId } = change.appointment;
    await audit(trx, change.actor, `appointment.${change.action}`, { childId, subjectId: id });
    await trx.publish('appointment.changed', change);
  }
  // A new booking takes nobody's turn.
  const movesTurns = changes.some(({ action }) => action !== 'booked');
  const days = [];
  for (const { doctor, guardianIds } of queuesOf(changes)) {
    if (movesTurns) days.push(await updateTurns(trx, doctor));
    await trx.publish('queue.changed', { doctor, guardianIds });
  }
  if (movesTurns) await trx.publish('queue.settled', { changes, days });
}
