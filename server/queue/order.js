import { firstToCall } from '../../rules/next-in-line.js';
import { inBookedOrder, inQueueOrder, isInConsult, movedTo } from '../../rules/queue.js';
import { msg } from '../../rules/text.js';
import { checkWorksWith, isParty } from '../access/access.js';
import { requireAppointment } from '../appointments/view.js';
import { atSiteFor } from '../clinics/sites.js';
import { Refusal } from '../http/refusal.js';
import { recordChange } from './changes.js';
import { loadDay } from './day.js';
import { storeOrder } from './positions.js';
import { applyStep, withDoctorLocked } from './steps.js';

const withDayLocked = (context, actor, doctorId, work) =>
  withDoctorLocked(context, doctorId, async (trx, locked) => {
    const doctor = await atSiteFor(trx, actor, checkWorksWith(actor, locked));
    return work(trx, await loadDay(trx, doctor), doctor);
  });

// The queue with the desk's own entries in a new order. Another clinic's keep their places.
function withOwnOrder(actor, queue, own) {
  const rest = [...own];
  return queue.map(entry => (isParty(actor, entry) ? rest.shift() : entry));
}

// `appointmentId` is who the doctor saw was next. Nobody else is called in their place.
export const callNext = (context, actor, doctorId, { appointmentId } = {}) =>
  withDayLocked(context, actor, doctorId, (trx, day) => {
    const next = firstToCall(day, Date.now());
    if (appointmentId && appointmentId !== next?.id) {
      throw new Refusal(
        'changed',
        msg('The queue has just changed, so nobody was called. Check who is next.'),
      );
    }
    if (next) return applyStep(trx, actor, 'start', next);
    const isEmpty = inQueueOrder(day.appointments).every(isInConsult);
    throw new Refusal(
      'wrong_status',
      isEmpty ? msg('Nobody is waiting.') : msg('Nobody in the queue is here yet.'),
    );
  });

// A skip goes one place down, or just behind `behindId`. Sent again, that moves it no further.
function positionAfterSkip(queue, index, behindId) {
  if (!behindId) return index + 2;
  const behind = queue.findIndex(entry => entry.id === behindId);
  if (behind >= 0) return Math.max(index, behind) + 1;
  throw new Refusal(
    'changed',
    msg('The queue has just changed, so nobody was moved. Check it and try again.'),
  );
}

// Without `toPosition` it is a skip.
export const moveEntry = (context, actor, doctorId, { appointmentId, toPosition, behindId }) =>
  withDayLocked(context, actor, doctorId, async (trx, day, doctor) => {
    const whole = inQueueOrder(day.appointments);
    const queue = whole.filter(entry => isParty(actor, entry));
    const index = queue.findIndex(entry => entry.id === appointmentId);
    const appointment = queue[index];
    if (!appointment || isInConsult(appointment)) {
      await requireAppointment(trx, actor, appointmentId);
      throw new Refusal('wrong_status', msg('This child is not waiting in this queue any more.'));
    }
    const position = toPosition ?? positionAfterSkip(queue, index, behindId);
    if (behindId && position === index + 1) return doctor;
    const moved = movedTo(queue, appointment, position);
    await storeOrder(trx, withOwnOrder(actor, whole, moved));
    const action = toPosition ? 'reordered' : 'skipped';
    await recordChange(trx, { actor, action, appointment });
    return doctor;
  });

export const orderByBookedTime = (context, actor, doctorId) =>
  withDayLocked(context, actor, doctorId, async (trx, day, doctor) => {
    const queue = inQueueOrder(day.appointments);
    const sorted = inBookedOrder(queue.filter(entry => isParty(actor, entry)));
    const order = withOwnOrder(actor, queue, sorted);
    await storeOrder(trx, order);
    const changes = order
      .filter((entry, index) => entry !== queue[index])
      .map(appointment => ({ actor, action: 'reordered', appointment }));
    await recordChange(trx, ...changes);
    return doctor;
  });
