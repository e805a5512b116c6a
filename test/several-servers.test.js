import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { SIGNED_OUT } from '../rules/socket.js';
import { withConnection } from '../server/database/open.js';
import { assertRefused } from '../server/testing/client.js';
import { formWith, pdfOf } from '../server/testing/files.js';
import { createLog } from '../server/log.js';
import { openRelay } from '../server/realtime/relay.js';
import { startMailbox } from '../server/testing/mailbox.js';
import { PASSWORD } from '../server/testing/people.js';
import { act, bookedFamily, MID_MORNING } from '../server/testing/queue.js';
import { addThread, deliver, sendFrame } from '../server/testing/threads.js';
import { times } from '../server/testing/times.js';
import { backstage, closeAfter, needsPostgres, storageOn } from './support/databases.js';
import { startProcess } from './support/server-process.js';
import { until } from './support/until.js';

async function startBoth(t, variables) {
  const servers = await times(2, () => startProcess(variables));
  for (const server of servers) closeAfter(t, server.stop);
  return servers;
}

test('two servers that start at once on an empty database agree', needsPostgres, async t => {
  const { variables } = await storageOn(t, 'PostgreSQL');
  const admin = { email: 'alex@example.org', password: PASSWORD };
  const [one, two] = await startBoth(t, {
    ...variables,
    ADMIN_EMAIL: admin.email,
    ADMIN_PASSWORD: PASSWORD,
  });
  const signedIn = await one.as().ok.post('/auth/login', admin);
  assert.equal((await two.as(signedIn).ok.get('/admin/users')).items.length, 1);
});

test('a lone server relays nothing, and one that joins misses nothing', needsPostgres, async t => {
  const { DATABASE_URL } = (await storageOn(t, 'PostgreSQL')).variables;
  async function join() {
    const heard = [];
    const relay = await openRelay(DATABASE_URL, createLog('silent'), name => heard.push(name));
    closeAfter(t, relay.close);
    return { ...relay, heard };
  }
  const first = await join();
  const query = t.mock.method(pg.Client.prototype, 'query');
  first.send('unheard');
  await setImmediate();
  assert.ok(query.mock.calls.every(call => !call.arguments[0].includes('pg_notify')));

  // The first may not know of the second yet. Then it says that something was missed.
  const second = await join();
  first.send('early');
  await until('the second hears', () => second.heard.some(name => /early|missed/.test(name)));
  first.send('later');
  await until('the second hears again', () => second.heard.includes('later'));
});

async function addCast(practice) {
  const { family, doctor, thread } = await addThread(practice);
  return {
    family,
    doctor,
    thread,
    desk: await practice.addDesk(),
    rivals: await times(50, () => practice.addFamily()),
    inClinic: await bookedFamily(practice, doctor, 10),
    onVideo: await bookedFamily(practice, doctor, 24 * 60, { type: 'video', date: '2027-03-01' }),
  };
}

