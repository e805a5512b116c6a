// A list that two devices edit is changed by what was added and removed, never replaced whole, so
// that neither undoes the other. Its items are texts, and their case does not count.

const holds = (list, item) => list.some(listed => listed.toLowerCase() === item.toLowerCase());

export const withoutRepeats = list =>
  list.filter((item, index) => !holds(list.slice(0, index), item));

export const applyListEdits = (list, { add = [], remove = [] }) =>
  withoutRepeats([...list.filter(item => !holds(remove, item)), ...add]);

// The edits that lead from `original` to `wanted`. `tried` are the lists of earlier saves that may
// or may not have arrived; the edits hold either way.
export function listEdits(original, wanted, tried = []) {
  const versions = [original, ...tried];
  return {
    add: wanted.filter(item => !versions.every(version => version.includes(item))),
    remove: [...new Set(versions.flat())].filter(item => !wanted.includes(item)),
  };
}
