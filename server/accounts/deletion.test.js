import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { PASSWORD } from '../testing/people.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';

const { practice, mailbox } = await startPracticeWithMail();
const { stranger } = practice;
const rowsOf = (table, childId) =>
  practice.context.db.selectFrom(table).selectAll().where('childId', '=', childId).execute();

test('deleting a family cancels its visits, hides its chart and frees its address', async () => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const { child, email } = family;
  const inAnHour = await practice.addAppointment({ child, doctor, startsAt: '2027-03-01T13:00Z' });
  const records = `/children/${child.id}/records`;
  await doctor.ok.post(records, { kind: 'visit_note', title: 'Otitis', body: 'Left ear' });
  const socket = await family.connect();

  assert.equal((await family.delete('/account')).status, 204);
  assert.equal(await socket.closed, 4401);
  assertRefused(await family.get('/account'), 401, 'unauthorized');
  const signIn = await stranger.post('/auth/login', { email, password: PASSWORD });
  assertRefused(signIn, 401, 'unauthorized');
  assertRefused(await doctor.get(records), 404, 'not_found');
  const [appointment] = await rowsOf('appointments', child.id);
  assert.deepEqual([appointment.id, appointment.status], [inAnHour.id, 'cancelled']);
  assert.equal((await rowsOf('records', child.id)).length, 1);

  const form = { fullName: 'Pat', email, password: PASSWORD };
  const { token, user } = await stranger.ok.post('/auth/signup', form);
  assert.notEqual(user.id, family.id);
  assert.deepEqual((await practice.as(token).ok.get('/children')).items, []);
});

test('a booking that races a deletion is never left behind', async () => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  for (let round = 0; round < 16; round++) {
    const family = await practice.addFamily();
    const childId = family.child.id;
    const startsAt = new Date(Date.parse('2027-03-03T14:00Z') + round * 900_000).toISOString();
    const appointment = { childId, doctorId: doctor.id, type: 'clinic', startsAt, reason: 'Cough' };
    const [booking, deletion] = await Promise.all([
      desk.post('/appointments', appointment),
      family.delete(round % 2 ? '/account' : `/children/${childId}`),
    ]);
    const live = (await rowsOf('appointments', childId)).filter(row => row.status === 'booked');
    assert.match(
      `${booking.status} ${deletion.status} ${live.length}`,
      /^(201 409 1|201 204 0|404 204 0)$/,
    );
  }
});

test('a doctor with upcoming visits cannot leave', async () => {
  const [busy, free] = [await practice.addDoctor(), await practice.addDoctor()];
  const { child } = await practice.addFamily();
  await practice.addAppointment({ child, doctor: busy, startsAt: '2027-03-02T15:00Z' });
  assertRefused(await busy.delete('/account'), 409, 'has_appointments');
  await free.ok.delete('/account');
});

test('of two admins who leave at once, one stays', async () => {
  const admins = [await practice.addAdmin(), await practice.addAdmin()];
  const replies = await Promise.all(admins.map(admin => admin.delete('/account')));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [204, 403]);
});

test('a deletion waits for a running consult', async () => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const running = { status: 'in_consult', position: 1, calledAt: new Date(Date.now()) };
  const { id } = await practice.addAppointment({
    child: family.child,
    doctor,
    startsAt: Date.now(),
    ...running,
  });
  assertRefused(await family.delete('/account'), 409, 'has_appointments');
  await doctor.ok.post(`/appointments/${id}/complete`);
  await family.ok.delete('/account');
});

test('ten minutes after signing in, a deletion takes the password or a code', async () => {
  const byCode = { passwordHash: null, emailProvenAt: new Date(Date.now()) };
  const people = [
    await practice.addFamily(),
    await practice.addFamily(byCode),
    await practice.addFamily(byCode),
  ];
  practice.clock.advance(11 * MINUTE);
  for (const person of people) {
    assertRefused(await person.delete('/account'), 400, 'invalid');
    assertRefused(await person.delete('/account', { currentPassword: 'a guess' }), 400, 'invalid');
    assertRefused(await person.delete('/account', { code: '123456' }), 401, 'unauthorized');
  }
  await people[0].ok.delete('/account', { currentPassword: PASSWORD });
  for (const [index, path] of ['/account/email/request', '/auth/otp/request'].entries()) {
    const { email, ok } = people[index + 1];
    await ok.post(path, { email });
    await ok.delete('/account', { code: await mailbox.nextCode(email) });
  }
});

test('a phone left signed in to an account without a password cannot give it one, or an address', async () => {
  const person = await practice.addFamily({
    passwordHash: null,
    emailProvenAt: new Date(Date.now()),
  });
  const changes = [
    ['/account/email/request', { email: 'finder@example.org' }],
    ['/account/password', { newPassword: 'a first password' }],
  ];
  for (const [path, change] of changes) {
    practice.clock.advance(11 * MINUTE);
    assert.ok((await person.post(path, change)).body.error.fields.code);
    assertRefused(await person.post(path, { ...change, code: '123456' }), 401, 'unauthorized');
    await person.ok.post('/account/email/request', { email: person.email });
    const proven = { ...change, code: await mailbox.nextCode(person.email) };
    await person.ok.post(path, proven);
    // "Send a new code" repeats the request, whose own code is spent.
    if (change.email) await person.ok.post(path, proven);
  }
  assert.equal((await person.ok.get('/account')).hasPassword, true);
});
