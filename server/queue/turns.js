// What follows when a queue moves: families that wait elsewhere are called in as their turn nears.
import { isAway } from '../../rules/queue.js';
import { waitsOf } from '../../rules/waits.js';
import { lockUsers } from '../clinics/doctors.js';
import { doctorOf, loadDay, selectQueued } from './day.js';

// The visits whose families should leave for the clinic now.
function dueToComeIn(day, now) {
  const untold = day.appointments.filter(row => isAway(row) && !row.comeInAt);
  if (untold.length === 0) return [];
  const waits = waitsOf(day, now);
  return untold.filter(({ id }) => (waits.get(id).queue.comeInAt ?? Infinity) <= now);
}

// The time is stored, so that the call is never taken back when the queue slows down.
async function callIn(trx, rows) {
  const comeInAt = new Date(Date.now());
  const ids = rows.map(({ id }) => id);
  await trx.updateTable('appointments').set({ comeInAt }).where('id', 'in', ids).execute();
  for (const row of rows) row.comeInAt = comeInAt;
}

// Call it under the doctor's lock, after any change to their day.
export async function updateTurns(trx, doctor) {
  const day = await loadDay(trx, doctor);
  const appointments = dueToComeIn(day, Date.now());
  if (appointments.length > 0) {
    await callIn(trx, appointments);
    await trx.publish('queue.called_in', { appointments });
  }
  await trx.publish('queue.turns_updated', { doctor, day });
}

// For turns that come near as time passes. Most rounds find none, and take no lock.
export async function callFamiliesIn(context) {
  const queues = await selectQueued(context.db)
    .distinct()
    .where('a.travelMinutes', '>', 0)
    .where('a.comeInAt', 'is', null)
    .where('a.arrivedAt', 'is', null)
    .execute();
  for (const doctor of queues.map(doctorOf)) {
    if (dueToComeIn(await loadDay(context.db, doctor), Date.now()).length === 0) continue;
    await context.transaction(async trx => {
      await lockUsers(trx, [doctor.id]);
      await updateTurns(trx, doctor);
      await trx.publish('queue.changed', { doctor, guardianIds: [] });
    });
  }
}
