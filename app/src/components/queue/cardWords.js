import { formatClinicTime, formatTime } from '../../../../rules/clinic-time.js';
import { checkInOpensAt, isToday, outcomeOf } from '../../../../rules/appointment-status.js';
import { STRANDED_LOOK } from '../../utils/visitLooks';

function beforeCheckIn(visit, now) {
  if (visit.type !== 'clinic') return 'You join the queue then. Keep the app open.';
  const { refusal } = outcomeOf('check-in', visit, 'guardian', now);
  if (!refusal) return 'Check in when you arrive, to join the queue.';
  if (refusal.code !== 'too_early') return 'Please check in at the front desk.';
  return `Check-in opens at ${formatTime(checkInOpensAt(visit), visit.clinic.timezone)}.`;
}

const usualWait = ({ lowMinutes, highMinutes }) =>
  `Usually ${lowMinutes === highMinutes ? highMinutes : `${lowMinutes}–${highMinutes}`} min`;

export const strandedWords = ({ doctor }) =>
  `${doctor.fullName} is not available for this visit. Reschedule it, or ask the front desk.`;

// What a family's card says of a visit that is at hand. `stage` picks its look.
export function cardWords(visit, now) {
  const { queue, status, startsAt, clinic } = visit;
  const isCall = visit.type !== 'clinic';
  if (visit.stranded) {
    return { stage: 'stranded', headline: STRANDED_LOOK.label, detail: strandedWords(visit) };
  }
  if (status === 'booked') {
    const headline = formatClinicTime(startsAt, clinic.timezone);
    return { stage: 'expected', headline, detail: beforeCheckIn(visit, now) };
  }
  if (!isToday(visit, now)) {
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
