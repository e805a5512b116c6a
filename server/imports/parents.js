// Which guardians of the register a file's parents are, and which of them a child on file lacks.
import { MAX_GUARDIANS } from '../../rules/invitations.js';
import { differ } from '../../rules/likeness.js';
import { formatPhone } from '../../rules/phone.js';
import { msg } from '../../rules/text.js';
import { foreseeParents } from '../guardians/added-parents.js';
import { tooManyGuardians } from './families.js';
import { isNobody, isOneGuardian, sharesContact } from './identity.js';

export const nameOf = ({ fullName, email, phones, stored }) =>
  fullName ?? email ?? stored?.fullName ?? formatPhone(phones[0]);

export const isOnApp = guardian => Boolean(guardian.entry?.hasSignedIn);

const withEmail = guardian =>
  guardian.fullName && guardian.email
    ? `${guardian.fullName} (${guardian.email})`
    : nameOf(guardian);

// Where the file has two parents with one name and phone, only the email tells which is on file.
const mayBe = (guardian, entry) =>
  guardian.hasDouble ? guardian.email === entry.email : !differ(guardian.email, entry.email);

// Sets `guardian.entry` if just one has this name and a contact. Anyone can sign up with a name and
// an email, so an account that is not confirmed is nobody's match.
export function findByContact(guardian, register) {
  const isUsable = entry => !entry.deletedAt && (!entry.hasSignedIn || entry.emailProvenAt);
  const alike = register
    .guardiansNamed(guardian)
    .filter(entry => sharesContact(guardian, entry) && isUsable(register.current(entry)));
  const byEmail = alike.filter(({ email }) => email && email === guardian.email);
  const fitting = byEmail.length > 0 ? byEmail : alike.filter(entry => mayBe(guardian, entry));
  const [entry, second] = new Set(fitting.map(register.current));
  guardian.entry = second ? undefined : entry;
  guardian.hasDoubleOnFile = alike.length > 0;
}

// The ways in which a row's parent can be one of the child's guardians, surest first.
const MATCHES = [
  (guardian, entry, importedAs) => entry === importedAs,
  (guardian, entry) => entry === guardian.entry,
  (guardian, entry) => entry.key && mayBe(guardian, entry) && isOneGuardian(guardian, entry),
  (guardian, entry) => mayBe(guardian, entry) && isOneGuardian(guardian, entry),
  // The row may still have the email that was corrected.
  (guardian, entry) => guardian.key === entry.key && entry.formerEmails.includes(guardian.email),
];

// Version 2.0.0 filed a child under a half-sibling's parent, or under a parent's namesake. A child
// whom it filed rightly came from a row with one of their guardians on it.
function isMisfiled({ child, entry, isOldRow, matched }, register) {
  const hadOwnRow = (guardian, index) =>
    register.knows(entry.oldFingerprints[index]) &&
    !child.guardians.some(({ key }) => key === guardian.key);
  return isOldRow && matched.size === 0 && !entry.guardians.some(hadOwnRow);
}

export const filedElsewhere = (entry, guardian) =>
  msg(
    "{{child}} is filed under another family, {{guardians, list}}, and not under {{name}}. If that is wrong, move the child on the family's page.",
    {
      child: entry.fullName,
      guardians: entry.guardians.map(withEmail),
      name: withEmail(guardian),
    },
  );

function reasonNotToAdd(guardian, outcome, register) {
  const { child, entry, matched } = outcome;
  const name = nameOf(guardian);
  if (register.knows(child.fingerprints[child.guardians.indexOf(guardian)])) {
    return msg(
      '{{name}} is not added again. They were taken off this child, or an admin has not approved them.',
      { name },
    );
  }
  if (isMisfiled(outcome, register)) return filedElsewhere(entry, guardian);
  const unmatched = entry.guardians.filter(other => ![...matched.values()].includes(other));
  const holder = guardian.email && unmatched.find(({ email }) => email === guardian.email);
  if (holder) {
    return msg('{{name}} is left out, because {{email}} is on file under the name {{holder}}.', {
      name,
      email: guardian.email,
      holder: nameOf(holder),
    });
  }
  return entry.guardians.length >= MAX_GUARDIANS - outcome.parents.length
    ? tooManyGuardians()
    : null;
}

// For a child on file: sets `matched`, from the row's parents to their entries, and `parents`.
export function matchParents(outcome, register) {
  const { child, entry } = outcome;
  const importedAs = child.fingerprints.map(register.guardianOf);
  const [matched, free] = [new Map(), new Set(entry.guardians)];
  for (const matches of MATCHES) {
    child.guardians.forEach((guardian, index) => {
      const found =
        !matched.has(guardian) &&
        [...free].find(other => matches(guardian, other, importedAs[index]));
      if (free.delete(found)) matched.set(guardian, found);
    });
  }
  outcome.matched = matched;
  child.guardians.forEach((guardian, index) => {
    const known = matched.get(guardian) ?? importedAs[index];
    if (known && !known.deletedAt) guardian.entry = known;
    if (entry.guardians.includes(guardian.entry) || isNobody(guardian)) return;
    const reason = reasonNotToAdd(guardian, outcome, register);
    if (reason) outcome.warn(reason);
    else outcome.parents.push(guardian);
  });
  for (const [guardian, { email }] of matched) {
    // Version 2.0.0 could pair one parent's name with the other's email.
    if (!email || email === guardian.email || !child.guardians.some(other => other.email === email))
      continue;
    outcome.warn(
      msg(
        "{{name}} is on file with the other parent's email, {{email}}. Correct it on the family's page.",
        { name: nameOf(guardian), email },
      ),
    );
  }
}

// Asks the gate what becomes of the parents whom children on file are to get.
export async function planAddedParents(db, outcomes) {
  const pairs = outcomes.flatMap(outcome => outcome.parents.map(parent => ({ outcome, parent })));
  const answers = await foreseeParents(
    db,
    pairs.map(({ outcome, parent }) => ({
      childId: outcome.id,
      guardianId: parent.entry?.id,
      email: parent.email,
    })),
  );
  pairs.forEach(({ outcome, parent }, index) => {
    const name = nameOf(parent);
    const answer = answers[index].outcome;
    if (answer === 'removed' || outcome.entry.formerGuardianKeys.includes(parent.key)) {
      outcome.parents = outcome.parents.filter(other => other !== parent);
      outcome.warn(
        msg('{{name}} was removed as a guardian of this child, and is not added again.', { name }),
      );
    } else if (answer === 'asked') {
      outcome.change(
        msg('{{name}} is added as a parent or guardian once an admin approves.', { name }),
      );
    } else outcome.change(msg('{{name}} is added as a parent or guardian.', { name }));
  });
}
