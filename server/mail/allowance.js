// How the mail server's allowance is shared between the kinds of mail.
import { DAY, MINUTE } from '../../rules/calendar.js';

// The highest goes first. A `firstCode` is a code for an address that no account has confirmed.
export const PRIORITY = { bulk: 0, ordinary: 1, firstCode: 2, code: 3, urgent: 4 };

// Microsoft 365 refuses a fourth.
export const CONNECTIONS = 3;

// A little over a minute, since the mail server counts by its own clock.
export const MINUTE_WINDOW = MINUTE + 1000;

const FIRST_PAUSE = 5000;
const LONGEST_PAUSE = 2 * MINUTE;

const share = (allowance, part) => Math.max(1, Math.floor(allowance * part));

// A kind of mail goes while the count of `all` mail, and its `own` count, are under these limits.
// Each kind leaves room for the more urgent ones. Anyone can ask for a code, so codes can never use
// up the room for "Time to come in", and codes for unknown addresses cannot use up everyone else's.
export function limitsOf({ MAIL_PER_MINUTE: minute, MAIL_PER_DAY: day }) {
  const withCodes = {
    connections: CONNECTIONS,
    minute: Math.ceil(minute * 0.9),
    day: share(day, 0.9),
  };
  const withOthers = {
    connections: CONNECTIONS - 1,
    minute: share(minute, 0.8),
    day: share(day, 0.8),
  };
  return {
    urgent: { all: { connections: CONNECTIONS, minute, day } },
    code: { all: withCodes },
    firstCode: { all: { ...withCodes, day: share(day, 0.85) }, own: { day: share(day, 0.4) } },
    ordinary: { all: withOthers },
    bulk: {
      all: withOthers,
      own: { connections: 1, minute: share(minute, 0.5), day: share(day, 0.5) },
    },
  };
}

const hasRoom = (used, limit = {}) => Object.keys(limit).every(name => used[name] < limit[name]);

// Whether the mail server's last failure holds this kind of mail back.
function isPaused({ usage, outage, now }, kind) {
  // A clock that was set back must not make a pause longer.
  if (!outage || outage.failedAt > now) return false;
  if (now - outage.failedAt < FIRST_PAUSE) return true;
  if (PRIORITY[kind] > PRIORITY.ordinary) return false;
  // When the pause is over, one connection finds out whether the mail server is back.
  return now < outage.pausedUntil || usage.all.connections > 0;
}

// The kinds of mail that may be offered to the mail server now. `usage` has the open `connections`
// and the last `minute`'s and `day`'s mail, for `all` mail and for each kind.
export function kindsAllowed(state) {
  const { limits, usage } = state;
  return Object.keys(PRIORITY).filter(
    kind =>
      hasRoom(usage.all, limits[kind].all) &&
      hasRoom(usage[kind], limits[kind].own) &&
      !isPaused(state, kind),
  );
}

// Each pause is twice the last. Urgent mail that fails during a pause does not make it longer.
export function outageAfterFailure(outage, now) {
  const { beganAt = new Date(now), pauses = 0, pausedUntil } = outage ?? {};
  const failedAt = new Date(now);
  if (now < pausedUntil) return { beganAt, failedAt, pauses, pausedUntil };
  const pause = Math.min(FIRST_PAUSE * 2 ** pauses, LONGEST_PAUSE);
  return { beganAt, failedAt, pauses: pauses + 1, pausedUntil: new Date(now + pause) };
}

// About when `count` more bulk mails will have gone out. The day's allowance comes back 24 hours
// after it was used, which began at `usage.bulk.firstAt`.
export function bulkEnd({ limits, usage, now }, count) {
  const [limit, used] = [limits.bulk.own, usage.bulk];
  const timeFor = mails => Math.ceil(mails / limit.minute) * MINUTE_WINDOW;
  const leftOver = count - Math.max(0, limit.day - used.day);
  if (leftOver <= 0) return new Date(now + timeFor(count));
  const days = Math.ceil(leftOver / limit.day);
  const lastDayStarts = +(used.firstAt ?? now) + days * DAY;
  const lastDayEnds = lastDayStarts + timeFor(leftOver - (days - 1) * limit.day);
  return new Date(Math.max(now + timeFor(count), lastDayEnds));
}
