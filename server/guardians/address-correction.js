import { msg } from '../../rules/text.js';
import { askedView, NOT_ASKED, selectOpenApprovals } from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { deskMayEdit } from '../access/families.js';
import { changeAccess, passGate } from '../access/gate.js';
import { Refusal } from '../http/refusal.js';
import { standByAddress } from '../invitations/issue.js';
import { endInvitations, offersPlaceOf, selectOpenInvitations } from '../invitations/store.js';
import { lockFamily, updateUser } from '../users/users.js';

async function lockEntry(trx, guardianId) {
  const family = await lockFamily(trx, guardianId);
  if (deskMayEdit(family)) return family;
  const message = msg('This family has signed in, so only they can change their email.');
  throw new Refusal('forbidden', message, { fields: { email: message } });
}

export async function replaceAddress(trx, actor, { guardianId, email }, { approvalId }) {
  const detail = { from: (await lockEntry(trx, guardianId)).email, to: email };
  await audit(trx, actor, 'account.address_corrected', { subjectId: guardianId, detail });
  const emailCorrection = JSON.stringify({ ...detail, at: new Date(Date.now()) });
  await endInvitations(trx, offersPlaceOf(guardianId));
  const family = await updateUser(trx, guardianId, { email, emailCorrection });
  await standByAddress(trx, actor, family, approvalId);
}

// The desk mends the address of a family that has never signed in. The old one stops working at
// once. Saving the same address again changes nothing.
export const correctAddress = (context, actor, guardianId, email) =>
  changeAccess(context, async trx => {
    const family = await lockEntry(trx, guardianId);
    const standing = await selectOpenInvitations(trx)
      .where(offersPlaceOf(guardianId))
      .where('email', '=', email)
      .executeTakeFirst();
    if (family.email !== email || !standing) {
      const details = { guardianId, email };
      return passGate(trx, actor, { kind: 'address', details, work: replaceAddress });
    }
    const waiting = await selectOpenApprovals(trx)
      .where('id', '=', standing.approvalId)
      .executeTakeFirst();
    return waiting ? askedView(waiting) : NOT_ASKED;
  });
