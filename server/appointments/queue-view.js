import { isToday, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { worksToday } from '../../rules/breaks.js';
import { memoized } from '../../rules/memoized.js';
import { inQueueOrder, lateMinutesOf } from '../../rules/queue.js';
import { waitsOf } from '../../rules/waits.js';
import { isInClinic } from '../../rules/visit-type.js';
import { queueAtDesk } from '../access/sites.js';
import { createDayReader } from './day-reader.js';
import { appointmentView } from './view.js';

// Writing out dates is much of the cost of a queue's JSON, and every queue has the same few.
const textOfTime = memoized(time => new Date(time).toISOString());
const textOf = instant => textOfTime(+instant);

function withQueue({ online }, day, { id: doctorId, timezone }) {
  const now = Date.now();
  const waits = waitsOf(day, now);
  const rows = inQueueOrder(day.appointments);
  const lateMinutes = lateMinutesOf(rows, now);
  function withWait(row) {
    const { queue, forecast } = waits.get(row.id);
    return Object.assign(appointmentView(row), {
      startsAt: textOf(row.startsAt),
      endsAt: textOf(row.endsAt),
      queue,
      forecast: forecast && {
        likelyAt: textOf(forecast.likelyAt),
        earliestAt: textOf(forecast.earliestAt),
        latestAt: textOf(forecast.latestAt),
      },
      lateMinutes,
    });
  }
  const having = status => day.appointments.filter(row => row.status === status);
  const queue = {
    doctorId,
    date: day.date,
    timezone,
    dayOff: day.schedule.timeOff.some(off => !off.start),
    worksToday: day.periods.some(({ clinicId }) => worksToday(day.periods, clinicId, now)),
    lateMinutes,
    entries: rows.map(row => ({
      appointmentId: row.id,
      status: row.status,
      ...waits.get(row.id).queue,
      enteredAt: row.enteredAt && textOf(row.enteredAt),
      calledAt: row.calledAt,
      online: isInClinic(row.type) ? null : online.has(row),
      appointment: withWait(row),
    })),
    expected: having('booked').map(withWait),
    noShows: having('no_show').map(appointmentView),
  };
  return { ...day, queue };
}

export const queueReader = context =>
  createDayReader(context, (day, doctor) => withQueue(context, day, doctor));

// Gives today's whole `queue`, with the day that it was made from. Not for use in a transaction.
export const readDay = ({ days }, doctor) => days.read(doctor);

// The queue of `readDay` as one clinic's desk has it.
export const queueAtClinic = ({ queue, periods }, clinicId) => ({
  ...queueAtDesk(queue, clinicId),
  worksToday: worksToday(periods, clinicId, Date.now()),
});

// Turns rows of `selectAppointments` into what the API gives, with today's places and forecasts.
// Visits of other days cost no query. Not for use in a transaction.
export function viewsWithQueue(context, rows) {
  const now = Date.now();
  return Promise.all(
    rows.map(async row => {
      const view = appointmentView(row);
      if (!OPEN_STATUSES.includes(row.status) || !isToday(view, now)) return view;
      const { queue } = await readDay(context, { id: row.doctorId, timezone: row.timezone });
      const entry = queue.entries.find(({ appointmentId }) => appointmentId === row.id);
      return entry?.appointment ?? queue.expected.find(({ id }) => id === row.id) ?? view;
    }),
  );
}

export const viewWithQueue = async (context, row) => (await viewsWithQueue(context, [row]))[0];
