import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
const admin = await practice.addAdmin();
const signIn = (email, password) => practice.stranger.post('/auth/login', { email, password });
const change = (user, changes) => admin.patch(`/admin/users/${user.id}`, changes);

test('a clinic needs a real time zone, and its phone is stored as E.164', async () => {
  const form = { name: 'Hill', timezone: 'america/new york', phone: '(212) 555-0142' };
  const clinic = await admin.ok.post('/admin/clinics', form);
  assert.deepEqual([clinic.timezone, clinic.phone], ['America/New_York', '+12125550142']);
  for (const timezone of ['Mars/Olympus', 'EST', 'BST', 'GMT', '+01:00']) {
    const reply = await admin.post('/admin/clinics', { ...form, timezone });
    assert.ok(assertRefused(reply, 400, 'invalid').fields.timezone, timezone);
  }
});

test('a new doctor can sign in, with a proven address and every kind of visit', async () => {
  const { id: clinicId } = await practice.addClinic();
  const form = { role: 'doctor', fullName: 'Dr. Wu', email: 'Wu@example.org', password: PASSWORD };
  assertRefused(await admin.post('/admin/users', form), 400, 'invalid');
  await admin.ok.post('/admin/users', { ...form, clinicId });
  const { user } = (await signIn('wu@example.org', PASSWORD)).body;
  assert.deepEqual([user.role, user.clinicId, user.emailProven], ['doctor', clinicId, true]);
  assert.deepEqual(user.consultTypes, ['clinic', 'remote', 'video']);
});

test('switching off ends tokens and sockets, and switching on lets them sign in again', async () => {
  const desk = await practice.addDesk();
  const socket = await desk.connect();
  assert.equal((await change(desk, { active: false })).body.active, false);
  assert.equal(await socket.closed, 4401);
  assertRefused(await signIn(desk.email, PASSWORD), 401, 'unauthorized');
  await change(desk, { active: true });
  assertRefused(await desk.get('/account'), 401, 'unauthorized');
  assert.equal((await signIn(desk.email, PASSWORD)).status, 200);
});

test('the desk and the family hear at once that a doctor is switched off', async () => {
  const clinic = await practice.addClinic();
  const [doctor, desk] = [await practice.addDoctor({ clinic }), await practice.addDesk({ clinic })];
  const family = await practice.addFamily();
  const { child } = family;
  const { id } = await practice.addAppointment({ child, doctor, startsAt: '2027-03-02T14:00:00Z' });
  const sockets = [await desk.connect(), await family.connect()];
  await change(doctor, { active: false });
  for (const socket of sockets) {
    await socket.next('stale', ({ keys }) => keys.flat().includes('appointments'));
  }
  assert.equal((await family.ok.get(`/appointments/${id}`)).stranded, true);
});

test('a reset password replaces the old one and lifts a lock-out', async () => {
  const desk = await practice.addDesk();
  await Promise.all(Array.from({ length: 10 }, () => signIn(desk.email, 'wrong')));
  await change(desk, { password: 'a new password' });
  assertRefused(await desk.get('/account'), 401, 'unauthorized');
  assertRefused(await signIn(desk.email, PASSWORD), 401, 'unauthorized');
  assert.equal((await signIn(desk.email, 'a new password')).status, 200);
});

test('a role is granted to an empty account, not to a family', async () => {
  const { id: clinicId } = await practice.addClinic();
  const [newcomer, family] = [await practice.addGuardian(), await practice.addFamily()];
  assert.equal((await change(newcomer, { role: 'staff', clinicId })).body.role, 'staff');
  assertRefused(await change(family, { role: 'staff', clinicId }), 400, 'invalid');
});

test('upcoming visits hold a doctor to their post and a clinic to its zone', async () => {
  const doctor = await practice.addDoctor({ clinic: await practice.addClinic() });
  const { child } = await practice.addFamily();
  await practice.addAppointment({ child, doctor, startsAt: '2027-03-02T14:00:00Z' });
  assertRefused(await change(doctor, { role: 'staff' }), 409, 'has_appointments');
  const moved = await admin.patch(`/admin/clinics/${doctor.clinicId}`, { timezone: 'Asia/Tokyo' });
  assertRefused(moved, 409, 'has_appointments');
  assert.equal((await change(doctor, { specialty: 'Allergy' })).body.specialty, 'Allergy');
});

test('admins cannot leave the practice without one', async () => {
  assertRefused(await change(admin, { active: false }), 400, 'invalid');
  const pair = [await practice.addAdmin(), await practice.addAdmin()];
  const replies = await Promise.all(
    pair.map((one, index) => one.patch(`/admin/users/${pair[1 - index].id}`, { active: false })),
  );
  assert.equal(replies.filter(reply => reply.status === 200).length, 1);
});

test('the list holds no family, which is found only by its whole address', async () => {
  const family = await practice.addFamily();
  const { items } = await admin.ok.get('/admin/users');
  assert.ok(items.length > 0 && items.every(user => user.role !== 'guardian'));
  const found = await admin.ok.get(`/admin/users?email=${family.email}`);
  assert.deepEqual(
    found.items.map(user => user.id),
    [family.id],
  );
});
