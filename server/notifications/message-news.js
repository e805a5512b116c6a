// Who gets a notice of a new message.
import { sql } from 'kysely';
import { isFileOnly, joinsGroup } from '../../rules/messages.js';
import { findChildToTell, practiceSideOf } from './audiences.js';
import { toCover } from './cover-news.js';
import { noticesAbout, notify } from './notify.js';

// A group of files gives one notice: the one that stands for its earlier files now stands for this
// one too. Gives the people who have such a notice.
async function extendGroupNotices(trx, message) {
  if (!isFileOnly(message)) return [];
  const { conversationId, seq } = message;
  const before = await trx
    .selectFrom('messages')
    .select(['senderId', 'sentAt', 'attachmentKey'])
    .where(eb => eb.and({ conversationId, seq: seq - 1 }))
    .executeTakeFirst();
  if (!joinsGroup(before, message)) return [];
  const notices = await noticesAbout(trx, 'thread', conversationId);
  const standing = notices.filter(
    ({ facts, dismissedAt }) => facts.seq === seq - 1 && !dismissedAt,
  );
  await sql`
    update notices set facts = facts || jsonb_build_object('seq', ${seq}::int)
    where id = any(${standing.map(({ id }) => id)})`.execute(trx);
  return standing.map(({ userId }) => userId);
}

export async function tellOfMessage(context, trx, { thread, message, covers }) {
  const { fromFamily, senderName, seq } = message;
  const { childName, guardianIds } = await findChildToTell(trx, thread.childId);
  const told = await extendGroupNotices(trx, message);
  const news = {
    kind: 'message',
    childId: thread.childId,
    conversationId: thread.id,
    facts: { childName, senderName, fromFamily, seq },
  };
  const readerIds = fromFamily ? await practiceSideOf(trx, thread) : guardianIds;
  await notify(context, trx, { ...news, to: readerIds.filter(id => !told.includes(id)) });
  for (const cover of fromFamily ? covers : []) {
    if (!told.includes(cover.id)) await notify(context, trx, { ...news, ...toCover(cover) });
  }
}
