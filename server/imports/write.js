// Saves a plan in a few statements. A new family is only an entry in the register, and a parent on
// the app is not linked to a new child, so nobody gains access.
import { sql } from 'kysely';
import { audit } from '../access/audit.js';
import { addGuardianships } from '../access/guardians.js';
import { recordListChanges } from '../children/list-changes.js';
import { addPharmacies } from '../children/paperwork.js';
import { batchedInsert } from '../database/batching.js';
import { nameColumns } from '../database/search.js';
import { addParents } from '../guardians/added-parents.js';
import { endInvitations } from '../invitations/store.js';
import { updateUser } from '../users/users.js';
import { isOnApp } from './parents.js';

const insertGuardian = batchedInsert('users');
const insertChild = batchedInsert('children');
const insertFingerprint = batchedInsert('imported_rows', 'on conflict do nothing');

const detail = { imported: true };

// A child whose one parent is on the app waits for the desk to invite that parent.
const isUninvited = ({ parents }) => parents.length === 1 && isOnApp(parents[0]);

const contactColumns = ({
  email,
  phones: [phone = null, secondPhone = null],
  homeAddress,
  language,
}) => ({
  email,
  phone,
  secondPhone,
  homeAddress,
  language,
});

const profileColumns = ({ sex, chartNumber, allergies, noKnownAllergies }) => ({
  sex,
  chartNumber,
  allergies,
  noKnownAllergies,
});

async function addGuardians(trx, actor, guardians) {
  const shared = { role: 'guardian', imported: true, createdAt: new Date(Date.now()) };
  const rowOf = guardian => ({
    id: guardian.id,
    ...nameColumns(guardian.fullName),
    ...contactColumns(guardian),
    ...shared,
  });
  await Promise.all(guardians.map(guardian => insertGuardian(trx, rowOf(guardian))));
  await Promise.all(
    guardians.map(({ id }) => audit(trx, actor, 'guardian.registered', { subjectId: id, detail })),
  );
}

// Only what changed is written. A new email gets no mail until the desk invites it.
async function updateGuardian(trx, actor, entry) {
  const { id, stored } = entry;
  const wanted = { fullName: entry.fullName ?? stored.fullName, ...contactColumns(entry) };
  const columns = Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => value !== stored[name]),
  );
  if ('email' in columns) {
    columns.imported = !entry.hasProtectedChild || undefined;
    await endInvitations(trx, sql`guardian_id = ${id} and email = ${stored.email}`);
  }
  await updateUser(trx, id, columns);
  await audit(trx, actor, 'guardian.filled_in', { subjectId: id, detail });
}

async function addChildren(trx, actor, outcomes, importId) {
  const createdAt = new Date(Date.now());
  const rows = outcomes.map(outcome => ({
    id: outcome.id,
    guardianId: outcome.parents[0].id,
    ...nameColumns(outcome.child.fullName),
    dateOfBirth: outcome.child.dateOfBirth,
    ...profileColumns(outcome.child),
    uninvited: isUninvited(outcome),
    importId,
    createdAt,
  }));
  await Promise.all(rows.map(row => insertChild(trx, row)));
  await recordListChanges(
    trx,
    actor,
    rows.map(after => ({ after })),
  );
  await Promise.all(
    rows.map(({ id }) => audit(trx, actor, 'child.added', { childId: id, detail })),
  );
}

async function updateChildren(trx, actor, entries) {
  if (entries.length === 0) return;
  const rows = entries.map(entry => ({ id: entry.id, ...profileColumns(entry) }));
  await sql`
    update children set sex = given.sex, chart_number = "chartNumber",
      allergies = given.allergies, no_known_allergies = "noKnownAllergies"
    from json_to_recordset(${JSON.stringify(rows)})
      given (id uuid, sex text, "chartNumber" text, allergies text[], "noKnownAllergies" boolean)
    where children.id = given.id and children.id = any(${rows.map(({ id }) => id)})`.execute(trx);
  await recordListChanges(
    trx,
    actor,
    entries.map(entry => ({ before: entry.before, after: entry })),
  );
  await Promise.all(
    entries.map(({ id }) => audit(trx, actor, 'child.filled_in', { childId: id, detail })),
  );
}

async function announceChange(
  trx,
  { id: childId, before, allergies, noKnownAllergies, guardians },
) {
  const isNews = before.allergies !== allergies || (before.noKnownAllergies && !noKnownAllergies);
  const onAppIds = guardians.filter(guardian => guardian.hasSignedIn).map(({ id }) => id);
  // A chart number for each of thousands of children need not refresh anyone's screen.
  if (isNews || onAppIds.length > 0) await trx.publish('child.changed', { childId });
  if (isNews && onAppIds.length > 0)
    await trx.publish('import.changed_allergies', { childId, onAppIds });
}

const linksOf = (outcomes, fits = () => true) =>
  outcomes.flatMap(({ id, parents }) =>
    parents.filter(fits).map(parent => ({ childId: id, guardianId: parent.id })),
  );

function fingerprintsOf({ id: childId, child, parents, matched, status }) {
  const rows = child.guardians.flatMap((guardian, index) => {
    const guardianId = parents.includes(guardian) ? guardian.id : matched.get(guardian)?.id;
    return guardianId ? { fingerprint: child.fingerprints[index], childId, guardianId } : [];
  });
  const awaitsMending = status === 'added' && child.hasOnlyBadContacts;
  return awaitsMending
    ? [...rows, { fingerprint: child.mendedFingerprint, childId, guardianId: null }]
    : rows;
}

export async function writePlan(trx, actor, { guardians, outcomes }, importId) {
  const added = outcomes.filter(({ status }) => status === 'added');
  const onFile = outcomes.filter(({ entry }) => entry);
  const changed = [
    ...new Set(onFile.filter(outcome => outcome.changesProfile).map(({ entry }) => entry)),
  ];

  await addGuardians(
    trx,
    actor,
    guardians.filter(guardian => guardian.isNew),
  );
  for (const { entry } of guardians.filter(guardian => guardian.isChanged))
    await updateGuardian(trx, actor, entry);
  await addChildren(trx, actor, added, importId);
  await updateChildren(trx, actor, changed);
  for (const entry of changed) await announceChange(trx, entry);
  await addPharmacies(trx, [
    ...added.map(({ id, child }) => ({ id, pharmacy: child.pharmacy })),
    ...changed,
  ]);

  const links = linksOf(added, parent => !isOnApp(parent));
  await addGuardianships(
    trx,
    links.map(link => ({ addedBy: actor.id, ...link })),
  );
  const invited = added.filter(outcome => !isUninvited(outcome));
  await addParents(trx, actor, [...linksOf(invited, isOnApp), ...linksOf(onFile)]);
  await Promise.all(
    [...added, ...onFile].flatMap(fingerprintsOf).map(row => insertFingerprint(trx, row)),
  );
}
