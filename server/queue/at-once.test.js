// Several people act on one queue at the same moment; on PostgreSQL, through two servers.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../../rules/calendar.js';
import { QUEUED_STATUSES } from '../../rules/appointment-status.js';
import { startPractice } from '../testing/practice.js';
import { bookedFamily, MID_MORNING } from '../testing/queue.js';
import { queueDueCalls } from './jobs.js';

const practice = await startPractice({ now: MID_MORNING });
const { storage } = practice;
const hasTwo = Boolean(storage.variables.DATABASE_URL);
const second = hasTwo ? await startPractice({ now: MID_MORNING, storage }) : practice;
after(async () => {
  if (hasTwo) await second.stop();
  await practice.stop();
});

const APPOINTMENTS = 10;

async function clinicDay() {
  const clinic = await practice.addClinic();
  const [doctor, desk] = [await practice.addDoctor({ clinic }), await practice.addDesk({ clinic })];
  const appointments = [];
  while (appointments.length < APPOINTMENTS) {
    appointments.push(
      (await bookedFamily(practice, doctor, -20 - 20 * appointments.length)).appointment,
    );
  }
  return { doctor, desk, appointments, queuePath: `/doctors/${doctor.id}/queue` };
}

const idsOf = ({ entries }) =>
  entries.map(entry => `${entry.appointmentId} ${entry.status}`).join();

test('random actions at once never lose or double an entry', async () => {
  const { doctor, desk, appointments, queuePath } = await clinicDay();
  const socket = await second.as(desk.token).connect();
  const step = (person, action) => (server, appointment) =>
    server.as(person.token).post(`/appointments/${appointment.id}/${action}`);
  const onQueue = (person, action) => (server, appointment, toPosition) =>
    server
      .as(person.token)
      .post(`${queuePath}/${action}`, { appointmentId: appointment.id, toPosition });
  const actions = [
    ...Array(3).fill(step(desk, 'check-in')),
    step(desk, 'undo-check-in'),
    ...['start', 'complete', 'return', 'return', 'no-show'].map(action => step(doctor, action)),
    ...['move', 'move', 'skip'].map(action => onQueue(desk, action)),
    onQueue(doctor, 'call-next'),
  ];
  const anyAction = fc.tuple(
    fc.constantFrom(...actions),
    fc.constantFrom(practice, second),
    fc.constantFrom(...appointments),
    fc.integer({ min: 1, max: APPOINTMENTS }),
  );
  const round = fc.noBias(fc.array(anyAction, { minLength: 10, maxLength: 10 }));

  let done = 0;
  for (const together of fc.sample(round, { seed: 2027, numRuns: 25 })) {
    const replies = await Promise.all(together.map(([action, ...input]) => action(...input)));
    assert.deepEqual(
      replies.filter(({ status }) => status !== 200 && status !== 409),
      [],
    );
    done += replies.filter(({ status }) => status === 200).length;

    const queue = await desk.ok.get(queuePath);
    const rows = await practice.context.db
      .selectFrom('appointments')
      .select(['id', 'position'])
      .where('doctorId', '=', doctor.id)
      .where('status', 'in', QUEUED_STATUSES)
      .execute();
    assert.deepEqual(
      queue.entries.map(entry => entry.appointmentId).sort(),
      rows.map(row => row.id).sort(),
    );
    assert.equal(new Set(rows.map(row => row.position)).size, rows.length);
    assert.ok(queue.entries.slice(1).every(entry => entry.status === 'checked_in'));

    const latest = () => socket.frames.findLast(frame => frame.type === 'queue.updated');
    const isCaughtUp = () => idsOf(latest() ?? { entries: [] }) === idsOf(queue);
    if (!isCaughtUp()) await socket.next('queue.updated', isCaughtUp);
  }
  assert.ok(done > 50, `only ${done} actions were allowed`);
});

test('a socket never gets an older queue after a newer one', async () => {
  const { desk, appointments } = await clinicDay();
  const socket = await desk.connect();
  await Promise.all(
    appointments.map(({ id }, index) =>
      (index % 2 ? second : practice).as(desk.token).ok.post(`/appointments/${id}/check-in`),
    ),
  );
  await socket.next('queue.updated', ({ entries }) => entries.length === APPOINTMENTS);
  const lengths = socket.frames.filter(frame => frame.entries).map(frame => frame.entries.length);
  assert.deepEqual(
    lengths,
    lengths.toSorted((one, other) => one - other),
  );
});

test('a call joins the queue once, and its family shows as online, whichever server holds it', async () => {
  const doctor = await practice.addDoctor();
  const family = await bookedFamily(practice, doctor, 5, { type: 'video' });
  const socket = await doctor.connect();
  await second.as(family.token).connect();
  practice.clock.advance(5 * MINUTE);
  await Promise.all([practice, second, practice].map(({ context }) => queueDueCalls(context)));
  const trail = await practice.context.db
    .selectFrom('auditEvents')
    .select('action')
    .where('subjectId', '=', family.appointment.id)
    .execute();
  assert.deepEqual(trail, [{ action: 'appointment.waiting' }]);
  await socket.next('queue.updated', ({ entries }) => entries[0]?.online);
});
