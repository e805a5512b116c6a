// What a family is told of a doctor's entries. Those that one doctor adds within an hour, such as
// a note and its prescription, share a notice, whose facts list them as `recordIds`.
import { HOUR } from '../../rules/calendar.js';
import { findChildToTell } from './audiences.js';
import { keyOf, notify, refreshNoticeLists, withdrawNotices } from './notify.js';

const SHARED_WITHIN = HOUR;

const recordIdsOf = notice => notice.facts.recordIds ?? [notice.recordId];

const recordNoticesOf = (trx, childId) =>
  trx
    .selectFrom('notices')
    .selectAll()
    .where(eb => eb.and({ childId, kind: 'record' }))
    .execute();

// Changes a notice where it stands, with no new alert or mail.
async function setRecords(context, trx, notice, recordIds) {
  const [recordId] = recordIds;
  const facts = JSON.stringify({ ...notice.facts, recordIds });
  await trx
    .updateTable('notices')
    .set({ recordId, key: keyOf('record', recordId), facts })
    .where('id', '=', notice.id)
    .execute();
  refreshNoticeLists(context, trx, notice);
}

export async function withdrawNewsOfRecord(context, trx, record) {
  for (const notice of await recordNoticesOf(trx, record.childId)) {
    if (!recordIdsOf(notice).includes(record.id)) continue;
    const others = recordIdsOf(notice).filter(id => id !== record.id);
    if (others.length > 0) await setRecords(context, trx, notice, others);
    else await withdrawNotices(context, trx, [notice]);
  }
}

// A guardian who has already opened the first notice gets a new one, or they would miss the entry.
const canAlsoTellOf = (record, { facts, createdAt, dismissedAt }) =>
  facts.authorId === record.authorId &&
  !facts.isCorrected &&
  !dismissedAt &&
  Date.now() - createdAt < SHARED_WITHIN;

export async function tellOfRecord(context, trx, record, { isCorrected } = {}) {
  const { id: recordId, childId, authorId, authorName } = record;
  const { childName, guardianIds, deletedAt } = await findChildToTell(trx, childId);
  if (deletedAt) return;
  const standing = isCorrected ? [] : await recordNoticesOf(trx, childId);
  const to = [];
  for (const userId of guardianIds) {
    const notice = standing.find(one => one.userId === userId && canAlsoTellOf(record, one));
    if (notice) await setRecords(context, trx, notice, [...recordIdsOf(notice), recordId]);
    else to.push(userId);
  }
  const facts = { childName, authorId, senderName: authorName, isCorrected };
  await notify(context, trx, { kind: 'record', to, childId, recordId, facts });
}
