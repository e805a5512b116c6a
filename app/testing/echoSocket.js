// An in-memory socket with the interface of the real one. It answers `message.send` as the server
// does, and `receive` plays any other frame.
export function createEchoSocket() {
  const handlers = new Map();
  let status = 'closed';
  let stored = [];
  let reachable = true;
  let sender = {};

  const emit = (type, value) => [...(handlers.get(type) ?? [])].forEach(handle => handle(value));
  const receive = frame => emit(frame.type, frame);

  function setStatus(next) {
    if (status === next) return;
    status = next;
    emit('status', next);
    if (next === 'ready') receive({ type: 'ready', now: Date.now() });
  }

  // Gives the message its place in the thread, without telling anyone.
  function store(fields) {
    const seq = stored.filter(other => other.conversationId === fields.conversationId).length + 1;
    const sentAt = new Date(Date.now()).toISOString();
    const id = `message-${stored.length + 1}`;
    stored.push({ id, clientId: id, seq, sentAt, readAt: null, ...fields });
    return stored.at(-1);
  }

  const dial = () => setStatus(reachable ? 'ready' : 'connecting');

  return {
    status: () => status,
    connect: dial,
    wake: dial,
    drop: () => setStatus('connecting'),
    close: () => setStatus('closed'),
    on(type, handle) {
      handlers.set(type, (handlers.get(type) ?? new Set()).add(handle));
      return () => void handlers.get(type).delete(handle);
    },
    send({ type, ...fields }) {
      if (status !== 'ready') return false;
      if (type !== 'message.send') return true;
      const earlier = stored.find(({ clientId }) => clientId === fields.clientId);
      const message = earlier ?? store({ ...sender, ...fields });
      Promise.resolve().then(() => receive({ type: 'message.new', message }));
      return true;
    },

    // For the test.
    receive,
    store,
    stored: () => stored,
    reset(senderFields) {
      [stored, reachable, sender] = [[], true, senderFields];
    },
    setReachable(isReachable) {
      reachable = isReachable;
      if (status !== 'closed') dial();
    },
  };
}
