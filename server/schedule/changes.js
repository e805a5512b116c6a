import { sql } from 'kysely';
import { addDays, dateIn, daysBetween } from '../../rules/calendar.js';
import { checkSetsHours, isParty } from '../access/access.js';
import { audit } from '../access/audit.js';
import { selectAppointments } from '../appointments/view.js';
import { lockDoctor } from '../clinics/doctors.js';
import { weeklyBlocksOf } from '../clinics/hours.js';
import { invalid, notFound } from '../http/refusal.js';
import { viewsWithQueue } from '../appointments/queue-view.js';
import { markStranded } from './stranded.js';

const MAX_DAYS_TO_BLOCKED_DATE = 2 * 366;

// Runs `change` under the doctor's lock. The reply lists the stranded visits that `concerns` picks.
// An admin, who sees no visits, learns only how many there are.
async function changeSchedule(context, actor, doctorId, { action, change, concerns = () => true }) {
  const { result, stranded } = await context.transaction(async trx => {
    const doctor = checkSetsHours(actor, await lockDoctor(trx, doctorId));
    const result = await change(trx, doctor);
    await audit(trx, actor, action, { subjectId: doctorId });
    const { stranded, changed } = await markStranded(trx, doctor);
    await trx.publish('schedule.changed', { doctor, appointmentIds: changed.map(({ id }) => id) });
    return { result, stranded };
  });
  const ids = stranded.filter(concerns).map(({ id }) => id);
  const rows = await selectAppointments(context.db)
    .where('a.id', '=', sql`any(${ids})`)
    .orderBy('a.startsAt')
    .execute();
  const visible = rows.filter(row => isParty(actor, row));
  return {
    ...result,
    stranded: await viewsWithQueue(context, visible),
    strandedCount: rows.length,
  };
}

export const setWeeklyHours = (context, actor, doctorId, blocks) =>
  changeSchedule(context, actor, doctorId, {
    action: 'hours.changed',
    async change(trx) {
      await trx.deleteFrom('availability').where('doctorId', '=', doctorId).execute();
      if (blocks.length > 0) {
        const rows = blocks.map(block => ({ ...block, doctorId }));
        await trx.insertInto('availability').values(rows).execute();
      }
      return { blocks: await weeklyBlocksOf(trx, doctorId) };
    },
  });

export function blockDates(context, actor, doctorId, { date, until, reason = null }) {
  const length = daysBetween(date, until ?? date) + 1;
  const dates = Array.from({ length }, (_, index) => addDays(date, index));
  return changeSchedule(context, actor, doctorId, {
    action: 'date.blocked',
    concerns: appointment => dates.includes(appointment.date),
    async change(trx, doctor) {
      const daysAway = daysBetween(dateIn(doctor.timezone, Date.now()), date);
      if (daysAway < 0) throw invalid({ date: 'Choose today or a later day.' });
      if (daysAway > MAX_DAYS_TO_BLOCKED_DATE) {
        throw invalid({ date: 'Choose a day within the next two years.' });
      }
      const { rows } = await sql`
        insert into blocked_dates (doctor_id, date, reason)
        select ${doctorId}, unnest(${dates}::date[]), ${reason}
        on conflict (doctor_id, date)
          do update set reason = coalesce(excluded.reason, blocked_dates.reason)
        returning *`.execute(trx);
      return rows.find(row => row.date === date);
    },
  });
}

export async function unblockDates(context, actor, doctorId, { date, until = date }) {
  await changeSchedule(context, actor, doctorId, {
    action: 'date.unblocked',
    concerns: () => false,
    async change(trx) {
      const { numDeletedRows } = await trx
        .deleteFrom('blockedDates')
        .where('doctorId', '=', doctorId)
        .where(eb => eb.between('date', date, until))
        .executeTakeFirst();
      if (!numDeletedRows) throw notFound('blocked date');
    },
  });
}
