// Who is who, for two rows of a file and for a row and the register alike. A name alone matches
// nobody, and neither does a contact: offices put their own number on every family that gave none.
import { chartKey, differ } from '../../rules/likeness.js';
import { searchKey } from '../../rules/search-key.js';

// "Chen, Mei" and "Mei Chen" are one name.
export const nameKey = fullName => fullName && searchKey(fullName).split(' ').sort().join(' ');

export const childKey = ({ fullName, dateOfBirth }) => `${dateOfBirth} ${nameKey(fullName)}`;

export const contactsOf = ({ email, phones }) => [email, ...phones].filter(Boolean);

export const sharesContact = (one, other) =>
  contactsOf(one).some(contact => contactsOf(other).includes(contact));

export const mayBeOneChild = (one, other) =>
  !differ(one.sex, other.sex) && !differ(chartKey(one.chartNumber), chartKey(other.chartNumber));

// Stands in for the parent on a row that has none.
export const isNobody = guardian => !guardian.fullName && contactsOf(guardian).length === 0;

// For two guardians of one child. Each has its `nameKey` as `key`.
export function isOneGuardian(one, other) {
  if (differ(one.email, other.email)) return false;
  if (one.key && other.key) return one.key === other.key;
  const [nameless, known] = one.key ? [other, one] : [one, other];
  // An email with no name may be the other parent's, even on the same phone.
  return nameless.email && known.key
    ? nameless.email === known.email
    : isNobody(one) || isNobody(other) || sharesContact(one, other);
}

// Far more than any real list has under one key. It keeps an odd file from taking quadratic time.
const MAX_ALIKE = 1000;

// A map from each key to all that was filed under it.
export function createIndex() {
  const lists = new Map();
  return {
    add(keys, value) {
      for (const key of keys) {
        const list = lists.get(key);
        if (!list) lists.set(key, [value]);
        else if (list.length < MAX_ALIKE && !list.includes(value)) list.push(value);
      }
    },
    find: keys => [...new Set(keys.flatMap(key => lists.get(key) ?? []))],
  };
}
