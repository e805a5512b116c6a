import { after } from 'node:test';
import { startMailbox } from './mailbox.js';
import { startPractice } from './practice.js';

// A practice that sends its mail to a real SMTP server. Both stop after the file's last test.
export async function startPracticeWithMail({ now } = {}) {
  const mailbox = await startMailbox();
  const practice = await startPractice({ now, variables: mailbox.variables });
  after(() => practice.stop().then(mailbox.stop));
  return { practice, mailbox };
}
