// One clinic's day: each doctor who has hours or visits there, with the visits and the free slots.
import { sql } from 'kysely';
import { weekdayOf } from '../../rules/calendar.js';
import { freeDays } from '../../rules/slots.js';
import { checkRunsClinic } from '../access/sites.js';
import { appointmentView, selectAppointments } from '../appointments/view.js';
import { selectDoctors, worksAt } from '../clinics/doctors.js';
import { requireClinic } from './closures.js';
import { slotView } from './free-slots.js';

// The bounds on the start are there for the index.
const appointmentsOn = (db, clinicId, date) =>
  selectAppointments(db)
    .where('a.clinicId', '=', clinicId)
    .where('a.date', '=', date)
    .where(sql`a.starts_at between ${date}::date - 1 and ${date}::date + 2`)
    .where('a.status', '<>', 'cancelled')
    .orderBy('a.startsAt')
    .orderBy('a.id')
    .execute();

const closureOn = (db, clinicId, date) =>
  db
    .selectFrom('closures')
    .select('reason')
    .where(eb => eb.and({ clinicId, date }))
    .executeTakeFirst();

export async function readDayBook({ db, calendarOf }, actor, clinicId, date) {
  const { timezone } = checkRunsClinic(actor, await requireClinic(db, clinicId));
  const [rows, closure] = await Promise.all([
    appointmentsOn(db, clinicId, date),
    closureOn(db, clinicId, date),
  ]);
  const bookedIds = [...new Set(rows.map(row => row.doctorId))];
  const doctors = await selectDoctors(db)
    .where(sql`(${worksAt(clinicId)} or users.id = any(${bookedIds}))`)
    .orderBy('searchName')
    .execute();

  const now = Date.now();
  async function columnOf({ id, fullName, specialty, consultTypes }) {
    const calendar = await calendarOf(id, { from: date, to: date });
    const blocks = calendar.blocks.filter(
      block => block.clinicId === clinicId && block.weekday === weekdayOf(date),
    );
    const appointments = rows.filter(row => row.doctorId === id).map(appointmentView);
    if (blocks.length + appointments.length === 0) return [];
    const [{ slots }] = freeDays({ ...calendar, blocks }, date, date, now);
    return {
      doctor: { id, fullName, specialty },
      consultTypes,
      timeOff: calendar.timeOff.map(({ start, end }) => ({ start, end })),
      freeSlots: slots.map(slot => slotView(slot, now)),
      appointments,
    };
  }
  const items = (await Promise.all(doctors.map(columnOf))).flat();
  return { date, timezone, closure: closure ?? null, items };
}
