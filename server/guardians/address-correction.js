import { changeAccess } from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { notFound, Refusal } from '../http/refusal.js';
import { standByAddress } from '../invitations/issue.js';
import { endInvitations, offersPlaceOf, selectOpenInvitations } from '../invitations/store.js';
import { lockUser, updateUser } from '../users/users.js';

// The desk mends the address of a family that has never signed in. The old one stops working at
// once. Gives the id of the approval that the new one waits for, or null.
export const correctAddress = (context, actor, guardianId, email) =>
  changeAccess(context, async trx => {
    const before = await lockUser(trx, guardianId);
    if (before?.role !== 'guardian') throw notFound('family');
    if (!before.keptByDesk) {
      const message = 'This family has signed in, so only they can change their address.';
      throw new Refusal('forbidden', message, { fields: { email: message } });
    }
    const standing = await selectOpenInvitations(trx)
      .where(offersPlaceOf(guardianId))
      .where('email', '=', email)
      .executeTakeFirst();
    if (before.email === email && standing) return standing.approvedBy ? null : standing.approvalId;

    const detail = { from: before.email, to: email };
    await audit(trx, actor, 'account.address_corrected', { subjectId: guardianId, detail });
    const emailCorrection = JSON.stringify({ ...detail, at: new Date(Date.now()) });
    await endInvitations(trx, offersPlaceOf(guardianId));
    return standByAddress(
      trx,
      actor,
      await updateUser(trx, guardianId, { email, emailCorrection }),
    );
  });
