import { joinsLater, OPEN_STATUSES, QUEUED_STATUSES } from '../../../rules/appointment-status.js';
import { fetchAppointment } from './appointments';

const hasStatus =
  (...statuses) =>
  ({ status }) =>
    statuses.includes(status);

const isCheckedIn = appointment =>
  joinsLater(appointment) || hasStatus(...QUEUED_STATUSES, 'completed')(appointment);

// How a visit looks once each step has been taken, even if a colleague has since taken the next.
const SHOWS_STEP = {
  'check-in': isCheckedIn,
  'undo-check-in': appointment => !isCheckedIn(appointment),
  'wait-elsewhere': ({ queue }, fields) => queue?.travelMinutes === fields.travelMinutes,
  arrive: appointment => isCheckedIn(appointment) && !appointment.queue?.away,
  start: hasStatus('in_consult', 'completed'),
  complete: hasStatus('completed'),
  reopen: hasStatus(...OPEN_STATUSES),
  'undo-close': hasStatus(...OPEN_STATUSES),
  return: hasStatus('booked', 'checked_in', 'waiting'),
  'no-show': hasStatus('no_show'),
  cancel: hasStatus('cancelled'),
};

// After a lost reply: the visit if the step was taken, and otherwise false.
export async function findStepTaken(id, action, fields) {
  // One child may have been checked in or canceled before, so the siblings must show the step too.
  const siblingIds = (['check-in', 'cancel'].includes(action) && fields?.alongWith) || [];
  const visits = await Promise.all([id, ...siblingIds].map(one => fetchAppointment(one)));
  return visits.every(visit => SHOWS_STEP[action](visit, fields)) && visits[0];
}
