// Which rows are one family. A name alone is not enough, and neither is an address or a number:
// offices put the same stand-in, such as their own, on every family that gave none.
import { createHash } from 'node:crypto';
import { withTypedAllergies } from '../../rules/allergies.js';
import { MAX_CHILDREN } from '../../rules/limits.js';
import { listProblem } from '../../rules/schemas/children.js';
import { searchKey } from '../../rules/search-key.js';

// "Chen, Mei" and "Mei Chen" are one name.
export const nameKey = fullName => searchKey(fullName).split(' ').sort().join(' ');

export const childKey = ({ fullName, dateOfBirth }) => `${dateOfBirth} ${nameKey(fullName)}`;

const withEachContact = (key, { email, phone }) =>
  [email, phone].filter(Boolean).map(contact => `${key}|${contact}`);

// Two guardians who share one of these keys are one person.
export const guardianKeys = guardian => withEachContact(nameKey(guardian.fullName), guardian);

// Two children who share one of these keys are one child: the same name and birth date, under a
// guardian with the same name, address or number.
export function identityKeys(child, guardian) {
  const key = childKey(child);
  return [`${key}|${nameKey(guardian.fullName)}`, ...withEachContact(key, guardian)];
}

// Names a row for good, so that it is known again after the desk or the family corrected it.
const fingerprintOf = key => createHash('sha256').update(key).digest('base64url');

// Some exports have a row for each allergy. Gives the cause if the row cannot be added.
function joinAllergies(child, repeat) {
  const allergies = withTypedAllergies(child.allergies, repeat.allergies.join(';'));
  const problem = listProblem('allergies', allergies);
  if (problem) return `This child is on an earlier row too. ${problem}`;
  child.allergies = allergies;
  child.noKnownAllergies =
    child.allergies.length === 0 && (child.noKnownAllergies || repeat.noKnownAllergies);
}

export const findByKeys = (map, keys) => keys.map(key => map.get(key)).find(Boolean);

export function setByKeys(map, keys, value) {
  for (const key of keys) if (!map.has(key)) map.set(key, value);
}

// Gives `families`, as [{ guardian, children }] with each child once, and the count of `repeats`.
export function groupFamilies(rows) {
  const [families, rejected] = [new Set(), []];
  const [familyByKey, childByKey] = [new Map(), new Map()];
  let repeats = 0;
  for (const { row, guardian, child } of rows) {
    const keys = identityKeys(child, guardian);
    const earlier = findByKeys(childByKey, keys);
    if (earlier) {
      const message = joinAllergies(earlier, child);
      if (message) rejected.push({ row, message });
      else repeats++;
      continue;
    }
    const familyKeys = guardianKeys(guardian);
    const family = findByKeys(familyByKey, familyKeys) ?? { guardian, children: [] };
    if (family.children.length >= MAX_CHILDREN) {
      rejected.push({ row, message: `A family has at most ${MAX_CHILDREN} children.` });
      continue;
    }
    const entry = { ...child, row, fingerprint: fingerprintOf(keys[0]) };
    family.guardian.email ??= guardian.email;
    family.guardian.phone ??= guardian.phone;
    family.children.push(entry);
    families.add(family);
    setByKeys(familyByKey, familyKeys, family);
    setByKeys(childByKey, keys, entry);
  }
  return { families: [...families], repeats, rejected };
}
