import { randomUUID } from 'node:crypto';
import { checkChild } from '../access/access.js';
import { findAppointment, selectAppointments } from '../appointments/view.js';
import { lockChild } from '../children/children.js';
import { lockDoctor } from '../clinics/doctors.js';
import { batchedInsert } from '../database/batching.js';
import { notFound, Refusal } from '../http/refusal.js';
import { recordChange } from '../queue/changes.js';
import { claimSlot, explainOverlap } from './claim-slot.js';
import { digestOfRequest, repeatBooking } from './retry.js';

const insertAppointment = batchedInsert('appointments');

async function book(trx, actor, request) {
  const { doctorId, childId, type, startsAt, purpose, reason, clientId, attempt } = request;
  const doctor = await lockDoctor(trx, doctorId);
  const child = checkChild(actor, await lockChild(trx, childId), 'book');
  const slot = await claimSlot(trx, { actor, doctor, child, type, startsAt, purpose });
  const id = randomUUID();
  await insertAppointment(trx, {
    id,
    childId,
    bookedBy: actor.id,
    clientId,
    attempt,
    requestDigest: clientId && digestOfRequest(request),
    type,
    reason,
    status: 'booked',
    createdAt: new Date(Date.now()),
    ...slot,
  });
  const appointment = await findAppointment(trx, id);
  await recordChange(trx, { actor, action: 'booked', appointment });
  return appointment;
}

// A retry always fails, on its own slot or on its `clientId`, so only a failure looks for the
// first try. Gives the appointment's row, and whether it was there already.
export async function bookAppointment(context, actor, request) {
  try {
    const row = await context.groupCommit(trx => book(trx, actor, request)).catch(explainOverlap);
    return { row, isRepeat: false };
  } catch (error) {
    const isRefusal = error instanceof Refusal;
    const mayBeRepeat = isRefusal || error.constraint === 'appointments_once';
    if (!request.clientId || !mayBeRepeat) throw error;
    const row = await selectAppointments(context.db)
      .where('a.bookedBy', '=', actor.id)
      .where('a.clientId', '=', request.clientId)
      .executeTakeFirst();
    if (row) return { row: await repeatBooking(context, actor, row, request), isRepeat: true };
    throw isRefusal ? error : notFound('visit');
  }
}
