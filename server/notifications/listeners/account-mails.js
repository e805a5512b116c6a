// Mail about a person's own account. No switch in Settings turns it off.
import { MINUTE } from '../../../rules/calendar.js';
import { links } from '../../../rules/links.js';
import { msg } from '../../../rules/text.js';
import { translateAll } from '../../http/language.js';
import { secretMailKey } from '../../mail/outbox.js';
import * as mails from '../kinds/account-mails.js';
import { linkTo } from '../mailing.js';

const TEST_MAIL_LIFE = 10 * MINUTE;

function send({ mail }, trx, { email, language }, content, options) {
  const [subject, ...paragraphs] = translateAll(language, content);
  return mail.queue(trx, { to: email, subject, text: `${paragraphs.join('\n\n')}\n`, ...options });
}

// Tells of a change, at the address that the account had `before` it. `language` is that of the
// owner's request, and is used only if the account has none.
function warn(context, trx, { before, language }, content) {
  const link = linkTo(context.settings, links.signIn());
  const reader = { email: before.email, language: before.language ?? language };
  return send(
    context,
    trx,
    reader,
    link ? [...content, msg('The app: {{link}}', { link })] : content,
  );
}

export const accountMailListeners = {
  // Choosing a first password while signed in needs no warning.
  async 'account.password_changed'(context, trx, change) {
    if (change.before.passwordHash || change.isReset) {
      await warn(context, trx, change, mails.passwordChangedMail);
    }
  },

  'account.address_changed': (context, trx, change) =>
    warn(context, trx, change, mails.addressChangedMail),

  'account.deleted': (context, trx, change) => warn(context, trx, change, mails.accountDeletedMail),

  'user.password_set': (context, trx, { user }) =>
    warn(context, trx, { before: user }, mails.passwordSetMail(user)),

  'authenticator.changed': (context, trx, { user, change }) =>
    send(context, trx, user, mails.authenticatorMails[change]),

  'code.issued'(context, trx, { email, language, code, signsIn, isAddressKnown, expiresAt }) {
    const content = signsIn ? mails.signInCodeMail(code) : mails.addressCodeMail(code);
    const options = { key: secretMailKey(), expiresAt, isCode: true, isAddressKnown };
    return send(context, trx, { email, language }, content, options);
  },

  'mail.tested'(context, trx, { key, user }) {
    const expiresAt = new Date(Date.now() + TEST_MAIL_LIFE);
    return send(context, trx, user, mails.testMail, { key, expiresAt, isUrgent: true });
  },
};
