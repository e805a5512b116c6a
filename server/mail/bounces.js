// RFC 3463's and RFC 7505's codes for a mailbox or domain that is not there, or is closed.
// Exchange answers 5.4.1 for an unknown mailbox.
const NO_MAILBOX_CODE = /^5\.(1\.(1|2|3|6|10)|2\.1|4\.1)$/;
// How servers that give no such code say the same.
const NO_MAILBOX_WORDS =
  /no such|unknown|unrouteable|not found|not exist|n't exist|mailbox unavailable|invalid (recipient|mailbox)|no mailbox|disabled/i;
// Postfix and Exim wait for the recipient before they refuse a sender.
const ABOUT_SENDER = /sender/i;
const ABOUT_SET_UP = /relay|auth|client|host|helo/i;

// Whether a nodemailer error says that this recipient will never take mail. Any other failure, such
// as a wrong password or a refused sender, is the practice's to mend, and the mail waits for that.
export function isUnknownRecipient({ command, responseCode, response }) {
  if (command !== 'RCPT TO' || !(responseCode >= 500)) return false;
  const words = response.replace(/\S+@\S+/g, '');
  if (ABOUT_SENDER.test(words)) return false;
  const code = /^\d{3}[ -](5\.\d+\.\d+)/.exec(words)?.[1];
  if (code && code !== '5.0.0') return NO_MAILBOX_CODE.test(code);
  return NO_MAILBOX_WORDS.test(words) && !ABOUT_SET_UP.test(words);
}
