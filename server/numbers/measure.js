// Keeps the two facts that cannot be worked out afterwards: what a family was told at check-in, and
// how long a question had waited when it was answered.
import { sql } from 'kysely';
import { waitsOf } from '../../rules/waits.js';
import { loadDay } from '../queue/day.js';

// A family that checks in again, after an undo or a no-show, is measured by its new forecast.
export async function keepForecast(_context, trx, { action, appointment }) {
  if (action !== 'checked_in') return;
  const { id, doctorId, timezone } = appointment;
  const day = await loadDay(trx, { id: doctorId, timezone });
  const { earliestAt = null, latestAt = null } = waitsOf(day, Date.now()).get(id)?.forecast ?? {};
  await trx
    .insertInto('checkInForecasts')
    .values({ appointmentId: id, earliestAt, latestAt })
    .onConflict(conflict => conflict.column('appointmentId').doUpdateSet({ earliestAt, latestAt }))
    .execute();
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
