import { checkBooksWith, checkParty, requireChild } from '../access/access.js';
import { recordChange } from '../appointments/changes.js';
import { selectAppointments } from '../appointments/view.js';
import { lockDoctor } from '../clinics/doctors.js';
import { notFound, Refusal } from '../http/refusal.js';
import { claimSlot, explainOverlap } from './claim-slot.js';

async function insertBooking(context, actor, booking) {
  const { childId, doctorId, type, startsAt, reason = '', clientId = null } = booking;
  const { row, tell } = await context.db.transaction().execute(async trx => {
    const doctor = checkBooksWith(actor, await lockDoctor(trx, doctorId));
    const child = await requireChild(trx, actor, childId, 'book', { lock: true });
    const place = await claimSlot(trx, { doctor, child, type, startsAt });
    const { id } = await trx
      .insertInto('appointments')
      .values({
        ...place,
        childId,
        guardianId: child.guardianId,
        bookedBy: actor.id,
        clientId,
        type,
        reason,
        status: 'booked',
        createdAt: new Date(Date.now()),
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(explainOverlap);
    const row = await selectAppointments(trx).where('a.id', '=', id).executeTakeFirstOrThrow();
    return {
      row,
      tell: await recordChange(context, trx, { actor, action: 'booked', appointment: row }),
    };
  });
  tell();
  return row;
}

// A repeat always fails, on its own slot or on its `clientId`, so only a failure looks for the
// first try. Gives the visit's row, and whether it was there already.
export async function bookVisit(context, actor, booking) {
  try {
    return { row: await insertBooking(context, actor, booking), isRepeat: false };
  } catch (error) {
    const mayBeRepeat = error instanceof Refusal || error.constraint === 'appointments_once';
    if (!booking.clientId || !mayBeRepeat) throw error;
    const row = await selectAppointments(context.db)
      .where('a.bookedBy', '=', actor.id)
      .where('a.clientId', '=', booking.clientId)
      .executeTakeFirst();
    if (row) return { row: checkParty(actor, row), isRepeat: true };
    throw error instanceof Refusal ? error : notFound('visit');
  }
}
