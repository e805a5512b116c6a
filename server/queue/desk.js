import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';
import { OPEN_STATUSES } from '../../rules/appointment-status.js';
import { queueAtDesk } from '../access/sites.js';
import { hasStatus } from '../appointments/statuses.js';
import { appointmentView, selectAppointments } from '../appointments/view.js';
import { selectDoctors, worksAt } from '../clinics/doctors.js';
import { readQueue } from '../appointments/queue-view.js';

// Older ones take their place as these are closed.
const MAX_UNFINISHED = 50;

const unfinishedBefore = (db, clinicId, date) =>
  selectAppointments(db)
    .where('a.clinicId', '=', clinicId)
    .where('a.date', '<', date)
    .where(hasStatus(OPEN_STATUSES))
    .orderBy('a.date', 'desc')
    .orderBy('a.startsAt')
    .limit(MAX_UNFINISHED)
    .execute();

// A doctor who has given up their hours at a clinic may still have visits there.
const isExpectedAt = (clinicId, date) => sql`users.id = any(array(
  select doctor_id from appointments a
  where a.clinic_id = ${clinicId} and a.date = ${date} and ${hasStatus(OPEN_STATUSES)}))`;

const hasAppointments = ({ entries, expected, noShows }) =>
  entries.length + expected.length + noShows.length > 0;

export async function readDesk(context, clinicId) {
  const { db } = context;
  const clinic = await db
    .selectFrom('clinics')
    .selectAll()
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow();
  const { timezone } = clinic;
  const date = dateIn(timezone, Date.now());
  const doctors = await selectDoctors(db)
    .where(sql`(${worksAt(clinicId)} or ${isExpectedAt(clinicId, date)})`)
    .orderBy('fullName')
    .execute();
  const queues = await Promise.all(
    doctors.map(async doctor => {
      const queue = await readQueue(context, { id: doctor.id, timezone });
      return { ...queueAtDesk(queue, clinicId), doctor };
    }),
  );
  return {
    clinicName: clinic.name,
    date,
    timezone,
    items: queues.filter(queue => queue.doctor.active || hasAppointments(queue)),
    unfinished: (await unfinishedBefore(db, clinicId, date)).map(appointmentView),
  };
}
