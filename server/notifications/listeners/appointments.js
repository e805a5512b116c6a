import { dateIn } from '../../../rules/calendar.js';
import { isAway } from '../../../rules/queue.js';
import { TOPICS } from '../../../rules/topics.js';
import { toDesk, toStaffOf, toUser } from '../../realtime/audiences.js';
import { tellOfBooking, tellOfChange, tellOfLostPlace } from '../appointment-news.js';
import { clearCalendarOf } from '../calendar-mail.js';
import { markStale } from '../frames.js';
import { withdrawSeries } from '../notify.js';
import { tellOfStranding } from '../stranded-news.js';

const CHANGE_KINDS = { rescheduled: 'moved', handed_over: 'handed_over', cancelled: 'cancelled' };

// Taking back a walk-in cancels it. That fixes a mistake, and is news only to a family that went to
// wait elsewhere or was told that its doctor has gone.
function kindOfChange({ action, appointment, before }) {
  const removesWalkIn = action === 'check_in_undone' && appointment.status === 'cancelled';
  return removesWalkIn && (isAway(before) || before.doctorAway)
    ? 'cancelled'
    : CHANGE_KINDS[action];
}

const losesPlace = ({ action, appointment, before }) =>
  ['check_in_undone', 'no_show'].includes(action) &&
  before.status !== 'booked' &&
  appointment.status !== 'cancelled';

async function tellFamily(context, trx, change) {
  const { action, appointment, before } = change;
  if (action === 'booked') return tellOfBooking(context, trx, change);
  const isCloserThanItSaid = action === 'waiting_elsewhere' && !appointment.comeInAt;
  if (isCloserThanItSaid || (appointment.comeInAt && !isAway(appointment))) {
    await withdrawSeries(context, trx, 'come_in', appointment.id);
  }
  const hadLostPlace = before?.enteredAt && ['booked', 'no_show'].includes(before.status);
  if (hadLostPlace && action !== 'edited')
    await withdrawSeries(context, trx, 'place', appointment.id);
  const kind = kindOfChange(change);
  if (kind) {
    await withdrawSeries(context, trx, 'stranded', appointment.id);
    return tellOfChange(context, trx, kind, change);
  }
  if (losesPlace(change)) await tellOfLostPlace(context, trx, change);
  if (action === 'completed' && appointment.timesMoved > 0) {
    await withdrawSeries(context, trx, 'change', appointment.id);
  }
  if (appointment.doctorAway) await tellOfStranding(context, trx, appointment);
}

async function appointmentChanged(context, trx, change) {
  await tellFamily(context, trx, change);
  const { appointment, before } = change;
  const { guardianIds } = appointment;
  const versions = before ? [before, appointment] : [appointment];
  const staff = versions.flatMap(toStaffOf);
  markStale(context, trx, [...guardianIds.map(toUser), ...staff], [TOPICS.appointments]);
  for (const { clinicId, timezone, date } of versions) {
    const today = dateIn(timezone, Date.now());
    // The desk's queue screen lists earlier days' unfinished visits.
    if (date < today) markStale(context, trx, [toDesk(clinicId)], [TOPICS.queue]);
  }
}

export const appointmentListeners = {
  'appointment.changed': appointmentChanged,

  async 'access.changed'(context, trx, { change, childId, guardian }) {
    if (change !== 'added') await clearCalendarOf(context, trx, guardian, childId);
  },
};
