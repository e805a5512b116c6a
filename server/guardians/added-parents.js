// Parents whom an import adds to children who are already on file. Each is `{ childId, guardianId }`.
import { mustAcceptChildren } from '../access/families.js';
import { passGate } from '../access/gate.js';
import { addGuardianships } from '../access/guardians.js';
import { isRemovalOf, removalsFrom } from '../access/removals.js';
import { peopleAmong, protectedAmong } from '../access/ways-in.js';
import { insertInvitation } from '../invitations/issue.js';
import { namesAnyOf, selectOpenInvitations } from '../invitations/store.js';

// A parent on the app finds an invitation on Home, and gets no mail.
async function inviteOnce(trx, actor, family, childId, approvalId) {
  const earlier = selectOpenInvitations(trx).where('inviteeId', '=', family.id);
  if (await earlier.where(namesAnyOf([childId])).executeTakeFirst()) return;
  const offer = { family, children: [{ id: childId }], inviteeId: family.id };
  await insertInvitation(trx, actor, { ...offer, approvalId, fromImport: true });
}

// `childIds` and `parentIds` are pairs, in order.
export async function linkParents(trx, actor, { childIds, parentIds }, grant) {
  const people = await peopleAmong(trx, parentIds);
  const links = [];
  for (const [index, childId] of childIds.entries()) {
    const family = people.get(parentIds[index]);
    if (family.deletedAt) continue;
    if (mustAcceptChildren(family)) await inviteOnce(trx, actor, family, childId, grant.approvalId);
    else links.push({ childId, guardianId: family.id, ...grant });
  }
  await addGuardianships(trx, links);
}

// Gives an `{ outcome }` for each: "added", "asked" if it takes an admin, or "removed" for someone
// who was taken off that child. A parent who is not on file yet has an `email` and no id.
export async function foreseeParents(db, parents) {
  if (parents.length === 0) return [];
  const childIds = parents.map(parent => parent.childId);
  const people = await peopleAmong(
    db,
    parents.map(parent => parent.guardianId),
  );
  const removals = await removalsFrom(db, childIds);
  const protectedIds = await protectedAmong(db, childIds);
  return parents.map(({ childId, guardianId, email }) => {
    const person = people.get(guardianId) ?? { email };
    if (removals.some(one => one.childId === childId && isRemovalOf(one, person)))
      return { outcome: 'removed' };
    return { outcome: protectedIds.has(childId) ? 'asked' : 'added' };
  });
}

// Call it under `lockAccessChanges`. It gives the same outcomes. Those that will need an admin pass
// the gate one by one, so that each is a request of its own. The rest pass together.
export async function addParents(trx, actor, parents) {
  const foreseen = await foreseeParents(trx, parents);
  const all = parents.map((parent, index) => ({ ...parent, ...foreseen[index] }));
  const having = outcome => all.filter(parent => parent.outcome === outcome);
  for (const group of [having('added'), ...having('asked').map(parent => [parent])]) {
    if (group.length === 0) continue;
    const details = {
      childIds: group.map(parent => parent.childId),
      parentIds: group.map(parent => parent.guardianId),
    };
    const { approvalId } = await passGate(trx, actor, {
      kind: 'added_parent',
      details,
      work: linkParents,
    });
    if (approvalId) for (const parent of group) parent.outcome = 'asked';
  }
  return all.map(({ outcome }) => ({ outcome }));
}
