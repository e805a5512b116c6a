// Which status may follow which, for whom and when. The server enforces this table, and the app
// draws its buttons from it. A `visit` is an appointment as the API gives it.
import { dateIn, HOUR, MINUTE } from './calendar.js';

export const QUEUED_STATUSES = ['checked_in', 'waiting', 'in_consult'];
export const OPEN_STATUSES = ['booked', ...QUEUED_STATUSES];

export const CUTOFF_HOURS = 2;
const CHECK_IN_MINUTES = 30;
const NO_SHOW_MINUTES = 15;

export const isInsideCutoff = (startsAt, now) => new Date(startsAt) - now < CUTOFF_HOURS * HOUR;

const todayOf = (visit, now) => dateIn(visit.clinic.timezone, now);
const minutesSinceStart = (visit, now) => (now - new Date(visit.startsAt)) / MINUTE;

export const isToday = (visit, now) => visit.date === todayOf(visit, now);

export const isRoomOpen = ({ status, type }) => status === 'in_consult' && type !== 'clinic';

export const checkInOpensAt = visit => new Date(visit.startsAt) - CHECK_IN_MINUTES * MINUTE;

// Whether a family has a card for it. The check-in of a visit just after midnight opens before its day.
export const isAtHand = (visit, now) =>
  OPEN_STATUSES.includes(visit.status) &&
  (isToday(visit, now) || (visit.date > todayOf(visit, now) && now >= checkInOpensAt(visit)));

// A condition gives nothing when it is met, and otherwise the refusal.
const unless = (isMet, code, message) => (isMet ? null : { code, message });

const askTheDesk = ({ clinic }) =>
  clinic.phone ? `Please call ${clinic.phone}.` : 'Please contact the clinic.';

const beforeCutoff = verb => (visit, now) =>
  unless(
    visit.status === 'booked' && !isInsideCutoff(visit.startsAt, now),
    'staff_only',
    `Only clinic staff can ${verb} a visit ${
      visit.status === 'booked'
        ? `less than ${CUTOFF_HOURS} hours before it starts`
        : 'in the queue'
    }. ${askTheDesk(visit)}`,
  );

const inClinic = ({ type }) =>
  unless(type === 'clinic', 'wrong_status', 'A call needs no check-in. It joins the queue itself.');

const isCall = ({ type }) =>
  unless(type !== 'clinic', 'wrong_status', 'This child has not been checked in yet.');

const onItsDay = (visit, now) =>
  unless(visit.date <= todayOf(visit, now), 'too_early', 'This visit is on a later day.') ??
  unless(isToday(visit, now), 'wrong_status', 'The day of this visit has passed.');

const atHand = (visit, now) => (isAtHand(visit, now) ? null : onItsDay(visit, now));

const doctorIsThere = visit =>
  unless(
    !visit.stranded,
    'staff_only',
    `The doctor is not available for this visit, so it needs a new time. ${askTheDesk(visit)}`,
  );

const aroundItsStart = (visit, now) =>
  unless(
    now >= checkInOpensAt(visit),
    'too_early',
    `Check-in opens ${CHECK_IN_MINUTES} minutes before the visit.`,
  ) ??
  unless(
    minutesSinceStart(visit, now) <= CHECK_IN_MINUTES,
    'staff_only',
    `The visit was due over ${CHECK_IN_MINUTES} minutes ago, so only the front desk can check you in. ${askTheDesk(visit)}`,
  );

const overdue = (visit, now) =>
  unless(
    minutesSinceStart(visit, now) >= NO_SHOW_MINUTES,
    'too_early',
    `A no-show can be marked from ${NO_SHOW_MINUTES} minutes after the start.`,
  );

const leftOver = code => (visit, now) =>
  unless(
    visit.date < todayOf(visit, now),
    code,
    'Until the day is over, this is up to the doctor.',
  );

// A call that was started ahead of its time goes back to waiting for that time.
function queued(visit, now) {
  if (visit.type === 'clinic') return 'checked_in';
  return minutesSinceStart(visit, now) < 0 ? 'booked' : 'waiting';
}

export const NOT_YET_SEEN = ['booked', 'checked_in', 'waiting'];

// prettier-ignore
const STEPS = [
  // action         who         from                       to            when
  ['check-in',      'guardian', ['booked'],                'checked_in', [inClinic, aroundItsStart, atHand, doctorIsThere]],
  ['check-in',      'staff',    ['booked'],                'checked_in', [inClinic, atHand]],
  ['check-in',      'staff',    ['no_show'],               queued,       [onItsDay]],
  ['undo-check-in', 'staff',    ['checked_in'],            'booked',     [atHand]],
  ['start',         'doctor',   ['checked_in', 'waiting'], 'in_consult', [onItsDay]],
  ['start',         'doctor',   ['booked'],                'in_consult', [isCall, onItsDay]],
  ['complete',      'doctor',   ['in_consult'],            'completed',  []],
  ['complete',      'staff',    ['in_consult'],            'completed',  [leftOver('forbidden')]],
  ['return',        'doctor',   ['in_consult'],            queued,       [onItsDay]],
  ['no-show',       'doctor',   ['booked', 'waiting'],     'no_show',    [overdue]],
  ['no-show',       'staff',    ['booked', 'waiting'],     'no_show',    [leftOver('forbidden')]],
  ['reschedule',    'guardian', NOT_YET_SEEN,              'booked',     [beforeCutoff('move')]],
  ['reschedule',    'staff',    NOT_YET_SEEN,              'booked',     []],
  ['cancel',        'guardian', NOT_YET_SEEN,              'cancelled',  [beforeCutoff('cancel')]],
  ['cancel',        'staff',    NOT_YET_SEEN,              'cancelled',  []],
  ['cancel',        'staff',    ['in_consult'],            'cancelled',  [leftOver('wrong_status')]],
].map(([action, role, from, to, when]) => ({ action, role, from, to, when }));

const STANDING = {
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
export function outcomeOf(action, visit, role, now) {
  if (!rolesFor(action).includes(role)) {
    return { refusal: { code: 'forbidden', message: 'You do not have access to this.' } };
  }
  const step = stepFor(action, visit, role);
  if (!step) return { refusal: { code: 'wrong_status', message: STANDING[visit.status] } };
  const refusal = step.when.map(condition => condition(visit, now)).find(Boolean);
  if (refusal) return { refusal };
  return { status: typeof step.to === 'function' ? step.to(visit, now) : step.to };
}

// The buttons to draw, by action. One that only time or the front desk stands in the way of stays,
// with its refusal, so that it can explain itself.
export function actionsFor(visit, role, now) {
  const outcomes = STEPS.filter(step => step === stepFor(step.action, visit, role)).map(
    ({ action }) => [action, outcomeOf(action, visit, role, now)],
  );
  const isWorthShowing = ({ refusal }) =>
    !refusal ||
    refusal.code === 'staff_only' ||
    (refusal.code === 'too_early' && isToday(visit, now));
  return Object.fromEntries(outcomes.filter(([, outcome]) => isWorthShowing(outcome)));
}
