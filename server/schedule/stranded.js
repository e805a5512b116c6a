// A visit is stranded when its doctor no longer works at its time and place. It is kept, and marked,
// until the desk moves or cancels it or the hours come back.
import { sql } from 'kysely';
import { NOT_YET_SEEN, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { dateIn, earliestToday, MINUTE } from '../../rules/calendar.js';
import { isDayOffOrClosed, isWithinHours } from '../../rules/hours.js';
import { periodOf } from '../../rules/slots.js';
import { hasStatus } from '../appointments/statuses.js';
import { bookableScheduleOf } from '../clinics/hours.js';

function isOutsideHours(schedule, appointment, now) {
  const { scheduled, overbooked, stranded, status, startsAt, date, clinicId } = appointment;
  if (scheduled) return !isWithinHours(schedule, clinicId, periodOf(appointment));
  // One that was handed over without a slot needs its doctor at its time, unless that has passed.
  if (overbooked && (stranded || (status === 'booked' && startsAt > now))) {
    return !isWithinHours(schedule, clinicId, [+startsAt, +startsAt + MINUTE]);
  }
  // A walk-in is seen outside the hours too, but not on a day off.
  return isDayOffOrClosed(schedule, date, clinicId);
}

// Call it under the doctor's lock after any change of their schedule. Gives the stranded visits, and
// those whose mark `changed`.
export async function markStranded(trx, doctor) {
  const now = Date.now();
  const schedule = await bookableScheduleOf(trx, doctor.id);
  const recent = await trx
    .selectFrom('appointments as a')
    .innerJoin('clinics', 'clinics.id', 'a.clinicId')
    .select(['a.id', 'status', 'scheduled', 'date', 'startsAt', 'endsAt', 'stranded'])
    .select(['overbooked', 'clinicId', 'timezone'])
    .where('doctorId', '=', doctor.id)
    .where('date', '>=', earliestToday(now))
    // One in consult, or a no-show, may yet return to the queue.
    .where(hasStatus([...OPEN_STATUSES, 'no_show']))
    .execute();
  const appointments = recent.filter(({ date, timezone }) => date >= dateIn(timezone, now));
  const isStranded = appointment => isOutsideHours(schedule, appointment, now);
  const changed = appointments.filter(
    appointment => appointment.stranded !== isStranded(appointment),
  );
  await trx
    .updateTable('appointments')
    .set({ stranded: sql`not stranded` })
    .where('id', '=', sql`any(${changed.map(({ id }) => id)})`)
    .execute();
  const waiting = appointments.filter(appointment => NOT_YET_SEEN.includes(appointment.status));
  return { changed, stranded: waiting.filter(isStranded) };
}
