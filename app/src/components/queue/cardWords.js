import { formatClinicTime, formatTime } from '../../../../rules/clinic-time.js';
import { checkInOpensAt, outcomeOf } from '../../../../rules/visit-status.js';

function beforeCheckIn(visit, now) {
  if (visit.type !== 'clinic') return 'You join the queue then. Keep the app open.';
  const { refusal } = outcomeOf('check-in', visit, 'guardian', now);
  if (!refusal) return 'Check in when you arrive, to join the queue.';
  if (refusal.code !== 'too_early') return 'Please check in at the front desk.';
  return `Check-in opens at ${formatTime(checkInOpensAt(visit), visit.clinic.timezone)}.`;
}

const usualWait = ({ lowMinutes, highMinutes }) =>
  `Usually ${lowMinutes === highMinutes ? highMinutes : `${lowMinutes}–${highMinutes}`} min`;

// What a family's card says of a visit that is open today. `stage` picks its look.
export function cardWords(visit, now) {
  const { queue, status, startsAt, clinic } = visit;
  const isCall = visit.type !== 'clinic';
  if (status === 'booked') {
    const headline = formatClinicTime(startsAt, clinic.timezone);
    return { stage: 'expected', headline, detail: beforeCheckIn(visit, now) };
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
