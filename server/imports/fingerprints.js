// Hashes by which a row is known again after its child or parent was corrected, merged or removed.
import { createHash } from 'node:crypto';
import { contactsOf, nameKey } from './identity.js';

const hashOf = (...parts) => createHash('sha256').update(parts.join('|')).digest('base64url');

// Adds to each of a file's children, who are in the order of their rows:
// - `fingerprints`, one for each guardian;
// - `mendedFingerprint`, which stays the same when a contact that could not be read is mended;
// - `oldFingerprints`, as version 2.0.0 made them. It saved only the first child with each.
export function addFingerprints(children) {
  const counts = new Map();
  const timesSeen = text => counts.set(text, (counts.get(text) ?? 0) + 1).get(text);
  for (const child of children) {
    const { key, sex, chartNumber, guardians } = child;
    const names = guardians.map(guardian => guardian.key);
    // With no chart number and no contact, only the very same row is the same child.
    const wholeRow = () => {
      const text = [key, sex, names, child.allergies].join('|');
      return [text, timesSeen(text)];
    };
    const mark = chartNumber ?? guardians.flatMap(contactsOf)[0] ?? wholeRow();
    child.fingerprints = guardians.map(guardian =>
      hashOf(key, sex, chartNumber, guardian.key, contactsOf(guardian)[0] ?? mark),
    );
    child.mendedFingerprint = hashOf('mended', key, sex, names.toSorted());
    child.oldFingerprints = [...new Set(child.parentNames.map(nameKey))]
      .map(parentKey => oldFingerprintOf(key, parentKey))
      .filter(fingerprint => timesSeen(fingerprint) === 1);
  }
}

export const oldFingerprintOf = (childKey, parentKey) => hashOf(childKey, parentKey);
