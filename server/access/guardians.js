// Who a child's guardians are. Access and the recipients of every notice both start here.
import { sql } from 'kysely';

// A SQL array. `childId` is a value, or a `sql.ref` to a column of the outer query.
export const guardianIdsOf = childId =>
  sql`array(select guardian_id from children guarded where guarded.id = ${childId})`;

// A SQL array, with deleted children too.
export const childIdsOf = guardianId =>
  sql`array(select id from children guarded where guarded.guardian_id = ${guardianId})`;

// A column for any query that has a child's id in `column`. The access checks read it.
export const guardianIdsColumn = column => guardianIdsOf(sql.ref(column)).as('guardianIds');
