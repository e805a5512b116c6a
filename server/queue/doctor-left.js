// Marks the visits whose doctor has gone for the day. They count as stranded until the desk settles
// them or the doctor is back.
import { sql } from 'kysely';
import { isAway } from '../../rules/queue.js';
import { hasDoctorLeft } from '../../rules/whereabouts.js';
import { loadDay } from './day.js';

export const wronglyMarked = (day, now) =>
  day.appointments.filter(row => row.doctorLeft !== hasDoctorLeft(day, row, now));

const update = (trx, rows, columns) =>
  trx
    .updateTable('appointments')
    .set(columns)
    .where(sql`id = any(${rows.map(({ id }) => id)})`)
    .execute();

// The caller holds the doctor's lock. Gives the day as it is afterwards.
export async function markDoctorLeft(trx, doctor, day) {
  const changed = wronglyMarked(day, Date.now());
  if (changed.length === 0) return day;
  await update(trx, changed, { doctorLeft: sql`not doctor_left` });
  const marked = await loadDay(trx, doctor);
  const appointments = marked.appointments.filter(row => changed.some(({ id }) => id === row.id));
  await trx.publish('queue.doctor_left_or_returned', { appointments });
  return marked;
}

// A family that loses its doctor stays where it is, so it must be called in again once it has one.
export async function forgetCallsIn(trx, day) {
  const rows = day.appointments.filter(row => row.doctorAway && isAway(row) && row.comeInAt);
  if (rows.length > 0) await update(trx, rows, { comeInAt: null });
  for (const row of rows) row.comeInAt = null;
}
