import { SIGNED_OUT } from '../../../rules/socket.js';

const defaultTiming = { firstRetryMs: 500, lastRetryMs: 15_000, quietMs: 20_000, replyMs: 8000 };

// The link to the server. Its status is 'closed', 'connecting' or 'ready'. Besides the server's
// frame types, `on` takes 'status' and 'refused' (the server ended this token's session).
export function createSocket({ url, WebSocket, timing, random = Math.random }) {
  const { firstRetryMs, lastRetryMs, quietMs, replyMs } = { ...defaultTiming, ...timing };
  const handlers = new Map();
  let status = 'closed';
  let token = null;
  let link = null;
  let failures = 0;
  let timer;

  const emit = (type, value) => [...(handlers.get(type) ?? [])].forEach(handle => handle(value));

  function setStatus(next) {
    if (status === next) return;
    status = next;
    emit('status', next);
  }

  function after(ms, step) {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    if (!link) return;
    link.onopen = link.onmessage = link.onclose = null;
    link.close();
    link = null;
  }

  function retryLater() {
    hangUp();
    const longest = Math.min(lastRetryMs, firstRetryMs * 2 ** failures++);
    after((longest * (1 + random())) / 2, dial);
    setStatus('connecting');
  }

  function probe() {
    link.send(JSON.stringify({ type: 'ping' }));
    after(replyMs, retryLater);
  }

  function receive(frame) {
    if (frame.type === 'ready') failures = 0;
    if (frame.type === 'ready' || status === 'ready') {
      after(quietMs, probe);
      setStatus('ready');
    }
    emit(frame.type, frame);
  }

  function onClosed({ code }) {
    if (code !== SIGNED_OUT) return retryLater();
    const refused = token;
    close();
    emit('refused', refused);
  }

  function dial() {
    hangUp();
    link = new WebSocket(url);
    link.onopen = () => link.send(JSON.stringify({ type: 'auth', token }));
    link.onmessage = ({ data }) => receive(JSON.parse(data));
    link.onclose = onClosed;
    link.onerror = () => {}; // A close always follows.
    after(2 * replyMs, retryLater);
    setStatus('connecting');
  }

  function close() {
    hangUp();
    token = null;
    setStatus('closed');
  }

  return {
    close,
    status: () => status,
    connect(sessionToken) {
      token = sessionToken;
      failures = 0;
      dial();
    },
    // False means that nothing was sent. True is no proof of arrival.
    send(frame) {
      if (status !== 'ready') return false;
      link.send(JSON.stringify(frame));
      return true;
    },
    on(type, handle) {
      if (!handlers.has(type)) handlers.set(type, new Set());
      handlers.get(type).add(handle);
      return () => void handlers.get(type).delete(handle);
    },
    // Back in the foreground: skip the wait, or test a link that may have died meanwhile.
    wake() {
      if (status === 'ready') probe();
      else if (token) dial();
    },
    // The network is gone, so the link is too, although nothing has closed it.
    drop() {
      if (token) retryLater();
    },
  };
}
