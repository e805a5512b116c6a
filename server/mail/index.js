import { hash, randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import parseAddresses from 'nodemailer/lib/addressparser';
import { Piscina } from 'piscina';
import { HOUR } from '../../rules/calendar.js';
import { createSeal } from '../database/seal.js';
import { bulkEnd } from './allowance.js';
import { countBulkMail, forgetOldMails, storeMail } from './outbox.js';
import { findMailProblem, traceMail } from './problem.js';
import { readdress } from './readdress.js';
import { createSender, FOLDER_BATCH } from './sender.js';
import { forgetOldAttempts, readServerState } from './server-state.js';

// A retry keeps its Message-ID, so a mailbox can drop a copy whose first delivery went unconfirmed.
const messageIdOf = sealed => `<${hash('sha256', sealed).slice(0, 32)}@pediatric-telemedicine>`;

function startDelivery({ settings, onStop }, from) {
  const worker = new Piscina({
    filename: new URL('./delivery-worker.js', import.meta.url).href,
    workerData: { ...settings, from },
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: FOLDER_BATCH,
    idleTimeout: 30_000,
    atomics: 'disabled',
    execArgv: [],
  });
  onStop(() => worker.destroy());
  return async message => {
    const failure = await worker.run(message);
    if (failure) throw Object.assign(new Error('The mail was not sent.'), failure);
  };
}

// How much bulk mail is `sent` and `waiting`, and about when that, and `added` more, will have gone.
async function bulkProgress({ db, settings }, added = 0) {
  const { sent, waiting } = await countBulkMail(db);
  const endsAt = settings.MAIL_DIR
    ? new Date(Date.now())
    : bulkEnd(await readServerState(db, settings), waiting + added);
  return { sent, waiting, endsAt };
}

const NO_MAIL = {
  available: false,
  queue: async () => {},
  sendDue() {},
  findProblem: async () => null,
  bulkProgress: async () => ({ sent: 0, waiting: 0 }),
};

function createMail(context) {
  const { SMTP_URL, MAIL_DIR, MAIL_FROM } = context.settings;
  if (!SMTP_URL && !MAIL_DIR) return NO_MAIL;
  // eslint-disable-next-line catalog/no-loose-text -- the product's name
  const from = MAIL_FROM ?? `Pediatric Telemedicine <no-reply@${hostname()}>`;
  const deliver = startDelivery(context, from);
  const seal = createSeal(context.signingKey);
  const sendDue = createSender(context, deliver, ({ sealed, account }) =>
    readdress({ ...seal.open(sealed), messageId: messageIdOf(sealed) }, account),
  );
  return {
    available: true,
    senderAddress: parseAddresses(from)[0].address,
    sendDue,
    findProblem: () => findMailProblem(context),
    trace: key => traceMail(context.db, key),
    bulkProgress: added => bulkProgress(context, added),
    // Call it in the transaction that makes the change. A `key` is mailed once, however often it is
    // queued, and waits for the key that it `follows`. With a `userId` it follows that account to a
    // new address, but only to a confirmed one if it `namesPeople`. One that `isUrgent` goes first,
    // then one that `isCode`, and one that `isBulk` last. One that `reportsSent` publishes
    // `mail.sent` once it is accepted.
    async queue(
      trx,
      { key = randomUUID(), to, isUrgent, isCode, isAddressKnown, isBulk, ...message },
    ) {
      const { userId, follows, delayMs, expiresAt, ...content } = message;
      if (!to) return;
      const sealed = seal.close({ ...content, to: { address: to } });
      const urgency = { isUrgent, isCode, isAddressKnown, isBulk };
      await storeMail(trx, { key, sealed, userId, follows, delayMs, expiresAt, ...urgency });
      if (!delayMs) trx.afterCommit(sendDue);
    },
  };
}

export const mail = {
  start: context => ({ mail: createMail(context) }),
  jobs: [
    { name: 'send mail', everyMs: 1000, run: context => void context.mail.sendDue() },
    { name: 'forget old mail', everyMs: HOUR, run: ({ db }) => forgetOldMails(db) },
    { name: 'forget old mail attempts', everyMs: HOUR, run: ({ db }) => forgetOldAttempts(db) },
  ],
};
