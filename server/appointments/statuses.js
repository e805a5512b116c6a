import { sql } from 'kysely';

// Written into the statement, because a parameter would hide the partial indexes from its plan.
export const hasStatus = statuses =>
  sql`a.status in (${sql.join(statuses.map(status => sql.lit(status)))})`;

// Its doctor has dropped the hours, has left the clinic, or no longer offers its type.
export const doctorIsAway = sql`(a.stranded or not exists (
  select from users
  where id = a.doctor_id and role = 'doctor' and active
    and (a.type = any(consult_types) or not a.scheduled)
    and (clinic_id = a.clinic_id or a.clinic_id = any(array(
      select clinic_id from availability where doctor_id = a.doctor_id)))))`;

export const isCall = sql`a.type <> 'clinic'`;
