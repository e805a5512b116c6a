import { sql } from 'kysely';
import { batchedOn, byId } from '../database/batching.js';
import { toUser } from '../realtime/audiences.js';
import { sendFrame } from './frames.js';
import { dropNoticeOf, refreshNotices, storeNotice } from './notices.js';
import { skipNeedlessReminder, withdrawReminder } from './reminders.js';
import { selectAppointmentsToMail, appointmentMail } from './appointment-mail.js';

const NEWS = { booked: 'confirmed', rescheduled: 'moved', cancelled: 'cancelled' };

const isByClinic = actor => actor?.role !== 'guardian';

// What the family itself moves or cancels is no news to it, and ends an earlier notice.
async function keepNotice(context, trx, { actor, action, appointment, before }) {
  if (action === 'booked') return;
  const { id: appointmentId, guardianId } = appointment;
  const kind = isByClinic(actor) && NEWS[action];
  await (kind ? storeNotice(trx, kind, appointment, before) : dropNoticeOf(trx, appointment));
  refreshNotices(context, trx, guardianId);
  const frame = { type: 'notice.new', kind, appointmentId };
  if (kind) sendFrame(context, trx, [toUser(guardianId)], frame);
}

const appointmentToMail = batchedOn(async (trx, ids) =>
  byId(
    await selectAppointmentsToMail(trx, 'visits')
      .where(sql`a.id = any(${ids})`)
      .execute(),
  ),
);

function mailKindOf({ actor, action, appointment }) {
  if (!appointment.scheduled) return null;
  if (isByClinic(actor)) return NEWS[action];
  return action === 'cancelled' ? null : 'confirmed';
}

// After an outage, "booked" must not arrive behind "cancelled" as if it were the latest word.
function placeInLine({ id, timesMoved }, action) {
  const step = timesMoved + (action === 'cancelled' ? 1 : 0);
  return { key: `visit:${id}:${step}`, follows: `visit:${id}:${step - 1}` };
}

async function queueMail({ mail }, trx, change) {
  if (!mail.available) return;
  const { action, appointment, before } = change;
  if (action !== 'booked') await withdrawReminder(trx, before ?? appointment);
  const kind = mailKindOf(change);
  const row = kind && (await appointmentToMail(trx, appointment.id));
  if (!row) return;
  if (kind !== 'cancelled') await skipNeedlessReminder(trx, row);
  return mail.queue(trx, { ...appointmentMail(kind, row, before), ...placeInLine(row, action) });
}

// Runs in the transaction of a change to a visit.
export async function tellFamily(context, trx, change) {
  if (!NEWS[change.action]) return;
  await keepNotice(context, trx, change);
  await queueMail(context, trx, change);
}
