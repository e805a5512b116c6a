import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);

test('the desk and the doctor find a child by chart number, however it is typed', async () => {
  const [desk, doctor] = [await practice.addDesk(), await practice.addDoctor()];
  const { child, id } = await practice.addFamily({ child: { chartNumber: '0071a', sex: null } });
  await practice.addFamily({ child: { chartNumber: '171a' } });
  await practice.addAppointment({ child, doctor, startsAt: '2027-03-02T14:00:00Z' });
  for (const q of ['0071a', '71A', '%2371a']) {
    const families = (await desk.ok.get(`/guardians?q=${q}`)).items;
    assert.deepEqual(
      families.map(family => [family.id, family.children[0].chartNumber]),
      [[id, '0071a']],
    );
    const patients = (await doctor.ok.get(`/patients?q=${q}`)).items;
    assert.deepEqual(
      patients.map(patient => [patient.id, patient.sex]),
      [[child.id, null]],
    );
  }
  assert.deepEqual((await doctor.ok.get('/patients?q=171a')).items, []);
});
