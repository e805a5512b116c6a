import { DAY, MINUTE } from '../../../../rules/calendar.js';
import { PDF } from '../../../../rules/files.js';
import { MAX_FILE_NAME_LENGTH } from '../../../../rules/limits.js';
import { threadKey } from '../../../../rules/messages.js';
import { cutTo } from '../../utils/cutTo.js';
import { createEntries } from './outboxEntries.js';
import { sendOverSocket } from './sendOverSocket.js';

const TRY_FOR_MS = DAY;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = MINUTE;

// Retrying these would bring the same answer. Any other error is retried.
const PERMANENT_ERRORS = [
  'invalid',
  'forbidden',
  'not_found',
  'wrong_status',
  'limit_reached',
  'too_large',
  'unsupported_type',
];

// A photo's file name says nothing, and a PDF's is all that its reader sees of it.
const shownNameOf = file =>
  file?.mime === PDF && file.name ? cutTo(MAX_FILE_NAME_LENGTH, file.name) : undefined;

// 'sending', 'failed' (out of time) or 'refused'. `now` is the device's time.
export function stateOf(entry, now) {
  if (entry.refusal) return 'refused';
  return now < entry.tryUntil ? 'sending' : 'failed';
}

// It has left the device, and no answer has come.
export const isInDoubt = entry => Boolean(entry.mayHaveArrived) && !entry.refusal;

// Keeps each message until the server has it. A thread's messages go one at a time, in the order
// written. A failed one holds up nothing and is never overtaken: it goes when a later one does.
//   files: upload(file), drop(file), for a file that is kept on the device
//   clock: now() of the device, serverNow(), setTimeout, clearTimeout
export function createOutbox(parts) {
  const { storage, socket, files, openThread, clock, newId, onChange } = parts;
  const busyThreads = new Set();
  const backOffs = new Set();
  let stopped = false;

  const entries = createEntries(storage, all => {
    if (stopped) return;
    onChange(all);
    sendAll();
  });

  const canSend = () => !stopped && socket.status() === 'ready';
  const isIn = state => entry => stateOf(entry, clock.now()) === state;
  const entriesOf = thread => entries.all().filter(entry => entry.thread === thread);

  function nextOf(thread) {
    const queued = entriesOf(thread).filter(entry => !entry.refusal);
    return queued.some(isIn('sending')) ? queued[0] : undefined;
  }

  // Clearing `attachmentKey` uploads the file again, since the server deletes uploads that no
  // message uses.
  const resetForRetry = ({ clientId }) =>
    entries.update(clientId, {
      tryUntil: clock.now() + TRY_FOR_MS,
      refusal: undefined,
      attachmentKey: undefined,
    });

  // The device's clock may be wrong, so only the age of a message is taken from it.
  function writtenAtOf({ writtenAt, writtenOffline }) {
    const age = Math.max(0, clock.now() - writtenAt);
    if (writtenOffline || age >= MINUTE) return new Date(clock.serverNow() - age).toISOString();
  }

  async function sendNextPart(entry) {
    const { clientId, conversationId, to, body, file, attachmentKey, mayHaveArrived } = entry;
    if (isIn('failed')(entry)) return resetForRetry(entry);
    if (!conversationId) {
      return entries.update(clientId, { conversationId: (await openThread(to)).id });
    }
    if (file && !attachmentKey) {
      return entries.update(clientId, { attachmentKey: (await files.upload(file)).fileKey });
    }
    // Saved first, so that Discard knows it after a lost reply or a restart.
    if (!mayHaveArrived) return entries.update(clientId, { mayHaveArrived: true });
    const writtenAt = writtenAtOf(entry);
    await sendOverSocket(socket, clock, {
      clientId,
      conversationId,
      body,
      attachmentKey,
      attachmentName: shownNameOf(file),
      writtenAt,
      // Earlier versions did not record what the writer had seen, so their replies answer nothing.
      upToSeq: entry.upToSeq ?? 0,
    });
    return remove(clientId);
  }

  function attempt(entry) {
    return sendNextPart(entry).catch(error => {
      if (!PERMANENT_ERRORS.includes(error.code)) throw error;
      return entries.update(entry.clientId, { refusal: error.message });
    });
  }

  const backOff = failures =>
    new Promise(resolve => {
      const end = () => {
        clock.clearTimeout(timer);
        backOffs.delete(end);
        resolve();
      };
      const timer = clock.setTimeout(end, Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures));
      backOffs.add(end);
    });

  const endBackOffs = () => [...backOffs].forEach(end => end());

  async function sendThread(thread) {
    busyThreads.add(thread);
    // Yields so that the socket's other listeners run first: one of them sets the server's time.
    await undefined;
    let failures = 0;
    while (canSend() && nextOf(thread)) {
      try {
        await attempt(nextOf(thread));
        failures = 0;
      } catch {
        if (canSend()) await backOff(failures++);
      }
    }
    busyThreads.delete(thread);
  }

  function sendAll() {
    for (const { thread } of entries.all()) if (!busyThreads.has(thread)) sendThread(thread);
  }

  async function remove(clientId) {
    const entry = entries.find(clientId) && (await entries.remove(clientId));
    if (entry?.file) await files.drop(entry.file);
    return entry;
  }

  // Removes the entries that the server has stored. If that fails they are sent again, and the
  // server ignores the duplicates.
  const confirm = messages => messages.forEach(({ clientId }) => remove(clientId).catch(() => {}));

  const subscriptions = [
    socket.on('message.new', ({ message }) => confirm([message])),
    socket.on('status', () => {
      endBackOffs();
      sendAll();
    }),
  ];

  return {
    confirm,
    load: entries.load,

    // Gives whether the message is certain not to arrive.
    async discard(clientId) {
      const entry = await remove(clientId);
      return Boolean(entry) && !isInDoubt(entry);
    },

    // Resolves once the message is safe on disk. `to.id` is missing until the thread is started.
    add: ({ to: { id, childId, doctorId, clinicId }, body, file, upToSeq }) =>
      entries.add({
        clientId: newId(),
        thread: threadKey({ childId, doctorId, clinicId }),
        to: { childId, doctorId, clinicId },
        conversationId: id,
        body,
        writtenAt: clock.now(),
        writtenOffline: !canSend(),
        tryUntil: clock.now() + TRY_FOR_MS,
        file,
        upToSeq,
      }),

    // Also retries every other timed-out message of the same thread.
    async retry(clientId) {
      const isWanted = entry => entry.clientId === clientId || isIn('failed')(entry);
      await Promise.all(
        entriesOf(entries.find(clientId)?.thread).filter(isWanted).map(resetForRetry),
      );
      endBackOffs();
    },

    stop() {
      stopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      endBackOffs();
    },
  };
}
