import { isToday, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { worksToday } from '../../rules/breaks.js';
import { inQueueOrder } from '../../rules/queue.js';
import { firstToCall } from '../../rules/next-in-line.js';
import { firstToLeaveFor } from '../../rules/trips.js';
import { waitsOf } from '../../rules/waits.js';
import { isInClinic } from '../../rules/visit-type.js';
import { latenessOf } from '../../rules/whereabouts.js';
import { queueAtDesk } from '../access/sites.js';
import { appointmentView, selectAppointments } from '../appointments/view.js';
import { batchedOn } from '../database/batching.js';
import { loadDay } from './day.js';

function withQueue({ online }, day, { id: doctorId, timezone }) {
  const now = Date.now();
  const waits = waitsOf(day, now);
  const rows = inQueueOrder(day.appointments);
  const lateMinutes = latenessOf(day, now);
  const withWait = row => ({
    ...appointmentView(row),
    ...waits.get(row.id),
    lateMinutes: row.doctorAway ? 0 : lateMinutes,
  });
  const first = firstToCall(day, now);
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
      enteredAt: row.enteredAt,
      calledAt: row.calledAt,
      isFirstToCall: row === first,
      online: isInClinic(row.type) ? null : online.has(row),
      appointment: withWait(row),
    })),
    expected: having('booked').map(withWait),
    noShows: having('no_show').map(appointmentView),
  };
  return { ...day, queue };
}

// Sites in different zones can be on different days.
export const dayKeyOf = ({ id, timezone }) => `${id} ${timezone}`;

const readByKey = batchedOn(async (context, keys) => {
  async function read(key) {
    const [id, timezone] = key.split(' ');
    const doctor = { id, timezone };
    return [key, withQueue(context, await loadDay(context.db, doctor), doctor)];
  }
  return new Map(await Promise.all(keys.map(read)));
});

// Gives today's whole `queue`, with the day that it was made from. Not for use in a transaction.
// Callers that ask at the same moment, like a change's reply and its frames, get the same object,
// so none may change it.
export const readDay = (context, doctor) => readByKey(context, dayKeyOf(doctor));

// The queue of `readDay` as one clinic's desk has it.
export const queueAtClinic = ({ queue, periods }, clinicId) => ({
  ...queueAtDesk(queue, clinicId),
  worksToday: worksToday(periods, clinicId, Date.now()),
});

// Siblings who were checked in together have one time to leave, the earliest.
async function withTripsTimeToLeave(db, row, view, viewOf) {
  if (!row.checkInKey || !view.queue?.away || view.queue.toldToComeIn || view.stranded) return view;
  const siblings = await selectAppointments(db)
    .where('a.checkInKey', '=', row.checkInKey)
    .execute();
  const { comeInAt } = firstToLeaveFor([view, ...(await Promise.all(siblings.map(viewOf)))]);
  return { ...view, queue: { ...view.queue, comeInAt } };
}

// Turns rows of `selectAppointments` into what the API gives, with today's places and forecasts.
// Visits of other days cost no query. Not for use in a transaction.
export function viewsWithQueue(context, rows) {
  const now = Date.now();
  const days = new Map();
  function dayOf({ doctorId: id, timezone }) {
    const key = dayKeyOf({ id, timezone });
    if (!days.has(key)) days.set(key, readDay(context, { id, timezone }));
    return days.get(key);
  }
  async function viewOf(row) {
    const view = appointmentView(row);
    if (!OPEN_STATUSES.includes(row.status) || !isToday(view, now)) return view;
    const { queue } = await dayOf(row);
    const entry = queue.entries.find(({ appointmentId }) => appointmentId === row.id);
    return entry?.appointment ?? queue.expected.find(({ id }) => id === row.id) ?? view;
  }
  return Promise.all(
    rows.map(async row => withTripsTimeToLeave(context.db, row, await viewOf(row), viewOf)),
  );
}

export const viewWithQueue = async (context, row) => (await viewsWithQueue(context, [row]))[0];
