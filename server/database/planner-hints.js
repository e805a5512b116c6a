// Ways to keep PostgreSQL's planner from a plan that is slow on a large table.
import { sql } from 'kysely';

export const UNPREPARED = '/* planned afresh */';

// Ends a statement whose best plan depends on its values, as a search's does: `modifyEnd(this)`.
export const skipPlanCache = sql.raw(UNPREPARED);

// A condition that only sifts the rows which the others found. Seen plainly, it may look rare
// enough to read a whole partial index for, above all while a new table has no statistics.
export const filterOnly = condition => sql`coalesce(${condition}, false)`;
