import { sql } from 'kysely';
import { hasVisitWith } from '../access/access.js';
import { childView } from '../children/children.js';
import { nameMatches } from '../database/search.js';
import { pageOf } from '../http/paging.js';

// The children whose charts this doctor may open, by name.
export async function findPatients(db, doctor, { q, cursor, limit }) {
  const rows = await db
    .selectFrom('children')
    .selectAll()
    .select(sql`(select full_name from users where id = guardian_id)`.as('guardianName'))
    .where('deletedAt', 'is', null)
    .where(hasVisitWith(doctor.id))
    .$if(q !== '', query => query.where(nameMatches('searchName', q)))
    .$if(Boolean(cursor), query =>
      query.where(sql`(search_name, id) > (${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, row => [row.searchName, row.id]);
  const view = row => ({ ...childView(doctor, row), guardianName: row.guardianName });
  return { ...page, items: page.items.map(view) };
}
