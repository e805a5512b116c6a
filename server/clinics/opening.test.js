import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);

test("a clinic's opening follows its doctors' hours, days off and closures", async () => {
  const clinic = await practice.addClinic();
  const [doctor, family] = [await practice.addDoctor({ clinic }), await practice.addFamily()];
  async function openingAt(instant) {
    practice.clock.set(instant);
    const { items } = await family.ok.get('/clinics');
    const { isOpen, opensAt } = items.find(({ id }) => id === clinic.id);
    return [isOpen, opensAt];
  }
  assert.deepEqual(await openingAt('2027-03-01T21:59:00Z'), [true, null]);
  const night = '2027-03-02T07:00:00Z';
  assert.deepEqual(await openingAt(night), [false, '2027-03-02T14:00:00.000Z']);

  const admin = await practice.addAdmin();
  await admin.ok.post(`/clinics/${clinic.id}/closures`, { date: '2027-03-02' });
  await admin.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date: '2027-03-03' });
  assert.deepEqual(await openingAt(night), [false, '2027-03-04T14:00:00.000Z']);
  await admin.ok.patch(`/admin/users/${doctor.id}`, { active: false });
  assert.deepEqual(await openingAt(night), [false, null]);
});

test('an admin sets the after-hours numbers as people type them', async () => {
  const [admin, clinic] = [await practice.addAdmin(), await practice.addClinic()];
  const path = `/admin/clinics/${clinic.id}`;
  const saved = await admin.ok.patch(path, {
    afterHoursPhone: '(212) 555-0199',
    afterHoursNote: 'A nurse answers all night.',
    emergencyNumber: ' 9-1-1',
  });
  assert.deepEqual([saved.afterHoursPhone, saved.emergencyNumber], ['+12125550199', '911']);
  for (const field of ['afterHoursPhone', 'emergencyNumber']) {
    const { fields } = assertRefused(await admin.patch(path, { [field]: 'nurse' }), 400, 'invalid');
    assert.deepEqual(Object.keys(fields), [field]);
  }
  const renamed = await admin.ok.patch(path, { name: 'Hill' });
  assert.deepEqual([renamed.afterHoursPhone, renamed.emergencyNumber], ['+12125550199', '911']);
});

test('an afternoon off closes a clinic, unless another doctor is in', async () => {
  practice.clock.set('2027-03-01T20:00:00Z');
  const clinic = await practice.addClinic();
  const doctor = await practice.addDoctor({ clinic });
  const afternoon = { date: '2027-03-01', start: '13:00', end: '17:00' };
  await doctor.ok.post(`/doctors/${doctor.id}/blocked-dates`, afternoon);
  const read = async () =>
    (await doctor.ok.get('/clinics')).items.find(({ id }) => id === clinic.id);
  const { isOpen, opensAt } = await read();
  assert.deepEqual([isOpen, opensAt], [false, '2027-03-02T14:00:00.000Z']);
  await practice.addDoctor({ clinic });
  assert.equal((await read()).isOpen, true);
});
