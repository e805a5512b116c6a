import { sql } from 'kysely';
import { addDays, earliestToday } from '../../rules/calendar.js';
import { OPENING_DAYS_AHEAD, openPeriodsOf } from '../../rules/open-periods.js';
import { openingAt } from '../../rules/opening.js';
import { closuresBetween, timeOffBetween, weeklyBlocks } from './hours.js';

// Adds to each clinic whether it is open, and when it will be.
export async function withOpening(db, clinics) {
  const now = Date.now();
  const from = earliestToday(now);
  const to = addDays(from, OPENING_DAYS_AHEAD + 2);
  const doctorId = sql.ref('doctor.id');
  const { rows: schedules } = await sql`
    select ${weeklyBlocks(doctorId)} as blocks, ${timeOffBetween(doctorId, from, to)} as time_off,
      ${closuresBetween(from, to)} as closures
    from users doctor
    where doctor.id in (select doctor_id from availability) and role = 'doctor' and active`.execute(
    db,
  );
  return clinics.map(clinic => {
    const here = schedules.filter(({ blocks }) => blocks.some(at => at.clinicId === clinic.id));
    const openPeriods = openPeriodsOf(clinic, here, now);
    return { ...clinic, ...openingAt(openPeriods, now), openPeriods };
  });
}
