// Makes one guardian of two entries. Children who are then there twice are merged one by one.
import { anyIsProtected, changeAccess, requestApproval } from '../access/approvals.js';
import { movePaperwork } from '../children/paperwork.js';
import { invalid, notFound } from '../http/refusal.js';
import { handOverChildren } from '../invitations/guardianships.js';
import { isReachable, standByAddress } from '../invitations/issue.js';
import { childrenOffered } from '../invitations/store.js';
import { lockUser, updateUser } from '../users/users.js';

async function lockBoth(trx, { guardianId, intoGuardianId }) {
  const [from, into] = [await lockUser(trx, guardianId), await lockUser(trx, intoGuardianId)];
  if (from?.role !== 'guardian' || into?.role !== 'guardian') throw notFound('family');
  if (from.id === into.id) throw invalid({ intoGuardianId: 'Choose another family.' });
  if (into.keptByDesk && !from.keptByDesk) {
    throw invalid({
      intoGuardianId: 'Keep the entry that uses the app, and merge the other into it.',
    });
  }
  return [from, into];
}

async function needsAdmin(trx, from, into) {
  if (!from.keptByDesk) return true;
  const childIds = (await childrenOffered(trx, { guardianId: from.id })).map(child => child.id);
  if (!into.keptByDesk) return childIds.length > 0;
  return (await isReachable(trx, into)) && anyIsProtected(trx, childIds);
}

// Only the desk's own entries are filled in: a person on the app keeps their details themselves.
async function merge(trx, actor, from, into, grant) {
  await movePaperwork(trx, 'guardianId', from.id, into.id);
  await handOverChildren(trx, actor, from, into, grant);
  if (!into.keptByDesk) return;
  const phones = [into.phone, into.secondPhone, from.phone, from.secondPhone];
  const [phone, secondPhone] = new Set(phones.filter(Boolean));
  const address = into.email ? {} : { email: from.email, imported: from.imported };
  const joined = await updateUser(trx, into.id, {
    phone,
    secondPhone,
    homeAddress: into.homeAddress ?? from.homeAddress,
    ...address,
  });
  if (address.email) await standByAddress(trx, actor, joined);
}

const described = ({ fullName, email }) => `${fullName} (${email ?? 'no address'})`;

// Gives the id of the approval that the merge waits for, or null if it is done.
export const mergeFamilies = (context, actor, details) =>
  changeAccess(context, async trx => {
    const [from, into] = await lockBoth(trx, details);
    if (await needsAdmin(trx, from, into)) {
      const summary = `Close the entry of ${described(from)}, and give its children to ${described(into)}.`;
      return requestApproval(trx, actor, { kind: 'family_merge', details, summary });
    }
    await merge(trx, actor, from, into, { addedBy: actor.id });
    return null;
  });

export async function carryOutFamilyMerge(trx, requester, details, grant) {
  await merge(trx, requester, ...(await lockBoth(trx, details)), grant);
}
