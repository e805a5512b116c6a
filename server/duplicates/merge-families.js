// Makes one guardian of two entries. Children who are then there twice are merged one by one.
import { msg } from '../../rules/text.js';
import { deskMayEdit, usesApp } from '../access/families.js';
import { gated } from '../access/gate.js';
import { invalid } from '../http/refusal.js';
import { handOverChildren } from '../invitations/guardianships.js';
import { standByAddress } from '../invitations/issue.js';
import { lockFamily, updateUser } from '../users/users.js';
import { wasMerged } from './merge-checks.js';

async function lockBoth(trx, { guardianId, intoGuardianId }) {
  const from = await lockFamily(trx, guardianId);
  const into = await lockFamily(trx, intoGuardianId);
  if (from.id === into.id) throw invalid({ intoGuardianId: msg('Choose another family.') });
  if (usesApp(from) && !usesApp(into)) {
    throw invalid({
      intoGuardianId: msg('Keep the entry that uses the app, and merge the other into it.'),
    });
  }
  return [from, into];
}

export async function joinFamilies(trx, actor, details, { approvalId, ...grant }) {
  if (await wasMerged(trx, 'users', details.guardianId, details.intoGuardianId)) return;
  const [from, into] = await lockBoth(trx, details);
  await handOverChildren(trx, actor, from, into, grant);
  if (!deskMayEdit(into) || into.email) return;
  const joined = await updateUser(trx, into.id, {
    email: from.email,
    imported: from.imported || (into.imported && !from.email),
  });
  await standByAddress(trx, actor, joined, approvalId);
}

export const mergeFamilies = gated('family_merge', joinFamilies);
