import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientFor } from '../../server/testing/client.js';
import { formWith, pdfOf, pictureOf } from '../../server/testing/files.js';
import { addThread, sendFrame } from '../../server/testing/threads.js';
import { times } from '../../server/testing/times.js';
import { until } from './until.js';

// Families who book, write and upload without pause, and a ledger of what they were told is saved.

export const addBusyFamilies = practice => times(3, () => addThread(practice));

export const newLedger = () => ({
  booked: [],
  cancelled: [],
  messages: [],
  files: [],
  records: [],
  refusals: [],
});

class Refused extends Error {}

function accepted({ status, body, headers }, ledger) {
  if (status < 300) return body;
  ledger.refusals.push({ status, ...body.error, retryAfter: headers.get('retry-after') });
  throw new Refused();
}

async function bookAndCancel(client, { family, doctor }, ledger) {
  const { items: upcoming } = accepted(await client.get('/appointments?view=upcoming'), ledger);
  for (const { id } of upcoming.slice(1)) {
    accepted(await client.post(`/appointments/${id}/cancel`), ledger);
    ledger.cancelled.push(id);
  }
  const slots = `/doctors/${doctor.id}/slots?from=2027-03-03&to=2027-03-03`;
  const [{ startsAt }] = accepted(await client.get(slots), ledger).items;
  const appointment = {
    childId: family.child.id,
    doctorId: doctor.id,
    type: 'clinic',
    reason: 'Cough',
  };
  const reply = await client.post('/appointments', {
    ...appointment,
    startsAt,
    clientId: randomUUID(),
  });
  ledger.booked.push(accepted(reply, ledger).id);
}

async function uploadRecord(client, { family }, ledger) {
  const bytes = Buffer.concat([pdfOf(), Buffer.from(randomBytes(8000).toString('hex'))]);
  const { fileKey } = accepted(await client.post('/files', formWith(bytes)), ledger);
  ledger.files.push({ fileKey, bytes });
  const record = { kind: 'document', title: 'Lab sheet', fileKey };
  const reply = await client.post(`/children/${family.child.id}/records`, record);
  ledger.records.push(accepted(reply, ledger).id);
}

async function writeMessages(client, { thread }, ledger) {
  const photo = formWith(await pictureOf().jpeg().toBuffer());
  const { fileKey } = accepted(await client.post('/files', photo), ledger);
  const { socket, send, frames, close } = await client.connect();
  try {
    for (const attachmentKey of [fileKey, ...Array(9)]) {
      const frame = sendFrame(thread, 'Still coughing', { attachmentKey });
      const answer = () =>
        frames.find(seen => (seen.clientId ?? seen.message?.clientId) === frame.clientId);
      send(frame);
      while (!answer()) {
        if (socket.readyState !== socket.OPEN) throw new Refused();
        await sleep(2);
      }
      if (answer().type === 'error') ledger.refusals.push(answer());
      else ledger.messages.push(answer().message.id);
    }
  } finally {
    close();
  }
}

// A server that is down or killed shows as a failed fetch or a socket that does not get ready.
const isCutOff = error =>
  ['fetch failed', 'terminated'].includes(error.message) ||
  ['ECONNREFUSED', 'ECONNRESET', 'SOCKET_CLOSED'].includes(error.code);

export function startWorkload(url, families, ledger) {
  let stopped = false;
  const faults = [];
  const workers = families.flatMap(scene =>
    [bookAndCancel, uploadRecord, writeMessages].map(async work => {
      while (!stopped) {
        await work(clientFor(url, scene.family.token), scene, ledger).catch(error => {
          if (!(error instanceof Refused) && !isCutOff(error)) faults.push(error);
          return sleep(20);
        });
      }
    }),
  );
  return {
    // Waits for one more of each kind to be saved.
    async progress() {
      const before = ['booked', 'messages', 'records'].map(kind => [kind, ledger[kind].length]);
      await until('the families get something saved', () => {
        assert.ifError(faults[0]);
        return before.every(([kind, count]) => ledger[kind].length > count);
      });
    },
    async stop() {
      stopped = true;
      await Promise.all(workers);
      assert.ifError(faults[0]);
    },
  };
}
