import { TOPICS } from '../../../rules/topics.js';
import { toSession, toUser } from '../../realtime/audiences.js';
import { addressChangedMail, codeMail, passwordChangedMail } from '../account-mails.js';
import { markStale } from '../frames.js';

const provenAddressOf = user => (user.emailProvenAt ? user.email : null);

export const accountListeners = {
  'account.changed': (context, trx, { userId }) =>
    markStale(context, trx, [toUser(userId)], [TOPICS.account]),

  'account.password_changed': ({ mail }, trx, { before }) =>
    before.passwordHash && mail.queue(trx, { ...passwordChangedMail, to: provenAddressOf(before) }),

  'account.address_changed': ({ mail }, trx, { before }) =>
    mail.queue(trx, { ...addressChangedMail, to: provenAddressOf(before) }),

  'code.issued'({ mail }, trx, { email, code, signsIn, expiresAt }) {
    const content = codeMail(code, signsIn ? 'sign in' : 'confirm your address');
    return mail.queue(trx, { ...content, to: email, expiresAt });
  },

  'sessions.ended'({ sockets }, trx, { sessionIds }) {
    if (sessionIds.length > 0) trx.afterCommit(() => sockets.signOut(sessionIds.map(toSession)));
  },
};
