import { randomUUID } from 'node:crypto';
import { msg } from '../../rules/text.js';
import { checkChild } from '../access/access.js';
import { findAppointment } from '../appointments/view.js';
import { lockChild } from '../children/children.js';
import { lockDoctor } from '../clinics/doctors.js';
import { batchedInsert } from '../database/batching.js';
import { notFound, Refusal } from '../http/refusal.js';
import { recordChange } from '../queue/changes.js';
import { claimSlots, explainOverlap } from './claim-slot.js';
import { attachPhotos } from './photos.js';
import { digestOfRequest, findFirstTry, repeatBooking } from './retry.js';

const insertAppointment = batchedInsert('appointments');

async function book(trx, actor, request) {
  const { visits, type, startsAt, purpose, overLimit, clientId, attempt } = request;
  const doctor = await lockDoctor(trx, request.doctorId);
  // These locks are taken by one statement, in the order of the ids, so two bookings cannot deadlock.
  const children = await Promise.all(visits.map(({ childId }) => lockChild(trx, childId)));
  const wanted = children.map(child => ({
    child: checkChild(actor, child, 'book'),
    type,
    purpose,
  }));
  const slots = await claimSlots(trx, { actor, doctor, startsAt, overLimit }, wanted);
  for (const { photoKeys } of visits) await attachPhotos(trx, actor, photoKeys);

  const ids = visits.map(() => randomUUID());
  const newRows = visits.map(({ childId, reason, photoKeys }, index) => ({
    id: ids[index],
    childId,
    bookedBy: actor.id,
    bookedWith: index === 0 ? null : ids[0],
    clientId: index === 0 ? clientId : null,
    attempt,
    requestDigest: clientId && digestOfRequest(request),
    type,
    reason,
    photoKeys,
    status: 'booked',
    createdAt: new Date(Date.now()),
    ...slots[index],
  }));
  await Promise.all(newRows.map(row => insertAppointment(trx, row)));

  const together = await Promise.all(ids.map(id => findAppointment(trx, id)));
  const changes = together.map(appointment => ({ actor, action: 'booked', appointment, together }));
  await recordChange(trx, ...changes);
  return together;
}

// Books `request.visits` back to back, all or none. Returns their rows, and whether an earlier try
// had booked them already. Booking the same request again always fails, because its slot is taken or
// its `clientId` is used. So the earlier try is looked up only after a failure, which saves a query.
export async function bookVisits(context, actor, request) {
  try {
    const rows = await context.groupCommit(trx => book(trx, actor, request)).catch(explainOverlap);
    return { rows, isRepeat: false };
  } catch (error) {
    const isRefusal = error instanceof Refusal;
    const mayBeRepeat = isRefusal || error.constraint === 'appointments_once';
    if (!request.clientId || !mayBeRepeat) throw error;
    const firstTry = await findFirstTry(context.db, actor, request.clientId);
    if (firstTry.length === 0)
      throw isRefusal ? error : notFound(msg('This visit could not be found.'));
    return { rows: await repeatBooking(context, actor, firstTry, request), isRepeat: true };
  }
}
