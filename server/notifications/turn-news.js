// Keeps the notices that follow from a doctor's queue in step with it.
import { sql } from 'kysely';
import { breakMinutesUntil } from '../../rules/breaks.js';
import { HOUR } from '../../rules/calendar.js';
import { inQueueOrder, isAway, lateMinutesOf } from '../../rules/queue.js';
import { lateStepOf, turnsOf } from '../../rules/turns.js';
import { waitsOf } from '../../rules/waits.js';
import { dayLoader } from '../appointments/day.js';
import { markToldToComeIn } from '../appointments/steps.js';
import { lockUsers } from '../clinics/doctors.js';
import { fromJsonRow, jsonRows } from '../database/json-rows.js';
import { aboutAppointment } from './kinds/appointment-facts.js';
import { notify, withdrawNotices } from './notify.js';
import { pushQueueAfterCommit } from './queue-frames.js';

const COME_IN_NOTICE_LIFE = 6 * HOUR;

// However often the lateness falls and rises, each step of it is mailed once.
const lateMailOptions = (row, minutes) => person => ({
  key: `late:${row.id}:${row.timesMoved}:${minutes}:${person.id}`,
});

// Each notice that is true now, as `{ kind, row, minutes? }`.
function trueNews(day, now) {
  const lateMinutes = lateMinutesOf(inQueueOrder(day.appointments), now);
  const turns = turnsOf(day, now).map(([kind, row]) => ({ kind, row }));
  const delays = day.appointments.flatMap(row => {
    const caughtUp = breakMinutesUntil(day.periods, row.startsAt, now);
    const minutes = lateStepOf(row, lateMinutes - caughtUp, now);
    return minutes > 0 ? { kind: 'late', row, minutes } : [];
  });
  return [...turns, ...delays];
}

const isSameNews = (notice, news) =>
  notice.appointmentId === news.row.id &&
  notice.kind === news.kind &&
  notice.facts.minutes === news.minutes;

// The appointments whose families should set off now.
function dueToComeIn(day, now) {
  const untold = day.appointments.filter(row => isAway(row) && !row.comeInAt);
  if (untold.length === 0) return [];
  const waits = waitsOf(day, now);
  return untold.filter(({ id }) => (waits.get(id).queue.comeInAt ?? Infinity) <= now);
}

const loadDayAndNotices = dayLoader(doctorId => [
  sql`${jsonRows(sql`(
    select id, kind, appointment_id, user_id, desk_clinic_id, mail_key, seen_at, phoned_at,
      json_strip_nulls(json_build_object('minutes', facts -> 'minutes')) as facts
    from notices where queue_doctor_id = ${doctorId})`)} as notices`,
]);

function differencesOf(day) {
  const now = Date.now();
  const wanted = trueNews(day, now);
  const notices = day.notices.map(fromJsonRow);
  return {
    outdated: notices.filter(notice => !wanted.some(news => isSameNews(notice, news))),
    missing: wanted.filter(news => !notices.some(notice => isSameNews(notice, news))),
    due: dueToComeIn(day, now),
  };
}

const tellOfQueue = (context, trx, { kind, row, minutes }) =>
  notify(context, trx, {
    kind,
    ...aboutAppointment(row, { minutes }),
    ...(minutes && { mailOptions: lateMailOptions(row, minutes) }),
    queueDoctorId: row.doctorId,
  });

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

// The caller holds the doctor's lock, and pushes the queue after the commit.
export async function tellOfTurns(context, trx, doctor) {
  const share = context.days.prepareToShare(trx, doctor);
  const day = await loadDayAndNotices(trx, doctor);
  const { outdated, missing, due } = differencesOf(day);
  await withdrawNotices(context, trx, outdated);
  await Promise.all(missing.map(news => tellOfQueue(context, trx, news)));
  // Telling a family to come in changes the day.
  if (due.length > 0) await tellToComeIn(context, trx, due);
  else share(day);
}

// For what the passing of time changes. Most rounds find nothing, and take no lock.
export async function catchUpOnTurns(context, doctor) {
  const found = differencesOf(await loadDayAndNotices(context.db, doctor));
  if (Object.values(found).every(list => list.length === 0)) return;
  await context.transaction(async trx => {
    await lockUsers(trx, [doctor.id]);
    await tellOfTurns(context, trx, doctor);
    // The cards must say what the notices do.
    pushQueueAfterCommit(context, trx, doctor, []);
  });
}
