import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { checkBooksWith, checkChild, checkParty } from '../access/access.js';
import { recordChange } from '../appointments/changes.js';
import { selectAppointments } from '../appointments/view.js';
import { checkDoctor, lockDoctors } from '../clinics/doctors.js';
import { batchedInsert, batchedOn, byId } from '../database/batched.js';
import { precompiled } from '../database/precompiled.js';
import { groupCommit, awaitAll } from '../database/group-commit.js';
import { notFound, Refusal } from '../http/refusal.js';
import { explainOverlap, slotClaimer } from './claim-slot.js';

async function lockChildren(trx, ids) {
  const { rows } = await sql`
    select id, guardian_id, full_name, deleted_at from children
    where id = any(${ids}) order by id for no key update`.execute(trx);
  return byId(rows);
}

const insertAppointment = batchedInsert('appointments');

const findAppointments = precompiled((trx, ids) =>
  selectAppointments(trx).where(sql`a.id = any(${ids})`),
);
const readAppointment = batchedOn(async (trx, ids) => byId(await findAppointments(trx, ids)));

async function storeAppointment(context, trx, { actor, child, type, reason, clientId }, place) {
  const id = randomUUID();
  await insertAppointment(trx, {
    id,
    childId: child.id,
    guardianId: child.guardianId,
    bookedBy: actor.id,
    clientId,
    type,
    reason,
    status: 'booked',
    createdAt: new Date(Date.now()),
    ...place,
  });
  const row = await readAppointment(trx, id);
  const tell = await recordChange(context, trx, { actor, action: 'booked', appointment: row });
  return { row, tell };
}

const isRefusal = outcome => outcome instanceof Refusal;

// A booking that is refused drops out, and the rest of its group goes on.
const unlessRefused = step => outcome => {
  try {
    return isRefusal(outcome) ? outcome : step(outcome);
  } catch (error) {
    if (isRefusal(error)) return error;
    throw error;
  }
};

async function bookAll(context, trx, bookings) {
  const all = field => bookings.map(booking => booking[field]);
  const doctors = await lockDoctors(trx, all('doctorId'));
  const children = await lockChildren(trx, all('childId'));
  const requests = bookings.map(
    unlessRefused(booking => ({
      ...booking,
      doctor: checkBooksWith(booking.actor, checkDoctor(doctors.get(booking.doctorId))),
      child: checkChild(booking.actor, children.get(booking.childId), 'book'),
    })),
  );
  const allowed = requests.filter(request => !isRefusal(request));
  const places = requests.map(unlessRefused(await slotClaimer(trx, allowed)));
  return awaitAll(
    places.map((place, index) =>
      isRefusal(place) ? place : storeAppointment(context, trx, requests[index], place),
    ),
  );
}

// When many book at once, each statement and the flush to disk serve them all.
export const startBooking = context => ({
  joinBookings: groupCommit(context.db, (trx, bookings) => bookAll(context, trx, bookings)),
});

// A repeat always fails, on its own slot or on its `clientId`, so only a failure looks for the
// first try. Gives the visit's row, and whether it was there already.
export async function bookAppointment(context, actor, booking) {
  try {
    const { row, tell } = await context.joinBookings({ actor, ...booking }).catch(explainOverlap);
    tell();
    return { row, isRepeat: false };
  } catch (error) {
    const mayBeRepeat = isRefusal(error) || error.constraint === 'appointments_once';
    if (!booking.clientId || !mayBeRepeat) throw error;
    const row = await selectAppointments(context.db)
      .where('a.bookedBy', '=', actor.id)
      .where('a.clientId', '=', booking.clientId)
      .executeTakeFirst();
    if (row) return { row: checkParty(actor, row), isRepeat: true };
    throw isRefusal(error) ? error : notFound('visit');
  }
}
