import { checkInOpensAt, isToday, outcomeOf } from '../../../../rules/appointment-status.js';
import { MINUTE } from '../../../../rules/calendar.js';
import {
  foreignZoneName,
  formatAppointmentTime,
  formatHourAndMinute,
  formatOwnTime,
  formatTime,
} from '../../../../rules/clinic-time.js';
import { isCall, isInClinic } from '../../../../rules/visit-type.js';
import { STRANDED_DISPLAY } from '../../utils/appointmentDisplay';

const STEP_MINUTES = 5;

export const ORDER_SENTENCES = {
  arrival: 'Children are seen in the order in which they check in.',
  booked: 'Children are seen by booked time. Late arrivals and walk-ins join at the back.',
};

function beforeCheckIn(appointment, now) {
  if (isCall(appointment.type)) return 'You join the queue at your time. Keep the app open.';
  const { refusal } = outcomeOf('check-in', appointment, 'guardian', now);
  if (!refusal) return 'Check in to hold your place. You can wait somewhere else.';
  if (refusal.code !== 'too_early') return 'Please check in at the front desk.';
  const opensAt = formatTime(checkInOpensAt(appointment), appointment.clinic.timezone);
  return `Check-in opens at ${opensAt}, also from home.`;
}

// The forecast supposes that a family comes early. One that has yet to check in would read a time
// before its own as a reason to hurry.
const isOnTime = ({ status, type, startsAt, forecast }) =>
  status === 'booked' && isInClinic(type) && Date.parse(forecast.likelyAt) < Date.parse(startsAt);

// The likely time is left out where the minutes above it would seem to say another.
export function forecastText(appointment, now) {
  const { forecast, queue, type, clinic } = appointment;
  if (!forecast) return null;
  if (isOnTime(appointment)) return 'Likely seen on time';
  const { likelyAt, earliestAt, latestAt } = forecast;
  const timezone = isInClinic(type) ? clinic.timezone : null;
  const [likely, earliest, latest] = [likelyAt, earliestAt, latestAt].map(instant =>
    formatHourAndMinute(instant, timezone),
  );
  const zone = timezone && foreignZoneName(timezone, likelyAt);
  const minutesLeft = (new Date(likelyAt) - now) / MINUTE;
  const sentence =
    queue && Math.abs(minutesLeft - queue.likelyMinutes) > STEP_MINUTES
      ? `Likely seen between ${earliest} and ${latest}`
      : `Likely seen around ${likely} (${earliest}–${latest})`;
  return zone ? `${sentence}, ${zone}` : sentence;
}

// A copy that 1.0.0 saved has only `waitMinutes`.
export function waitText({ waitMinutes, likelyMinutes = waitMinutes }) {
  return likelyMinutes < STEP_MINUTES ? `under ${STEP_MINUTES} min` : `about ${likelyMinutes} min`;
}

// What a family that waits elsewhere is told. It sets off by its own clock. An estimate that has
// just run out may yet move, so it counts only if the server then stays silent.
export function journeyText({ comeInAt, toldToComeIn, travelMinutes }, now) {
  if (toldToComeIn || (comeInAt && now - new Date(comeInAt) > MINUTE)) {
    return { title: 'Time to come in', message: 'Please set off now. You keep your place.' };
  }
  return {
    title: comeInAt ? `Set off around ${formatOwnTime(comeInAt)}` : 'No need to set off yet',
    message: `You are ${travelMinutes} min away. We will tell you when it is time.`,
  };
}

export const strandedMessage = ({ doctor }) =>
  `${doctor.fullName} is not available for this visit. Reschedule it, or ask the front desk.`;

// The text of a family's QueueCard. `stage` picks the card's style.
export function queueCardText(appointment, now) {
  const { queue, status } = appointment;
  if (appointment.stranded) {
    return {
      stage: 'stranded',
      headline: STRANDED_DISPLAY.label,
      detail: strandedMessage(appointment),
    };
  }
  const forecast = forecastText(appointment, now);
  if (status === 'booked') {
    const headline = isCall(appointment.type)
      ? formatOwnTime(appointment.startsAt)
      : formatAppointmentTime(appointment);
    return { stage: 'expected', headline, forecast, detail: beforeCheckIn(appointment, now) };
  }
  if (!isToday(appointment, now)) {
    return { stage: 'expected', headline: 'Checked in', detail: 'Your place shows from midnight.' };
  }
  if (!queue) return { stage: 'expected', headline: 'Updating…' };
  if (status === 'in_consult') {
    return isCall(appointment.type)
      ? { stage: 'called', headline: 'The doctor is ready', detail: 'Join the call now.' }
      : { stage: 'called', headline: "It's your turn", detail: 'The doctor will see you now.' };
  }
  if (queue.isNext) {
    const detail = isCall(appointment.type)
      ? 'Join turns on when the doctor starts.'
      : 'Please stay close by.';
    return { stage: 'next', headline: "You're next", detail };
  }
  if (appointment.forecast === null) {
    const detail = 'The doctor has had to leave. Please ask the front desk.';
    return { stage: 'waiting', headline: 'Not known', detail };
  }
  return { stage: 'waiting', headline: waitText(queue), forecast };
}
