// A booking ends a follow-up. If that visit does not take place, the follow-up is open again.
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { endsFollowUp } from '../../rules/follow-ups.js';
import { lockChild } from '../children/children.js';
import { batchedOn } from '../database/batching.js';
import { anyId } from '../database/planner-hints.js';
import { announceFollowUpsOf } from './announce.js';

const followUpsOf = batchedOn(async (trx, childIds) => {
  const { rows } = await sql`
    select * from follow_ups where child_id = ${anyId(childIds)} order by due_on`.execute(trx);
  return new Map(childIds.map(id => [id, rows.filter(row => row.childId === id)]));
});

const setVisit = (trx, { id }, appointmentId) =>
  trx
    .updateTable('followUps')
    .set({ appointmentId, isAnnounced: false })
    .where('id', '=', id)
    .execute();

export async function matchFollowUpToVisit(_context, trx, { action, appointment }) {
  if (!['booked', 'rescheduled', 'cancelled'].includes(action)) return;
  const followUps = await followUpsOf(trx, appointment.childId);
  const isMet = followUp => action !== 'cancelled' && endsFollowUp(appointment, followUp);
  const before = followUps.find(followUp => followUp.appointmentId === appointment.id);
  if (before && isMet(before)) return;

  const met = followUps.find(followUp => !followUp.appointmentId && isMet(followUp));
  if (met) {
    await setVisit(trx, met, appointment.id);
    await trx.publish('follow_up.ended', { followUp: met });
  }
  if (before) {
    await lockChild(trx, before.childId);
    await setVisit(trx, before, null);
    await trx.publish('follow_up.opened', { followUp: before });
    await announceFollowUpsOf(trx, before.childId);
  }
}

// This waits a day, because until then a no-show or a Complete can be taken back.
export async function settlePastVisits(db) {
  const pastVisitIs = status => sql`appointment_id is not null and (
    select status = ${status} and starts_at < ${new Date(Date.now() - DAY)}
    from appointments where id = appointment_id)`;
  await db.deleteFrom('followUps').where(pastVisitIs('completed')).execute();
  await db
    .updateTable('followUps')
    .set({ appointmentId: null })
    .where(pastVisitIs('no_show'))
    .execute();
}
