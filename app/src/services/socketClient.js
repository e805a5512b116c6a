import ReconnectingWebSocket from 'partysocket/ws';
import { SIGNED_OUT } from '../../../rules/socket.js';

// partysocket copies each frame into a MessageEvent, which React Native lacks. Nothing here reads
// that copy.
globalThis.MessageEvent ??= Event;

const defaultTiming = { firstRetryMs: 500, lastRetryMs: 15_000, quietMs: 20_000, replyMs: 8000 };

// The server's socket: signing in, noticing a dead connection, and handing out frames. Its status is
// 'closed', 'connecting' or 'ready'. Besides the server's frame types, `on` takes 'status' and
// 'refused' (the server ended this token's session).
export function createSocket({ url, WebSocket, timing, random = Math.random }) {
  const { firstRetryMs, lastRetryMs, quietMs, replyMs } = { ...defaultTiming, ...timing };
  const handlers = new Map();
  let status = 'closed';
  let token = null;
  let ws = null;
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

  // A connection that loses its signal fires no event, so silence has to end it.
  function sendAndExpectReply(frame) {
    ws.send(JSON.stringify(frame));
    after(replyMs, open);
  }

  function receive(frame) {
    if (frame.type === 'ready' || status === 'ready') {
      after(quietMs, () => sendAndExpectReply({ type: 'ping' }));
      setStatus('ready');
    }
    emit(frame.type, frame);
  }

  function onClosed({ code }) {
    clearTimeout(timer);
    if (code !== SIGNED_OUT) return setStatus('connecting');
    const refused = token;
    close();
    emit('refused', refused);
  }

  function disconnect() {
    clearTimeout(timer);
    if (ws) ws.onclose = null;
    ws?.close();
    ws = null;
  }

  function open() {
    disconnect();
    // Each device waits a little differently, so that they do not all return at once.
    const share = (1 + random()) / 2;
    ws = new ReconnectingWebSocket(url, null, {
      WebSocket,
      minReconnectionDelay: share * firstRetryMs,
      maxReconnectionDelay: share * lastRetryMs,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: 2 * replyMs,
      // A frame that was kept for the next connection would go out ahead of `auth`.
      maxEnqueuedMessages: 0,
    });
    ws.onopen = () => sendAndExpectReply({ type: 'auth', token });
    ws.onmessage = ({ data }) => receive(JSON.parse(data));
    ws.onclose = onClosed;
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
      open();
    },
    // False means that nothing was sent. True is no proof of arrival.
    send: frame => status === 'ready' && ws.send(JSON.stringify(frame)),
    on(type, handle) {
      if (!handlers.has(type)) handlers.set(type, new Set());
      handlers.get(type).add(handle);
      return () => void handlers.get(type).delete(handle);
    },
    // On returning to the foreground: reconnects at once, or pings a connection that may have died.
    wake() {
      if (status === 'ready') sendAndExpectReply({ type: 'ping' });
      else if (token) open();
    },
    // On losing the network, which fires no close event: drops the connection and starts retrying.
    drop() {
      if (token) open();
    },
  };
}
