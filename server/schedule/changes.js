// What every change of a schedule shares.
import { sql } from 'kysely';
import { addDays, daysBetween } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { checkSetsHours, isParty } from '../access/access.js';
import { selectAppointments } from '../appointments/view.js';
import { findDoctor, lockDoctor } from '../clinics/doctors.js';
import { bookableScheduleOf } from '../clinics/hours.js';
import { invalid } from '../http/refusal.js';
import { updateTurns } from '../queue/turns.js';
import { viewsWithQueue } from '../queue/view.js';
import { markStranded } from './stranded.js';

const MAX_DAYS_AHEAD = 2 * 366;

// Lists the dates of a range, or refuses a range that cannot be blocked.
export function datesOfRun({ date, until }, today) {
  const daysAway = daysBetween(today, date);
  if (daysAway < 0) throw invalid({ date: msg('Choose today or a later day.') });
  if (daysAway > MAX_DAYS_AHEAD)
    throw invalid({ date: msg('Choose a day within the next two years.') });
  const length = daysBetween(date, until ?? date) + 1;
  return Array.from({ length }, (_, index) => addDays(date, index));
}

// Call it under the doctor's lock, after the change. Gives the doctor's stranded visits.
export async function applyToAppointments(trx, doctor, earlierSchedule) {
  const { stranded, changed } = await markStranded(trx, doctor);
  const appointmentIds = changed.map(({ id }) => id);
  await trx.publish('schedule.changed', { doctor, appointmentIds, earlierSchedule });
  const today = await updateTurns(trx, doctor);
  return [...stranded, ...today.appointments.filter(row => row.doctorLeft && !row.stranded)];
}

// An admin, who sees no visits, learns only how many there are.
export async function strandedReply(context, actor, stranded) {
  const rows = await selectAppointments(context.db)
    .where('a.id', '=', sql`any(${stranded.map(({ id }) => id)})`)
    .orderBy('a.startsAt')
    .execute();
  const visible = rows.filter(row => isParty(actor, row));
  return { stranded: await viewsWithQueue(context, visible), strandedCount: rows.length };
}

// Runs `change` under the doctor's lock. Gives its `result`, and the doctor's `stranded` visits.
export const changeSchedule = (context, actor, doctorId, change) =>
  context.transaction(async trx => {
    const doctor = checkSetsHours(actor, await lockDoctor(trx, doctorId));
    const earlierSchedule = await bookableScheduleOf(trx, doctorId);
    const result = await change(trx, doctor);
    // A site that the doctor has just joined or left is told too.
    const otherSites = [...doctor.otherSites, ...(await findDoctor(trx, doctorId)).otherSites];
    const stranded = await applyToAppointments(trx, { ...doctor, otherSites }, earlierSchedule);
    return { result, stranded };
  });
