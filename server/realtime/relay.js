import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'clinic_events';
const PART_LENGTH = 7900;
const MAX_UNSENT = 10_000;
const RETRY_MS = 500;
const ROLL_CALL_MS = 2000;
const PATIENCE_MS = 10_000;

const NOTIFY = `select pg_notify('${CHANNEL}', part) from unnest($1::text[]) part`;
const ROLL_CALL = `
  select pid from pg_stat_activity
  where datname = current_database() and application_name = '${CHANNEL}'`;

// A notification holds 8,000 bytes. Those of one statement arrive together and in order, so a
// batch travels as numbered parts that count down to 0.
function toParts(events) {
  const text = Buffer.from(JSON.stringify(events)).toString('base64');
  const parts = text.match(new RegExp(`.{1,${PART_LENGTH}}`, 'g'));
  return parts.map((part, index) => `${parts.length - 1 - index}:${part}`);
}

function partReader(onEvents) {
  let text = '';
  return payload => {
    const [left, part] = payload.split(':');
    text += part;
    if (left !== '0') return;
    const whole = text;
    text = '';
    onEvents(JSON.parse(Buffer.from(whole, 'base64').toString()));
  };
}

// Any failure ends the connection, which brings a new one.
const ask = (client, text, values) =>
  client.query(text, values).catch(error => {
    client.connection.stream.destroy();
    throw error;
  });

const peersOf = async client => (await ask(client, ROLL_CALL)).rows.map(({ pid }) => pid);

// Carries events between servers. It notifies outside the transaction that caused the event,
// because NOTIFY makes commits take turns.
export async function openRelay(connectionString, log, deliver) {
  let client;
  let unsent = [];
  let sending = null;
  let closed = false;
  const peers = new Set();
  let rollCallDue = false;
  const hasWork = () => client && (unsent.length > 0 || rollCallDue);

  async function connect() {
    const fresh = new pg.Client({
      connectionString,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    const read = partReader(events => events.forEach(([name, payload]) => deliver(name, payload)));
    fresh.on('error', () => {});
    fresh.on('notification', ({ processId, payload }) => {
      if (processId === fresh.processID) return;
      peers.add(processId);
      read(payload);
    });
    await fresh.connect();
    await ask(fresh, `set application_name = ${CHANNEL}; listen ${CHANNEL}`);
    peers.clear();
    for (const peer of await peersOf(fresh)) peers.add(peer);
    // An empty batch makes this server known before the others' next roll call.
    await ask(fresh, NOTIFY, [toParts([])]);
    fresh.once('end', reconnect);
    client = fresh;
  }

  // A server that vanished may have committed changes that it never announced. Asking also finds
  // out a connection that died in silence.
  async function callRoll() {
    const known = [...peers];
    const present = await peersOf(client);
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
    flush();
  }

  // One statement at a time: the roll call takes its turn among the notifications.
  async function sendAll() {
    while (hasWork()) {
      const batch = unsent;
      unsent = [];
      try {
        if (batch.length > 0) await ask(client, NOTIFY, [toParts(batch)]);
        if (rollCallDue) {
          rollCallDue = false;
          await callRoll();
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

  await connect();
  const rollCalls = setInterval(() => {
    rollCallDue = true;
    flush();
  }, ROLL_CALL_MS).unref();
  return {
    send(name, payload) {
      if (unsent.length >= MAX_UNSENT) unsent = [['missed']];
      unsent.push([name, payload]);
      flush();
    },
    async close() {
      closed = true;
      clearInterval(rollCalls);
      await sending;
      await client?.end();
    },
  };
}
