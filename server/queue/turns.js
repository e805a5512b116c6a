// What follows when a queue moves: families that wait elsewhere are called in as their turn nears.
import { sql } from 'kysely';
import { isAway } from '../../rules/queue.js';
import { waitsOf } from '../../rules/waits.js';
import { findAppointment } from '../appointments/view.js';
import { lockUsers } from '../clinics/doctors.js';
import { doctorOf, loadDay, selectExpected, selectQueued } from './day.js';
import { forgetCallsIn, markDoctorLeft, wronglyMarked } from './doctor-left.js';

// The visits whose families should leave for the clinic now.
function dueToComeIn(day, now) {
  const untold = day.appointments.filter(row => isAway(row) && !row.comeInAt);
  if (untold.length === 0) return [];
  const waits = waitsOf(day, now);
  return untold.filter(({ id }) => (waits.get(id).queue.comeInAt ?? Infinity) <= now);
}

// The time is stored, so that the call is never taken back when the queue slows down. Siblings who
// were checked in together are called in together, whichever their doctors.
async function callIn(trx, day, due) {
  const comeInAt = new Date(Date.now());
  const [ids, keys] = ['id', 'checkInKey'].map(name => due.map(row => row[name]));
  const { rows } = await sql`
    update appointments set come_in_at = ${comeInAt}
    where (id = any(${ids}) or check_in_key = any(${keys}))
      and (status = 'checked_in' or joins_at is not null)
      and travel_minutes > 0 and come_in_at is null and arrived_at is null
    returning id`.execute(trx);
  const calledIds = rows.map(({ id }) => id);
  for (const row of day.appointments) if (calledIds.includes(row.id)) row.comeInAt = comeInAt;
  const siblings = await Promise.all(
    calledIds.filter(id => !ids.includes(id)).map(id => findAppointment(trx, id)),
  );
  const appointments = [...due.filter(({ id }) => calledIds.includes(id)), ...siblings];
  await trx.publish('queue.called_in', { appointments });
  for (const row of siblings) {
    await trx.publish('queue.changed', { doctor: doctorOf(row), guardianIds: row.guardianIds });
  }
}

// Call it under the doctor's lock, after any change to their day. Gives the day.
export async function updateTurns(trx, doctor) {
  const day = await markDoctorLeft(trx, doctor, await loadDay(trx, doctor));
  await forgetCallsIn(trx, day);
  const due = dueToComeIn(day, Date.now());
  if (due.length > 0) await callIn(trx, day, due);
  await trx.publish('queue.turns_updated', { doctor, day });
  return day;
}

// For what the passing of time changes. Most rounds find nothing, and take no lock.
export async function updateDueTurns(context) {
  const { db } = context;
  const queues = await selectQueued(db).union(selectExpected(db, 0)).execute();
  for (const doctor of queues.map(doctorOf)) {
    const day = await loadDay(db, doctor);
    if (dueToComeIn(day, Date.now()).length + wronglyMarked(day, Date.now()).length === 0) continue;
    await context.transaction(async trx => {
      await lockUsers(trx, [doctor.id]);
      await updateTurns(trx, doctor);
      await trx.publish('queue.changed', { doctor, guardianIds: [] });
    });
  }
}
