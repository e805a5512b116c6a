import { sql } from 'kysely';
import { isConversationOf, writableDoctorIds } from '../access/access.js';
import { childIdsOf } from '../access/guardians.js';
import { pageOf } from '../http/paging.js';
import { conversationView, partiesView, selectConversations, sideOf } from './view.js';

const MAX_UNREAD_TOTAL = 100;

export async function listConversations(db, actor, { cursor, limit, unread }) {
  const rows = await selectConversations(db)
    .where(isConversationOf(actor))
    .$if(Boolean(unread), query => query.where(sql`${unreadOf(actor)} > 0`))
    .$if(Boolean(cursor), query =>
      query.where(sql`(c.last_message_at, c.id) < (${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy('c.lastMessageAt', 'desc')
    .orderBy('c.id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, row => [row.lastMessageAt, row.id]);
  return { ...page, items: page.items.map(row => conversationView(actor, row)) };
}

const unreadOf = actor => sql.ref(`c.${sideOf(actor)}Unread`);

// For a badge, which ends at "99+": counting stops there.
export async function countUnread(db, actor) {
  const { rows } = await sql`
    select least(coalesce(sum(unread), 0), ${sql.lit(MAX_UNREAD_TOTAL)})::int as total
    from (
      select ${unreadOf(actor)} as unread
      from conversations c
      join children child on child.id = c.child_id and child.deleted_at is null
      where ${isConversationOf(actor)} and ${unreadOf(actor)} > 0
      limit ${sql.lit(MAX_UNREAD_TOTAL)}
    ) waiting`.execute(db);
  return rows[0];
}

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
