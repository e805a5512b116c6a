// The state machine of an appointment: which role may change which status, and when. The server
// enforces it, and the app draws its buttons from it. `appointment` is the API reply.
import { dateIn, HOUR, MINUTE } from './calendar.js';

export const QUEUED_STATUSES = ['checked_in', 'waiting', 'in_consult'];
export const OPEN_STATUSES = ['booked', ...QUEUED_STATUSES];

export const CUTOFF_HOURS = 2;
const CHECK_IN_MINUTES = 30;
const NO_SHOW_MINUTES = 15;

export const isInsideCutoff = (startsAt, now) => new Date(startsAt) - now < CUTOFF_HOURS * HOUR;

const todayOf = (appointment, now) => dateIn(appointment.clinic.timezone, now);
const minutesSinceStart = (appointment, now) => (now - new Date(appointment.startsAt)) / MINUTE;

export const isToday = (appointment, now) => appointment.date === todayOf(appointment, now);

export const isRoomOpen = ({ status, type }) => status === 'in_consult' && type !== 'clinic';

export const checkInOpensAt = appointment =>
  new Date(appointment.startsAt) - CHECK_IN_MINUTES * MINUTE;

// Whether Home shows the queue card. Check-in for a visit just after midnight opens the day before.
export const hasQueueCard = (appointment, now) =>
  OPEN_STATUSES.includes(appointment.status) &&
  (isToday(appointment, now) ||
    (appointment.date > todayOf(appointment, now) && now >= checkInOpensAt(appointment)));

// A condition returns null when it is met, and otherwise the refusal.
const unless = (isMet, code, message) => (isMet ? null : { code, message });

const contactSentence = ({ clinic }) =>
  clinic.phone ? `Please call ${clinic.phone}.` : 'Please contact the clinic.';

const beforeCutoff = verb => (appointment, now) =>
  unless(
    appointment.status === 'booked' && !isInsideCutoff(appointment.startsAt, now),
    'staff_only',
    `Only clinic staff can ${verb} a visit ${
      appointment.status === 'booked'
        ? `less than ${CUTOFF_HOURS} hours before it starts`
        : 'in the queue'
    }. ${contactSentence(appointment)}`,
  );

const inClinic = ({ type }) =>
  unless(type === 'clinic', 'wrong_status', 'A call needs no check-in. It joins the queue itself.');

const isCall = ({ type }) =>
  unless(type !== 'clinic', 'wrong_status', 'This child has not been checked in yet.');

const onAppointmentDay = (appointment, now) =>
  unless(
    appointment.date <= todayOf(appointment, now),
    'too_early',
    'This visit is on a later day.',
  ) ?? unless(isToday(appointment, now), 'wrong_status', 'The day of this visit has passed.');

const isCurrent = (appointment, now) =>
  hasQueueCard(appointment, now) ? null : onAppointmentDay(appointment, now);

const doctorIsAvailable = appointment =>
  unless(
    !appointment.stranded,
    'staff_only',
    `The doctor is not available for this visit, so it needs a new time. ${contactSentence(appointment)}`,
  );

const inCheckInWindow = (appointment, now) =>
  unless(
    now >= checkInOpensAt(appointment),
    'too_early',
    `Check-in opens ${CHECK_IN_MINUTES} minutes before the visit.`,
  ) ??
  unless(
    minutesSinceStart(appointment, now) <= CHECK_IN_MINUTES,
    'staff_only',
    `The visit was due over ${CHECK_IN_MINUTES} minutes ago, so only the front desk can check you in. ${contactSentence(appointment)}`,
  );

const overdue = (appointment, now) =>
  unless(
    minutesSinceStart(appointment, now) >= NO_SHOW_MINUTES,
    'too_early',
    `A no-show can be marked from ${NO_SHOW_MINUTES} minutes after the start.`,
  );

const fromEarlierDay = code => (appointment, now) =>
  unless(
    appointment.date < todayOf(appointment, now),
    code,
    'Until the day is over, this is up to the doctor.',
  );

