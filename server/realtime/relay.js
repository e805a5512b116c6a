import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'clinic_events';
const PART_LENGTH = 7900;
const MAX_UNSENT = 10_000;
const RETRY_MS = 500;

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

// Carries events between servers. It notifies outside the transaction that caused the event,
// because NOTIFY makes commits take turns.
export async function openRelay(connectionString, log, deliver) {
  let client;
  let unsent = [];
  let sending = null;
  let closed = false;

  async function connect() {
    const fresh = new pg.Client({
      connectionString,
      keepAlive: true,
      connectionTimeoutMillis: 5000,
    });
    const read = partReader(events => events.forEach(([name, payload]) => deliver(name, payload)));
    fresh.on('error', () => {});
    fresh.on('notification', ({ processId, payload }) => {
      if (processId !== fresh.processID) read(payload);
    });
    await fresh.connect();
    await fresh.query(`listen ${CHANNEL}`);
    fresh.once('end', reconnect);
    client = fresh;
  }

  async function reconnect() {
    client = null;
    if (!closed) log.warn('event connection lost');
    while (!closed && !client) await connect().catch(() => sleep(RETRY_MS));
    if (closed) return client?.end();
    deliver('missed');
    flush();
  }

  async function sendAll() {
    while (client && unsent.length > 0) {
      const batch = unsent;
      unsent = [];
      await client
        .query(`select pg_notify('${CHANNEL}', part) from unnest($1::text[]) part`, [
          toParts(batch),
        ])
        .catch(() => {
          unsent = [['missed']];
          return sleep(RETRY_MS);
        });
    }
  }

  function flush() {
    sending ??= sendAll().finally(() => {
      sending = null;
      if (client && unsent.length > 0) flush();
    });
  }

  await connect();
  return {
    send(name, payload) {
      if (unsent.length >= MAX_UNSENT) unsent = [['missed']];
      unsent.push([name, payload]);
      flush();
    },
    async close() {
      closed = true;
      await sending;
      await client?.end();
    },
  };
}
