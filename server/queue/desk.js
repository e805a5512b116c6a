import { sql } from 'kysely';
import { carriedOverSince, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { dateIn } from '../../rules/calendar.js';
import { hasStatus, isCarriedOver } from '../appointments/statuses.js';
import { appointmentView, selectAppointments } from '../appointments/view.js';
import { selectDoctors, worksAt } from '../clinics/doctors.js';
import { atSiteFor } from '../clinics/sites.js';
import { queueAtClinic, readDay } from './view.js';

// Older ones take their place as these are closed.
const MAX_UNFINISHED = 50;

// Today's queue as its doctor or a desk sees it. Not for use in a transaction.
export async function readQueue(context, actor, doctor) {
  const day = await readDay(context, await atSiteFor(context.db, actor, doctor));
  return actor.role === 'staff' ? queueAtClinic(day, actor.clinicId) : day.queue;
}

async function unfinishedBefore(db, clinicId, date) {
  const unfinished = selectAppointments(db)
    .where('a.clinicId', '=', clinicId)
    .where('a.date', '<', date)
    .where(hasStatus(OPEN_STATUSES))
    .where(sql`not ${isCarriedOver(carriedOverSince(Date.now()))}`);
  const rows = await unfinished
    .orderBy('a.date', 'desc')
    .orderBy('a.startsAt')
    .limit(MAX_UNFINISHED)
    .execute();
  const countAll = unfinished.clearSelect().select(sql`count(*)::int`.as('count'));
  const count =
    rows.length < MAX_UNFINISHED ? rows.length : (await countAll.executeTakeFirst()).count;
  return { unfinished: rows.map(appointmentView), unfinishedCount: count };
}

// A doctor who has given up their hours here may still have visits here today.
const doctorsOfDay = (db, clinicId, date) =>
  selectDoctors(db)
    .where(
      sql`(${worksAt(clinicId)} or users.id = any(array(
        select doctor_id from appointments a
        where a.clinic_id = ${clinicId} and a.date = ${date} and ${hasStatus(OPEN_STATUSES)})))`,
    )
    .orderBy('fullName')
    .execute();

const hasColumn = (clinicId, { doctor, worksToday, entries, expected, noShows }) =>
  (doctor.active && (worksToday || doctor.clinicId === clinicId)) ||
  entries.length + expected.length + noShows.length > 0;

export async function readDesk(context, clinicId) {
  const { db } = context;
  const { name, timezone } = await db
    .selectFrom('clinics')
    .select(['name', 'timezone'])
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow();
  const date = dateIn(timezone, Date.now());
  const columnOf = async doctor => ({
    ...queueAtClinic(await readDay(context, { id: doctor.id, timezone }), clinicId),
    doctor,
  });
  const columns = await Promise.all((await doctorsOfDay(db, clinicId, date)).map(columnOf));
  return {
    clinicName: name,
    date,
    timezone,
    items: columns.filter(column => hasColumn(clinicId, column)),
    ...(await unfinishedBefore(db, clinicId, date)),
  };
}
