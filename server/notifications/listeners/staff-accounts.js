import { MINUTE } from '../../../rules/calendar.js';
import { msg } from '../../../rules/text.js';
import { translate } from '../../http/language.js';

const TEST_MAIL_LIFE = 10 * MINUTE;

const NOT_EXPECTED = msg('If you did not expect this, tell the practice now.');

// A subject, and then paragraphs.
const AUTHENTICATOR_MAILS = {
  added: [
    msg('You added an authenticator app'),
    msg('Signing in to Pediatric Telemedicine now takes a code from your authenticator app.'),
    NOT_EXPECTED,
  ],
  removed: [
    msg('You removed your authenticator app'),
    msg('Signing in to Pediatric Telemedicine no longer takes its code.'),
    NOT_EXPECTED,
  ],
  cleared: [
    msg('An admin removed your authenticator app'),
    msg('Sign in to Pediatric Telemedicine with your password, and add it again in Settings.'),
    NOT_EXPECTED,
  ],
};

const TEST_MAIL = [
  msg('Your test email'),
  msg('Email from Pediatric Telemedicine works. If this went to spam, check SPF and DKIM.'),
];

function mailTo(user, messages) {
  const [subject, ...paragraphs] = messages.map(message => translate(user.language, message));
  return { to: user.email, subject, text: `${paragraphs.join('\n\n')}\n` };
}

export const staffAccountListeners = {
  'authenticator.changed': ({ mail }, trx, { user, change }) =>
    mail.queue(trx, mailTo(user, AUTHENTICATOR_MAILS[change])),

  'mail.tested'({ mail }, trx, { key, user }) {
    const expiresAt = new Date(Date.now() + TEST_MAIL_LIFE);
    return mail.queue(trx, { ...mailTo(user, TEST_MAIL), key, expiresAt, isUrgent: true });
  },
};
