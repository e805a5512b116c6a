import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { at, book, slotStarts } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
const admin = await practice.addAdmin();

const date = '2027-03-08';
const ids = appointments => appointments.map(({ id }) => id);
const booked = async (doctor, startsAt, fields) => {
  const family = await practice.addFamily();
  return { family, ...(await book(family, doctor, startsAt, fields)).body };
};
const isStranded = async ({ family, id }) => (await family.ok.get(`/appointments/${id}`)).stranded;

async function addSite() {
  const clinic = await practice.addClinic();
  const [desk, doctor] = [await practice.addDesk({ clinic }), await practice.addDoctor({ clinic })];
  return { clinic, desk, doctor, path: `/doctors/${doctor.id}/blocked-dates` };
}

test('part of a day takes the slots that it touches, and strands only their visits', async () => {
  const { desk, doctor, path } = await addSite();
  const [before, inside] = [await booked(doctor, at('09:45')), await booked(doctor, at('10:00'))];
  const { stranded } = await desk.ok.post(path, { date, start: '10:10', end: '15:00' });
  assert.deepEqual([ids(stranded), await isStranded(before)], [[inside.id], false]);
  await desk.ok.post(path, { date, start: '15:30', end: '24:00' });
  assert.deepEqual(
    await slotStarts(inside.family, doctor),
    ['09:00', '09:15', '09:30', '15:00', '15:15'].map(time => at(time)),
  );
  assertRefused(await book(before.family, doctor, at('14:45')), 400, 'not_a_slot');

  await desk.ok.delete(`${path}/${date}?start=10:10`);
  assert.deepEqual(
    (await desk.ok.get(path)).items.map(({ start }) => start),
    ['15:30'],
  );
  assert.equal(await isStranded(inside), false);
  for (const times of [{ start: '10:00' }, { end: '10:00' }, { start: '10:00', end: '10:00' }]) {
    assertRefused(await desk.post(path, { date, ...times }), 400, 'invalid');
  }
});

test('a whole day can be opened again without the part that was off before', async () => {
  const { desk, path } = await addSite();
  const starts = async () => (await desk.ok.get(path)).items.map(({ start }) => start);
  await desk.ok.post(path, { date, start: '12:00', end: '13:00' });
  await desk.ok.post(path, { date });
  await desk.ok.delete(`${path}/${date}?keepParts=true`);
  assert.deepEqual(await starts(), ['12:00']);
  await desk.ok.delete(`${path}/${date}?start=12:00&keepParts=false`);
  assert.deepEqual(await starts(), []);
});

test('a cover is another working doctor, is logged, and stays until it is changed', async () => {
  const { desk, doctor, path } = await addSite();
  const [cover, gone] = [await practice.addDoctor(), await practice.addDoctor({ active: false })];
  for (const { id } of [doctor, gone, desk]) {
    const { fields } = assertRefused(
      await desk.post(path, { date, coverDoctorId: id }),
      400,
      'invalid',
    );
    assert.deepEqual(Object.keys(fields), ['coverDoctorId']);
  }
  const coverAfter = async fields => (await desk.ok.post(path, { date, ...fields })).coverDoctorId;
  assert.equal(await coverAfter({ coverDoctorId: cover.id }), cover.id);
  assert.equal(await coverAfter({ reason: 'Course' }), cover.id);
  assert.equal(await coverAfter({ coverDoctorId: null }), null);
  const logged = await practice.context.db
    .selectFrom('auditEvents')
    .select('detail')
    .where('subjectId', '=', doctor.id)
    .execute();
  assert.ok(logged.some(({ detail }) => detail.coverDoctorId === cover.id));
});

test("a closure blocks every doctor at its clinic, and leaves their other sites' hours", async () => {
  const [{ clinic, desk, doctor }, other] = [await addSite(), await addSite()];
  const half = (start, end, clinicId) => ({ weekday: 1, start, end, slotMinutes: 60, clinicId });
  const blocks = [half('09:00', '11:00', clinic.id), half('13:00', '15:00')];
  await admin.ok.put(`/doctors/${other.doctor.id}/availability`, { blocks });
  const visits = [
    await booked(doctor, at('09:00')),
    await booked(other.doctor, at('10:00')),
    await booked(other.doctor, at('13:00')),
  ];
  const path = `/clinics/${clinic.id}/closures`;
  assertRefused(await other.desk.post(path, { date }), 403, 'forbidden');
  const reply = await desk.post(path, { date, until: '2027-03-09', reason: 'Snow' });
  assert.deepEqual([reply.status, ids(reply.body.stranded)], [201, ids(visits.slice(0, 2))]);
  assert.deepEqual(await slotStarts(desk, doctor, date, '2027-03-09'), []);
  assert.deepEqual(await slotStarts(desk, other.doctor), [at('14:00')]);
  assert.equal((await visits[0].family.ok.get('/notices')).items[0].kind, 'stranded');
  assert.deepEqual(await slotStarts(desk, await practice.addDoctor({ clinic })), []);
  assert.deepEqual((await desk.ok.get(`/clinics/${clinic.id}/day-book?date=${date}`)).closure, {
    reason: 'Snow',
  });

  await admin.ok.delete(`${path}/${date}`);
  assert.deepEqual(await Promise.all(visits.map(isStranded)), [false, false, false]);
  assert.deepEqual(
    (await doctor.ok.get(path)).items.map(closure => closure.date),
    ['2027-03-09'],
  );
});

test('taking a type from a doctor flags the visits of that type, until it is given back', async () => {
  const { desk, doctor } = await addSite();
  const [call, visit] = [
    await booked(doctor, at('09:00'), { type: 'video' }),
    await booked(doctor, at('10:00')),
  ];
  const offer = consultTypes => admin.ok.patch(`/admin/users/${doctor.id}`, { consultTypes });
  await offer(['clinic']);
  assert.deepEqual(ids((await desk.ok.get('/appointments?view=stranded')).items), [call.id]);
  const kinds = async ({ family }) =>
    (await family.ok.get('/notices')).items.map(({ kind }) => kind);
  assert.deepEqual([await kinds(call), await kinds(visit)], [['stranded'], []]);
  await offer(['clinic', 'video']);
  assert.equal(await isStranded(call), false);
});
