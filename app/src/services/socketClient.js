import { SIGNED_OUT } from '../../../rules/socket.js';

const defaultTiming = { firstRetryMs: 500, lastRetryMs: 15_000, quietMs: 20_000, replyMs: 8000 };

// The WebSocket client, which reconnects by itself. Its status is 'closed', 'connecting' or
// 'ready'. Besides the server's frame types, `on` takes 'status' and 'refused' (the server ended
// this token's session).
export function createSocket({ url, WebSocket, timing, random = Math.random }) {
  const { firstRetryMs, lastRetryMs, quietMs, replyMs } = { ...defaultTiming, ...timing };
  const handlers = new Map();
  let status = 'closed';
  let token = null;
  let ws = null;
  let failures = 0;
  let timer;

  const emit = (type, value) => [...(handlers.get(type) ?? [])].forEach(handle => handle(value));

  function setStatus(next) {
    if (status === next) return;
    status = next;
    emit('status', next);
  }

  function after(ms, task) {
    clearTimeout(timer);
    timer = setTimeout(task, ms);
  }

  function disconnect() {
    clearTimeout(timer);
    if (!ws) return;
    ws.onopen = ws.onmessage = ws.onclose = null;
    ws.close();
    ws = null;
  }

  function retryLater() {
    disconnect();
    const longest = Math.min(lastRetryMs, firstRetryMs * 2 ** failures++);
    after((longest * (1 + random())) / 2, open);
    setStatus('connecting');
  }

  function ping() {
    ws.send(JSON.stringify({ type: 'ping' }));
    after(replyMs, retryLater);
  }

  function receive(frame) {
    if (frame.type === 'ready') failures = 0;
    if (frame.type === 'ready' || status === 'ready') {
      after(quietMs, ping);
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

  function open() {
    disconnect();
    ws = new WebSocket(url);
    ws.onopen = () => ws.send(JSON.stringify({ type: 'auth', token }));
    ws.onmessage = ({ data }) => receive(JSON.parse(data));
    ws.onclose = onClosed;
    ws.onerror = () => {}; // A close always follows.
    after(2 * replyMs, retryLater);
    setStatus('connecting');
  }

  function close() {
    disconnect();
    token = null;
    setStatus('closed');
  }

  return {
    close,
    status: () => status,
    connect(sessionToken) {
      token = sessionToken;
      failures = 0;
      open();
    },
    // False means that nothing was sent. True is no proof of arrival.
    send(frame) {
      if (status !== 'ready') return false;
      ws.send(JSON.stringify(frame));
      return true;
    },
    on(type, handle) {
      if (!handlers.has(type)) handlers.set(type, new Set());
      handlers.get(type).add(handle);
      return () => void handlers.get(type).delete(handle);
    },
    // On returning to the foreground: reconnects at once, or pings a connection that may have died.
    wake() {
      if (status === 'ready') ping();
      else if (token) open();
    },
    // On losing the network, which fires no close event: drops the connection and starts retrying.
    drop() {
      if (token) retryLater();
    },
  };
}
