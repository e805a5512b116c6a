// A covering doctor shares an absent doctor's threads, with their files and the care facts at their
// head, whenever families are told of that cover. Nothing else opens: no profile, record or call.
import { sql } from 'kysely';
import { addDays, earliestToday, HOUR } from '../../rules/calendar.js';
import { coversAt } from '../../rules/leave.js';

export const COVER_READ = 'conversation.covered';

// Cover can begin six days before a day off, for a doctor who works one day a week. Time zones
// add two more.
const LOOK_AHEAD_DAYS = 8;

// The covers under way, as `{ doctorId, id, endsAt }`, of the doctors who have covered time off
// soon that meets `condition`.
export async function currentCovers(db, condition = sql`true`) {
  const now = Date.now();
  const today = earliestToday(now);
  const { rows: absent } = await sql`
    select doctor.id, clinic.timezone,
      array(select weekday from availability where doctor_id = doctor.id) as weekdays, (
        select json_agg(json_build_object('date', date, 'start', start, 'end', "end", 'cover', (
          select id from users where id = cover_doctor_id and role = 'doctor' and active)))
        from blocked_dates where doctor_id = doctor.id and date >= ${today}) as time_off
    from users doctor join clinics clinic on clinic.id = doctor.clinic_id
    where doctor.role = 'doctor' and doctor.active and doctor.id = any(array(
      select doctor_id from blocked_dates
      where ${condition} and cover_doctor_id is not null
        and date between ${today} and ${addDays(today, LOOK_AHEAD_DAYS)}))`.execute(db);
  return absent.flatMap(doctor =>
    coversAt(now, doctor).map(cover => ({ ...cover, doctorId: doctor.id })),
  );
}

// The actor, with the `coveredDoctorIds` that the checks on threads read.
export async function withCover(db, actor) {
  if (actor.role !== 'doctor') return actor;
  const covers = await currentCovers(db, sql`cover_doctor_id = ${actor.id}`);
  const own = covers.filter(({ id }) => id === actor.id);
  return { ...actor, coveredDoctorIds: own.map(({ doctorId }) => doctorId) };
}

export const coversOf = async (db, doctorId) =>
  doctorId ? currentCovers(db, sql`doctor_id = ${doctorId}`) : [];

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
