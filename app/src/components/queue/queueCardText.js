// The words of a family's card. A visit that is followed by a link has no `child` or `doctor`.
import {
  checkInOpensAt,
  isMissed,
  isToday,
  joinsLater,
} from '../../../../rules/appointment-status.js';
import { MINUTE } from '../../../../rules/calendar.js';
import { foreignZoneName, formatHourAndMinute, formatOwnTime, formatTime } from '../../utils/dates';
import { isCall } from '../../../../rules/visit-type.js';
import { t } from '../../utils/i18n';

const STEP_MINUTES = 5;

// All the times on a card are in one zone: the clinic's, or for a call the reader's own.
const zoneOf = ({ type, clinic }) => (isCall(type) ? null : clinic.timezone);

// The longer Spanish lines would leave "a.m." alone on the next.
const unbroken = time => time.replace(/ (?=[ap]\.)/, '\u00A0');

const timeOn = (visit, instant) =>
  unbroken(zoneOf(visit) ? formatTime(instant, zoneOf(visit)) : formatOwnTime(instant));

export const zoneText = (visit, now) => zoneOf(visit) && foreignZoneName(zoneOf(visit), now);

export const orderText = ({ queueOrder }) =>
  queueOrder === 'booked'
    ? t('Children are seen by booked time. Late arrivals and walk-ins go to the back of the line.')
    : t('Children are seen in the order they check in.');

// The forecast supposes that a family comes early. One that has yet to check in would read a time
// before its own as a reason to hurry.
const isOnTime = ({ status, type, startsAt, forecast }) =>
  status === 'booked' && !isCall(type) && Date.parse(forecast.likelyAt) < Date.parse(startsAt);

// The "AM" of "10:25 AM".
const halfOfDay = time => time.replace(/[\d:]/g, '');

export function forecastText(visit) {
  if (!visit.forecast) return null;
  if (isOnTime(visit)) return t('Likely seen on time');
  const { earliestAt, latestAt } = visit.forecast;
  const [from, to] = [earliestAt, latestAt].map(instant => timeOn(visit, instant));
  return t('Likely seen {{from}}–{{to}}', {
    from: halfOfDay(from) === halfOfDay(to) ? formatHourAndMinute(earliestAt, zoneOf(visit)) : from,
    to,
  });
}

export const waitText = ({ likelyMinutes }) =>
  likelyMinutes < STEP_MINUTES
    ? t('under {{minutes}} min', { minutes: STEP_MINUTES })
    : t('about {{minutes}} min', { minutes: likelyMinutes });

// An estimate that has just run out may yet move, so it counts only if the server then stays silent.
export const isTimeToComeIn = ({ comeInAt, toldToComeIn }, now) =>
  toldToComeIn || Boolean(comeInAt && now - new Date(comeInAt) > MINUTE);

// `away` is the `queue` of the visit that the family must leave for first.
export function leaveText(visit, away, now) {
  if (isTimeToComeIn(away, now)) return t('Time to come in');
  if (!away.comeInAt) return t('No need to leave yet');
  return t('Leave around {{time}}', { time: timeOn(visit, away.comeInAt) });
}

export function stageOf(visit, now) {
  const { status, doctorLeft, stranded, queue, forecast } = visit;
  if (status === 'in_consult') return 'called';
  if (doctorLeft) return 'left';
  if (stranded) return 'stranded';
  if (status === 'booked') return isMissed(visit, now) ? 'missed' : 'expected';
  // The doctor leaves for the day before this family's turn.
  if (queue && !queue.isNext && forecast === null) return 'stranded';
  if (!queue || !isToday(visit, now)) return 'unplaced';
  return queue.isNext ? 'next' : 'waiting';
}

// In these stages nothing more will happen until the family and the desk have spoken.
export const needsTheDesk = stage => ['left', 'stranded', 'missed'].includes(stage);

function beforeJoining(visit, now) {
  const at = instant => ({ time: timeOn(visit, instant) });
  if (isCall(visit.type)) return t('You join the line at your time. Keep the app open.');
  if (joinsLater(visit))
    return t('You are checked in, and join the line at {{time}}.', at(visit.joinsAt));
  if (now < checkInOpensAt(visit))
    return t('Check-in opens at {{time}}.', at(checkInOpensAt(visit)));
  if (visit.checkInClosesAt) return t('Check in by {{time}}.', at(visit.checkInClosesAt));
  return t('You can check in from home.');
}

const STAGE_TEXTS = {
  expected: (visit, now) => ({
    headline: timeOn(visit, visit.startsAt),
    forecast: forecastText(visit),
    detail: beforeJoining(visit, now),
  }),
  unplaced: (visit, now) =>
    isToday(visit, now)
      ? { headline: t('Updating…') }
      : { headline: t('Checked in'), detail: t('Your place in line will show after midnight.') },
  waiting: visit => ({ headline: waitText(visit.queue), forecast: forecastText(visit) }),
  next: ({ type }) => ({
    headline: t("You're next"),
    detail: isCall(type)
      ? t('You can join when the doctor starts the call.')
      : t('Please stay close by.'),
  }),
  called: ({ type }) =>
    isCall(type)
      ? { headline: t('The doctor is ready') }
      : { headline: t("It's your turn"), detail: t('The doctor will see you now.') },
  left: () => ({
    headline: t('The doctor has left'),
    detail: t('Ask the front desk for another doctor or a new time.'),
  }),
  stranded: () => ({
    headline: t('Needs rescheduling'),
    detail: t('The doctor is not available for this visit.'),
  }),
  missed: () => ({
    headline: t('This visit was missed'),
    detail: t('The front desk can still check you in, or book a new time.'),
  }),
};

export const queueCardText = (visit, now) => STAGE_TEXTS[stageOf(visit, now)](visit, now);

// With several children on a card, it must say whose turn it is.
export const turnsText = (lead, visits) =>
  [lead, ...visits.filter(visit => visit !== lead)]
    .filter(({ child, status, queue }) => child && (status === 'in_consult' || queue?.isNext))
    .map(({ id, status, child, doctor }) => {
      const names = { child: child.fullName, doctor: doctor.fullName };
      if (id === lead.id) return t('{{child}}, with {{doctor}}', names);
      if (status === 'in_consult') return t('{{doctor}} will see {{child}} now.', names);
      return t('{{doctor}} will see {{child}} next.', names);
    })
    .join('\n');
