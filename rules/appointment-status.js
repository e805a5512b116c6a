// The state machine of an appointment: which role may change which status, and when. The server
// enforces it, and the app draws its buttons from it. `appointment` is the API reply.
import { dateIn, HOUR, MINUTE } from './calendar.js';
import { msg } from './text.js';
import { isCall, isInClinic } from './visit-type.js';

export const QUEUED_STATUSES = ['checked_in', 'waiting', 'in_consult'];
export const OPEN_STATUSES = ['booked', ...QUEUED_STATUSES];

export const CUTOFF_HOURS = 2;
export const CHECK_IN_MINUTES = 30;
const NO_SHOW_MINUTES = 15;
const CARRY_OVER_HOURS = 3;

export const isInsideCutoff = (startsAt, now) => new Date(startsAt) - now < CUTOFF_HOURS * HOUR;

const todayOf = (appointment, now) => dateIn(appointment.clinic.timezone, now);
const minutesSinceStart = (appointment, now) => (now - new Date(appointment.startsAt)) / MINUTE;

// A visit that is still queued at midnight stays in the new day's queue if it started after this.
export const carriedOverSince = now => new Date(now - CARRY_OVER_HOURS * HOUR);

export function isToday(appointment, now) {
  const today = todayOf(appointment, now);
  if (appointment.date >= today) return appointment.date === today;
  const isRecent = new Date(appointment.startsAt) > carriedOverSince(now);
  return isRecent && QUEUED_STATUSES.includes(appointment.status);
}

// Its day has passed.
export const isOver = (appointment, now) =>
  appointment.date < todayOf(appointment, now) && !isToday(appointment, now);

export const isRoomOpen = ({ status, type }) => status === 'in_consult' && isCall(type);

export const checkInOpensAt = appointment =>
  new Date(appointment.startsAt) - CHECK_IN_MINUTES * MINUTE;

// Check-in stays open past the later of the booked and the likely time. Once the family's turn has
// come, the server fixes the time (rules/missed.js).
export function checkInClosesAt({ checkInClosesAt: fixed, startsAt, forecast }) {
  if (fixed) return +new Date(fixed);
  const dueAt = Math.max(new Date(startsAt), new Date(forecast?.likelyAt ?? startsAt));
  return dueAt + CHECK_IN_MINUTES * MINUTE;
}

// It was checked in with a sibling, and joins the queue by itself at `joinsAt`.
export const joinsLater = ({ status, joinsAt }) => status === 'booked' && Boolean(joinsAt);

export const isCheckedIn = appointment =>
  appointment.status === 'checked_in' || joinsLater(appointment);

// Nobody has marked it as a no-show yet, but only the desk can still check it in.
export const isMissed = (appointment, now) =>
  appointment.status === 'booked' &&
  isInClinic(appointment.type) &&
  !joinsLater(appointment) &&
  now > checkInClosesAt(appointment);

// Whether Home shows the queue card. Check-in for a visit just after midnight opens the day before.
export const hasQueueCard = (appointment, now) =>
  OPEN_STATUSES.includes(appointment.status) &&
  (isToday(appointment, now) ||
    (appointment.date > todayOf(appointment, now) && now >= checkInOpensAt(appointment)));

// A condition returns null when it is met, and otherwise the refusal.
const unless = (isMet, code, message) => (isMet ? null : { code, message });

const beforeCutoff = (inQueue, tooLate) => (appointment, now) =>
  unless(appointment.status === 'booked', 'staff_only', inQueue) ??
  unless(!isInsideCutoff(appointment.startsAt, now), 'staff_only', tooLate);

const mayStillMove = beforeCutoff(
  msg('Only clinic staff can move a visit once your child is in line.'),
  msg('Only clinic staff can move a visit less than {{hours}} hours before it starts.', {
    hours: CUTOFF_HOURS,
  }),
);

const mayStillCancel = beforeCutoff(
  msg('Only clinic staff can cancel a visit once your child is in line.'),
  msg('Only clinic staff can cancel a visit less than {{hours}} hours before it starts.', {
    hours: CUTOFF_HOURS,
  }),
);

const onlyInClinic = ({ type }) =>
  unless(
    isInClinic(type),
    'wrong_status',
    msg("You don't need to check in for a call. You join the line at your time."),
  );

const onlyCalls = ({ type }) =>
  unless(isCall(type), 'wrong_status', msg('This child has not been checked in yet.'));

