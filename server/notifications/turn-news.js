// Keeps the notices that follow from a doctor's queue in step with it.
import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';
import { inQueueOrder, lateMinutesOf } from '../../rules/queue.js';
import { lateStepOf, turnOf } from '../../rules/turns.js';
import { appointmentsOfDay } from '../appointments/queue-view.js';
import { lockUsers } from '../clinics/doctors.js';
import { aboutAppointment } from './kinds/appointment-facts.js';
import { notify, withdrawNotices } from './notify.js';

// However often the lateness falls and rises, each step of it is mailed once.
const lateMailOptions = (row, minutes) => person => ({
  key: `late:${row.id}:${row.timesMoved}:${minutes}:${person.id}`,
});

// Gives `notify`'s argument for each notice that is true now.
function trueNews(rows, now) {
  const appointments = rows.map(row => ({ ...row, stranded: row.doctorAway }));
  const queue = inQueueOrder(appointments);
  const lateMinutes = lateMinutesOf(
    queue.filter(({ stranded }) => !stranded),
    now,
  );
  const turns = queue.flatMap((row, index) => {
    const kind = turnOf(row, index + 1);
    return kind ? { kind, ...aboutAppointment(row) } : [];
  });
  const delays = appointments.flatMap(row => {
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

async function differences(db, { id, timezone }) {
  const now = Date.now();
  const wanted = trueNews(await appointmentsOfDay(db, id, dateIn(timezone, now)), now);
  const { rows } = await sql`select * from notices where queue_doctor_id = ${id}`.execute(db);
  return {
    outdated: rows.filter(notice => !wanted.some(news => isSameNews(notice, news))),
    missing: wanted.filter(news => !rows.some(notice => isSameNews(notice, news))),
  };
}

// The caller holds the doctor's lock.
export async function tellOfTurns(context, trx, doctor) {
  const { outdated, missing } = await differences(trx, doctor);
  await withdrawNotices(context, trx, outdated);
  await Promise.all(
    missing.map(news => notify(context, trx, { ...news, queueDoctorId: doctor.id })),
  );
}

// For what the passing of time changes. Most rounds find nothing, and take no lock.
export async function catchUpOnTurns(context, doctor) {
  const { outdated, missing } = await differences(context.db, doctor);
  if (outdated.length + missing.length === 0) return;
  await context.transaction(async trx => {
    await lockUsers(trx, [doctor.id]);
    await tellOfTurns(context, trx, doctor);
  });
}
