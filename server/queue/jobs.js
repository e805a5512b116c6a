// What happens to a queue because time passes.
import { sql } from 'kysely';
import { dateIn, DAY, earliestToday } from '../../rules/calendar.js';
import { QUEUED_STATUSES } from '../../rules/appointment-status.js';
import { hasStatus } from '../appointments/statuses.js';
import { enterStatus, withDoctorLocked } from '../appointments/steps.js';
import { selectAppointments } from '../appointments/view.js';

const isCall = sql`a.type <> 'clinic'`;

const selectDueCalls = db =>
  selectAppointments(db)
    .where(hasStatus(['booked']))
    .where(isCall)
    .where('a.startsAt', '<=', new Date(Date.now()))
    .where('a.startsAt', '>', new Date(Date.now() - DAY))
    .where('doctor.role', '=', 'doctor')
    .orderBy('a.startsAt');

// One whose day passed while the server was down is left to the desk, as unfinished.
export async function queueDueCalls(context) {
  for (const { id, doctorId, date, timezone } of await selectDueCalls(context.db).execute()) {
    if (date !== dateIn(timezone, Date.now())) continue;
    await withDoctorLocked(context, doctorId, async trx => {
      const appointment = await selectDueCalls(trx).where('a.id', '=', id).executeTakeFirst();
      // Another server may have been first.
      if (appointment?.doctorId !== doctorId) return {};
      return enterStatus(context, trx, {
        actor: null,
        action: 'waiting',
        appointment,
        status: 'waiting',
      });
    });
  }
}

const selectQueued = db =>
  db
    .selectFrom('appointments as a')
    .innerJoin('clinics', 'clinics.id', 'a.clinicId')
    .select(['a.doctorId', 'a.clinicId', 'timezone'])
    .where(hasStatus(QUEUED_STATUSES))
    .where('a.date', '>=', earliestToday(Date.now()));

const doctorOf = ({ doctorId, clinicId, timezone }) => ({ id: doctorId, clinicId, timezone });

async function reportOnline({ db, online }) {
  const calls = await selectQueued(db).select(['a.id', 'a.guardianId']).where(isCall).execute();
  online.report(calls.map(call => ({ ...call, doctor: doctorOf(call) })));
}

// Lateness grows and a consult's remainder shrinks with nobody touching the queue.
export async function refreshQueues({ db, pushQueue }) {
  for (const row of await selectQueued(db).distinct().execute()) await pushQueue(doctorOf(row));
}

export const jobs = [
  { name: 'queue due calls', everyMs: 1000, run: queueDueCalls },
  { name: 'report who is online', everyMs: 2000, run: reportOnline },
  { name: 'refresh queues', everyMs: 30_000, run: refreshQueues },
];
