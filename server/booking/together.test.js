import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { familyEntries } from '../export/family.js';
import { sweepFiles } from '../files/sweep.js';
import { at, book, slotStarts } from '../testing/booking.js';
import { pdfOf, upload } from '../testing/files.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import { times } from '../testing/times.js';

const { practice, mailbox } = await startPracticeWithMail();
const desk = await practice.addDesk();
const proven = { emailProvenAt: new Date(Date.now()) };

async function familyOfTwo(doctor) {
  const family = await practice.addFamily(proven);
  const leo = await practice.addChild(family, { fullName: 'Leo Rivera' });
  const visits = [
    { childId: family.child.id, reason: 'Fever' },
    { childId: leo.id, reason: 'Rash' },
  ];
  const request = { visits, doctorId: doctor.id, type: 'clinic' };
  return {
    ...family,
    leo,
    visits,
    bookBoth: (time, fields) =>
      family.post('/appointments/together', { ...request, startsAt: at(time), ...fields }),
    upcoming: async () =>
      (await family.ok.get('/appointments?view=upcoming')).items.map(visit => [
        visit.startsAt,
        visit.reason,
      ]),
  };
}

test('a count lists only the times that begin a free run, and exactly those can be booked', async () => {
  const block = (start, end, slotMinutes) => ({ weekday: 1, start, end, slotMinutes });
  const hours = [
    block('09:00', '10:00', 15),
    block('10:00', '10:30', 30),
    block('11:00', '11:15', 15),
  ];
  const clinic = await practice.addClinic();
  const doctor = await practice.addDoctor({ hours, clinic });
  const family = await familyOfTwo(doctor);
  await book(await practice.addFamily(), doctor, at('09:15'));
  await book(await practice.addFamily(), doctor, at('09:15', '2027-03-01'));

  const { items } = await family.ok.get(
    `/doctors/${doctor.id}/slots?from=2027-03-08&to=2027-03-08&count=2`,
  );
  assert.deepEqual(
    items.map(slot => slot.startsAt),
    [at('09:30'), at('09:45')],
  );
  assert.deepEqual(items[1].followedBy, [{ startsAt: at('10:00'), endsAt: at('10:30') }]);
  const first = await family.ok.get(`/slots/first?count=3&limit=2&clinicId=${clinic.id}`);
  assert.deepEqual(
    first.items.map(slot => slot.startsAt),
    [at('09:30', '2027-03-01'), at('09:30')],
  );
  assert.equal((await family.get('/slots/first?count=5')).status, 400);

  for (const [time, code] of [
    ['09:00', 'slot_taken'],
    ['10:00', 'not_a_slot'],
    ['11:00', 'not_a_slot'],
  ]) {
    assert.equal((await family.bookBoth(time)).body.error.code, code);
  }
  assert.deepEqual(await family.upcoming(), []);
  assert.equal((await family.bookBoth('09:45')).status, 201);
  assert.deepEqual(await family.upcoming(), [
    [at('09:45'), 'Fever'],
    [at('10:00'), 'Rash'],
  ]);
});

test('each guardian gets one mail, which names only their own children', async () => {
  const family = await familyOfTwo(await practice.addDoctor());
  const leosFather = await practice.addSecondGuardian(family.leo, proven);
  await family.bookBoth('09:00');

  const both = await mailbox.next(family.email);
  assert.equal(both.subject, 'Your visits are booked');
  assert.match(both.text, /Mia Rivera.*9:00 AM.*Leo Rivera at 9:15 AM/s);
  assert.equal(new Set(both.attachments.map(({ content }) => /UID:(.+)/.exec(content)[1])).size, 2);
  const one = await mailbox.next(leosFather.email);
  assert.match(one.text, /Leo Rivera.*9:15 AM/s);
  assert.doesNotMatch(one.subject + one.text, /Mia|9:00|visits/);
  const queued = practice.context.db
    .selectFrom('mails')
    .select('key')
    .where('userId', 'in', [family.id, leosFather.id]);
  assert.equal((await queued.execute()).length, 2);
});

test('in a race for overlapping runs, each family gets both visits or none', async () => {
  const doctor = await practice.addDoctor();
  const families = await times(12, () => familyOfTwo(doctor));
  const starts = ['09:00', '09:15', '09:30', '09:45'];
  const replies = await Promise.all(families.map((family, n) => family.bookBoth(starts[n % 4])));
  const held = await Promise.all(families.map(family => family.upcoming()));
  assert.deepEqual(
    held.map(visits => visits.length),
    replies.map(({ status }) => ({ 201: 2, 409: 0 })[status]),
  );
  assert.ok(held.flat().length >= 4);
  assert.equal((await slotStarts(desk, doctor)).length, 32 - held.flat().length);
});

test('a retry books nothing twice, and a changed one corrects both visits', async () => {
  const family = await familyOfTwo(await practice.addDoctor());
  const clientId = randomUUID();
  const replies = await times(4, () => family.bookBoth('09:00', { clientId }));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 201]);
  assert.equal(new Set(replies.map(({ body }) => body.items.map(({ id }) => id).join())).size, 1);

  const visits = [family.visits[0], { ...family.visits[1], reason: 'Hives' }];
  assert.equal((await family.bookBoth('09:15', { clientId, visits })).status, 200);
  assert.equal((await family.bookBoth('11:00', { clientId, visits: visits.slice(1) })).status, 400);
  assert.deepEqual(await family.upcoming(), [
    [at('09:15'), 'Fever'],
    [at('09:30'), 'Hives'],
  ]);
});

