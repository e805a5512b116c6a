// A child who is under the wrong family, should not have been entered, or has lost their family.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { mustAcceptChildren } from '../access/families.js';
import { changeAccess, gated, passGate } from '../access/gate.js';
import { addGuardianships } from '../access/guardians.js';
import { hideChild } from '../children/deletion.js';
import { notFound } from '../http/refusal.js';
import { dropLink, setMainGuardian } from '../invitations/guardianships.js';
import { inviteFamilyToChild } from '../invitations/issue.js';
import { endInvitations, namesAnyOf } from '../invitations/store.js';
import { lockFamily } from '../users/users.js';

const lockEntry = (trx, actor, childId) =>
  requireChild(trx, actor, childId, 'register', { lock: true });

// Every other guardian loses the child. A family on the app gets an invitation.
export async function putUnderFamily(
  trx,
  actor,
  { childId, intoGuardianId },
  { approvalId, ...grant },
) {
  const family = await lockFamily(trx, intoGuardianId);
  const child = await lockEntry(trx, actor, childId);
  if (child.guardianId === family.id) return;
  for (const id of child.guardianIds) if (id !== family.id) await dropLink(trx, childId, id);
  await endInvitations(trx, namesAnyOf([childId]));
  await setMainGuardian(trx, childId, family.id);
  if (!mustAcceptChildren(family)) {
    await addGuardianships(trx, [{ childId, guardianId: family.id, ...grant }]);
  } else if (!child.guardianIds.includes(family.id)) {
    await inviteFamilyToChild(trx, actor, { family, child, approvalId });
  }
  const detail = { from: child.guardianId, ...grant };
  await audit(trx, actor, 'child.moved', { childId, subjectId: family.id, detail });
  await trx.publish('child.changed', { childId });
}

export const moveChild = (context, actor, details) =>
  changeAccess(context, async trx => {
    const outcome = await passGate(trx, actor, { kind: 'move', details, work: putUnderFamily });
    const child = await lockEntry(trx, actor, details.childId);
    // The wrong family's invitation must not wait for the admin to end it.
    if (outcome.approvalId && child.guardianIds.length === 0)
      await endInvitations(trx, namesAnyOf([child.id]));
    return outcome;
  });

export const hideEntry = async (trx, actor, { childId }) =>
  hideChild(trx, actor, await lockEntry(trx, actor, childId));

export const removeFromRegister = gated('deletion', hideEntry);

// A condition on `children`: the child is hidden, and their family has deleted its account.
export const isRestorable = sql`(children.deleted_at is not null and children.merged_into is null
  and exists (select from users family where family.id = children.guardian_id
    and family.deleted_at is not null and family.merged_into is null))`;

export async function reopenEntry(trx, actor, details, grant) {
  const { childId } = details;
  const { rows } = await sql`
    update children set deleted_at = null where id = ${childId} and ${isRestorable}
    returning id`.execute(trx);
  if (rows.length === 0) throw notFound(msg('This child could not be found.'));
  await audit(trx, actor, 'child.restored', { childId });
  await putUnderFamily(trx, actor, details, grant);
}

export const restoreChild = gated('restore', reopenEntry);
