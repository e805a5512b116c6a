import { randomUUID } from 'node:crypto';
import { DAY } from '../../rules/calendar.js';
import { TOPICS } from '../../rules/topics.js';
import { checkOwner } from '../access/access.js';
import { selectAppointments } from '../appointments/view.js';
import { toUser } from '../realtime/audiences.js';
import { markStale } from './frames.js';

// Longer than a booking's horizon: an unseen notice outlives the date that the family remembers.
const NOTICE_LIFE = 90 * DAY;
const MAX_LISTED = 50;

export const refreshNotices = (context, trx, guardianId) =>
  markStale(context, trx, [toUser(guardianId)], [TOPICS.notices]);

// After a second change the family still remembers the first time, so that one is kept.
export function storeNotice(trx, kind, appointment, before = appointment) {
  const news = { id: randomUUID(), kind, createdAt: new Date(Date.now()) };
  return trx
    .insertInto('notices')
    .values({
      ...news,
      appointmentId: appointment.id,
      guardianId: appointment.guardianId,
      previousStartsAt: before.startsAt,
    })
    .onConflict(earlier => earlier.column('appointmentId').doUpdateSet(news))
    .execute();
}

export const dropNoticeOf = (trx, appointment) =>
  trx.deleteFrom('notices').where('appointmentId', '=', appointment.id).execute();

export const noticesOf = (db, guardianId) =>
  selectAppointments(db)
    .innerJoin('notices as n', 'n.appointmentId', 'a.id')
    .clearSelect()
    .select(['n.id', 'n.kind', 'n.appointmentId', 'n.previousStartsAt', 'n.createdAt'])
    .select(['a.startsAt', 'clinic.timezone'])
    .select(['child.fullName as childName', 'doctor.fullName as doctorName'])
    .where('n.guardianId', '=', guardianId)
    .orderBy('n.createdAt', 'desc')
    .limit(MAX_LISTED)
    .execute();

// One that is gone already was seen on another device, which is no error.
export async function dismissNotice(context, trx, actor, id) {
  const notice = await trx
    .selectFrom('notices')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (notice) checkOwner(actor, { userId: notice.guardianId });
  await trx.deleteFrom('notices').where('id', '=', id).execute();
  refreshNotices(context, trx, actor.id);
}

export const forgetOldNotices = db =>
  db
    .deleteFrom('notices')
    .where('createdAt', '<', new Date(Date.now() - NOTICE_LIFE))
    .execute();
