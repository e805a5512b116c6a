// A person's own notices.
import { sql } from 'kysely';
import { checkOwner, isNoticeOf } from '../access/access.js';
import { withdrawMail } from '../mail/outbox.js';
import { KINDS } from './kinds/index.js';
import { noticeView } from './notice-view.js';
import { refreshNoticeLists } from './notify.js';

const MAX_LISTED = 100;

// Notices that still hold, as `n`.
export const selectNotices = db =>
  db
    .selectFrom('notices as n')
    .leftJoin('children as child', 'child.id', 'n.childId')
    .selectAll('n')
    .select('child.fullName as childName')
    .where('child.deletedAt', 'is', null)
    .where('n.expiresAt', '>', new Date(Date.now()));

export async function listNotices(db, actor) {
  const rows = await selectNotices(db)
    .where(isNoticeOf(actor))
    .where('n.dismissedAt', 'is', null)
    .orderBy('n.createdAt', 'desc')
    .limit(MAX_LISTED)
    .execute();
  return rows.map(noticeView);
}

// A notice that no longer exists was replaced or withdrawn. That is not an error.
export async function markSeen(context, trx, actor, id, { dismiss = false } = {}) {
  const now = new Date(Date.now());
  const notice = await trx
    .updateTable('notices')
    .set({ seenAt: sql`coalesce(seen_at, ${now})`, ...(dismiss && { dismissedAt: now }) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!notice) return;
  checkOwner(actor, notice);
  if (notice.mailKey && KINDS[notice.kind].mail.unlessSeen) await withdrawMail(trx, notice.mailKey);
  refreshNoticeLists(context, trx, notice);
}

export const forgetOldNotices = db =>
  db.deleteFrom('notices').where('expiresAt', '<', new Date(Date.now())).execute();
