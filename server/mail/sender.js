import { batched } from '../database/batching.js';
import { isUnknownRecipient } from './bounces.js';
import { claimDueMails, giveUp, markAllSent, tryLater } from './outbox.js';

// Also the most mails that a crash can leave delivered but unmarked, to be sent again.
export const CONCURRENCY = 4;

// Empties the outbox in the background, so that no request waits for the mail server.
// `open(mail)` gives the message to `deliver`, or null if there is nobody to send it to.
export function createSender({ db, log, onStop }, deliver, open) {
  let rounds = Promise.resolve();
  let roundIsWaiting = false;
  let stopping = false;
  const markSent = batched(keys => markAllSent(db, keys));

  async function send(mail) {
    if (mail.expiresAt <= Date.now()) {
      log.warn({ tries: mail.tries - 1 }, 'mail expired unsent');
      return giveUp(db, mail);
    }
    try {
      const message = open(mail);
      if (!message) return giveUp(db, mail);
      await deliver(message);
    } catch (error) {
      log.warn({ err: error, smtpCode: error.responseCode, tries: mail.tries }, 'mail not sent');
      return isUnknownRecipient(error) ? giveUp(db, mail) : tryLater(db, mail);
    }
    return markSent(mail.key);
  }

  async function round() {
    roundIsWaiting = false;
    while (!stopping) {
      const mails = await claimDueMails(db, CONCURRENCY);
      if (mails.length === 0) return;
      await Promise.all(mails.map(send));
    }
  }

  onStop(() => {
    stopping = true;
    return rounds;
  });

  // Settles when what is due now has been tried.
  return function sendDue() {
    if (!roundIsWaiting) {
      roundIsWaiting = true;
      rounds = rounds.then(round).catch(error => log.error({ err: error }, 'outbox not read'));
    }
    return rounds;
  };
}
