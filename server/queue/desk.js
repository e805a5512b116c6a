import { dateIn } from '../../rules/calendar.js';
import { OPEN_STATUSES } from '../../rules/appointment-status.js';
import { hasStatus } from '../appointments/statuses.js';
import { appointmentView, selectAppointments } from '../appointments/view.js';
import { selectDoctors } from '../clinics/doctors.js';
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

const hasAppointments = ({ entries, expected, noShows }) =>
  entries.length + expected.length + noShows.length > 0;

export async function readDesk(context, clinicId) {
  const { db } = context;
  const [clinic, doctors] = await Promise.all([
    db.selectFrom('clinics').selectAll().where('id', '=', clinicId).executeTakeFirstOrThrow(),
    selectDoctors(db).where('clinicId', '=', clinicId).orderBy('fullName').execute(),
  ]);
  const date = dateIn(clinic.timezone, Date.now());
  const queues = await Promise.all(
    doctors.map(async doctor => ({ ...(await readQueue(context, doctor)), doctor })),
  );
  return {
    clinicName: clinic.name,
    date,
    timezone: clinic.timezone,
    items: queues.filter(queue => queue.doctor.active || hasAppointments(queue)),
    unfinished: (await unfinishedBefore(db, clinicId, date)).map(appointmentView),
  };
}
