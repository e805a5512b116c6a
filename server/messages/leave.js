import { sql } from 'kysely';
import { dateIn, earliestToday } from '../../rules/calendar.js';
import { leaveOn } from '../../rules/leave.js';
import { isDayOff } from '../clinics/hours.js';
import { byId } from '../database/batching.js';

// A cover who has that day off too is not promised to the family.
async function timeOffOf(db, doctorIds) {
  const { rows } = await sql`
    select doctor.id, array(select weekday from availability where doctor_id = doctor.id) as weekdays,
      json_agg(json_build_object('date', off.date, 'cover', (
        select json_build_object('id', id, 'fullName', full_name) from users
        where id = off.cover_doctor_id and role = 'doctor' and active
          and not ${isDayOff(sql.ref('off.coverDoctorId'), sql.ref('off.date'))}))) as days_off
    from users doctor join blocked_dates off on off.doctor_id = doctor.id
    where doctor.id = any(${doctorIds}) and doctor.role = 'doctor' and doctor.active
      and off.start is null and off.date >= ${earliestToday(Date.now())}
    group by doctor.id`.execute(db);
  return byId(rows);
}

// Adds to each thread or recipient whether its doctor is `away`. The reason is never shown.
export async function withLeave(db, views) {
  const timeOff = await timeOffOf(db, views.map(view => view.doctorId).filter(Boolean));
  const leaveOf = ({ doctorId, clinic }) =>
    timeOff.has(doctorId)
      ? leaveOn(dateIn(clinic.timezone, Date.now()), timeOff.get(doctorId))
      : null;
  return views.map(view => ({ ...view, away: leaveOf(view) }));
}
