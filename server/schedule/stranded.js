// A visit is stranded when its doctor no longer works at its time. It is kept, and marked, until
// the desk moves or cancels it or the hours come back.
import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';
import { isWithinHours, periodOf } from '../../rules/slots.js';
import { NOT_YET_SEEN, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { hasStatus } from '../appointments/statuses.js';
import { comingBlockedDatesOf, weeklyBlocksOf } from '../clinics/hours.js';

// Call it under the doctor's lock after any change of their schedule. Gives the stranded visits, and
// those whose mark `changed`.
export async function markStranded(trx, doctor) {
  const calendar = {
    timezone: doctor.timezone,
    blocks: await weeklyBlocksOf(trx, doctor.id),
    blockedDates: (await comingBlockedDatesOf(trx, doctor)).map(({ date }) => date),
  };
  const appointments = await trx
    .selectFrom('appointments as a')
    .select(['id', 'status', 'scheduled', 'date', 'startsAt', 'endsAt', 'stranded'])
    .where('doctorId', '=', doctor.id)
    .where('date', '>=', dateIn(doctor.timezone, Date.now()))
    // One in consult, or a no-show, may yet return to the queue.
    .where(hasStatus([...OPEN_STATUSES, 'no_show']))
    .execute();
  // A walk-in is seen outside the hours too, but not on a day off.
  const isStranded = appointment =>
    appointment.scheduled
      ? !isWithinHours(calendar, periodOf(appointment))
      : calendar.blockedDates.includes(appointment.date);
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
