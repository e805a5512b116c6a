import { msg } from '../../rules/text.js';
import { checkMayDelete, requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { hasUpcomingAppointment } from '../appointments/upcoming.js';
import { releaseFile } from '../files/attachments.js';
import { Refusal } from '../http/refusal.js';
import { deletePaperwork } from './paperwork.js';

async function checkNoUpcomingAppointment(db, child) {
  if (await hasUpcomingAppointment(db, 'a.childId', child.id)) {
    throw new Refusal(
      'has_appointments',
      msg('{{child}} has an upcoming visit. Cancel it first, or wait until it is over.', {
        child: child.fullName,
      }),
    );
  }
}

// The caller holds the child's lock, which a booking takes too. The chart is retained. The photo,
// the pharmacy and the insurance card are not part of it, and go.
export async function hideChild(trx, actor, child) {
  await checkNoUpcomingAppointment(trx, child);
  await trx
    .updateTable('children')
    .set({ deletedAt: new Date(Date.now()), photoKey: null })
    .where('id', '=', child.id)
    .execute();
  if (child.photoKey) await releaseFile(trx, child.photoKey);
  await deletePaperwork(trx, { childId: child.id });
  await audit(trx, actor, 'child.deleted', { childId: child.id });
  await trx.publish('child.deleted', { childId: child.id });
  await trx.publish('child.withdrawn', { actor, child });
}

export const deleteChild = (context, actor, childId) =>
  context.transaction(async trx => {
    const child = await requireChild(trx, actor, childId, 'edit', { lock: true });
    checkMayDelete(actor, child);
    await hideChild(trx, actor, child);
  });
