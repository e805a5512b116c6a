import { createHash, randomUUID } from 'node:crypto';
import { HOUR } from '../../rules/calendar.js';
import { createSender } from './sender.js';
import { forgetOldMails, storeMail } from './outbox.js';
import { createSeal } from './seal.js';
import { createTransport, senderAddressOf } from './transport.js';

// A retry keeps its Message-ID, so a mailbox can drop a copy whose first delivery went unconfirmed.
const messageIdOf = sealed =>
  `<${createHash('sha256').update(sealed).digest('hex').slice(0, 32)}@pediatric-telemedicine>`;

function createMail(context) {
  const transport = createTransport(context.settings);
  if (!transport) return { available: false, queue: async () => {}, sendDue() {} };
  const seal = createSeal(context.signingKey);
  const sendDue = createSender(context, ({ sealed }) =>
    transport({ ...seal.open(sealed), messageId: messageIdOf(sealed) }),
  );
  return {
    available: true,
    senderAddress: senderAddressOf(context.settings),
    sendDue,
    // Call it in the transaction that makes the change. A `key` is mailed once, however often it is
    // queued, and waits for the key that it `follows`.
    async queue(trx, { key = randomUUID(), follows, delayMs, expiresAt, to, ...content }) {
      if (!to) return;
      const sealed = seal.close({ ...content, to: { address: to } });
      await storeMail(trx, { key, sealed, follows, delayMs, expiresAt });
      if (!delayMs) trx.afterCommit(sendDue);
    },
  };
}

export const mail = {
  start: context => ({ mail: createMail(context) }),
  jobs: [
    { name: 'send mail', everyMs: 1000, run: context => void context.mail.sendDue() },
    { name: 'forget old mail', everyMs: HOUR, run: ({ db }) => forgetOldMails(db) },
  ],
};
