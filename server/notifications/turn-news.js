// Keeps the notices that follow from a doctor's queue in step with it.
import { breakMinutesUntil } from '../../rules/breaks.js';
import { HOUR } from '../../rules/calendar.js';
import { tripOf } from '../../rules/trips.js';
import { lateStepOf, turnsOf } from '../../rules/turns.js';
import { hasDoctorLeft, latenessOf } from '../../rules/whereabouts.js';
import { contactsView } from '../access/contacts.js';
import { isAccepted, travelersOf } from '../appointments/trips.js';
import { lockUsers } from '../clinics/doctors.js';
import { loadDay } from '../queue/day.js';
import { aboutAppointment } from './kinds/appointment-facts.js';
import { notify, withdrawNotices } from './notify.js';
import { pushQueueAfterCommit } from './queue-frames.js';

const COME_IN_NOTICE_LIFE = 6 * HOUR;

// However often the lateness falls and rises, each step of it is mailed once.
const lateMailOptions = (row, minutes) => person => ({
  key: `late:${row.id}:${row.timesMoved}:${minutes}:${person.id}`,
});

// A trip's lateness is told once, where the same guardians would hear it for each child.
const isToldForSibling = ({ row }, delays) =>
  delays.some(
    ({ row: earlier }) =>
      earlier.startsAt < row.startsAt &&
      isAccepted(earlier) === isAccepted(row) &&
      travelersOf(row).every(id => travelersOf(earlier).includes(id)) &&
      tripOf(row, [earlier]).length > 1,
  );

// Each notice that is true now, as `{ kind, row, minutes? }`.
function trueNews(day, now) {
  const lateMinutes = latenessOf(day, now);
  const turns = turnsOf(day, now).map(([kind, row]) => ({ kind, row }));
  const delays = day.appointments.flatMap(row => {
    const caughtUp = breakMinutesUntil(day.periods, row.startsAt, now);
    const minutes = lateStepOf(row, lateMinutes - caughtUp, now);
    return minutes > 0 && !hasDoctorLeft(day, row, now) ? { kind: 'late', row, minutes } : [];
  });
  return [...turns, ...delays.filter(delay => !isToldForSibling(delay, delays))];
}

const isSameNews = (notice, news) =>
  notice.appointmentId === news.row.id &&
  notice.kind === news.kind &&
  notice.facts.minutes === news.minutes;

async function differencesOf(db, doctor, day) {
  const wanted = trueNews(day, Date.now());
  const notices = await db
    .selectFrom('notices')
    .selectAll()
    .where('queueDoctorId', '=', doctor.id)
    .execute();
  return {
    outdated: notices.filter(notice => !wanted.some(news => isSameNews(notice, news))),
    missing: wanted.filter(news => !notices.some(notice => isSameNews(notice, news))),
  };
}

const tellOfQueue = (context, trx, { kind, row, minutes }) =>
  notify(context, trx, {
    kind,
    ...aboutAppointment(row, { minutes }),
    ...(minutes && { mailOptions: lateMailOptions(row, minutes) }),
    queueDoctorId: row.doctorId,
  });

// Each guardian is told once, about the first of these visits that is for a child of theirs.
export async function tellToComeIn(context, trx, { appointments }) {
  const expiresAt = new Date(Date.now() + COME_IN_NOTICE_LIFE);
  const told = new Set();
  for (const row of appointments.toSorted((one, other) => isAccepted(other) - isAccepted(one))) {
    const news = aboutAppointment(row);
    const to = news.to.filter(id => !told.has(id));
    for (const id of to) told.add(id);
    if (to.length === 0) continue;
    // A family with no account may follow a link, but nothing reaches that page once it is closed.
    const deskClinicId = contactsView(row).familyOnApp ? null : row.clinicId;
    await notify(context, trx, { kind: 'come_in', ...news, to, expiresAt, deskClinicId });
  }
}

// The caller holds the doctor's lock.
export async function tellOfTurns(context, trx, { doctor, day }) {
  const { outdated, missing } = await differencesOf(trx, doctor, day);
  await withdrawNotices(context, trx, outdated);
  await Promise.all(missing.map(news => tellOfQueue(context, trx, news)));
}

// For what the passing of time changes. Most rounds find nothing, and take no lock.
export async function catchUpOnTurns(context, doctor) {
  const { db } = context;
  const { outdated, missing } = await differencesOf(db, doctor, await loadDay(db, doctor));
  if (outdated.length + missing.length === 0) return;
  await context.transaction(async trx => {
    await lockUsers(trx, [doctor.id]);
    await tellOfTurns(context, trx, { doctor, day: await loadDay(trx, doctor) });
    // The cards must say what the notices do.
    pushQueueAfterCommit(context, trx, doctor, []);
  });
}
