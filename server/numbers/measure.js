// Keeps the two facts that cannot be worked out afterwards: what a family was told at check-in, and
// how long a question had waited when it was answered.
import { sql } from 'kysely';
import { waitsOf } from '../../rules/waits.js';

// A family that checks in again after a no-show is measured by its new forecast.
async function storeForecast(trx, { id }, days) {
  const now = Date.now();
  // A visit just after midnight can be checked in before its day has begun.
  const day = days.find(({ appointments }) => appointments.some(row => row.id === id));
  const { earliestAt = null, latestAt = null } = (day && waitsOf(day, now).get(id).forecast) ?? {};
  const columns = { checkedInAt: new Date(now), earliestAt, latestAt };
  await trx
    .insertInto('checkInForecasts')
    .values({ appointmentId: id, ...columns })
    .onConflict(conflict => conflict.column('appointmentId').doUpdateSet(columns))
    .execute();
}

// A sibling who was checked in ahead joins the queue later with no actor. That is no new check-in.
const isCheckIn = ({ action, actor, appointment }) =>
  action === 'checked_in_ahead' ||
  (action === 'checked_in' && Boolean(actor)) ||
  (action === 'walked_in' && appointment.status === 'checked_in');

const undoesCheckIn = ({ action, before }) =>
  action === 'check_in_undone' ||
  (action === 'rescheduled' && (before.status !== 'booked' || Boolean(before.joinsAt)));

// `days` are the doctors' days of today as these changes have left them.
export async function keepForecasts(_context, trx, { changes, days }) {
  for (const { appointment } of changes.filter(isCheckIn)) {
    await storeForecast(trx, appointment, days);
  }
  for (const { appointment } of changes.filter(undoesCheckIn)) {
    await trx.deleteFrom('checkInForecasts').where('appointmentId', '=', appointment.id).execute();
  }
}

// `thread` is as it was before the message. If the same question still waits, this was no answer.
export async function keepReplyTime(_context, trx, { actor, thread, message }) {
  if (actor.role === 'guardian' || !thread.waitingSince || thread.isDone) return;
  const doctorId = actor.role === 'doctor' ? actor.id : null;
  await sql`
    insert into reply_times (conversation_id, asked_at, replied_at, clinic_id, doctor_id)
    select id, ${thread.waitingSince}, ${message.sentAt}, ${actor.clinicId}, ${doctorId}
    from conversations
    where id = ${thread.id} and waiting_since is distinct from ${thread.waitingSince}
    on conflict do nothing`.execute(trx);
}
