import { links } from '../../../rules/links.js';
import { TOPICS } from '../../../rules/topics.js';
import { secretMailKey } from '../../mail/outbox.js';
import { toSession, toUser } from '../../realtime/audiences.js';
import { markStale } from '../frames.js';
import {
  accountDeletedMail,
  addressChangedMail,
  codeMail,
  passwordChangedMail,
} from '../kinds/account-mails.js';
import { linkTo } from '../mailing.js';
import { withdrawNotices } from '../notify.js';

// These go to the address that the account had, whatever its toggles say.
function warn({ mail, settings }, trx, { email }, { subject, text }) {
  const link = linkTo(settings, links.signIn());
  return mail.queue(trx, { to: email, subject, text: link ? `${text}\nThe app: ${link}\n` : text });
}

async function withdrawNoticesOf(context, trx, user) {
  const notices = trx.selectFrom('notices').selectAll().where('userId', '=', user.id);
  await withdrawNotices(context, trx, await notices.execute());
}

export const accountListeners = {
  'account.changed': (context, trx, { userId }) =>
    markStale(context, trx, [toUser(userId)], [TOPICS.account]),

  // Choosing a first password while signed in is no reset.
  async 'account.password_changed'(context, trx, { before, isReset }) {
    if (before.passwordHash || isReset) await warn(context, trx, before, passwordChangedMail);
  },

  'account.address_changed': (context, trx, { before }) =>
    warn(context, trx, before, addressChangedMail),

  async 'account.deleted'(context, trx, { before }) {
    await withdrawNoticesOf(context, trx, before);
    await warn(context, trx, before, accountDeletedMail);
  },

  // Their notices lead to threads that they can no longer open.
  async 'user.changed'(context, trx, { before, user }) {
    const keepsPost = user.role === before.role && user.clinicId === before.clinicId;
    if (!keepsPost || !user.active) await withdrawNoticesOf(context, trx, user);
  },

  'code.issued'({ mail }, trx, { email, code, signsIn, expiresAt }) {
    const content = codeMail(code, signsIn ? 'sign in' : 'confirm your address');
    return mail.queue(trx, {
      ...content,
      key: secretMailKey(),
      to: email,
      expiresAt,
      isUrgent: true,
    });
  },

  'sessions.ended'({ sockets }, trx, { sessionIds }) {
    if (sessionIds.length > 0) trx.afterCommit(() => sockets.signOut(sessionIds.map(toSession)));
  },
};
