import { audit } from '../access/audit.js';
import { notFound, Refusal } from '../http/refusal.js';
import { lockUser, updateUser } from '../users/users.js';

// The desk mends a mistyped address. Once proven, an address is the family's alone to change.
export async function correctAddress(context, actor, guardianId, email) {
  return context.transaction(async trx => {
    const before = await lockUser(trx, guardianId);
    if (before?.role !== 'guardian') throw notFound('family');
    if (before.email === email) return before;
    if (before.emailProvenAt) {
      const message = 'The family has confirmed this address, so only they can change it.';
      throw new Refusal('forbidden', message, { fields: { email: message } });
    }
    const detail = { from: before.email, to: email };
    await audit(trx, actor, 'account.address_corrected', { subjectId: guardianId, detail });
    const emailCorrection = JSON.stringify({ ...detail, at: new Date(Date.now()) });
    await trx.publish('account.address_changed', { before });
    await trx.publish('account.changed', { userId: guardianId });
    return updateUser(trx, guardianId, { email, emailCorrection });
  });
}
