import { sql } from 'kysely';
import { batchedOn, byId } from '../database/batched.js';
import { toUser } from '../realtime/audiences.js';
import { dropNoticeOf, refreshNotices, storeNotice } from './notices.js';
import { skipNeedlessReminder, withdrawReminder } from './reminders.js';
import { selectAppointmentsToMail, appointmentMail } from './visit-mail.js';

const nothing = () => {};

const NEWS = { booked: 'confirmed', rescheduled: 'moved', cancelled: 'cancelled' };

const isByClinic = actor => actor?.role !== 'guardian';

// What the family itself moves or cancels is no news to it, and ends an earlier notice.
async function keepNotice(context, trx, { actor, action, appointment, before }) {
  if (action === 'booked') return nothing;
  const { id: appointmentId, guardianId } = appointment;
  const kind = isByClinic(actor) && NEWS[action];
  await (kind ? storeNotice(trx, kind, appointment, before) : dropNoticeOf(trx, appointment));
  return () => {
    refreshNotices(context, guardianId);
    if (kind)
      context.sockets.send([toUser(guardianId)], { type: 'notice.new', kind, appointmentId });
  };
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
  if (!mail.available) return nothing;
  const { action, appointment, before } = change;
  if (action !== 'booked') await withdrawReminder(trx, before ?? appointment);
  const kind = mailKindOf(change);
  const row = kind && (await appointmentToMail(trx, appointment.id));
  if (!row) return nothing;
  if (kind !== 'cancelled') await skipNeedlessReminder(trx, row);
  return mail.queue(trx, { ...appointmentMail(kind, row, before), ...placeInLine(row, action) });
}

// Runs in the transaction of a change to a visit. Gives the step to call after the commit.
export async function tellFamily(context, trx, change) {
  if (!NEWS[change.action]) return nothing;
  const steps = [await keepNotice(context, trx, change), await queueMail(context, trx, change)];
  return () => steps.forEach(step => step());
}
