import { sql } from 'kysely';
import { QUEUED_STATUSES } from '../../rules/appointment-status.js';

// Written into the statement, because a parameter would hide the partial indexes from its plan.
export const hasStatus = statuses =>
  sql`a.status in (${sql.join(statuses.map(status => sql.lit(status)))})`;

// Its doctor has dropped the hours, has gone for the day or for good, or no longer offers its type.
export const doctorIsAway = sql`(a.stranded or a.doctor_left or not exists (
  select from users
  where id = a.doctor_id and role = 'doctor' and active
    and (a.type = any(consult_types) or not (a.scheduled or a.overbooked))
    and (clinic_id = a.clinic_id or a.clinic_id = any(array(
      select clinic_id from availability where doctor_id = a.doctor_id)))))`;

// A visit from an earlier date is still in today's queue. Here and below, `since` is the result of
// `carriedOverSince`.
export const isCarriedOver = since =>
  sql`(${hasStatus(QUEUED_STATUSES)} and a.starts_at > ${since})`;

export const belongsToDay = (date, since) =>
  sql`a.date between ${date}::date - 1 and ${date} and (a.date = ${date} or ${isCarriedOver(since)})`;

// The child of the appointment named `alias` is in a queue, on that day or carried over.
export const childIsQueued = (alias, since) => sql`exists (
  select from appointments queued
  where queued.child_id = ${sql.ref(`${alias}.child_id`)}
    and queued.status in ('checked_in', 'waiting', 'in_consult')
    and (queued.date = ${sql.ref(`${alias}.date`)} or queued.starts_at > ${since}))`;

export const hasCallType = sql`a.type <> 'clinic'`;