test('two servers act as one', needsPostgres, async t => {
  const storage = await storageOn(t, 'PostgreSQL');
  const cast = await backstage(storage, addCast, MID_MORNING);
  const { family, doctor, thread, desk, rivals, inClinic, onVideo } = cast;
  const mailbox = await startMailbox();
  closeAfter(t, mailbox.stop);
  const servers = await startBoth(t, {
    ...storage.variables,
    ...mailbox.variables,
    RATE_LIMIT_FACTOR: '1',
  });
  const [one, two] = servers;
  const ask = async (text, values) =>
    (await withConnection(storage.variables, ({ query }) => query(text, values))).rows;

  await t.test('50 bookings of one slot have one winner, who is mailed once', async () => {
    const slot = { doctorId: doctor.id, type: 'clinic', startsAt: '2027-03-10T15:00:00Z' };
    await ask(`update users set email_proven_at = created_at where role = 'guardian'`);
    const replies = await times(50, n =>
      servers[n % 2].as(rivals[n]).post('/appointments', { ...slot, childId: rivals[n].child.id }),
    );
    const outcomes = replies.map(({ status, body }) => body.error?.code ?? status);
    assert.deepEqual(outcomes.toSorted(), [201, ...Array(49).fill('slot_taken')]);
    await mailbox.next(rivals[outcomes.indexOf(201)].email);
  });

  await t.test('of 60 mails, which both are sending, each goes out once', async () => {
    const addressOf = n => `parent${n}@example.org`;
    await times(60, n => servers[n % 2].as().ok.post('/auth/otp/request', { email: addressOf(n) }));
    const codes = await times(60, n => mailbox.nextCode(addressOf(n)));
    const waiting = 'select from mails where sealed is not null';
    await until('the outbox is empty', async () => (await ask(waiting)).length === 0);
    assert.deepEqual(await ask('select distinct tries from mails where sent_at is not null'), [
      { tries: 1 },
    ]);
    await two.as().ok.post('/auth/otp/verify', { email: addressOf(0), code: codes[0] });
  });

  await t.test('a check-in on one reaches the family on the other', async () => {
    const socket = await two.as(inClinic).connect();
    await act(one.as(desk), 'check-in', inClinic.appointment);
    await socket.next('queue.updated', ({ entries }) => entries[0]?.position === 1);
  });

  await t.test('messages sent to both at once arrive on both, once each', async () => {
    const sockets = [await one.as(family).connect(), await two.as(doctor).connect()];
    const frames = await times(20, n => sendFrame(thread, `${n} ${'語'.repeat(1990)}`));
    frames.forEach((frame, n) => sockets[n % 2].send(frame));
    for (const socket of sockets) {
      const heard = [];
      while (heard.length < frames.length) heard.push(await socket.next('message.new'));
      assert.deepEqual(
        new Set(heard.map(({ message }) => message.body)),
        new Set(frames.map(({ body }) => body)),
      );
    }
  });

  await t.test('an upload to one downloads from the other', async () => {
    const { fileKey } = await one.as(family).ok.post('/files', formWith(pdfOf()));
    assert.deepEqual(await two.as(family).ok.get(`/files/${fileKey}`), pdfOf());
  });

  await t.test('a video visit becomes waiting once, and its signals cross', async () => {
    const { appointment } = onVideo;
    const listener = await two.as(onVideo).connect();
    await ask(
      `update appointments set starts_at = '2027-03-01T14:45Z', ends_at = '2027-03-01T15:00Z' where id = $1`,
      [appointment.id],
    );
    await listener.next('queue.updated', ({ entries }) => entries[0]?.status === 'waiting');
    await act(one.as(doctor), 'start', appointment);
    const { token } = await act(two.as(doctor), 'call-token', appointment);
    const signal = { kind: 'answer', linkId: randomUUID(), sdp: 'v'.repeat(30_000) };
    (await one.as(doctor).connect()).send({
      type: 'call.signal',
      clientId: randomUUID(),
      token,
      signal,
    });
    assert.deepEqual((await listener.next('call.signal')).signal, signal);
    const logged = `select action from audit_events where subject_id = $1 and action like '%waiting'`;
    assert.equal((await ask(logged, [appointment.id])).length, 1);
  });

  await t.test('a sign-out on one ends the token and its socket on the other', async () => {
    const socket = await two.as(rivals[0]).connect();
    await one.as(rivals[0]).ok.post('/auth/logout');
    assert.equal(await socket.closed, SIGNED_OUT);
    assertRefused(await two.as(rivals[0]).get('/account'), 401, 'unauthorized');
  });

  await t.test('wrong passwords and request rates are counted together', async () => {
    const signIn = (n, password) =>
      servers[n % 2].as().post('/auth/login', { email: rivals[1].email, password });
    for (let n = 0; n < 10; n += 1) assertRefused(await signIn(n, 'wrong'), 401, 'unauthorized');
    assertRefused(await signIn(0, PASSWORD), 429, 'rate_limited');

    // The limit is 200 in ten minutes, and each server would allow that many alone.
    let allowed = 0;
    while ((await servers[allowed % 2].as(rivals[2]).post('/files')).status !== 429) allowed += 1;
    assert.ok(allowed >= 200 && allowed < 300, `${allowed} were allowed`);
  });

  await t.test(
    'after the listening connection drops, clients catch up and events flow',
    async () => {
      const [kept, ended] = [await two.as(doctor).connect(), await two.as(rivals[3]).connect()];
      // Ends the session in the database directly, so that no server gets an event.
      await ask('delete from sessions where user_id = $1', [rivals[3].id]);
      const listeners = `from pg_stat_activity where application_name = 'clinic_events'`;
      assert.equal((await ask(`select pg_terminate_backend(pid) ${listeners}`)).length, 2);
      await kept.next('resync');
      assert.equal(await ended.closed, SIGNED_OUT);
      await until('both listen again', () =>
        servers.every(({ output }) => output.includes('event connection restored')),
      );
      const { id } = await deliver(
        await one.as(family).connect(),
        sendFrame(thread, 'Still there?'),
      );
      await kept.next('message.new', ({ message }) => message.id === id);
    },
  );

  await t.test(
    "when one is killed, the other's clients catch up on what it may not have told",
    async () => {
      const socket = await two.as(doctor).connect();
      await one.stop('SIGKILL');
      await socket.next('resync');
    },
  );

  const mailed = mailbox.mails.map(({ to, subject }) => `${to} ${subject}`);
  assert.deepEqual(mailed, [...new Set(mailed)]);
  assert.deepEqual(
    servers.flatMap(server => server.logLines()).filter(({ level }) => level >= 50),
    [],
  );
});
