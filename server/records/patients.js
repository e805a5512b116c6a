import { sql } from 'kysely';
import { hasVisitWith } from '../access/access.js';
import { childView } from '../children/children.js';
import { plannedAfresh } from '../database/connection.js';
import { nameMatches } from '../database/search.js';
import { pageOf } from '../http/paging.js';

// The children whose charts this doctor may open, by name.
export async function findPatients(db, doctor, { q, cursor, limit }) {
  const inOrder = query => query.orderBy('searchName').orderBy('id');
  // Asking only for ids lets it walk the alphabet in the index, without reading a row.
  const firstFew = inOrder(db.selectFrom('children'))
    .select('id')
    .where(hasVisitWith(doctor.id))
    .where('deletedAt', 'is', null)
    .$if(q !== '', query => query.where(nameMatches('searchName', q)))
    .$if(Boolean(cursor), query =>
      query.where(sql`(search_name, id) > (${cursor[0]}, ${cursor[1]})`),
    )
    .limit(limit + 1);
  const rows = await inOrder(db.selectFrom('children'))
    .selectAll()
    .select(sql`(select full_name from users where id = guardian_id)`.as('guardianName'))
    .where(sql`id = any(array${firstFew})`)
    .modifyEnd(plannedAfresh)
    .execute();
  const page = pageOf(rows, limit, row => [row.searchName, row.id]);
  const view = row => ({ ...childView(doctor, row), guardianName: row.guardianName });
  return { ...page, items: page.items.map(view) };
}
