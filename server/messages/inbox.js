import { sql } from 'kysely';
import { isConversationOf, writableDoctorIds } from '../access/access.js';
import { childIdsOf } from '../access/guardians.js';
import { skipPlanCache } from '../database/planner-hints.js';
import { nameMatches } from '../database/search.js';
import { pageOf } from '../http/paging.js';
import { unreadOf } from './read-marks.js';
import { conversationView, needsReply, partiesView, selectConversationsFor } from './view.js';

// A badge ends at "99+", so counting stops there.
const MAX_COUNT = 100;

const LATEST_FIRST = { column: 'lastMessageAt', direction: 'desc', follows: sql`<` };
const LONGEST_WAITING_FIRST = { column: 'waitingSince', direction: 'asc', follows: sql`>` };

// Staff find a thread by its child or any guardian, and a family by its child or its doctor.
function namedBy(db, actor, q) {
  if (actor.role === 'guardian') {
    return eb => eb.or(['child', 'doctor'].map(who => nameMatches(`${who}.searchName`, q)(eb)));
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

export async function listConversations(db, actor, { cursor, limit, q, ...filters }) {
  const { column, direction, follows } = filters.needsReply ? LONGEST_WAITING_FIRST : LATEST_FIRST;
  const time = sql.ref(`c.${column}`);
  const rows = await selectConversationsFor(db, actor)
    .where(isConversationOf(actor))
    .$if(Boolean(filters.needsReply), query => query.where(needsReply))
    .$if(Boolean(filters.unread), query => query.where(sql`${unreadOf(actor)} > 0`))
    .$if(Boolean(q), query => query.where(namedBy(db, actor, q)).modifyEnd(skipPlanCache))
    .$if(Boolean(cursor), query =>
      query.where(sql`(${time}, c.id) ${follows} (${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy(time, direction)
    .orderBy('c.id', direction)
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, row => [row[column], row.id]);
  return { ...page, items: page.items.map(conversationView) };
}

async function sumOverThreads(db, actor, amount, condition) {
  const { rows } = await sql`
    select least(coalesce(sum(amount), 0), ${sql.lit(MAX_COUNT)})::int as total
    from (
      select ${amount} as amount
      from conversations c
      join children child on child.id = c.child_id and child.deleted_at is null
      where ${isConversationOf(actor)} and ${condition}
      limit ${sql.lit(MAX_COUNT)}
    ) counted`.execute(db);
  return rows[0];
}

export const countUnread = (db, actor) =>
  sumOverThreads(db, actor, unreadOf(actor), sql`${unreadOf(actor)} > 0`);

export const countNeedingReply = (db, actor) => sumOverThreads(db, actor, sql`1`, needsReply);

// For each child: the primary doctor, the other doctors whom they know, then every front desk.
export async function listRecipients(db, guardianId) {
  const { rows } = await sql`
    select child.id as child_id, child.full_name as child_name, child.date_of_birth, party.*,
      clinic.name as clinic_name, clinic.phone as clinic_phone, clinic.timezone,
      coalesce(party.doctor_id = child.primary_doctor_id, false) as is_primary
    from children child
    cross join lateral (
      select id as doctor_id, null::uuid as clinic_id, clinic_id as place_id,
        full_name as doctor_name, specialty
      from users
      where role = 'doctor' and active and deleted_at is null and id = any(${writableDoctorIds})
      union all
      select null, id, id, null, null from clinics
    ) party
    join clinics clinic on clinic.id = party.place_id
    where child.id = any(${childIdsOf(guardianId)}) and child.deleted_at is null
    order by child.date_of_birth, child.full_name, child.id, is_primary desc, doctor_name,
      clinic_name`.execute(db);
  return { items: rows.map(row => ({ ...partiesView(row), isPrimary: row.isPrimary })) };
}
