import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(() => practice.stop());

test('a family is on the app once any guardian has signed in', async () => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const { child } = await practice.addFamily({ email: null, passwordHash: null });
  const { id } = await practice.addAppointment({ child, doctor, startsAt: '2027-03-02T14:00:00Z' });
  const thread = { childId: child.id, clinicId: desk.clinic.id };
  const onApp = async () => [
    (await desk.ok.get(`/appointments/${id}`)).familyOnApp,
    (await desk.ok.post('/conversations', thread)).familyOnApp,
  ];
  assert.deepEqual(await onApp(), [false, false]);
  await practice.addSecondGuardian(child);
  assert.deepEqual(await onApp(), [true, true]);
});

test("staff see each guardian's language, and a guardian only their own", async () => {
  const desk = await practice.addDesk();
  const pat = await practice.addFamily();
  const robin = await practice.addSecondGuardian(pat.child);
  await pat.ok.patch('/account', { language: 'en' });
  await robin.ok.patch('/account', { language: 'es' });
  async function languagesFor(person) {
    const thread = { childId: pat.child.id, clinicId: desk.clinic.id };
    const { guardians } = await person.ok.post('/conversations', thread);
    return guardians.map(({ language }) => language);
  }
  assert.deepEqual(await languagesFor(desk), ['en', 'es']);
  assert.deepEqual(await languagesFor(pat), ['en', null]);
});
