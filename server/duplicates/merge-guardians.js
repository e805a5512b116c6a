// The guardians of a merged child: those of both entries, each once, and none who was removed.
import { sql } from 'kysely';
import { looksLikeOneGuardian } from '../../rules/likeness.js';
import { isAccount, usesApp } from '../access/families.js';
import { addGuardianships, guardiansOfChild } from '../access/guardians.js';
import { isRemovalOf, removalsFrom } from '../access/removals.js';
import {
  dropLink,
  handOverChildren,
  settleMainGuardian,
  unlinkGuardian,
} from '../invitations/guardianships.js';
import { inviteFamilyToChild } from '../invitations/issue.js';
import { childrenOffered, endInvitations, namesAnyOf } from '../invitations/store.js';
import { findUser } from '../users/users.js';

async function dropRemoved(trx, actor, { from, into }) {
  await sql`
    insert into removals select ${into.id}, guardian_id, full_name, email, removed_at
    from removals where child_id = ${from.id} on conflict do nothing`.execute(trx);
  const removals = await removalsFrom(trx, [into.id]);
  for (const guardian of await guardiansOfChild(trx, into.id)) {
    const wasRemoved = removals.some(removal => isRemovalOf(removal, guardian));
    if (wasRemoved) await unlinkGuardian(trx, actor, into.id, guardian);
  }
}

// Of two entries for one parent, an account stays, or else the one with an address. The other is
// merged into it, unless it has more children: whose those are is for the desk to say.
async function dropListedTwice(trx, actor, child, grant) {
  const rank = one =>
    [usesApp(one), Boolean(one.email), one.id === child.guardianId, true].indexOf(true);
  const kept = [];
  for (const guardian of (await guardiansOfChild(trx, child.id)).sort(
    (a, b) => rank(a) - rank(b),
  )) {
    const twin = !usesApp(guardian) && kept.find(other => looksLikeOneGuardian(guardian, other));
    const children = await childrenOffered(trx, { guardianId: guardian.id });
    if (!twin) kept.push(guardian);
    else if (children.length > 1) await dropLink(trx, child.id, guardian.id);
    else await handOverChildren(trx, actor, guardian, await findUser(trx, twin.id), grant);
  }
}

// Call it once `from` is closed.
export async function joinGuardians(trx, actor, { from, into }, grant) {
  // Their codes were given for another chart.
  await endInvitations(trx, namesAnyOf([from.id, into.id]));
  await addGuardianships(
    trx,
    from.guardianIds.map(guardianId => ({ childId: into.id, guardianId, ...grant })),
  );
  // The admin has let the desk's entries in too, so their families join without asking again.
  await sql`
    update guardianships set approved_by = coalesce(approved_by, ${grant.approvedBy ?? null})
    from users where users.id = guardian_id and child_id = ${into.id} and not ${isAccount()}
      and guardian_id <> all(${from.guardianIds})`.execute(trx);
  await dropRemoved(trx, actor, { from, into });
  await dropListedTwice(trx, actor, into, grant);
  await settleMainGuardian(trx, into.id);
  if (from.guardianIds.length + into.guardianIds.length > 0 || into.uninvited) return;
  const family = await findUser(trx, into.guardianId);
  await inviteFamilyToChild(trx, actor, { family, child: into, approvalId: grant.approvalId });
}
