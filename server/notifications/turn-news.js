// Keeps the notices that follow from a doctor's queue in step with it.
import { sql } from 'kysely';
import { HOUR } from '../../rules/calendar.js';
import { inQueueOrder, isAway, lateMinutesOf } from '../../rules/queue.js';
import { lateStepOf, turnsOf } from '../../rules/turns.js';
import { waitsOf } from '../../rules/waits.js';
import { loadDay } from '../appointments/day.js';
import { markToldToComeIn } from '../appointments/steps.js';
import { lockUsers } from '../clinics/doctors.js';
import { precompiled } from '../database/precompiled.js';
import { aboutAppointment } from './kinds/appointment-facts.js';
import { notify, withdrawNotices } from './notify.js';
import { pushQueueAfterCommit } from './queue-frames.js';

const COME_IN_NOTICE_LIFE = 6 * HOUR;

// However often the lateness falls and rises, each step of it is mailed once.
const lateMailOptions = (row, minutes) => person => ({
  key: `late:${row.id}:${row.timesMoved}:${minutes}:${person.id}`,
});

// Gives `notify`'s argument for each notice that is true now.
function trueNews(day, now) {
  const lateMinutes = lateMinutesOf(inQueueOrder(day.appointments), now);
  const turns = turnsOf(day, now).map(([kind, row]) => ({ kind, ...aboutAppointment(row) }));
  const delays = day.appointments.flatMap(row => {
    const minutes = lateStepOf(row, lateMinutes, now);
    if (minutes === 0) return [];
    const mailOptions = lateMailOptions(row, minutes);
    return { kind: 'late', ...aboutAppointment(row, { minutes }), mailOptions };
  });
  return [...turns, ...delays];
}

const isSameNews = (notice, news) =>
  notice.appointmentId === news.appointmentId &&
  notice.kind === news.kind &&
  notice.facts.minutes === news.facts.minutes;

const queueNoticesOf = precompiled(
  (_db, doctorId) => sql`select * from notices where queue_doctor_id = ${doctorId}`,
);

const awaitsWord = row => isAway(row) && !row.comeInAt;

// The families that should set off now. Only a queue with one that waits to hear needs a forecast.
async function dueToComeIn(db, doctor, { appointments }, now) {
  if (!appointments.some(awaitsWord)) return [];
  const day = await loadDay(db, doctor);
  const waits = waitsOf(day, now);
  return day.appointments.filter(awaitsWord).filter(({ id }) => {
    const { comeInAt } = waits.get(id).queue;
    return comeInAt && comeInAt <= now;
  });
}

async function differences(db, doctor) {
  const now = Date.now();
  const day = await loadDay(db, doctor, { isForForecast: false });
  const wanted = trueNews(day, now);
  const notices = await queueNoticesOf(db, doctor.id);
  return {
    outdated: notices.filter(notice => !wanted.some(news => isSameNews(notice, news))),
    missing: wanted.filter(news => !notices.some(notice => isSameNews(notice, news))),
    due: await dueToComeIn(db, doctor, day, now),
  };
}

// It is stored, so that it is never taken back when the queue slows down.
async function tellToComeIn(context, trx, rows) {
  const now = Date.now();
  await markToldToComeIn(
    trx,
    rows.map(({ id }) => id),
    new Date(now),
  );
  const expiresAt = new Date(now + COME_IN_NOTICE_LIFE);
  await Promise.all(
    rows.map(row => notify(context, trx, { kind: 'come_in', ...aboutAppointment(row), expiresAt })),
  );
}

// The caller holds the doctor's lock.
export async function tellOfTurns(context, trx, doctor) {
  const { outdated, missing, due } = await differences(trx, doctor);
  await withdrawNotices(context, trx, outdated);
  await Promise.all(
    missing.map(news => notify(context, trx, { ...news, queueDoctorId: doctor.id })),
  );
  if (due.length > 0) await tellToComeIn(context, trx, due);
}

// For what the passing of time changes. Most rounds find nothing, and take no lock.
export async function catchUpOnTurns(context, doctor) {
  const found = await differences(context.db, doctor);
  if (Object.values(found).every(list => list.length === 0)) return;
  await context.transaction(async trx => {
    await lockUsers(trx, [doctor.id]);
    await tellOfTurns(context, trx, doctor);
    // The cards must say what the notices do.
    pushQueueAfterCommit(context, trx, doctor, []);
  });
}
