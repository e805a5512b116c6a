// Empties the outbox in the background, so that no request waits for the mail server.
import { CONNECTIONS, kindsAllowed, PRIORITY } from './allowance.js';
import {
  describeFailure,
  isAboutRecipient,
  isUnknownRecipient,
  mayBeAboutMail,
} from './bounces.js';
import {
  claimDueMails,
  giveUp,
  hasDueMail,
  markAllSent,
  release,
  renewClaim,
  tryLater,
} from './outbox.js';
import {
  endOutage,
  lockServerState,
  openAttempt,
  readOutage,
  readServerState,
  recordFailure,
  updateAttempt,
} from './server-state.js';

// How many mails are written to MAIL_DIR at once. After a crash, at most these are written twice.
export const FOLDER_BATCH = 4;
const RENEW_EVERY_MS = 5000;
// A shutdown must end within 30 seconds, so it cannot wait out a slow mail server.
const STOP_PATIENCE_MS = 25_000;

// Gives `await send(mails)`, which gives for each the error of its delivery, if that failed.
function createSend({ db, transaction, log }, deliver) {
  async function failureOf({ tries, message: { reportsSent, ...message } }) {
    try {
      await deliver(message);
    } catch (error) {
      log.warn({ err: error, smtpCode: error.responseCode, tries }, 'mail not sent');
      return error;
    }
  }

  function markSent(mails) {
    const keys = mails.map(({ key }) => key);
    const reported = mails.filter(({ message }) => message.reportsSent).map(({ key }) => key);
    if (reported.length === 0) return markAllSent(db, keys);
    return transaction(async trx => {
      await trx.publish('mail.sent', { keys: reported });
      await markAllSent(trx, keys);
    });
  }

  return async mails => {
    const errors = await Promise.all(mails.map(failureOf));
    const sent = mails.filter((_, index) => !errors[index]);
    if (sent.length > 0) await markSent(sent);
    return errors;
  };
}

// Adds the `message` to a claimed mail. Gives nothing if the mail is not to be sent.
async function prepare(db, log, open, mail) {
  if (mail.expiresAt <= Date.now()) {
    log.warn({ tries: mail.tries - 1 }, 'mail expired unsent');
    return void (await giveUp(db, mail));
  }
  let message;
  try {
    message = open(mail);
  } catch (error) {
    log.error({ err: error }, 'mail not readable with this signing key');
    return void (await tryLater(db, mail));
  }
  return message ? { ...mail, message } : void (await giveUp(db, mail));
}

// A lane is a function that sends the next mail, and gives whether there was any.
function folderLanes({ db, log }, send, open) {
  async function writeNext() {
    const claimed = await claimDueMails(db, { limit: FOLDER_BATCH });
    const prepared = await Promise.all(claimed.map(mail => prepare(db, log, open, mail)));
    const mails = prepared.filter(Boolean);
    const errors = await send(mails);
    for (const mail of mails.filter((_, index) => errors[index])) await tryLater(db, mail);
    return claimed.length > 0;
  }
  return [writeNext];
}

async function settleFailure(trx, mail, error) {
  await lockServerState(trx);
  await updateAttempt(trx, mail.attemptId, 'refused');
  if (isUnknownRecipient(error)) return giveUp(trx, mail);
  if (isAboutRecipient(error)) return tryLater(trx, mail);
  const outage = await readOutage(trx);
  // If others were accepted since this mail last failed, the fault is the mail's own.
  const failsAlone = mayBeAboutMail(error) && mail.hasFailed && !outage;
  if (!failsAlone) await recordFailure(trx, outage, describeFailure(error));
  // A mail that may be the cause steps aside, so that it cannot hold up the others.
  return mayBeAboutMail(error) ? tryLater(trx, mail) : release(trx, mail);
}

// One lane for each connection, so that a slow mail holds up no other.
function serverLanes({ db, log, settings, transaction }, send, open) {
  const keysUnderWay = Array(CONNECTIONS).fill(null);

  async function claimNext(trx, lane) {
    await lockServerState(trx);
    const kinds = kindsAllowed(await readServerState(trx, settings));
    if (kinds.length === 0) return {};
    const except = keysUnderWay.filter(Boolean);
    const [claimed] = await claimDueMails(trx, { limit: 1, kinds, except });
    const mail = claimed && (await prepare(trx, log, open, claimed));
    if (!mail) return { claimed };
    keysUnderWay[lane] = mail.key;
    const attemptId = await openAttempt(
      trx,
      kinds.find(kind => PRIORITY[kind] === mail.priority),
    );
    return { claimed, mail: { ...mail, attemptId } };
  }

  async function attempt(mail) {
    const renew = () =>
      Promise.allSettled([renewClaim(db, mail), updateAttempt(db, mail.attemptId, 'open')]);
    let renewal;
    const timer = setInterval(() => (renewal = renew()), RENEW_EVERY_MS);
    const [error] = await send([mail]).finally(() => clearInterval(timer));
    await renewal;
    if (error) return transaction(trx => settleFailure(trx, mail, error));
    await updateAttempt(db, mail.attemptId, 'accepted');
    await endOutage(db);
  }

  return keysUnderWay.map((_, lane) => async () => {
    // One query, for the usual second in which there is nothing to send.
    if (!(await hasDueMail(db))) return false;
    try {
      const { claimed, mail } = await transaction(trx => claimNext(trx, lane));
      if (mail) await attempt(mail);
      return Boolean(claimed);
    } finally {
      keysUnderWay[lane] = null;
    }
  });
}

// `open(mail)` gives the message to `deliver`, or null if there is nobody to send it to.
// Gives `sendDue()`, which wakes every lane, and settles when all of them are at rest again.
export function createSender(context, deliver, open) {
  const { log, onStop, settings } = context;
  const lanesOf = settings.MAIL_DIR ? folderLanes : serverLanes;
  const lanes = lanesOf(context, createSend(context, deliver), open);
  const [running, woken] = [new Set(), new Set()];
  let [atRest, comeToRest] = [Promise.resolve()];
  let stopping = false;

  async function run(lane) {
    running.add(lane);
    try {
      // A lane that was woken while it ran looks again, since it may have missed the new mail.
      while (woken.delete(lane)) while (!stopping && (await lane()));
    } catch (error) {
      log.error({ err: error }, 'outbox not read');
    }
    running.delete(lane);
    if (running.size === 0) comeToRest();
  }

  onStop(() => {
    stopping = true;
    return new Promise(resolve => {
      const limit = setTimeout(resolve, STOP_PATIENCE_MS);
      atRest.then(() => resolve(clearTimeout(limit)));
    });
  });

  return function sendDue() {
    if (running.size === 0) atRest = new Promise(resolve => (comeToRest = resolve));
    for (const lane of lanes) {
      woken.add(lane);
      if (!running.has(lane)) run(lane);
    }
    return atRest;
  };
}
