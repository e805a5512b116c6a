// What importing some of a file's families would do. A preview and a real run make the same plan.
import { randomUUID } from 'node:crypto';
import { formatDate } from '../../rules/clinic-time.js';
import { MAX_CHILDREN } from '../../rules/limits.js';
import { standInName } from '../../rules/stand-in-name.js';
import { msg } from '../../rules/text.js';
import { changeChild } from './child-changes.js';
import { tooManyChildren } from './families.js';
import { findChild } from './find-child.js';
import { changeGuardian } from './guardian-changes.js';
import { isNobody, nameKey } from './identity.js';
import {
  filedElsewhere,
  findByContact,
  isOnApp,
  matchParents,
  nameOf,
  planAddedParents,
} from './parents.js';
import { readRegister } from './register.js';

// What becomes of one child of the file. `status` is "added", "updated", "unchanged" or "rejected".
// `parents` are the guardians whom the child is to get.
function createOutcome(child) {
  const { row } = child;
  const outcome = {
    child,
    status: 'unchanged',
    parents: [],
    changes: [],
    warnings: child.warnings,
  };
  return Object.assign(outcome, {
    warn: message => void outcome.warnings.push({ row, message }),
    change(message) {
      outcome.changes.push({ row, message });
      if (outcome.status === 'unchanged') outcome.status = 'updated';
    },
    refuse: problem => void Object.assign(outcome, { status: 'rejected', problem }),
  });
}

function planDeletedChild(outcome, entry) {
  if (entry.guardians.some(guardian => !guardian.deletedAt || guardian.mergedInto)) {
    return outcome.warn(msg('This child was deleted, and is not added again.'));
  }
  outcome.refuse(
    msg(
      "This child's family deleted their account. If they come back, open the family and choose Restore a child.",
    ),
  );
}

function planChild(child, register) {
  const outcome = createOutcome(child);
  const { entry, problem, isLost, elsewhere } = findChild(child, register);
  if (elsewhere) outcome.warn(filedElsewhere(elsewhere, child.guardians[0]));
  if (problem) outcome.refuse(problem);
  else if (isLost) {
    outcome.warn(
      msg(
        'This row was imported before, and its child or family has been changed since. Nothing in it is saved.',
      ),
    );
  } else if (!entry) outcome.status = 'added';
  else if (entry.deletedAt) planDeletedChild(outcome, entry);
  else {
    const isOldRow = entry.isFromOldImport && child.oldFingerprints.some(register.knows);
    Object.assign(outcome, { entry, id: entry.id, isOldRow });
    changeChild(child, entry, isOldRow, outcome);
    outcome.changesProfile = outcome.changes.length > 0;
    matchParents(outcome, register);
  }
  return outcome;
}

function planNewChild(outcome, register) {
  const { child } = outcome;
  const entries = child.guardians.flatMap(guardian => guardian.entry ?? []);
  const sameName = entries
    .flatMap(entry => entry.children)
    .filter(({ fullName }) => nameKey(fullName) === nameKey(child.fullName));
  const misdated = sameName.find(
    other => other.isFromOldImport && other.dateOfBirth !== child.dateOfBirth,
  );
  if (misdated) {
    return outcome.refuse(
      msg(
        "An earlier import saved this child as born {{date}}. Correct the date on the family's page or in this row.",
        { date: formatDate(misdated.dateOfBirth) },
      ),
    );
  }
  if (entries.some(entry => entry.children.length >= MAX_CHILDREN))
    return outcome.refuse(tooManyChildren());

  outcome.id = randomUUID();
  for (const entry of entries) entry.children.push({ id: outcome.id, fullName: child.fullName });
  // Someone on the app gets a child only by accepting it, so until then another parent is the main one.
  outcome.parents = child.guardians.toSorted((one, other) => isOnApp(one) - isOnApp(other));
  for (const name of outcome.parents.filter(isOnApp).map(nameOf)) {
    outcome.warn(
      outcome.parents.length === 1
        ? msg(
            'This family already uses the app. After the import, open it and invite it to this child.',
          )
        : msg('{{name}} already uses the app, and will find an invitation to this child there.', {
            name,
          }),
    );
  }
  if (
    child.hasNamesake ||
    sameName.length > 0 ||
    register.namesakesOf(child).some(other => !other.deletedAt)
  ) {
    outcome.warn(
      msg(
        'This may be the same child as another with this name. After the import, check Possible duplicates.',
      ),
    );
  }
  if (child.guardians.every(isNobody))
    outcome.warn(msg("This row has no parent or guardian. Add one on the family's page."));
}

// A guardian who is not on file gets an entry only together with a child.
function planGuardian(guardian, outcomes) {
  if (guardian.entry) {
    const outcome = outcomes.find(({ id, child }) => id && child.guardians.includes(guardian));
    guardian.id = guardian.entry.id;
    guardian.isChanged = Boolean(outcome) && changeGuardian(guardian, outcome);
    return;
  }
  const outcome = outcomes.find(({ parents }) => parents.includes(guardian));
  if (!outcome) return;
  Object.assign(guardian, { id: randomUUID(), isNew: true });
  guardian.fullName ??= standInName(outcome.child);
  if (guardian.hasDouble || guardian.hasDoubleOnFile) {
    outcome.warn(
      msg(
        'Another parent named {{name}} has the same phone or email. They are kept apart. After the import, check Possible duplicates.',
        { name: guardian.fullName },
      ),
    );
  }
}

// Gives the file's `guardians`, each with its `entry` if it has one, and `outcomes`, one for each
// child. It changes `families` on the way.
export async function planImport(db, families, options) {
  const register = await readRegister(db, families, options);
  const planned = families.map(({ guardians, children }) => {
    for (const guardian of guardians) findByContact(guardian, register);
    for (const child of children) child.guardians = child.guardians.map(index => guardians[index]);
    // The children on file go first, since they show who the parents are.
    const outcomes = children.map(child => planChild(child, register));
    for (const outcome of outcomes) if (outcome.status === 'added') planNewChild(outcome, register);
    return { guardians, outcomes };
  });
  const outcomes = planned.flatMap(family => family.outcomes);
  await planAddedParents(
    db,
    outcomes.filter(({ entry }) => entry),
  );
  for (const family of planned) {
    for (const guardian of family.guardians) planGuardian(guardian, family.outcomes);
  }
  return { guardians: planned.flatMap(family => family.guardians), outcomes };
}
