// Changes to a visit that leave its time as it is.
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { NOT_YET_SEEN } from '../../rules/appointment-status.js';
import { hasBookedTime } from '../../rules/queue.js';
import { msg } from '../../rules/text.js';
import { findAppointment, requireAppointment } from '../appointments/view.js';
import { Refusal } from '../http/refusal.js';
import { recordChange } from '../queue/changes.js';
import { withTripLocked } from '../queue/trip-steps.js';
import { attachPhotos } from './photos.js';

// Earlier times are offered in the order of this timestamp. It is the present time, or just after
// the last family's if that is later, so that a new request always goes to the end of the list.
const nextTurn = doctorId => sql`(
  select greatest(${new Date(Date.now())}, max(wants_earlier_since) + interval '1 millisecond')
  from appointments
  where doctor_id = ${doctorId} and wants_earlier_since is not null and status = 'booked')`;

function columnsFor(before, { reason, photoKeys, wantsEarlier }) {
  const columns = {};
  if (reason !== undefined && reason !== before.reason) columns.reason = reason;
  if (photoKeys && !isDeepStrictEqual(photoKeys, before.photoKeys)) columns.photoKeys = photoKeys;
  if (Object.keys(columns).length > 0 && !NOT_YET_SEEN.includes(before.status)) {
    throw new Refusal(
      'wrong_status',
      msg('You can change the reason only until the visit starts. Please send a message instead.'),
    );
  }
  if (wantsEarlier !== undefined && wantsEarlier !== Boolean(before.wantsEarlierSince)) {
    if (wantsEarlier && (before.status !== 'booked' || !hasBookedTime(before))) {
      throw new Refusal(
        'wrong_status',
        msg('Only a visit that is still booked can get an earlier time.'),
      );
    }
    columns.wantsEarlierSince = wantsEarlier ? nextTurn(before.doctorId) : null;
  }
  return columns;
}

// The caller holds the doctor's lock. Asking again for an earlier time keeps the family's turn.
export async function applyEdit(trx, actor, before, changes) {
  const columns = columnsFor(before, changes);
  if (Object.keys(columns).length === 0) return before;
  if (columns.photoKeys) await attachPhotos(trx, actor, columns.photoKeys, before.photoKeys);
  await trx.updateTable('appointments').set(columns).where('id', '=', before.id).execute();
  const appointment = await findAppointment(trx, before.id);
  await recordChange(trx, { actor, action: 'edited', appointment, before });
  return appointment;
}

export function editAppointment(context, actor, id, changes) {
  const read = async db => [await requireAppointment(db, actor, id)];
  return withTripLocked(context, read, (trx, [before]) => applyEdit(trx, actor, before, changes));
}
