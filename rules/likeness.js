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

// A day past the 12th cannot be a month, so that date is given back as it is.
export function withDayAndMonthSwapped(date) {
  const [year, month, day] = date.split('-');
  return day <= '12' ? `${year}-${day}-${month}` : date;
}

const haveSameName = (one, other) => sorted(one.searchName) === sorted(other.searchName);

export function looksLikeOneChild(one, other) {
  const isOneFamily = Boolean(one.guardianId) && one.guardianId === other.guardianId;
  const hasSameName = haveSameName(one, other);
  if (one.dateOfBirth !== other.dateOfBirth) {
    // In one family, the same name with any other birth date is a mistyped date.
    const isSwapped = withDayAndMonthSwapped(one.dateOfBirth) === other.dateOfBirth;
    return hasSameName && (isOneFamily || isSwapped);
  }
  const [[first, ...rest], [otherFirst, ...otherRest]] = [one, other].map(child =>
    child.searchName.split(' '),
  );
  if (hasSameName || (first === otherFirst && isOneFamily)) return true;
  if (rest.length === 0 || otherRest.length === 0) return first === otherFirst;
  const sharesSurname = rest.some(word => otherRest.some(theirs => isAlike(word, theirs)));
  return sharesSurname && isAlike(first, otherFirst);
}

const firstNameOf = ({ searchName }) => searchName.split(' ')[0];

// What is not known differs from nothing.
export const differ = (one, other) => Boolean(one && other) && one !== other;

// Letter case does not count, and neither do the leading zeros that spreadsheets drop.
export const chartKey = chartNumber => chartNumber?.toUpperCase().replace(/^0+/, '');

// Until newborns are named, only the end tells "Baby Girl A" from "Baby Girl B".
const isUnnamed = child =>
  /^(baby|twin|newborn|infant|boy|girl|bebe|b[bg])\b/.test(child.searchName);

// "Maria Jose Ruiz" and "Maria Fernanda Ruiz" are sisters.
function haveOtherMiddleNames(one, other) {
  const [ours, theirs] = [one, other].map(child => child.searchName.split(' '));
  return (
    ours.length > 2 && theirs.length > 2 && !theirs.includes(ours[1]) && !ours.includes(theirs[1])
  );
}

// What speaks against two entries being one child.
export const differencesOf = (one, other) => ({
  firstName:
    !haveSameName(one, other) &&
    (firstNameOf(one) !== firstNameOf(other) || isUnnamed(one) || haveOtherMiddleNames(one, other)),
  dateOfBirth: one.dateOfBirth !== other.dateOfBirth,
  sex: differ(one.sex, other.sex),
  chartNumber: differ(chartKey(one.chartNumber), chartKey(other.chartNumber)),
});

// One file, or one person within one family, would not give one child two names or two sexes.
const wereEnteredAsTwo = (one, other) =>
  ((one.importId && one.importId === other.importId) ||
    (one.enteredUnder === other.enteredUnder &&
      one.enteredBy === other.enteredBy &&
      one.importId === other.importId)) &&
  (!haveSameName(one, other) || differ(one.sex, other.sex));

// The pairs of these children that may be one, each in the order given.
export function possibleDuplicatesAmong(children) {
  // Where both parents entered their twins, her Jayden is not his Kayden: he has a Jayden too.
  const isSiblingsNamesake = (one, other) =>
    !haveSameName(one, other) &&
    children.some(
      third =>
        third.enteredUnder === other.enteredUnder &&
        haveSameName(one, third) &&
        wereEnteredAsTwo(other, third),
    );
  const mayBeOne = (one, other) =>
    !wereEnteredAsTwo(one, other) &&
    looksLikeOneChild(one, other) &&
    !differencesOf(one, other).chartNumber &&
    !isSiblingsNamesake(one, other) &&
    !isSiblingsNamesake(other, one);
  return children.flatMap((later, index) =>
    children
      .slice(0, index)
      .filter(earlier => mayBeOne(earlier, later))
      .map(earlier => [earlier, later]),
  );
}

// Whether two guardians of one child are one person. Different addresses mean two people.
export function looksLikeOneGuardian(one, other) {
  if (differ(one.email, other.email)) return false;
  if (haveSameName(one, other)) return true;
  const contactsOf = ({ email, phone, secondPhone }) => [email, phone, secondPhone].filter(Boolean);
  const sharesContact = contactsOf(one).some(contact => contactsOf(other).includes(contact));
  return sharesContact && firstNameOf(one) === firstNameOf(other);
}
