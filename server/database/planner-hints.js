// Ways to keep PostgreSQL's planner from a plan that is slow on a large table.
import { sql } from 'kysely';

export const UNPREPARED = '/* planned afresh */';

// Ends a statement whose best plan depends on its values, as a search's does: `modifyEnd(this)`.
export const skipPlanCache = sql.raw(UNPREPARED);

// Hides a condition from the planner, so that it filters rows and never chooses the index.
// Otherwise the planner may scan a whole partial index, above all on a table without statistics.
export const filterOnly = condition => sql`coalesce(${condition}, false)`;

// `any(ids)`, for a statement that runs very often. If the planner can see how few the ids are, it
// plans the statement afresh at every run, which takes several times as long as running it.
export const anyId = ids => sql`any((select ${ids}::uuid[])::uuid[])`;
