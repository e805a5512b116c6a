import { sql } from 'kysely';

// Written into the statement, because a parameter would hide the partial indexes from its plan.
export const hasStatus = statuses =>
  sql`a.status in (${sql.join(statuses.map(status => sql.lit(status)))})`;
