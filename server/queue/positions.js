// The stored order of a queue. The caller holds the doctor's lock.
import { sql } from 'kysely';
import { inQueueOrder } from '../../rules/queue.js';
import { appointmentsOfDay } from './day.js';

export const loadQueueRows = async (trx, doctorId, date) =>
  inQueueOrder(await appointmentsOfDay(trx, doctorId, date));

export const storeOrder = (trx, queue) =>
  sql`
    update appointments set position = place
    from unnest(${queue.map(entry => entry.id)}::uuid[]) with ordinality as moved (id, place)
    where appointments.id = moved.id and position is distinct from place`.execute(trx);

// Moves one entry of a queue to where `place(queue, entry)` puts it.
export async function placeEntry(trx, { id, doctorId, date }, place) {
  const queue = await loadQueueRows(trx, doctorId, date);
  const entry = queue.find(row => row.id === id);
  if (entry) await storeOrder(trx, place(queue, entry));
}
