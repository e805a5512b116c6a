import { dateIn, MINUTE } from '../../../rules/calendar.js';

const GROUP_GAP_MS = 5 * MINUTE;

// A thread's rows, newest first: unsent messages, then the server's. The first message of a day
// carries `day`. `startsGroup` is false when the same sender wrote just before.
export function timelineOf({ messages, waiting, timezone }) {
  const stored = new Set(messages.map(message => message.clientId));
  const unsentRows = waiting
    .filter(entry => !stored.has(entry.clientId))
    .map(entry => ({ key: entry.clientId, entry }))
    .reverse();

  const days = messages.map(message => dateIn(timezone, message.sentAt));
  const messageRows = messages.map((message, index) => {
    const before = messages[index + 1];
    const day = days[index] === days[index + 1] ? null : days[index];
    const followsOn =
      before?.senderId === message.senderId &&
      Date.parse(message.sentAt) - Date.parse(before.sentAt) < GROUP_GAP_MS;
    return { key: message.id, message, day, startsGroup: Boolean(day) || !followsOn };
  });
  return [...unsentRows, ...messageRows];
}
