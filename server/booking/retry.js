// A booking that is sent again with the same `clientId`, after its reply was lost. The same request
// gives the visit as it is now. A changed one is a correction, and the visit follows it.
import { createHash } from 'node:crypto';
import { dateIn, MINUTE } from '../../rules/calendar.js';
import { formatDay, formatTime } from '../../rules/clinic-time.js';
import { requireChild } from '../access/access.js';
import { findAppointment } from '../appointments/view.js';
import { invalid, notFound, Refusal } from '../http/refusal.js';
import { checkStep } from '../queue/steps.js';
import { applyEdit } from './edit.js';
import { isAt, moveAppointment, withAppointmentLocked } from './reschedule.js';

// For so long a correction may move a visit that is inside the cutoff: its family has not yet
// learned that it was booked.
const CORRECTION_MINUTES = 15;

export function digestOfRequest({ doctorId, type, startsAt, purpose, reason }) {
  const content = [doctorId, type, Date.parse(startsAt), purpose, reason];
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url');
}

// A delayed request must not undo the correction that overtook it.
const isCorrection = (row, request) =>
  !(request.attempt < row.attempt) && digestOfRequest(request) !== row.requestDigest;

const rememberRequest = (trx, { id }, columns) =>
  trx.updateTable('appointments').set(columns).where('id', '=', id).execute();

async function correctSlot(trx, actor, before, request) {
  const { type, purpose } = request;
  const hasOtherPurpose = purpose && purpose !== 'any' && purpose !== before.purpose;
  if (isAt(before, request) && type === before.type && !hasOtherPurpose) return before;
  const isRecent = Date.now() - before.createdAt < CORRECTION_MINUTES * MINUTE;
  if (!isRecent || before.status !== 'booked') checkStep(actor, 'reschedule', before);
  return moveAppointment(trx, actor, before, { ...request, purpose: purpose ?? 'any' }, { type });
}

function withFirstBooking(error, { status, startsAt, timezone }) {
  if (!(error instanceof Refusal) || status === 'cancelled') return error;
  const when = `${formatDay(dateIn(timezone, startsAt))} at ${formatTime(startsAt, timezone)}`;
  return new Refusal(
    error.code,
    `${error.message} Your earlier try was booked, for ${when}, and still stands.`,
  );
}

// Gives the appointment's row.
export async function repeatBooking(context, actor, first, request) {
  if (first.childId !== request.childId)
    throw invalid({ clientId: 'This id was used for another child.' });
  const { id } = first;
  const { attempt, reason, doctorId: otherDoctorId } = request;
  // Whoever booked it may correct it, also a desk that booked it at another site.
  async function read(db) {
    const row = await findAppointment(db, id);
    if (!row) throw notFound('visit');
    return row;
  }
  const locked = work => withAppointmentLocked(context, { read, otherDoctorId }, work);

  // The reason is saved first, so that it is kept even if the new time is refused.
  const edited = await locked(async (trx, row) => {
    await requireChild(trx, actor, row.childId, 'book');
    if (attempt > row.attempt) await rememberRequest(trx, row, { attempt });
    if (!isCorrection(row, request)) return row;
    await rememberRequest(trx, row, { requestDigest: null });
    return { ...(await applyEdit(trx, actor, row, { reason })), requestDigest: null };
  });
  if (!isCorrection(edited, request)) return edited;

  return locked(async (trx, row) => {
    if (!isCorrection(row, request)) return row;
    await rememberRequest(trx, row, { requestDigest: digestOfRequest(request) });
    return correctSlot(trx, actor, row, request);
  }).catch(error => Promise.reject(withFirstBooking(error, edited)));
}
