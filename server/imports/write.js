import { randomUUID } from 'node:crypto';
import { audit } from '../access/audit.js';
import { addGuardianships } from '../access/guardians.js';
import { batchedInsert } from '../database/batching.js';
import { nameColumns } from '../database/search.js';

const insertGuardian = batchedInsert('users');
const insertChild = batchedInsert('children');
const insertFingerprint = batchedInsert('imported_rows', 'on conflict do nothing');

const detail = { imported: true };

// Saves what a plan lacks, in a few statements. No invitation is made, so nobody gains access: a
// new family is only an entry in the register, and a family on the app is not linked to its child.
export async function writePlan(trx, actor, plan) {
  const createdAt = new Date(Date.now());
  const [guardians, children, links] = [[], [], []];
  for (const { guardian, registered, children: listed } of plan) {
    const added = listed.filter(child => !child.isPresent);
    const guardianId = registered?.id ?? randomUUID();
    if (!registered && added.length > 0) {
      const columns = { ...guardian, ...nameColumns(guardian.fullName), imported: true };
      guardians.push({ id: guardianId, role: 'guardian', ...columns, createdAt });
    }
    for (const { fullName, dateOfBirth, sex, allergies, noKnownAllergies } of added) {
      const childId = randomUUID();
      const profile = { ...nameColumns(fullName), dateOfBirth, sex, allergies, noKnownAllergies };
      const isOnApp = Boolean(registered && !registered.keptByDesk);
      children.push({ id: childId, guardianId, ...profile, uninvited: isOnApp, createdAt });
      if (!isOnApp) links.push({ childId, guardianId, addedBy: actor.id });
    }
  }

  await Promise.all(guardians.map(guardian => insertGuardian(trx, guardian)));
  await Promise.all(children.map(child => insertChild(trx, child)));
  await addGuardianships(trx, links);
  const rows = plan.flatMap(family => family.children);
  await Promise.all(rows.map(({ fingerprint }) => insertFingerprint(trx, { fingerprint })));
  await Promise.all([
    ...guardians.map(({ id }) =>
      audit(trx, actor, 'guardian.registered', { subjectId: id, detail }),
    ),
    ...children.map(({ id }) => audit(trx, actor, 'child.added', { childId: id, detail })),
  ]);
}
