import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, dateIn } from '../../rules/calendar.js';
import { frames, routes } from '../subjects.js';
import { ACCESS_ROWS, NEEDS_A_CODE } from '../testing/access-rows.js';
import { EVERYONE, newWorld, peopleIn, SECRETS, SIGNED_IN } from '../testing/access-world.js';
import { startMailbox } from '../testing/mailbox.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';

const mailbox = await startMailbox();
const practice = Object.assign(await startPractice({ variables: mailbox.variables }), { mailbox });
after(() => practice.stop().then(mailbox.stop));

const LISTENERS = peopleIn(SIGNED_IN);
const STATUS_OF_CODE = { forbidden: 403, unauthorized: 401 };

// A pong comes after the answer to every earlier frame.
async function settle(socket) {
  socket.send({ type: 'ping' });
  await Promise.race([socket.next('pong'), socket.closed]);
}

async function sendFrame(person, type, fields) {
  const socket = await person.connect();
  socket.send({ type, clientId: randomUUID(), ...fields });
  if (!person.token) return { status: (await socket.closed) - 4000, body: socket.frames };
  await settle(socket);
  socket.close();
  const error = socket.frames.find(frame => frame.type === 'error');
  return { status: error ? STATUS_OF_CODE[error.code] : 200, body: socket.frames };
}

function call(person, name, { params, query, body } = {}) {
  const [method, pattern] = name.split(' ');
  if (!pattern) return sendFrame(person, name, body);
  const path = pattern.replace(/:(\w+)/g, (_, param) => params[param]);
  return person.request(
    method,
    `${path}?${new URLSearchParams(query)}`,
    method === 'GET' ? undefined : body,
  );
}

function assertKeepsSecrets(who, shown) {
  const text = Buffer.isBuffer(shown) ? shown.toString() : JSON.stringify(shown);
  for (const [name, secret] of Object.entries(SECRETS)) {
    assert.ok(
      peopleIn(secret.seenBy).includes(who) || !text.includes(secret.text),
      `${who} saw ${name}`,
    );
  }
}

const auditCount = async () =>
  (
    await practice.context.db
      .selectFrom('auditEvents')
      .select(({ fn }) => fn.countAll().as('count'))
      .executeTakeFirst()
  ).count;

// Everyone listens while `act` runs, and must hear nothing that is not theirs.
async function inWorld(act) {
  practice.clock.set(MONDAY_MORNING);
  const world = await newWorld(practice);
  const sockets = await Promise.all(LISTENERS.map(who => world[who].connect()));
  await act(world);
  // Queue pushes read the database first, which this waits out.
  await world.doctor.get(`/doctors/${world.doctor.id}/queue`);
  for (const [index, socket] of sockets.entries()) {
    const who = LISTENERS[index];
    socket.close();
    await socket.closed;
    assertKeepsSecrets(who, socket.frames);
    if (!/^(other|removed|invited|admin)/.test(who)) continue;
    const heard = JSON.stringify(socket.frames);
    for (const { id } of [world.guardian, world.child])
      assert.ok(!heard.includes(id), `${who} heard of the family`);
    const types = socket.frames.map(frame => frame.type);
    assert.deepEqual(
      types.filter(type => /^(message|call)\./.test(type)),
      [],
      who,
    );
  }
}

// The doctor's day off, as days from today.
const LEAVE_DAYS = { before: 1, during: 0, after: -1 };

// `check(when)` runs before, during and after a leave for which `cover` covers.
async function aroundLeave(doctor, cover, check) {
  const { db } = practice.context;
  for (const [when, days] of Object.entries(LEAVE_DAYS)) {
    const date = addDays(dateIn(doctor.clinic.timezone, Date.now()), days);
    const leave = { doctorId: doctor.id, coverDoctorId: cover.id, date };
    await db.insertInto('blockedDates').values(leave).execute();
    await check(when);
    await db.deleteFrom('blockedDates').where('coverDoctorId', '=', cover.id).execute();
  }
}

// Whatever another doctor is refused, a cover is refused too, except the absent doctor's threads
// during the leave.
async function checkCover(world, name, input, isForCover) {
  const cover = await practice.addDoctor({ clinic: world.doctor.clinic });
  await aroundLeave(world.doctor, cover, async when => {
    const { status, body } = await call(cover, name, input);
    const succeeds = isForCover && when === 'during';
    assert.ok(
      succeeds ? status < 300 : status === 403,
      `the cover got ${status} ${when} the leave`,
    );
    assertKeepsSecrets(succeeds ? 'cover' : 'nobody', body);
  });
}

test('every route and frame has a row, and every row a route or frame', () => {
  const defined = [
    ...routes.map(({ method, path }) => `${method} ${path}`),
    ...frames.map(({ type }) => type),
  ];
  assert.deepEqual([...new Set(ACCESS_ROWS.map(([name]) => name))].sort(), defined.sort());
});

for (const [name, allowedNames, prepare, { isForCover } = {}] of ACCESS_ROWS) {
  const allowed = peopleIn(allowedNames);
  test(`${name} is for ${allowed.join(', ') || 'the holder of a code'}`, async () => {
    async function succeed(world, who, input) {
      const { status, body } = await call(world[who], name, input);
      assert.ok(status < 300, `${who} got ${status}: ${JSON.stringify(body)}`);
      assertKeepsSecrets(who, body);
    }

    const onlyReads = name.startsWith('GET');
    await inWorld(async world => {
      const input = await prepare?.(world, practice);
      const logged = await auditCount();
      for (const who of peopleIn(EVERYONE).filter(one => !allowed.includes(one))) {
        const { status, body } = await call(world[who], name, input);
        assert.equal(status, NEEDS_A_CODE[name] ?? (who === 'nobody' ? 401 : 403), who);
        assertKeepsSecrets('nobody', body);
      }
      assert.equal(await auditCount(), logged, 'a refused call changed something');
      if (onlyReads) for (const who of allowed) await succeed(world, who, input);
      const isForAnyDoctor = allowed.includes('otherDoctor') || NEEDS_A_CODE[name];
      if (!isForAnyDoctor) await checkCover(world, name, input, isForCover);
    });
    // Those two stand with the other family, which has shown that the call succeeds.
    const writers = allowed.filter(who => !/^(removed|invited)/.test(who));
    for (const who of onlyReads ? [] : writers) {
      await inWorld(async world =>
        succeed(world, who, await prepare?.(world, practice, world[who])),
      );
    }
  });
}