// A call that was started ahead of its time goes back to waiting for that time.
function queued(appointment, now) {
  if (appointment.type === 'clinic') return 'checked_in';
  return minutesSinceStart(appointment, now) < 0 ? 'booked' : 'waiting';
}

export const NOT_YET_SEEN = ['booked', 'checked_in', 'waiting'];

// prettier-ignore
const STEPS = [
  // action         who         from                       to            when
  ['check-in',      'guardian', ['booked'],                'checked_in', [inClinic, inCheckInWindow, isCurrent, doctorIsAvailable]],
  ['check-in',      'staff',    ['booked'],                'checked_in', [inClinic, isCurrent]],
  ['check-in',      'staff',    ['no_show'],               queued,       [onAppointmentDay]],
  ['undo-check-in', 'staff',    ['checked_in'],            'booked',     [isCurrent]],
  ['start',         'doctor',   ['checked_in', 'waiting'], 'in_consult', [onAppointmentDay]],
  ['start',         'doctor',   ['booked'],                'in_consult', [isCall, onAppointmentDay]],
  ['complete',      'doctor',   ['in_consult'],            'completed',  []],
  ['complete',      'staff',    ['in_consult'],            'completed',  [fromEarlierDay('forbidden')]],
  ['return',        'doctor',   ['in_consult'],            queued,       [onAppointmentDay]],
  ['no-show',       'doctor',   ['booked', 'waiting'],     'no_show',    [overdue]],
  ['no-show',       'staff',    ['booked', 'waiting'],     'no_show',    [fromEarlierDay('forbidden')]],
  ['reschedule',    'guardian', NOT_YET_SEEN,              'booked',     [beforeCutoff('move')]],
  ['reschedule',    'staff',    NOT_YET_SEEN,              'booked',     []],
  ['cancel',        'guardian', NOT_YET_SEEN,              'cancelled',  [beforeCutoff('cancel')]],
  ['cancel',        'staff',    NOT_YET_SEEN,              'cancelled',  []],
  ['cancel',        'staff',    ['in_consult'],            'cancelled',  [fromEarlierDay('wrong_status')]],
].map(([action, role, from, to, when]) => ({ action, role, from, to, when }));

const STATUS_MESSAGES = {
  booked: 'This visit is booked, and is not in the queue yet.',
  checked_in: 'This visit is checked in and waiting its turn.',
  waiting: 'This visit is waiting its turn in the queue.',
  in_consult: 'This visit is already under way.',
  completed: 'This visit is already completed.',
  cancelled: 'This visit has been cancelled.',
  no_show: 'This visit was marked as missed. The front desk can help.',
};

export const rolesFor = action => [
  ...new Set(STEPS.filter(step => step.action === action).map(step => step.role)),
];

const stepFor = (action, { status }, role) =>
  STEPS.find(step => step.action === action && step.role === role && step.from.includes(status));

// Gives `{ status }` when this role may take this action now, else `{ refusal: { code, message } }`.
export function outcomeOf(action, appointment, role, now) {
  if (!rolesFor(action).includes(role)) {
    return { refusal: { code: 'forbidden', message: 'You do not have access to this.' } };
  }
  const step = stepFor(action, appointment, role);
  if (!step)
    return { refusal: { code: 'wrong_status', message: STATUS_MESSAGES[appointment.status] } };
  const refusal = step.when.map(condition => condition(appointment, now)).find(Boolean);
  if (refusal) return { refusal };
  return { status: typeof step.to === 'function' ? step.to(appointment, now) : step.to };
}

// The buttons to draw, by action. An action that is only too early, or needs the front desk, is
// included with its refusal, so that the button can say why.
export function actionsFor(appointment, role, now) {
  const outcomes = STEPS.filter(step => step === stepFor(step.action, appointment, role)).map(
    ({ action }) => [action, outcomeOf(action, appointment, role, now)],
  );
  const isWorthShowing = ({ refusal }) =>
    !refusal ||
    refusal.code === 'staff_only' ||
    (refusal.code === 'too_early' && isToday(appointment, now));
  return Object.fromEntries(outcomes.filter(([, outcome]) => isWorthShowing(outcome)));
}
