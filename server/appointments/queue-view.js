import { sql } from 'kysely';
import { dateIn, weekdayOf } from '../../rules/calendar.js';
import { inQueueOrder, lateMinutesOf, waitsOf } from '../../rules/queue.js';
import { isToday, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { RECENT_CONSULTS } from '../../rules/wait-range.js';
import { hasStatus } from './statuses.js';
import { appointmentView, selectAppointments } from './view.js';
import { batched } from '../database/batching.js';
import { precompiled } from '../database/precompiled.js';
import { isDayOff, weeklyBlocks } from '../clinics/hours.js';

// The visits of a doctor's day that someone may still act on.
export const appointmentsOfDay = precompiled((db, doctorId, date) =>
  selectAppointments(db)
    .where('a.doctorId', '=', doctorId)
    .where('a.date', '=', date)
    .where(hasStatus([...OPEN_STATUSES, 'no_show']))
    .orderBy('a.startsAt'),
);

const paceOf = precompiled(
  (_db, doctorId, date, weekday) => sql`
    select ${isDayOff(doctorId, date)} as day_off,
      ${weeklyBlocks(doctorId, sql`weekday = ${weekday}`)} as blocks,
      to_json(array(
        select consult_minutes from appointments
        where doctor_id = ${doctorId} and consult_minutes is not null
        order by called_at desc limit ${sql.lit(RECENT_CONSULTS)})) as consult_minutes`,
);

async function loadQueue({ db, online }, doctorId, timezone) {
  const now = Date.now();
  const date = dateIn(timezone, now);
  const [appointments, [pace]] = await Promise.all([
    appointmentsOfDay(db, doctorId, date),
    paceOf(db, doctorId, date, weekdayOf(date)),
  ]);
  const queue = inQueueOrder(appointments);
  const waits = waitsOf(queue, { ...pace, timezone }, now);
  // A doctor who is away is not late.
  const lateMinutes = lateMinutesOf(
    queue.filter(appointment => !appointment.doctorAway),
    now,
  );
  const having = status =>
    appointments.filter(appointment => appointment.status === status).map(appointmentView);
  const view = {
    doctorId,
    date,
    timezone,
    dayOff: pace.dayOff,
    lateMinutes,
    entries: queue.map((appointment, index) => ({
      appointmentId: appointment.id,
      status: appointment.status,
      ...waits[index],
      enteredAt: appointment.enteredAt,
      calledAt: appointment.calledAt,
      online: appointment.type === 'clinic' ? null : online.has(appointment),
      appointment: { ...appointmentView(appointment), queue: waits[index] },
    })),
    expected: having('booked').map(appointment => ({ ...appointment, lateMinutes })),
    noShows: having('no_show'),
  };
  return { queue: view, appointments };
}

// A change is followed by two reads, for its reply and for the sockets. They share one.
export const queueReader = context =>
  batched(async keys => {
    const queues = await Promise.all(keys.map(key => loadQueue(context, ...key.split(' '))));
    return new Map(keys.map((key, index) => [key, queues[index]]));
  });

// Gives today's `queue`, and the rows of `appointments` that it was made from.
export const readDay = ({ queueOf }, { id, timezone }) => queueOf(`${id} ${timezone}`);

// Today's queue, whole, as the doctor and the desk see it. Not for use in a transaction.
export const readQueue = async (context, doctor) => (await readDay(context, doctor)).queue;

// Turns rows of `selectAppointments` into what the API gives, with today's places in the queue.
// Visits of other days cost no query. Not for use in a transaction.
export function viewsWithQueue(context, rows) {
  const now = Date.now();
  return Promise.all(
    rows.map(async row => {
      const view = appointmentView(row);
      if (!OPEN_STATUSES.includes(row.status) || !isToday(view, now)) return view;
      const { doctorId, timezone } = row;
      const { entries, lateMinutes } = await readQueue(context, { id: doctorId, timezone });
      const entry = entries.find(({ appointmentId }) => appointmentId === row.id);
      return entry?.appointment ?? { ...view, lateMinutes };
    }),
  );
}

export const viewWithQueue = async (context, row) => (await viewsWithQueue(context, [row]))[0];
