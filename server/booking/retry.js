// A booking that is sent again with the same `clientId`, after its reply was lost. The same request
// gives the visits as they are now. A changed one is a correction, and the visits follow it.
import { hash } from 'node:crypto';
import { dateIn, MINUTE } from '../../rules/calendar.js';
import { formatDay, formatTime } from '../../rules/clinic-time.js';
import { msg } from '../../rules/text.js';
import { requireChild } from '../access/access.js';
import { findAppointment, selectAppointments } from '../appointments/view.js';
import { invalid, notFound, Refusal } from '../http/refusal.js';
import { checkStep } from '../queue/steps.js';
import { withTripLocked } from '../queue/trip-steps.js';
import { applyEdit } from './edit.js';
import { areAt, moveAppointments } from './reschedule.js';

// A family cannot normally move a visit that starts soon. For this long after booking, a correction
// still can, because the family never saw that its first try went through.
const CORRECTION_MINUTES = 15;

export function digestOfRequest({ doctorId, type, startsAt, purpose, visits }) {
  const reasons = visits.flatMap(({ reason, photoKeys }) => [reason, ...photoKeys]);
  const content = [doctorId, type, Date.parse(startsAt), purpose, ...reasons];
  return hash('sha256', JSON.stringify(content), 'base64url');
}

// The visits that this person has booked under `clientId`.
export async function findFirstTry(db, actor, clientId) {
  const first = await selectAppointments(db)
    .where('a.bookedBy', '=', actor.id)
    .where('a.clientId', '=', clientId)
    .executeTakeFirst();
  if (!first) return [];
  return [first, ...(await selectAppointments(db).where('a.bookedWith', '=', first.id).execute())];
}

// The id of each requested child's visit. A correction cannot change who comes.
function visitIdsFor({ visits }, firstTry) {
  const ids = visits.map(({ childId }) => firstTry.find(row => row.childId === childId)?.id);
  if (ids.every(Boolean) && ids.length === firstTry.length) return ids;
  throw invalid({
    clientId: msg(
      'Your earlier try was booked, but not for the same children. Check the upcoming visits before you book again.',
    ),
  });
}

// An older attempt that arrives late is not a correction: it must not undo a newer one.
const isCorrection = ([row], request) =>
  !(request.attempt < row.attempt) && digestOfRequest(request) !== row.requestDigest;

async function correctSlots(trx, actor, rows, request) {
  const { type, purpose } = request;
  const hasOtherPurpose = row => purpose && purpose !== 'any' && purpose !== row.purpose;
  if (areAt(rows, request) && rows.every(row => row.type === type && !hasOtherPurpose(row))) {
    return rows;
  }
  for (const row of rows) {
    const isRecent = Date.now() - row.createdAt < CORRECTION_MINUTES * MINUTE;
    if (!isRecent || row.status !== 'booked') checkStep(actor, 'reschedule', row);
  }
  return moveAppointments(trx, actor, rows, { ...request, purpose: purpose ?? 'any' }, { type });
}

function withFirstBooking(error, { status, startsAt, timezone }) {
  if (!(error instanceof Refusal) || status === 'cancelled') return error;
  return new Refusal(
    error.code,
    msg(
      '{{refusal}} Your earlier try was booked, for {{day}} at {{time}}. You still have that visit.',
      {
        refusal: error.text,
        day: formatDay(dateIn(timezone, startsAt)),
        time: formatTime(startsAt, timezone),
      },
    ),
  );
}

// Gives the visits' rows, in the order of the request.
export async function repeatBooking(context, actor, firstTry, request) {
  const { attempt, visits, doctorId } = request;
  const ids = visitIdsFor(request, firstTry);
  // Whoever booked them may correct them, also a desk that booked them at another site.
  async function read(db) {
    const rows = await Promise.all(ids.map(id => findAppointment(db, id)));
    if (!rows.every(Boolean)) throw notFound(msg('This visit could not be found.'));
    return rows;
  }
  const locked = work => withTripLocked(context, read, work, doctorId);
  const remember = (trx, columns) =>
    trx.updateTable('appointments').set(columns).where('id', 'in', ids).execute();

  // The reasons are saved first, so that they are kept even if the new time is refused.
  const edited = await locked(async (trx, rows) => {
    for (const { childId } of rows) await requireChild(trx, actor, childId, 'book');
    if (attempt > rows[0].attempt) await remember(trx, { attempt });
    if (!isCorrection(rows, request)) return rows;
    await remember(trx, { requestDigest: null });
    for (const [index, row] of rows.entries()) {
      const { reason, photoKeys } = visits[index];
      await applyEdit(trx, actor, row, { reason, ...(actor.role === 'guardian' && { photoKeys }) });
    }
    return read(trx);
  });
  if (!isCorrection(edited, request)) return edited;

  return locked(async (trx, rows) => {
    if (!isCorrection(rows, request)) return rows;
    await remember(trx, { requestDigest: digestOfRequest(request) });
    return correctSlots(trx, actor, rows, request);
  }).catch(error => Promise.reject(withFirstBooking(error, edited[0])));
}
