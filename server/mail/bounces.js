// RFC 3463's and RFC 7505's codes for a mailbox or domain that is not there, or is closed.
const NO_MAILBOX_CODE = /^5\.(1\.(1|2|3|6|10)|2\.1)$/;
// Exchange answers 5.4.1 with these words for an unknown mailbox, and with "Relay Access Denied" for
// a fault in the set-up.
const EXCHANGE_NO_MAILBOX = /recipient address rejected/i;
// A recipient's address or mailbox that fails for now, or in some other way, such as by being full.
const RECIPIENT_CODE = /^\d{3}[ -][45]\.(1\.[1-6]|2\.\d+)\b/;
// How servers that give no such code say the same.
const NO_MAILBOX_WORDS =
  /no such|unknown|unrouteable|not found|not exist|n't exist|mailbox unavailable|invalid (recipient|mailbox)|no mailbox|disabled/i;
// Postfix and Exim refuse a sender only in their answer to the recipient's address.
const ABOUT_SENDER = /sender/i;
const ABOUT_SET_UP = /relay|auth|client|host|helo/i;

const MAX_ANSWER_LENGTH = 300;

const withoutAddresses = response => response.replace(/\S+@\S+/g, '');

// Whether a nodemailer error says that this recipient will never take mail. Any other failure, such
// as a wrong password or a refused sender, is for the practice to fix, and the mail waits for that.
export function isUnknownRecipient({ command, responseCode, response }) {
  if (command !== 'RCPT TO' || !(responseCode >= 500)) return false;
  const words = withoutAddresses(response);
  if (ABOUT_SENDER.test(words)) return false;
  const code = /^\d{3}[ -](5\.\d+\.\d+)/.exec(words)?.[1];
  if (code === '5.4.1') return EXCHANGE_NO_MAILBOX.test(words) && !/relay/i.test(words);
  if (code && code !== '5.0.0') return NO_MAILBOX_CODE.test(code);
  return NO_MAILBOX_WORDS.test(words) && !ABOUT_SET_UP.test(words);
}

export const isAboutRecipient = ({ command, response = '' }) =>
  command === 'RCPT TO' &&
  RECIPIENT_CODE.test(response) &&
  !ABOUT_SENDER.test(withoutAddresses(response));

// Before these commands, the mail server has seen nothing that differs from one mail to the next.
export const mayBeAboutMail = ({ command }) => command === 'RCPT TO' || command === 'DATA';

function causeOf({ code, responseCode }) {
  if (code === 'EAUTH' || code === 'EOAUTH2' || responseCode === 530) return 'signIn';
  if (code === 'ETLS') return 'encryption';
  return responseCode ? 'refusal' : 'connection';
}

// What is kept of a failure of the mail server, for an admin to read.
export function describeFailure(error) {
  const cause = causeOf(error);
  const answer = withoutAddresses(error.response ?? '').replace(/[\s\p{Cc}]+/gu, ' ');
  return {
    cause,
    answer: answer.slice(0, MAX_ANSWER_LENGTH).toWellFormed(),
    isPermanent: error.responseCode ? error.responseCode >= 500 : cause !== 'connection',
  };
}
