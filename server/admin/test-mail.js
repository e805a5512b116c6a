import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { msg } from '../../rules/text.js';
import { Refusal } from '../http/refusal.js';
import { findUser } from '../users/users.js';

// Together, less than the 20 seconds for which the app waits.
const LOOKS = 60;
const LOOK_EVERY_MS = 200;

// It goes through the outbox like any other, so it shows what a family's mail would meet.
export async function sendTestMail({ db, mail, transaction }, actor) {
  if (!mail.available) {
    throw new Refusal('wrong_status', msg('No mail server is set. Set SMTP_URL on the server.'));
  }
  const user = await findUser(db, actor.id);
  const { email } = user;
  const key = randomUUID();
  await transaction(trx => trx.publish('mail.tested', { key, user }));

  for (let look = 0; look < LOOKS; look++) {
    await sleep(LOOK_EVERY_MS);
    const { outcome, failure } = await mail.trace(key);
    if (outcome === 'sent') {
      return {
        outcome,
        message: msg('It was sent to {{email}}. Check that it arrives.', { email }),
      };
    }
    if (outcome === 'failed') {
      const refused = msg('The mail server takes no email for {{email}}.', { email });
      return { outcome, message: failure ?? refused };
    }
  }
  const message = msg('The mail server has not taken it yet. Check your inbox in a few minutes.');
  return { outcome: 'waiting', message };
}
