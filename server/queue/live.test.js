import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { createQueuePusher } from '../notifications/queue-frames.js';
import { refreshQueues } from '../notifications/queue-jobs.js';
import { toUser } from '../realtime/audiences.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';
import {
  act,
  bookedFamily,
  MID_MORNING,
  minutesFromNow,
  queuedFamilies,
} from '../testing/queue.js';
import { queueDueCalls } from './jobs.js';

const practice = await startPractice({ now: MID_MORNING });
after(practice.stop);

let doctor, desk;
beforeEach(async () => {
  practice.clock.set(MID_MORNING);
  const clinic = await practice.addClinic();
  [doctor, desk] = [await practice.addDoctor({ clinic }), await practice.addDesk({ clinic })];
});

const queueUp = (...names) => queuedFamilies(practice, { doctor, desk }, names);
const statusOf = async appointment => (await desk.ok.get(`/appointments/${appointment.id}`)).status;
const queueWhere = (socket, fits) => socket.next('queue.updated', fits);

test('a family hears of its own place, and of nobody else', async () => {
  const [first, second] = await queueUp('Ada', 'Ben');
  const [leaving, staying] = [await first.connect(), await second.connect()];
  const outsider = await (await bookedFamily(practice, doctor, 240)).connect();
  await act(doctor, 'start', first.appointment);
  await act(doctor, 'complete', first.appointment);

  assert.deepEqual(await queueWhere(staying, ({ entries }) => entries[0].position === 1), {
    type: 'queue.updated',
    doctorId: doctor.id,
    date: '2027-03-01',
    lateMinutes: 0,
    entries: [
      {
        appointmentId: second.appointment.id,
        status: 'checked_in',
        position: 1,
        waitMinutes: 0,
        likelyMinutes: 0,
        range: null,
        isNext: true,
        away: false,
        travelMinutes: null,
        comeInAt: null,
        toldToComeIn: false,
        stranded: false,
        doctorLeft: false,
        forecast: (await second.ok.get(`/appointments/${second.appointment.id}`)).forecast,
      },
    ],
    expected: [],
  });
  await queueWhere(leaving, ({ entries }) => entries.length === 0);
  assert.doesNotMatch(JSON.stringify(staying.frames), new RegExp(`Ada|${first.appointment.id}`));
  outsider.send({ type: 'ping' });
  await outsider.next('pong');
  assert.deepEqual(
    outsider.frames.map(frame => frame.type),
    ['ready', 'pong'],
  );
});

test('a family whose place is unchanged hears only the periodic refresh', async () => {
  const [first, second] = await queueUp('Ada', 'Ben');
  const heard = [];
  // A pusher of its own, which the server's timed refresh does not reach.
  const push = createQueuePusher({
    ...practice.context,
    broadcast: new EventEmitter(),
    sockets: { isHere: () => true, sendHere: ([audience]) => heard.push(audience) },
  });
  async function familiesTold(guardianId) {
    heard.length = 0;
    await push({ ...doctor, timezone: doctor.clinic.timezone }, guardianId && [guardianId]);
    return [first, second].map(({ id }) => heard.includes(toUser(id)));
  }
  assert.deepEqual(await familiesTold(second.id), [true, true]);
  assert.deepEqual(await familiesTold(second.id), [false, true]);
  assert.deepEqual(await familiesTold(), [true, true]);
});

test('the doctor and the desk get the queue as they would fetch it', async () => {
  const sockets = [await doctor.connect(), await desk.connect()];
  await bookedFamily(practice, doctor, 240);
  await queueUp('Ada', 'Ben');
  const queue = await desk.ok.get(`/doctors/${doctor.id}/queue`);
  for (const socket of sockets) {
    const frame = await queueWhere(socket, ({ entries }) => entries.length === 2);
    assert.deepEqual(frame, { type: 'queue.updated', ...queue });
  }
});

test('the queue that follows a deleted account holds nothing of its family', async () => {
  const leaving = await bookedFamily(practice, doctor, 120);
  const missed = { child: leaving.child, doctor, startsAt: minutesFromNow(-60), status: 'no_show' };
  await practice.addAppointment(missed);
  const socket = await desk.connect();
  await leaving.ok.delete('/account');
  assert.doesNotMatch(JSON.stringify(await queueWhere(socket)), new RegExp(leaving.child.id));
});

test("a change to another day's visit reads no queue", async t => {
  const family = await bookedFamily(practice, doctor, 24 * 60);
  const emit = t.mock.method(practice.context.broadcast, 'emit');
  await act(family, 'cancel', family.appointment);
  const names = emit.mock.calls.map(call => call.arguments[0]);
  assert.ok(names.length > 0 && !names.includes('push-queue'));
});

