import { DAY, MINUTE } from '../../../../rules/calendar.js';
import { threadKey } from '../../../../rules/messages.js';
import { createEntries } from './outboxEntries.js';
import { sendOverSocket } from './sendOverSocket.js';

const TRY_FOR_MS = DAY;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = MINUTE;

// Asking again would bring the same answer. Anything else may pass.
const REFUSALS = [
  'invalid',
  'forbidden',
  'not_found',
  'wrong_status',
  'limit_reached',
  'too_large',
  'unsupported_type',
];

// 'sending', 'failed' (out of time) or 'refused'. `now` is the device's time.
export function stateOf(entry, now) {
  if (entry.refusal) return 'refused';
  return now < entry.tryUntil ? 'sending' : 'failed';
}

// Keeps each message until the server has it. A thread's messages go one at a time, in the order
// written. A failed one holds up nothing and is never overtaken: it goes when a later one does.
//   images: keep(file), upload(kept), drop(kept)
//   clock: now() of the device, serverNow(), setTimeout, clearTimeout
export function createOutbox(parts) {
  const { storage, socket, images, openThread, clock, newId, onChange } = parts;
  const busyThreads = new Set();
  const pauses = new Set();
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
    const inLine = entriesOf(thread).filter(entry => !entry.refusal);
    return inLine.some(isIn('sending')) ? inLine[0] : undefined;
  }

  // The image is uploaded again: the server clears those that no message holds.
  const renew = ({ clientId }) =>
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

  async function takeStep(entry) {
    const { clientId, conversationId, to, body, image, attachmentKey } = entry;
    if (isIn('failed')(entry)) return renew(entry);
    if (!conversationId) {
      return entries.update(clientId, { conversationId: (await openThread(to)).id });
    }
    if (image && !attachmentKey) {
      return entries.update(clientId, { attachmentKey: (await images.upload(image)).fileKey });
    }
    const writtenAt = writtenAtOf(entry);
    await sendOverSocket(socket, clock, {
      clientId,
      conversationId,
      body,
      attachmentKey,
      writtenAt,
    });
    return forget(clientId);
  }

  function attempt(entry) {
    return takeStep(entry).catch(error => {
      if (!REFUSALS.includes(error.code)) throw error;
      return entries.update(entry.clientId, { refusal: error.message });
    });
  }

  const pause = failures =>
    new Promise(resolve => {
      const end = () => {
        clock.clearTimeout(timer);
        pauses.delete(end);
        resolve();
      };
      const timer = clock.setTimeout(end, Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures));
      pauses.add(end);
    });

  const endPauses = () => [...pauses].forEach(end => end());

  async function sendThread(thread) {
    busyThreads.add(thread);
    // The socket's other listeners go first: one of them sets the server's time.
    await undefined;
    let failures = 0;
    while (canSend() && nextOf(thread)) {
      try {
        await attempt(nextOf(thread));
        failures = 0;
      } catch {
        if (canSend()) await pause(failures++);
      }
    }
    busyThreads.delete(thread);
  }

  function sendAll() {
    for (const { thread } of entries.all()) if (!busyThreads.has(thread)) sendThread(thread);
  }

  async function forget(clientId) {
    const entry = entries.find(clientId);
    if (!entry) return;
    await entries.remove(clientId);
    if (entry.image) await images.drop(entry.image);
  }

  // Takes messages that the server has. If this fails, the next send is answered as a repeat.
  const confirm = messages => messages.forEach(({ clientId }) => forget(clientId).catch(() => {}));

  const subscriptions = [
    socket.on('message.new', ({ message }) => confirm([message])),
    socket.on('status', () => {
      endPauses();
      sendAll();
    }),
  ];

  return {
    confirm,
    discard: forget,
    load: entries.load,

    // Resolves once the message is safe on disk. `to.id` is missing until the thread is started.
    add: ({ to: { id, childId, doctorId, clinicId }, body, image }) =>
      entries.add(async () => ({
        clientId: newId(),
        thread: threadKey({ childId, doctorId, clinicId }),
        to: { childId, doctorId, clinicId },
        conversationId: id,
        body,
        writtenAt: clock.now(),
        writtenOffline: !canSend(),
        tryUntil: clock.now() + TRY_FOR_MS,
        image: image ? await images.keep(image) : undefined,
      })),

    // One tap sends all that ran out of time in that thread.
    async retry(clientId) {
      const isWanted = entry => entry.clientId === clientId || isIn('failed')(entry);
      await Promise.all(entriesOf(entries.find(clientId)?.thread).filter(isWanted).map(renew));
      endPauses();
    },

    stop() {
      stopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      endPauses();
    },
  };
}