test("another family's child, a child named twice or a child at the limit books none", async () => {
  const doctor = await practice.addDoctor();
  const [family, other] = await times(2, () => familyOfTwo(doctor));
  const [mia] = family.visits;
  assert.equal((await family.bookBoth('09:00', { visits: [mia, other.visits[0]] })).status, 403);
  assert.equal((await family.bookBoth('09:00', { visits: [mia, mia] })).status, 400);
  const forLeo = { childId: family.leo.id };
  for (const time of ['13:00', '14:00', '15:00']) await book(family, doctor, at(time), forLeo);
  const { error } = (await family.bookBoth('09:00', { overLimit: true })).body;
  assert.match(error.message, /^Leo Rivera already has 3.*call the clinic/);
  assert.equal((await family.upcoming()).length, 3);

  assert.equal((await book(desk, doctor, at('09:00'), forLeo)).body.error.code, 'limit_reached');
  const fourth = await book(desk, doctor, at('09:00'), { ...forLeo, overLimit: true });
  assert.equal(fourth.status, 201);
  await family.ok.post(`/appointments/${fourth.body.id}/reschedule`, { startsAt: at('10:00') });
});

test("siblings move together, also into each other's slots, or not at all", async () => {
  const doctor = await practice.addDoctor();
  const family = await familyOfTwo(doctor);
  const [mia, leo] = (await family.bookBoth('09:00')).body.items;
  const { body: strangers } = await book(await practice.addFamily(), doctor, at('11:15'));
  const move = (time, alongWith = [leo.id]) =>
    family.post(`/appointments/${mia.id}/reschedule`, { startsAt: at(time), alongWith });

  const monday = `/doctors/${doctor.id}/slots?from=2027-03-08&to=2027-03-08&count=2`;
  const moving = `moving=${mia.id},${leo.id}`;
  const { items } = await family.ok.get(`${monday}&${moving}`);
  assert.deepEqual(
    items.slice(0, 2).map(slot => slot.startsAt),
    [at('09:00'), at('09:15')],
  );
  const days = await family.ok.get(`/doctors/${doctor.id}/days?count=2&${moving}`);
  assert.equal(days.items.find(({ date }) => date === '2027-03-08').freeSlots, items.length);
  assert.equal((await family.ok.get(monday)).items[0].startsAt, at('09:30'));
  assert.equal((await family.get(`${monday}&moving=${strangers.id}`)).status, 403);
  assert.equal((await family.get(`${monday}&moving=mia`)).status, 400);

  for (const { body } of await times(2, () => move('09:15'))) assert.equal(body.id, mia.id);
  assert.equal((await move('11:00')).body.error.code, 'slot_taken');
  assert.equal((await move('13:00', [strangers.id])).status, 403);
  assert.deepEqual(await family.upcoming(), [
    [at('09:15'), 'Fever'],
    [at('09:30'), 'Rash'],
  ]);
});

test("a visit's photos follow it to another doctor, and never open for the desk", async () => {
  const [doctor, colleague] = await times(2, () => practice.addDoctor());
  const family = await practice.addFamily();
  const [{ fileKey }, pdf] = [await upload(family), await upload(family, pdfOf())];
  const statuses = () =>
    Promise.all(
      [family, doctor, colleague, desk].map(
        async person => (await person.get(`/files/${fileKey}`)).status,
      ),
    );
  assert.equal((await book(family, doctor, at('09:00'), { photoKeys: [pdf.fileKey] })).status, 400);
  const { body: visit } = await book(family, doctor, at('09:00'), { photoKeys: [fileKey] });
  const path = `/appointments/${visit.id}`;
  assert.deepEqual((await doctor.ok.get(path)).photoKeys, [fileKey]);
  await practice.context.db
    .updateTable('files')
    .set({ reviewAt: new Date(0) })
    .execute();
  await sweepFiles(practice.context);
  assert.deepEqual(await statuses(), [200, 200, 403, 403]);
  const exported = [];
  for await (const { name, stream } of familyEntries(practice.context, family.user)) {
    exported.push(name);
    await stream.toArray();
  }
  assert.ok(exported.includes('children/Mia Rivera/visits/2027-03-08.jpg'), String(exported));

  await desk.ok.post(`${path}/reschedule`, { startsAt: at('09:00'), doctorId: colleague.id });
  assert.deepEqual(await statuses(), [200, 403, 200, 403]);
  assert.equal((await desk.patch(path, { photoKeys: [] })).status, 403);
  await family.ok.patch(path, { photoKeys: [] });
  assert.deepEqual(await statuses(), [404, 404, 404, 404]);
});

test("siblings' calls are moved and canceled together too", async () => {
  const family = await familyOfTwo(await practice.addDoctor());
  const [mia, leo] = (await family.bookBoth('09:00', { type: 'video' })).body.items;
  const alongWith = [mia.id];
  await family.ok.post(`/appointments/${leo.id}/reschedule`, { startsAt: at('09:00'), alongWith });
  assert.deepEqual(await family.upcoming(), [
    [at('09:00'), 'Rash'],
    [at('09:15'), 'Fever'],
  ]);
  await family.ok.post(`/appointments/${leo.id}/cancel`, { alongWith });
  assert.deepEqual(await family.upcoming(), []);
});
