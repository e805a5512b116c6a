import { sql } from 'kysely';
import { hasAppointmentWith } from '../access/access.js';
import { hasTypedChartNumber } from '../children/chart-numbers.js';
import { childView } from '../children/children.js';
import { skipPlanCache } from '../database/planner-hints.js';
import { nameMatches, searchKey } from '../database/search.js';
import { pageOf } from '../http/paging.js';

const inOrder = query => query.orderBy('searchName').orderBy('id');

// The inner query selects only ids, so PostgreSQL can answer it from the name index alone.
function patientsWhere(db, doctor, condition, after, limit) {
  const firstFew = inOrder(db.selectFrom('children'))
    .select('id')
    .where(hasAppointmentWith(doctor.id))
    .where('deletedAt', 'is', null)
    .where(condition)
    .$if(Boolean(after), query => query.where(sql`(search_name, id) > (${after[0]}, ${after[1]})`))
    .limit(limit);
  return inOrder(db.selectFrom('children'))
    .selectAll()
    .select(sql`(select full_name from users where id = guardian_id)`.as('guardianName'))
    .where(sql`id = any(array${firstFew})`)
    .modifyEnd(skipPlanCache)
    .execute();
}

// The children whose charts this doctor may open: first the names that start as typed, then those
// that hold its words elsewhere, each by the alphabet. A chart number finds its child alone.
export async function findPatients(db, doctor, { q, cursor, limit }) {
  const view = row => ({ ...childView(doctor, row), guardianName: row.guardianName });
  if (/\d/.test(q) && !cursor) {
    const numbered = await patientsWhere(db, doctor, hasTypedChartNumber(q), null, limit);
    if (numbered.length > 0) return { items: numbered.map(view) };
  }
  const start = searchKey(q);
  if (q !== '' && start === '') return { items: [] };
  const startsAsTyped = sql`search_name like ${`${start}%`}`;
  const isPastThose = cursor && !cursor[0].startsWith(start);
  const rows = isPastThose ? [] : await patientsWhere(db, doctor, startsAsTyped, cursor, limit + 1);
  if (q !== '' && rows.length <= limit) {
    const holdsWords = eb => eb.and([eb.not(startsAsTyped), nameMatches('searchName', q)]);
    const wanted = limit + 1 - rows.length;
    rows.push(...(await patientsWhere(db, doctor, holdsWords, isPastThose && cursor, wanted)));
  }
  const page = pageOf(rows, limit, row => [row.searchName, row.id]);
  return { ...page, items: page.items.map(view) };
}
