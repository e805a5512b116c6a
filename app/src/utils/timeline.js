import { dateIn } from '../../../rules/calendar.js';
import { followsOn, joinsGroup } from '../../../rules/messages.js';

const travelOf = ({ passedTo, passedByName }) =>
  JSON.stringify([passedTo ?? null, passedByName ?? null]);

// Splits messages into the groups that share a bubble. The messages and the groups are newest first.
// Inside a group they are in the order sent.
export function groupsOf(messages) {
  const groups = [];
  for (const message of [...messages].reverse()) {
    const before = groups.at(-1)?.at(-1);
    if (joinsGroup(before, message) && travelOf(before) === travelOf(message))
      groups.at(-1).push(message);
    else groups.push([message]);
  }
  return groups.reverse();
}

// A thread's rows, newest first: each unsent message's `entry`, then each `group` of the server's.
// The first row of a day carries `day`. `startsTurn` is false when the same sender wrote just before.
export function timelineOf({ messages, waiting, timezone }) {
  const stored = new Set(messages.map(message => message.clientId));
  const unsentRows = waiting
    .filter(entry => !stored.has(entry.clientId))
    .map(entry => ({ key: entry.clientId, entry }))
    .reverse();

  const groups = groupsOf(messages);
  const days = groups.map(([first]) => dateIn(timezone, first.sentAt));
  const storedRows = groups.map((group, index) => {
    const day = days[index] === days[index + 1] ? null : days[index];
    const startsTurn = Boolean(day) || !followsOn(groups[index + 1]?.at(-1), group[0]);
    // A group that grows gets a new key, so it counts as seen only once it has been on screen again.
    return { key: group.at(-1).id, group, day, startsTurn };
  });
  return [...unsentRows, ...storedRows];
}

// A message's attachment, as the viewer and thumbnails take it.
export const fileOf = ({ attachmentKey, attachmentMime, attachmentName }) => ({
  fileKey: attachmentKey,
  mime: attachmentMime,
  name: attachmentName,
  title: attachmentName?.replace(/\.pdf$/i, ''),
});
