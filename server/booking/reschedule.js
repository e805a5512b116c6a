import { checkChild } from '../access/access.js';
import { requireTrip } from '../appointments/trips.js';
import { findAppointment } from '../appointments/view.js';
import { lockChild } from '../children/children.js';
import { requireDoctor } from '../clinics/doctors.js';
import { recordChange } from '../queue/changes.js';
import { checkStep } from '../queue/steps.js';
import { withTripLocked } from '../queue/trip-steps.js';
import { claimSlots, explainOverlap } from './claim-slot.js';

// Whether these visits are with that doctor, back to back from that time.
export const areAt = (rows, { doctorId, startsAt }) =>
  rows.every(
    (row, index) =>
      row.doctorId === doctorId &&
      +row.startsAt === (index === 0 ? Date.parse(startsAt) : +rows[index - 1].endsAt),
  );

const staysAsItIs = (before, slot) =>
  before.doctorId === slot.doctorId &&
  +before.startsAt === +slot.startsAt &&
  before.clinicId === slot.clinicId &&
  before.status === 'booked' &&
  !before.stranded;

const update = (trx, { id }, columns) =>
  trx.updateTable('appointments').set(columns).where('id', '=', id).execute().catch(explainOverlap);

// Puts visits in slots that follow one another from `wanted.startsAt`, and gives their new rows. The
// caller holds the doctors' locks and has decided that they may move. `changes` are other columns to set.
export async function moveAppointments(trx, actor, rows, wanted, changes = {}) {
  const { startsAt, overLimit } = wanted;
  const doctor = await requireDoctor(trx, wanted.doctorId);
  const children = await Promise.all(rows.map(({ childId }) => lockChild(trx, childId)));
  const visits = rows.map((moving, index) => ({
    moving,
    child: checkChild(actor, children[index], 'book'),
    type: changes.type ?? moving.type,
    purpose: wanted.purpose ?? moving.purpose,
  }));
  const slots = await claimSlots(trx, { actor, doctor, startsAt, overLimit }, visits);
  const moves = rows
    .map((before, index) => ({ before, slot: slots[index] }))
    .filter(({ before, slot }) => changes.type || !staysAsItIs(before, slot));

  // A visit may move into a sibling's old slot. The database checks for overlaps after each row, so
  // the siblings' slots are released first.
  for (const { before } of moves.slice(1)) await update(trx, before, { scheduled: false });
  for (const { before, slot } of moves) {
    await update(trx, before, {
      ...slot,
      status: 'booked',
      scheduled: true,
      overbooked: false,
      stranded: false,
      doctorLeft: false,
      joinsAt: null,
      checkInKey: null,
      timesMoved: before.timesMoved + 1,
      // A family that got an earlier time gives up its turn for one.
      ...(slot.startsAt < before.startsAt && { wantsEarlierSince: null }),
      ...changes,
    });
  }

  // Read without an access check: a desk that moved them to another clinic has just lost access.
  const moved = await Promise.all(rows.map(({ id }) => findAppointment(trx, id)));
  for (const { before } of moves) {
    const appointment = moved.find(({ id }) => id === before.id);
    await recordChange(trx, { actor, action: 'rescheduled', appointment, before });
  }
  return moved;
}

const hasMoved = row => row.timesMoved > 0;
const isStillBooked = row => row.status === 'booked' && !row.stranded;

// This visit takes the new time, and those `alongWith` it follow. If a slot is lost, all stay where
// they were.
export async function rescheduleAppointment(context, actor, id, request) {
  const read = db => requireTrip(db, actor, id, request.alongWith);
  function move(trx, rows) {
    const wanted = { ...request, doctorId: request.doctorId ?? rows[0].doctorId };
    // A repeat after a lost reply.
    if (rows.some(hasMoved) && rows.every(isStillBooked) && areAt(rows, wanted)) return rows;
    for (const row of rows) checkStep(actor, 'reschedule', row);
    return moveAppointments(trx, actor, rows, wanted);
  }
  const [moved] = await withTripLocked(context, read, move, request.doctorId);
  return moved;
}
