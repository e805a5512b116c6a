import { sql } from 'kysely';

// Written into the statement, because a parameter would hide the partial indexes from its plan.
export const hasStatus = statuses =>
  sql`a.status in (${sql.join(statuses.map(status => sql.lit(status)))})`;

// Its doctor has dropped the hours, or has left the clinic.
export const doctorIsAway = sql`(a.stranded or not exists (
  select from users
  where id = a.doctor_id and role = 'doctor' and active and clinic_id = a.clinic_id))`;

export const isCall = sql`a.type <> 'clinic'`;
