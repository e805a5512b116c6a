import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import { createQueuePusher } from '../notifications/queue-frames.js';
import { startPractice } from '../testing/practice.js';
import { act, MID_MORNING, minutesFromNow, queuedFamilies, TODAY } from '../testing/queue.js';
import { readDay } from './view.js';

const practice = await startPractice({ now: MID_MORNING });
after(practice.stop);

let clinic, doctor, desk;
beforeEach(async () => {
  clinic = await practice.addClinic();
  [doctor, desk] = [await practice.addDoctor({ clinic }), await practice.addDesk({ clinic })];
});

const queueUp = (...names) => queuedFamilies(practice, { doctor, desk }, names);

test("a changed phone number or name reaches the desk's queue at once", async () => {
  const [family] = await queueUp('Ada');
  const kept = await desk.ok.post('/guardians', { fullName: 'Lee Park', phone: '212 555 0150' });
  const child = await practice.addChild(kept);
  await desk.ok.post('/appointments/unscheduled', {
    childId: child.id,
    doctorId: doctor.id,
    type: 'clinic',
  });
  const socket = await desk.connect();
  const shows = text => socket.next('queue.updated', frame => JSON.stringify(frame).includes(text));

  await family.ok.patch('/account', { phone: '212 555 0177' });
  await shows('+12125550177');
  await desk.ok.put(`/guardians/${kept.id}/contact`, {
    fullName: 'Lee Park',
    phone: '212 555 0188',
  });
  await shows('+12125550188');
  await family.ok.patch(`/children/${family.child.id}`, { fullName: 'Adaeze' });
  await shows('Adaeze');
});

test('a queue that was read before a change is not sent after it', async () => {
  const [first] = await queueUp('Ada', 'Ben');
  const site = { id: doctor.id, clinicId: clinic.id, timezone: clinic.timezone };
  let readBefore;
  const keepResult = {
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      readBefore ??= structuredClone(result);
      return result;
    },
  };
  await readDay({ ...practice.context, db: practice.context.db.withPlugin(keepResult) }, site);
  await act(desk, 'cancel', first.appointment);

  // The first read gives the queue as it was, and the change is announced while it is under way.
  const lengths = [];
  let isFirstRead = true;
  const slowFirstRead = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (!isFirstRead) return result;
      isFirstRead = false;
      push(site, []);
      return readBefore;
    },
  };
  const push = createQueuePusher({
    ...practice.context,
    db: practice.context.db.withPlugin(slowFirstRead),
    broadcast: new EventEmitter(),
    sockets: { isHere: () => false, sendHere: (_to, { entries }) => lengths.push(entries.length) },
  });
  await push(site, []);
  assert.deepEqual(lengths, [1]);
});

test("closing a clinic of 30 doctors with 28 visits each leaves the desk's socket open", async () => {
  for (let doctors = 0; doctors < 30; doctors++) {
    const [doctor, { child }] = [await practice.addDoctor({ clinic }), await practice.addFamily()];
    const visitAt = (_, slot) =>
      practice.addAppointment({ child, doctor, startsAt: minutesFromNow(14 * slot), minutes: 10 });
    await Promise.all(Array.from({ length: 28 }, visitAt));
  }
  const socket = await desk.connect();
  const { strandedCount } = await desk.ok.post(`/clinics/${clinic.id}/closures`, { date: TODAY });
  assert.equal(strandedCount, 840);
  const heard = new Set();
  while (heard.size < 30) {
    heard.add(
      (await socket.next('queue.updated', ({ expected }) => expected[0]?.stranded)).doctorId,
    );
  }
  socket.send({ type: 'ping' });
  await socket.next('pong');
});
