import { TOPICS } from '../../../rules/topics.js';
import { findUser } from '../../users/users.js';
import { audiencesOfChild, findChildToTell } from '../audiences.js';
import { markStale } from '../frames.js';
import { notify, withdrawNotices } from '../notify.js';

// Visits and threads show the child's name too.
const PROFILE = [TOPICS.children, TOPICS.appointments, TOPICS.conversations];

// A doctor must not go on reading old allergies, or the chart of a child who was deleted.
export const childListeners = {
  async 'child.changed'(context, trx, { childId }) {
    markStale(context, trx, await audiencesOfChild(trx, childId), PROFILE);
  },

  async 'child.lists_changed'(context, trx, { actor, child }) {
    if (actor.role !== 'doctor') return;
    const { childName, guardianIds } = await findChildToTell(trx, child.id);
    const { fullName: senderName } = await findUser(trx, actor.id);
    await notify(context, trx, {
      kind: 'lists_changed',
      to: guardianIds,
      childId: child.id,
      facts: { childName, senderName },
    });
  },

  async 'child.deleted'(context, trx, { childId }) {
    const keys = [...PROFILE, [TOPICS.records, childId]];
    markStale(context, trx, await audiencesOfChild(trx, childId), keys);
    const notices = trx.selectFrom('notices').selectAll().where('childId', '=', childId);
    await withdrawNotices(context, trx, await notices.execute());
  },
};
