import { TOPICS } from '../../../rules/topics.js';
import { toSession, toUser } from '../../realtime/audiences.js';
import { markStale } from '../frames.js';
import { withdrawNotices } from '../notify.js';

async function withdrawNoticesOf(context, trx, user) {
  const notices = trx.selectFrom('notices').selectAll().where('userId', '=', user.id);
  await withdrawNotices(context, trx, await notices.execute());
}

export const accountListeners = {
  'account.changed': (context, trx, { userId }) =>
    markStale(context, trx, [toUser(userId)], [TOPICS.account]),

  'account.deleted': (context, trx, { before }) => withdrawNoticesOf(context, trx, before),

  // Their notices lead to threads that they can no longer open.
  async 'user.changed'(context, trx, { before, user }) {
    const keepsPost = user.role === before.role && user.clinicId === before.clinicId;
    if (!keepsPost || !user.active) await withdrawNoticesOf(context, trx, user);
  },

  'sessions.ended'({ sockets }, trx, { sessionIds }) {
    if (sessionIds.length > 0) trx.afterCommit(() => sockets.signOut(sessionIds.map(toSession)));
  },
};
