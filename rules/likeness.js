// Whether two entries may be one child. Names are `searchName`s: folded words with single spaces.

// True for equal words, and for one letter wrong, missing, extra or swapped with its neighbour.
function isOneSlipFrom(one, other) {
  let at = 0;
  while (at < one.length && one[at] === other[at]) at++;
  const restsMatch = (skipOne, skipOther) =>
    one.slice(at + skipOne) === other.slice(at + skipOther);
  const isSwap = one[at] === other[at + 1] && one[at + 1] === other[at] && restsMatch(2, 2);
  return restsMatch(1, 1) || restsMatch(1, 0) || restsMatch(0, 1) || isSwap;
}

// "Ben" for "Benjamin", and "R" for "Rivera".
const isAlike = (one, other) =>
  one.startsWith(other) || other.startsWith(one) || isOneSlipFrom(one, other);

const sorted = name => name.split(' ').sort().join(' ');

export function looksLikeOneChild(one, other) {
  const isOneFamily = Boolean(one.guardianId) && one.guardianId === other.guardianId;
  const hasSameName = sorted(one.searchName) === sorted(other.searchName);
  // In one family, the same name with another birth date is a mistyped date.
  if (one.dateOfBirth !== other.dateOfBirth) return isOneFamily && hasSameName;
  const [[first, ...rest], [otherFirst, ...otherRest]] = [one, other].map(child =>
    child.searchName.split(' '),
  );
  if (hasSameName || (first === otherFirst && isOneFamily)) return true;
  if (rest.length === 0 || otherRest.length === 0) return first === otherFirst;
  const sharesSurname = rest.some(word => otherRest.some(theirs => isAlike(word, theirs)));
  return sharesSurname && isAlike(first, otherFirst);
}
