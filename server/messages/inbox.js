import { sql } from 'kysely';
import { inboxesOf } from '../access/access.js';
import { auditCover, withCover } from '../access/cover.js';
import { skipPlanCache } from '../database/planner-hints.js';
import { nameMatches } from '../database/search.js';
import { pageOf } from '../http/paging.js';
import { withLeave } from './leave.js';
import { unreadOf } from './read-marks.js';
import { conversationView, needsReply, selectConversationsFor } from './view.js';

// A badge ends at "99+", so counting stops there.
const MAX_COUNT = 100;

const LATEST_FIRST = { column: 'lastMessageAt', direction: 'desc', follows: sql`<` };
const LONGEST_WAITING_FIRST = { column: 'waitingSince', direction: 'asc', follows: sql`>` };

// Staff find a thread by its child or any guardian, and a family by its child or its doctor.
function namedBy(db, actor, q) {
  if (actor.role === 'guardian') {
    return eb => eb.or(['child', 'doctor'].map(who => nameMatches(`${who}.searchName`, q)));
  }
  const byChild = db.selectFrom('children').select('id').where(nameMatches('searchName', q));
  const byGuardian = db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.guardianId')
    .select('childId as id')
    .where('role', '=', sql.lit('guardian'))
    .where(nameMatches('searchName', q));
  const found = [byChild, byGuardian].map(query => query.where('deletedAt', 'is', null));
  return eb => eb('c.childId', 'in', found[0].unionAll(found[1]));
}

function readInbox(db, actor, inbox, order, { cursor, limit, q, ...filters }) {
  const time = sql.ref(`c.${order.column}`);
  return selectConversationsFor(db, actor)
    .where(inbox)
    .$if(Boolean(filters.needsReply), query => query.where(needsReply))
    .$if(Boolean(filters.unread), query => query.where(sql`${unreadOf(actor)} > 0`))
    .$if(Boolean(q), query => query.where(namedBy(db, actor, q)).modifyEnd(skipPlanCache))
    .$if(Boolean(cursor), query =>
      query.where(sql`(${time}, c.id) ${order.follows} (${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy(time, order.direction)
    .orderBy('c.id', order.direction)
    .limit(limit + 1)
    .execute();
}

// A covering doctor has their own inbox and each absent doctor's. Each inbox is read by itself, so
// that an index can sort it, and the results are merged here.
export async function listConversations(db, actor, query) {
  const order = query.needsReply ? LONGEST_WAITING_FIRST : LATEST_FIRST;
  const reader = query.own ? actor : await withCover(db, actor);
  const inboxes = inboxesOf(reader).map(inbox => readInbox(db, actor, inbox, order, query));
  const rows = (await Promise.all(inboxes))
    .flat()
    .sort((one, other) => one[order.column] - other[order.column] || (one.id < other.id ? -1 : 1));
  if (order.direction === 'desc') rows.reverse();
  const page = pageOf(rows, query.limit, row => [row[order.column], row.id]);
  await auditCover(db, reader, page.items);
  const views = page.items.map(conversationView);
  return { ...page, items: actor.role === 'guardian' ? await withLeave(db, views) : views };
}

async function sumOverThreads(db, actor, amount, condition) {
  const inboxes = inboxesOf(await withCover(db, actor)).map(
    inbox => sql`(
      select ${amount} as amount
      from conversations c
      join children child on child.id = c.child_id and child.deleted_at is null
      where ${inbox} and ${condition}
      limit ${sql.lit(MAX_COUNT)})`,
  );
  const { rows } = await sql`
    select least(coalesce(sum(amount), 0), ${sql.lit(MAX_COUNT)})::int as total
    from (${sql.join(inboxes, sql` union all `)}) counted`.execute(db);
  return rows[0];
}

export const countUnread = (db, actor) =>
  sumOverThreads(db, actor, unreadOf(actor), sql`${unreadOf(actor)} > 0`);

export const countNeedingReply = (db, actor) => sumOverThreads(db, actor, sql`1`, needsReply);