test('a family still at home hears that the doctor is late, and that they caught up', async () => {
  const [waiting] = await queueUp('Ada');
  const family = await bookedFamily(practice, doctor, 120);
  const socket = await family.connect();
  practice.clock.advance(23 * MINUTE);
  await refreshQueues(practice.context);
  const { lateMinutes, entries } = await queueWhere(socket);
  assert.deepEqual([lateMinutes, entries], [20, []]);
  assert.equal((await family.ok.get(`/appointments/${family.appointment.id}`)).lateMinutes, 20);

  await act(desk, 'cancel', waiting.appointment);
  await queueWhere(socket, frame => frame.lateMinutes === 0);
});

test('a family that has not checked in hears its forecast move', async () => {
  const family = await bookedFamily(practice, doctor, -14.5);
  const socket = await family.connect();
  await queueUp('A', 'B', 'C');
  const { forecast } = await family.ok.get(`/appointments/${family.appointment.id}`);
  const isLatest = ({ expected }) => isDeepStrictEqual(expected[0].forecast, forecast);
  assert.deepEqual((await queueWhere(socket, isLatest)).entries, []);
});

test('the desk hears of a new doctor, and of one who is switched off', async () => {
  const [admin, socket] = [await practice.addAdmin(), await desk.connect()];
  const columnsChange = () => socket.next('stale', ({ keys }) => keys.flat().includes('queue'));
  const { id } = await admin.ok.post('/admin/users', {
    role: 'doctor',
    fullName: 'Dr. New',
    email: 'new@example.org',
    password: PASSWORD,
    clinicId: desk.clinicId,
  });
  await columnsChange();
  assert.equal((await desk.ok.get('/queues')).items.length, 2);
  await admin.ok.patch(`/admin/users/${id}`, { active: false });
  await columnsChange();
  assert.equal((await desk.ok.get('/queues')).items.length, 1);
});

test('a call joins the queue at its start by itself, once', async () => {
  const family = await bookedFamily(practice, doctor, 30, { type: 'video' });
  const inClinic = await bookedFamily(practice, doctor, 10);
  const socket = await family.connect();
  await queueDueCalls(practice.context);
  assert.equal(await statusOf(family.appointment), 'booked');

  practice.clock.advance(30 * MINUTE);
  await queueWhere(socket, ({ entries }) => entries[0]?.status === 'waiting');
  await queueDueCalls(practice.context);
  const { db } = practice.context;
  const trail = db
    .selectFrom('auditEvents')
    .select('action')
    .where('subjectId', '=', family.appointment.id);
  assert.deepEqual(await trail.execute(), [{ action: 'appointment.waiting' }]);
  assert.equal(await statusOf(inClinic.appointment), 'booked');
});

test('the doctor sees a waiting family come online and go', async () => {
  const family = await bookedFamily(practice, doctor, -1, { type: 'remote' });
  const socket = await doctor.connect();
  await queueDueCalls(practice.context);
  assert.equal((await doctor.ok.get(`/doctors/${doctor.id}/queue`)).entries[0].online, false);
  const phone = await family.connect();
  await queueWhere(socket, ({ entries }) => entries[0]?.online);
  socket.frames.length = 0;
  phone.close();
  await queueWhere(socket, ({ entries }) => entries[0].online === false);
});

test('what another server said of who is online lapses when it falls silent', async () => {
  const { appointment } = await bookedFamily(practice, doctor, -1, { type: 'video' });
  await queueDueCalls(practice.context);
  const socket = await doctor.connect();
  const { id, clinicId, clinic } = doctor;
  const doctors = { [appointment.id]: { id, clinicId, timezone: clinic.timezone } };
  practice.context.broadcast.emit('who-is-online', {
    from: 'a server about to be killed',
    doctors,
  });
  await queueWhere(socket, ({ entries }) => entries[0].online);
  socket.frames.length = 0;
  practice.clock.advance(MINUTE);
  await queueWhere(socket, ({ entries }) => !entries[0].online);
});

test("calls that fell due during a stop join in order, but not yesterday's", async () => {
  const call = minutes => bookedFamily(practice, doctor, minutes, { type: 'video', minutes: 10 });
  const [second, first, stale] = [
    await call(24 * 60 - 15),
    await call(24 * 60 - 30),
    await call(60),
  ];
  await practice.restart(() => practice.clock.advance(DAY));
  await queueDueCalls(practice.context);
  const { entries } = await doctor.ok.get(`/doctors/${doctor.id}/queue`);
  assert.deepEqual(
    entries.map(entry => entry.appointmentId),
    [first.appointment.id, second.appointment.id],
  );
  assert.equal(await statusOf(stale.appointment), 'booked');
});
