import { carriedOverSince } from '../../rules/appointment-status.js';
import { dateIn } from '../../rules/calendar.js';
import { audit } from '../access/audit.js';
import { doctorOf } from './day.js';
import { updateTurns } from './turns.js';

function isOfToday({ date, startsAt, timezone }) {
  const today = dateIn(timezone, Date.now());
  return date === today || (date < today && startsAt > carriedOverSince(Date.now()));
}

// Every change to an appointment passes through here. `action` reads like "booked" or "cancelled";
// `actor` is null when the clock made the change. `appointment` is a row of `selectAppointments`,
// and so is `before`, which a move gives too. The caller holds the lock of each one's doctor.
// Changes that were made together are all announced before any turn is worked out.
export async function recordChange(trx, ...changes) {
  for (const change of changes) {
    const { id, childId } = change.appointment;
    await audit(trx, change.actor, `appointment.${change.action}`, { childId, subjectId: id });
    await trx.publish('appointment.changed', change);
  }
  for (const { action, appointment, before } of changes) {
    const versions = before ? [before, appointment] : [appointment];
    for (const doctor of versions.filter(isOfToday).map(doctorOf)) {
      // A new booking takes nobody's turn.
      if (action !== 'booked') await updateTurns(trx, doctor);
      await trx.publish('queue.changed', { doctor, guardianIds: appointment.guardianIds });
    }
  }
}
