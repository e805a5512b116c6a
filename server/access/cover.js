// A covering doctor shares an absent doctor's threads, and their files, while that time off lasts.
// Nothing else opens: no profile, record or call.
import { sql } from 'kysely';
import { earliestToday, HOUR } from '../../rules/calendar.js';
import { endOfCover, isUnderWay } from '../../rules/leave.js';

export const COVER_READ = 'conversation.covered';

async function coveredTimeOff(db, condition) {
  const { rows } = await sql`
    select off.doctor_id, off.cover_doctor_id, off.date, off.start, off."end", clinic.timezone
    from blocked_dates off
    join users absent on absent.id = off.doctor_id and absent.role = 'doctor' and absent.active
    join clinics clinic on clinic.id = absent.clinic_id
    join users cover on cover.id = off.cover_doctor_id and cover.role = 'doctor'
    where ${condition} and off.date >= ${earliestToday(Date.now())}`.execute(db);
  return rows;
}

const underWay = timeOff => timeOff.filter(off => isUnderWay(off, Date.now()));

// The actor, with the `coveredDoctorIds` that the checks on threads read.
export async function withCover(db, actor) {
  if (actor.role !== 'doctor') return actor;
  const timeOff = await coveredTimeOff(db, sql`off.cover_doctor_id = ${actor.id}`);
  return { ...actor, coveredDoctorIds: [...new Set(underWay(timeOff).map(off => off.doctorId))] };
}

// Who covers for a doctor now, as a list of `{ id, endsAt }`.
export async function coversOf(db, doctorId) {
  const timeOff = doctorId ? await coveredTimeOff(db, sql`off.doctor_id = ${doctorId}`) : [];
  const covers = underWay(timeOff).map(off => [off.coverDoctorId, endOfCover(off, timeOff)]);
  return [...new Map(covers)].map(([id, endsAt]) => ({ id, endsAt }));
}

// Logs that a cover was shown these threads, if only their previews. A list is fetched again and
// again, so each thread is logged once an hour.
export async function auditCover(db, actor, threads) {
  const covered = threads.filter(({ doctorId }) => actor.coveredDoctorIds?.includes(doctorId));
  if (covered.length === 0) return;
  const now = Date.now();
  await sql`
    insert into audit_events (at, actor_id, action, child_id, subject_id, detail)
    select ${new Date(now)}, ${actor.id}, ${COVER_READ}, c.child_id, c.id,
      jsonb_build_object('forDoctorId', c.doctor_id)
    from conversations c
    where c.id = any(${covered.map(({ id }) => id)}) and not exists (
      select from audit_events
      where child_id = c.child_id and action = ${COVER_READ} and subject_id = c.id
        and actor_id = ${actor.id} and at > ${new Date(now - HOUR)})`.execute(db);
}