const onAppointmentDay = (appointment, now) =>
  unless(
    appointment.date <= todayOf(appointment, now),
    'too_early',
    msg('This visit is on a later day.'),
  ) ?? unless(isToday(appointment, now), 'wrong_status', msg('The day of this visit has passed.'));

const isCurrent = (appointment, now) =>
  hasQueueCard(appointment, now) ? null : onAppointmentDay(appointment, now);

const doctorIsAvailable = appointment =>
  unless(
    !appointment.stranded,
    'staff_only',
    msg('The doctor is not available for this visit, so it needs rescheduling.'),
  );

const inCheckInWindow = (appointment, now) =>
  unless(
    now >= checkInOpensAt(appointment),
    'too_early',
    msg('Check-in opens {{minutes}} minutes before the visit.', { minutes: CHECK_IN_MINUTES }),
  ) ??
  unless(
    !isMissed(appointment, now),
    'staff_only',
    msg(
      'The visit was due over {{minutes}} minutes ago, so only the front desk can check you in.',
      { minutes: CHECK_IN_MINUTES },
    ),
  );

const overdue = (appointment, now) =>
  unless(
    minutesSinceStart(appointment, now) >= NO_SHOW_MINUTES,
    'too_early',
    msg('You can mark a no-show {{minutes}} minutes after the start time.', {
      minutes: NO_SHOW_MINUTES,
    }),
  );

const fromEarlierDay = code => (appointment, now) =>
  unless(isOver(appointment, now), code, msg('Until the day is over, this is up to the doctor.'));

const completedToday = (appointment, now) =>
  unless(
    isToday({ ...appointment, status: 'in_consult' }, now),
    'wrong_status',
    msg('You can undo Complete only on the day of the visit.'),
  );

const isWalkIn = ({ scheduled }) =>
  unless(!scheduled, 'wrong_status', msg('A booked call joins the queue on its own.'));

const isAway = ({ queue }) => unless(queue?.away, 'wrong_status', msg('This family is here.'));

const awaitsJoining = appointment =>
  unless(joinsLater(appointment), 'wrong_status', STATUS_MESSAGES.booked);

const hadTimeToCome = ({ queue: { comeInAt, travelMinutes } }, now) =>
  unless(
    comeInAt && now - new Date(comeInAt) >= travelMinutes * MINUTE,
    'too_early',
    msg('This family is waiting somewhere else and has not had time to come in yet.'),
  );

const neverCame = (appointment, now) =>
  isAway(appointment) ?? hadTimeToCome(appointment, now) ?? overdue(appointment, now);

// The desk may close a visit from an earlier day, or one whose doctor has left.
const leftOver = (appointment, now) =>
  appointment.doctorLeft ? null : fromEarlierDay('forbidden')(appointment, now);

const leftOverOrNeverCame = (appointment, now) =>
  appointment.doctorLeft || isOver(appointment, now) ? null : neverCame(appointment, now);

export const waitingStatusOf = ({ type }) => (isInClinic(type) ? 'checked_in' : 'waiting');

// A walk-in has no booking to go back to.
const unqueued = ({ scheduled }) => (scheduled ? 'booked' : 'cancelled');

// The child who was in consult waits for the new doctor.
const handedOver = appointment =>
  appointment.status === 'booked' ? 'booked' : waitingStatusOf(appointment);

// A call that was started ahead of its time goes back to waiting for that time.
function queued(appointment, now) {
  const isEarlyCall = isCall(appointment.type) && minutesSinceStart(appointment, now) < 0;
  return isEarlyCall ? 'booked' : waitingStatusOf(appointment);
}

export const NOT_YET_SEEN = ['booked', 'checked_in', 'waiting'];

