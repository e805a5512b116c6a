// How the mail server's allowance is shared out between urgent, ordinary and bulk mail.
import { DAY, MINUTE } from '../../rules/calendar.js';

export const PRIORITY = { bulk: 0, ordinary: 1, urgent: 2 };

// Microsoft 365 refuses a fourth.
export const CONNECTIONS = 3;

// A little over a minute, since the mail server counts by its own clock.
export const MINUTE_WINDOW = MINUTE + 1000;

const FIRST_PAUSE = 5000;
const LONGEST_PAUSE = 2 * MINUTE;

const share = (allowance, part) => Math.max(1, Math.floor(allowance * part));

// Ordinary mail stops short of the whole, so that a sign-in code always finds room.
export const limitsOf = ({ MAIL_PER_MINUTE: minute, MAIL_PER_DAY: day }) => ({
  urgent: { connections: CONNECTIONS, minute, day },
  ordinary: { connections: CONNECTIONS - 1, minute: share(minute, 0.8), day: share(day, 0.9) },
  bulk: { connections: 1, minute: share(minute, 0.5), day: share(day, 0.5) },
});

const hasRoom = (used, limit) => Object.keys(limit).every(name => used[name] < limit[name]);

// The lowest priority that may be offered to the mail server now, or null if none may.
// `usage` has the open `connections` and the last `minute`'s and `day`'s mail, for `all` and `bulk`.
export function lowestPriorityAllowed({ limits, usage, outage, now }) {
  if (!hasRoom(usage.all, limits.urgent)) return null;
  // A clock that was set back must not make a pause longer.
  if (outage && outage.failedAt <= now) {
    if (now - outage.failedAt < FIRST_PAUSE) return null;
    // When the pause is over, one connection finds out whether the mail server is back.
    if (now < outage.pausedUntil || usage.all.connections > 0) return PRIORITY.urgent;
  }
  if (!hasRoom(usage.all, limits.ordinary)) return PRIORITY.urgent;
  return hasRoom(usage.bulk, limits.bulk) ? PRIORITY.bulk : PRIORITY.ordinary;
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
export function bulkEnd({ limits: { bulk: limit }, usage: { bulk: used }, now }, count) {
  const timeFor = mails => Math.ceil(mails / limit.minute) * MINUTE_WINDOW;
  const leftOver = count - Math.max(0, limit.day - used.day);
  if (leftOver <= 0) return new Date(now + timeFor(count));
  const days = Math.ceil(leftOver / limit.day);
  const lastDayStarts = +(used.firstAt ?? now) + days * DAY;
  const lastDayEnds = lastDayStarts + timeFor(leftOver - (days - 1) * limit.day);
  return new Date(Math.max(now + timeFor(count), lastDayEnds));
}
