import { guardianIdsColumn } from '../access/guardians.js';
import { hasCallType } from '../appointments/statuses.js';
import { doctorOf, selectExpected, selectQueued } from '../queue/day.js';
import { FORECAST_HORIZON } from './queue-frames.js';
import { catchUpOnTurns } from './turn-news.js';

async function reportOnline({ db, online }) {
  const calls = await selectQueued(db)
    .select(['a.id', guardianIdsColumn('a.childId')])
    .where(hasCallType)
    .execute();
  online.report(calls.map(call => ({ ...call, doctor: doctorOf(call) })));
}

// Lateness grows and forecasts move with nobody touching the queue.
export async function refreshQueues({ db, pushQueue }) {
  for (const row of await selectQueued(db).union(selectExpected(db, FORECAST_HORIZON)).execute()) {
    await pushQueue(doctorOf(row));
  }
}

export async function refreshTurnNotices(context) {
  const { db } = context;
  const withNotices = db
    .selectFrom('notices')
    .innerJoin('appointments as a', 'a.id', 'notices.appointmentId')
    .innerJoin('clinics', 'clinics.id', 'a.clinicId')
    .select(['queueDoctorId as doctorId', 'a.clinicId', 'timezone'])
    .where('queueDoctorId', 'is not', null);
  for (const row of await selectQueued(db).union(withNotices).execute()) {
    await catchUpOnTurns(context, doctorOf(row));
  }
}

export const queueJobs = [
  { name: 'refresh turn notices', everyMs: 5000, run: refreshTurnNotices },
  { name: 'report who is online', everyMs: 2000, run: reportOnline },
  { name: 'refresh queues', everyMs: 30_000, run: refreshQueues },
];
