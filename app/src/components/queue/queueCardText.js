import { checkInOpensAt, isToday, outcomeOf } from '../../../../rules/appointment-status.js';
import { formatClinicTime, formatTime } from '../../../../rules/clinic-time.js';
import { STRANDED_DISPLAY } from '../../utils/appointmentDisplay';

function beforeCheckIn(appointment, now) {
  if (appointment.type !== 'clinic') return 'You join the queue then. Keep the app open.';
  const { refusal } = outcomeOf('check-in', appointment, 'guardian', now);
  if (!refusal) return 'Check in when you arrive, to join the queue.';
  if (refusal.code !== 'too_early') return 'Please check in at the front desk.';
  return `Check-in opens at ${formatTime(checkInOpensAt(appointment), appointment.clinic.timezone)}.`;
}

const usualWait = ({ lowMinutes, highMinutes }) =>
  `Usually ${lowMinutes === highMinutes ? highMinutes : `${lowMinutes}–${highMinutes}`} min`;

export const strandedMessage = ({ doctor }) =>
  `${doctor.fullName} is not available for this visit. Reschedule it, or ask the front desk.`;

// The text of a family's QueueCard. `stage` picks the card's style.
export function queueCardText(appointment, now) {
  const { queue, status, startsAt, clinic } = appointment;
  const isCall = appointment.type !== 'clinic';
  if (appointment.stranded) {
    return {
      stage: 'stranded',
      headline: STRANDED_DISPLAY.label,
      detail: strandedMessage(appointment),
    };
  }
  if (status === 'booked') {
    const headline = formatClinicTime(startsAt, clinic.timezone);
    return { stage: 'expected', headline, detail: beforeCheckIn(appointment, now) };
  }
  if (!isToday(appointment, now)) {
    return { stage: 'expected', headline: 'Checked in', detail: 'Your place shows from midnight.' };
  }
  if (!queue) return { stage: 'expected', headline: 'Updating…' };
  if (status === 'in_consult') {
    return isCall
      ? { stage: 'called', headline: 'The doctor is ready', detail: 'Join the call now.' }
      : { stage: 'called', headline: "It's your turn", detail: 'The doctor will see you now.' };
  }
  if (queue.position === 1) {
    const detail = isCall ? 'Join turns on when the doctor starts.' : 'Please stay close by.';
    return { stage: 'next', headline: "You're next", detail };
  }
  const detail = queue.range && usualWait(queue.range);
  return { stage: 'waiting', headline: `about ${queue.waitMinutes} min`, detail };
}