// prettier-ignore
const STEPS = [
  // action         who         from                       to            when
  ['check-in',      'guardian', ['booked'],                'checked_in', [onlyInClinic, inCheckInWindow, isCurrent, doctorIsAvailable]],
  ['check-in',      'staff',    ['booked'],                'checked_in', [onlyInClinic, isCurrent]],
  ['check-in',      'staff',    ['no_show'],               queued,       [onAppointmentDay]],
  ['undo-check-in', 'staff',    ['checked_in'],            unqueued,     [isCurrent]],
  ['undo-check-in', 'staff',    ['waiting'],               unqueued,     [isWalkIn, isCurrent]],
  ['undo-check-in', 'staff',    ['booked'],                'booked',     [awaitsJoining]],
  ['wait-elsewhere','guardian', ['checked_in'],            'checked_in', [onAppointmentDay]],
  ['wait-elsewhere','staff',    ['checked_in'],            'checked_in', [onAppointmentDay]],
  ['arrive',        'guardian', ['checked_in'],            'checked_in', [isAway, isCurrent]],
  ['arrive',        'staff',    ['checked_in'],            'checked_in', [isAway, isCurrent]],
  ['start',         'doctor',   ['checked_in', 'waiting'], 'in_consult', [onAppointmentDay]],
  ['start',         'doctor',   ['booked'],                'in_consult', [onlyCalls, onAppointmentDay]],
  ['complete',      'doctor',   ['in_consult'],            'completed',  []],
  ['complete',      'staff',    ['in_consult'],            'completed',  [fromEarlierDay('forbidden')]],
  ['complete',      'staff',    NOT_YET_SEEN,              'completed',  [fromEarlierDay('wrong_status')]],
  ['reopen',        'doctor',   ['completed'],             'in_consult', [completedToday]],
  ['reopen',        'staff',    ['completed'],             'in_consult', [completedToday]],
  ['return',        'doctor',   ['in_consult'],            queued,       [onAppointmentDay]],
  ['no-show',       'doctor',   ['booked', 'waiting'],     'no_show',    [overdue]],
  ['no-show',       'staff',    ['booked', 'waiting'],     'no_show',    [leftOver]],
  ['no-show',       'doctor',   ['checked_in'],            'no_show',    [neverCame]],
  ['no-show',       'staff',    ['checked_in'],            'no_show',    [leftOverOrNeverCame]],
  ['hand-over',     'staff',    OPEN_STATUSES,             handedOver,   [onAppointmentDay]],
  ['reschedule',    'guardian', NOT_YET_SEEN,              'booked',     [mayStillMove]],
  ['reschedule',    'staff',    NOT_YET_SEEN,              'booked',     []],
  ['cancel',        'guardian', NOT_YET_SEEN,              'cancelled',  [mayStillCancel]],
  ['cancel',        'staff',    NOT_YET_SEEN,              'cancelled',  []],
  ['cancel',        'staff',    ['in_consult'],            'cancelled',  [fromEarlierDay('wrong_status')]],
].map(([action, role, from, to, when]) => ({ action, role, from, to, when }));

const STATUS_MESSAGES = {
  booked: msg('This visit is booked, but is not in line yet.'),
  checked_in: msg('This visit is checked in and waiting its turn.'),
  waiting: msg('This visit is waiting in line.'),
  in_consult: msg('This visit has already started.'),
  completed: msg('This visit is already completed.'),
  cancelled: msg('This visit was canceled.'),
  no_show: msg('This visit was marked as missed. The front desk can help.'),
};

export const rolesFor = action => [
  ...new Set(STEPS.filter(step => step.action === action).map(step => step.role)),
];

const stepFor = (action, { status }, role) =>
  STEPS.find(step => step.action === action && step.role === role && step.from.includes(status));

// Gives `{ status }` when this role may take this action now, else `{ refusal: { code, message } }`.
export function outcomeOf(action, appointment, role, now) {
  if (!rolesFor(action).includes(role)) {
    return { refusal: { code: 'forbidden', message: msg('You do not have access to this.') } };
  }
  const step = stepFor(action, appointment, role);
  if (!step)
    return { refusal: { code: 'wrong_status', message: STATUS_MESSAGES[appointment.status] } };
  const refusal = step.when.map(condition => condition(appointment, now)).find(Boolean);
  if (refusal) return { refusal };
  return { status: typeof step.to === 'function' ? step.to(appointment, now) : step.to };
}

// An action's outcome if it gets a button, and otherwise null. One that is only too early, or needs
// the front desk, has a button that says why.
export function offeredOutcome(action, appointment, role, now) {
  const outcome = outcomeOf(action, appointment, role, now);
  const code = outcome.refusal?.code;
  const isOffered =
    !code || code === 'staff_only' || (code === 'too_early' && isToday(appointment, now));
  return isOffered ? outcome : null;
}

// The outcomes of all actions that get a button, by action.
export function actionsFor(appointment, role, now) {
  const actions = [...new Set(STEPS.map(step => step.action))];
  const outcomes = actions.map(action => [action, offeredOutcome(action, appointment, role, now)]);
  return Object.fromEntries(outcomes.filter(([, outcome]) => outcome));
}
