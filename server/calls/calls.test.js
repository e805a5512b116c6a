import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice({ variables: { ICE_SERVERS: 'stun:127.0.0.1' } });
after(practice.stop);

const HERE = { kind: 'here', muted: false, cameraOn: true, audioOnly: false };

async function addCall(columns) {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  const appointment = await practice.addAppointment({
    child: family.child,
    doctor,
    startsAt: Date.now(),
    type: 'video',
    status: 'in_consult',
    roomName: randomUUID(),
    ...columns,
  });
  const path = `/appointments/${appointment.id}/call-token`;
  const change = values =>
    practice.context.db
      .updateTable('appointments')
      .set(values)
      .where('id', '=', appointment.id)
      .execute();
  return { family, doctor, appointment, path, change };
}

// Gives what the sender hears back: the signal itself, or the refusal.
async function send(socket, token, signal = HERE) {
  const clientId = randomUUID();
  socket.send({ type: 'call.signal', clientId, token, signal });
  socket.send({ type: 'ping' });
  await socket.next('pong');
  return socket.frames.find(frame => (frame.from ?? frame).clientId === clientId);
}

async function signalsHeardBy(socket) {
  socket.send({ type: 'ping' });
  await socket.next('pong');
  return socket.frames.filter(frame => frame.type === 'call.signal');
}

test('the two participants get two-hour tokens and hear each other', async () => {
  const { family, doctor, appointment, path } = await addCall();
  const grant = await family.ok.post(path);
  assert.equal(grant.roomName, appointment.roomName);
  assert.equal(Date.parse(grant.expiresAt) - Date.parse(grant.issuedAt), 2 * HOUR);
  assert.deepEqual(grant.iceServers, [{ urls: ['stun:127.0.0.1'] }]);

  const [parent, doctors] = [await family.connect(), await doctor.connect()];
  await send(parent, grant.token);
  const heard = await doctors.next('call.signal');
  assert.deepEqual([heard.roomName, heard.from.role], [appointment.roomName, 'guardian']);
  assert.deepEqual(heard.signal, HERE);
  assert.ok(!JSON.stringify(heard).includes(grant.token));

  await send(doctors, (await doctor.ok.post(path)).token, { kind: 'bye' });
  await parent.next('call.signal', ({ signal }) => signal.kind === 'bye');
});

test('a second guardian can join, and hears who is there but not their network address', async () => {
  const { family, doctor, path } = await addCall();
  const other = await practice.addSecondGuardian(family.child, { fullName: 'Sam Rivera' });
  const [first, second] = [await family.connect(), await other.connect()];
  const doctors = await doctor.connect();
  const { token } = await other.ok.post(path);
  await send(second, token, { ...HERE, takesOver: true });
  await send(second, token, { kind: 'answer', linkId: randomUUID(), sdp: 'c=IN IP4 192.0.2.7' });
  const kindsHeardBy = async socket => (await signalsHeardBy(socket)).map(one => one.signal.kind);
  assert.deepEqual(await kindsHeardBy(doctors), ['here', 'answer']);
  assert.deepEqual(await kindsHeardBy(first), ['here']);
  const [{ from, signal }] = await signalsHeardBy(first);
  assert.deepEqual([from.userId, from.fullName, signal.takesOver], [other.id, 'Sam Rivera', true]);
});

test('there is no token until the doctor opens the room, nor for a clinic visit', async () => {
  for (const columns of [{ status: 'waiting' }, { status: 'completed' }, { type: 'clinic' }]) {
    const { family, doctor, path } = await addCall(columns);
    assertRefused(await family.post(path), 409, 'room_closed');
    assertRefused(await doctor.post(path), 409, 'room_closed');
  }
});

test('a third person cannot get a token, borrow one, or overhear', async () => {
  const { family, doctor, path } = await addCall();
  const { token } = await family.ok.post(path);
  const [parent, doctors] = [await family.connect(), await doctor.connect()];
  const { addFamily, addDoctor, addDesk, addAdmin } = practice;
  const sockets = [];
  for (const add of [addFamily, addDoctor, addDesk, addAdmin]) {
    const person = await add();
    assertRefused(await person.post(path), 403, 'forbidden');
    sockets.push(await person.connect());
    assert.equal((await send(sockets.at(-1), token)).code, 'forbidden');
  }
  assert.deepEqual(await signalsHeardBy(doctors), []);
  assert.equal((await send(parent, token)).type, 'call.signal');
  for (const socket of sockets) assert.deepEqual(await signalsHeardBy(socket), []);
});

test('a call token is no session token, and a session token is no call token', async () => {
  const { family, path } = await addCall();
  const { token } = await family.ok.post(path);
  assertRefused(await practice.as(token).get('/account'), 401, 'unauthorized');
  const socket = await practice.stranger.connect();
  socket.send({ type: 'auth', token });
  assert.equal(await socket.closed, 4401);
  assert.equal((await send(await family.connect(), family.token)).code, 'forbidden');
});

test('a token ends after two hours, and a new one works', async () => {
  const { family, path } = await addCall();
  const { token } = await family.ok.post(path);
  const socket = await family.connect();
  practice.clock.advance(2 * HOUR - 5 * MINUTE);
  assert.equal((await send(socket, token)).type, 'call.signal');
  practice.clock.advance(5 * MINUTE);
  assert.match((await send(socket, token)).message, /two-hour limit/);
  assert.equal((await send(socket, (await family.ok.post(path)).token)).type, 'call.signal');
});

test('signals end when the room closes, and the token does not open the next room', async () => {
  const { family, path, change } = await addCall();
  const { token } = await family.ok.post(path);
  const socket = await family.connect();
  await change({ status: 'waiting' });
  assert.equal((await send(socket, token)).code, 'room_closed');
  await change({ status: 'in_consult', roomName: randomUUID() });
  assert.equal((await send(socket, token)).code, 'room_closed');
});

test('only known signals pass', async () => {
  const { family, path } = await addCall();
  const { token } = await family.ok.post(path);
  const socket = await family.connect();
  assert.equal((await send(socket, token, { kind: 'chat' })).code, 'invalid');
  assert.deepEqual((await send(socket, token, { ...HERE, text: 'Hi' })).signal, HERE);
});

const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL';
test('a long offer reaches a participant on another server', { skip }, async t => {
  const other = await startPractice({ storage: practice.storage, now: Date.now() });
  t.after(other.stop);
  const { family, doctor, path } = await addCall();
  const parent = await other.as(family.token).connect();
  const offer = { kind: 'offer', to: randomUUID(), linkId: randomUUID(), sdp: 'v'.repeat(20_000) };
  await send(await doctor.connect(), (await doctor.ok.post(path)).token, offer);
  assert.deepEqual((await parent.next('call.signal')).signal, offer);
});
