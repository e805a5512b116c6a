// One step for several visits of a family's trip, all or none.
import { randomUUID } from 'node:crypto';
import { checkInOpensAt, isCheckedIn, joinsLater } from '../../rules/appointment-status.js';
import { checkInPlanOf, inTimeOrder } from '../../rules/trips.js';
import { requireTrip } from '../appointments/trips.js';
import { requireAppointment } from '../appointments/view.js';
import { lockUsers } from '../clinics/doctors.js';
import { recordChange } from './changes.js';
import { checkStep, storeStatus, travelColumns, withCheckInTimes } from './steps.js';

// Runs `work(trx, rows)` with each visit's doctor locked, and `otherDoctorId` too, and gives its
// result. `read(db)` gives the rows, or refuses.
export async function withTripLocked(context, read, work, otherDoctorId) {
  const doctorIds = (await read(context.db)).map(row => row.doctorId).concat(otherDoctorId ?? []);
  const done = await context.transaction(async trx => {
    await lockUsers(trx, doctorIds);
    const rows = await read(trx);
    if (rows.some(row => !doctorIds.includes(row.doctorId))) return null;
    return { result: await work(trx, rows) };
  });
  // Otherwise a visit went to another doctor while this waited for the locks.
  return done ? done.result : withTripLocked(context, read, work, otherDoctorId);
}

// A visit that joins its queue later travels with the family as if it were in the queue already.
const asCheckedIn = row => (joinsLater(row) ? { ...row, status: 'checked_in' } : row);

const arrivals = rows =>
  rows
    .filter(row => row.travelMinutes > 0 && !row.arrivedAt)
    .map(appointment => ({
      action: 'arrived',
      appointment,
      columns: { arrivedAt: new Date(Date.now()) },
    }));

const departures = (rows, columns) =>
  rows.map(appointment => ({ action: 'waiting_elsewhere', appointment, columns }));

async function checkIns(trx, actor, rows, columns) {
  const now = Date.now();
  const isUnderWay = row => isCheckedIn(row) || ['in_consult', 'completed'].includes(row.status);
  // With nobody left to check in, the status table words the refusal.
  if (rows.every(isUnderWay)) checkStep(actor, 'check-in', asCheckedIn(rows[0]));

  const trip = inTimeOrder(rows).map(row => ({
    ...row,
    status: isUnderWay(row) ? 'checked_in' : 'booked',
  }));
  const changes = [];
  for (const { visit, behind, joinsAt } of checkInPlanOf(trip, now)) {
    const appointment = rows.find(({ id }) => id === visit.id);
    // The trip's check-in opens with its first visit's, so no other is too early.
    const judgedAt = visit === trip[0] ? now : Math.max(now, checkInOpensAt(visit));
    checkStep(actor, 'check-in', await withCheckInTimes(trx, actor, appointment), judgedAt);
    changes.push(
      joinsAt
        ? {
            action: 'checked_in_ahead',
            appointment,
            status: 'booked',
            columns: { ...columns, joinsAt: new Date(joinsAt) },
          }
        : {
            action: 'checked_in',
            appointment,
            status: 'checked_in',
            columns,
            behindId: behind?.id,
          },
    );
  }
  return changes;
}

const cancellations = (actor, rows) =>
  rows
    .filter((row, index) => index === 0 || row.status !== 'cancelled')
    .map(appointment => ({
      action: 'cancelled',
      appointment,
      status: checkStep(actor, 'cancel', appointment),
    }));

async function changesFor(trx, actor, action, rows, travelMinutes) {
  if (action === 'cancel') return cancellations(actor, rows);
  const checkedIn = rows.filter(isCheckedIn);
  const columns = travelColumns(checkedIn, travelMinutes);
  const moves = travelMinutes > 0 ? departures(checkedIn, columns) : arrivals(checkedIn);
  if (action === 'check-in') return [...moves, ...(await checkIns(trx, actor, rows, columns))];

  // A visit that was called or closed meanwhile does not hold up the others.
  const waiting = rows.filter(({ status }) => status === 'booked' || status === 'checked_in');
  for (const row of waiting.length > 0 ? waiting : rows) {
    if (action !== 'arrive' || !isCheckedIn(row)) checkStep(actor, action, asCheckedIn(row));
  }
  return moves;
}

// A visit that joins later keeps its key, which also ties it to siblings who were seen already.
function markAsTogether(trx, rows) {
  const checkInKey = rows.find(joinsLater)?.checkInKey ?? randomUUID();
  const ids = rows.map(({ id }) => id);
  return trx.updateTable('appointments').set({ checkInKey }).where('id', 'in', ids).execute();
}

// The caller holds the doctors' locks.
export async function applyTripStep(trx, actor, action, rows, { travelMinutes = 0 } = {}) {
  // All are stored before anyone is told. Otherwise the family would be called in for one child at
  // a time, or hear that a visit is next while it is being canceled.
  const stored = [];
  for (const change of await changesFor(trx, actor, action, rows, travelMinutes)) {
    const appointment = await storeStatus(trx, {
      actor,
      status: change.appointment.status,
      ...change,
    });
    stored.push({ actor, action: change.action, appointment, before: change.appointment });
  }
  if (action !== 'cancel') await markAsTogether(trx, rows);
  await recordChange(trx, ...stored);
}

// Gives the row of the visit `id`.
export async function takeTripStep(context, actor, action, id, { alongWith, ...fields }) {
  const read = db => requireTrip(db, actor, id, alongWith);
  await withTripLocked(context, read, (trx, rows) =>
    applyTripStep(trx, actor, action, rows, fields),
  );
  return requireAppointment(context.db, actor, id);
}
