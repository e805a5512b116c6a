import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'clinic_events';
const CHUNK_LENGTH = 7900;
const MAX_UNSENT = 10_000;
const ANNOUNCED_WITHIN_MS = 1000;
const RETRY_MS = 500;
const PEER_CHECK_INTERVAL_MS = 2000;
const TIMEOUT_MS = 10_000;

const NOTIFY = `select pg_notify('${CHANNEL}', chunk) from unnest($1::text[]) chunk`;
const LIST_PEERS = `
  select pid from pg_stat_activity
  where datname = current_database() and application_name = '${CHANNEL}'
    and pid <> pg_backend_pid()`;

// A NOTIFY payload is limited to 8,000 bytes, so a batch is split into chunks numbered down to 0.
// The notifications of one statement arrive together and in order.
function toChunks(broadcasts) {
  const text = Buffer.from(JSON.stringify(broadcasts)).toString('base64');
  const chunks = text.match(new RegExp(`.{1,${CHUNK_LENGTH}}`, 'g'));
  return chunks.map((chunk, index) => `${chunks.length - 1 - index}:${chunk}`);
}

function chunkReader(onBroadcasts) {
  let text = '';
  return payload => {
    const [left, chunk] = payload.split(':');
    text += chunk;
    if (left !== '0') return;
    const whole = text;
    text = '';
    onBroadcasts(JSON.parse(Buffer.from(whole, 'base64').toString()));
  };
}

// Any failure destroys the connection, which triggers `reconnect`.
const queryOrDisconnect = (client, text, values) =>
  client.query(text, values).catch(error => {
    client.connection.stream.destroy();
    throw error;
  });

const listPeers = async client =>
  (await queryOrDisconnect(client, LIST_PEERS)).rows.map(({ pid }) => pid);

// Carries broadcasts between servers by LISTEN and NOTIFY. It notifies outside the transaction that
// caused them, because NOTIFY takes a global lock that would serialize commits.
export async function openRelay(connectionString, log, deliver) {
  let client;
  let unsent = [];
  let sending = null;
  let closed = false;
  const peers = new Set();
  let peerCheckDue = false;
  let skippedAt = -Infinity;
  const hasWork = () => client && (unsent.length > 0 || peerCheckDue);

  async function connect() {
    const fresh = new pg.Client({
      connectionString,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    const read = chunkReader(broadcasts =>
      broadcasts.forEach(([name, payload]) => deliver(name, payload)),
    );
    fresh.on('error', () => {});
    fresh.on('notification', ({ processId, payload }) => {
      if (processId === fresh.processID) return;
      peers.add(processId);
      // If this server just skipped a broadcast, thinking itself alone, the sender has missed it.
      if (performance.now() - skippedAt < ANNOUNCED_WITHIN_MS) send('missed');
      skippedAt = -Infinity;
      read(payload);
    });
    await fresh.connect();
    await queryOrDisconnect(fresh, `set application_name = ${CHANNEL}; listen ${CHANNEL}`);
    peers.clear();
    for (const peer of await listPeers(fresh)) peers.add(peer);
    // An empty batch announces this server, so that the others notice if it later disappears.
    await queryOrDisconnect(fresh, NOTIFY, [toChunks([])]);
    fresh.once('end', reconnect);
    client = fresh;
  }

  // A server that crashed may have committed changes without announcing them, so its disappearance
  // emits `missed`. The query also detects that our own connection has died.
  async function checkPeers() {
    const known = [...peers];
    const present = await listPeers(client);
    const gone = known.filter(peer => !present.includes(peer));
    for (const peer of gone) peers.delete(peer);
    if (!closed && gone.length > 0) deliver('missed');
  }

  async function reconnect() {
    client = null;
    if (!closed) log.warn('event connection lost');
    while (!closed && !client) await connect().catch(() => sleep(RETRY_MS));
    if (closed) return client?.end();
    log.info('event connection restored');
    deliver('missed');
    // Until it noticed the loss, this server may have wrongly thought itself alone.
    send('missed');
    flush();
  }

  // The connection runs one statement at a time, so the peer check shares this loop.
  async function sendAll() {
    while (hasWork()) {
      const batch = unsent;
      unsent = [];
      try {
        if (batch.length > 0) await queryOrDisconnect(client, NOTIFY, [toChunks(batch)]);
        if (peerCheckDue) {
          peerCheckDue = false;
          await checkPeers();
        }
      } catch {
        if (batch.length > 0) unsent.unshift(['missed']);
        await sleep(RETRY_MS);
        if (closed) unsent = [];
      }
    }
  }

  function flush() {
    sending ??= sendAll().finally(() => {
      sending = null;
      if (hasWork()) flush();
    });
  }

  // A server that is alone tells nobody. The broadcasts of one commit share a statement.
  function send(name, payload) {
    if (client && peers.size === 0) return void (skippedAt = performance.now());
    if (unsent.length >= MAX_UNSENT) unsent = [['missed']];
    unsent.push([name, payload]);
    queueMicrotask(flush);
  }

  await connect();
  const peerCheckTimer = setInterval(() => {
    peerCheckDue = true;
    flush();
  }, PEER_CHECK_INTERVAL_MS).unref();
  return {
    send,
    async close() {
      closed = true;
      clearInterval(peerCheckTimer);
      flush();
      await sending;
      await client?.end();
    },
  };
}
