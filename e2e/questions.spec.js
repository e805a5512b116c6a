import { upload } from '../server/testing/files.js';
import { addThread, deliver, sendFrame, write } from '../server/testing/threads.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, row } from './support/locators.js';
import { addressOf, banner, bodiesOf, bubble, messageBox, send } from './support/threads.js';

const stateOf = (person, thread) => person.ok.get(`/conversations/${thread.id}`);
const untilRead = (person, thread) =>
  expect.poll(async () => (await stateOf(person, thread)).unread).toBe(0);

test('a question that comes while a doctor types stays, and a second Ctrl+Enter does nothing', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const next = await addThread(practice, { doctor, child: { fullName: 'Leo Chen' } });
  await write(family, thread, 'May she swim?');
  await write(next.family, next.thread, 'He has a fever');
  const page = await openAs(doctor, { path: '/app/messages', viewport: DESK });
  await row(page, /May she swim/).click();
  await untilRead(doctor, thread);

  await messageBox(page).fill('Yes, that is');
  await write(family, thread, 'Her lips are swelling');
  await untilRead(doctor, thread);
  await messageBox(page).fill('Yes, that is fine');
  await page.keyboard.press('Control+Enter');
  await page.keyboard.press('Control+Enter');
  await expect.poll(() => bodiesOf(doctor, thread)).toHaveLength(3);
  await expect(bubble(page, 'lips are swelling')).toContainText('Still needs a reply');
  await expect(bubble(page, 'May she swim')).not.toContainText('Still needs a reply');
  await snap(page, 'question-still-waits');

  await page.waitForTimeout(1000);
  // However slowly the test runs, the page sees no time pass between the two presses.
  await page.evaluate(() => {
    const stopped = performance.now();
    performance.now = () => stopped;
  });
  await page.keyboard.press('Control+Enter');
  await bubble(page, 'He has a fever').waitFor();
  await page.keyboard.press('Control+Enter');
  await page.evaluate(() => delete performance.now);
  await untilRead(doctor, next.thread);
  const { items } = await doctor.ok.get('/conversations?needsReply=true');
  expect(items.map(({ id }) => id)).toEqual([next.thread.id]);

  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await messageBox(page).fill('Give him fluids');
  await button(page, 'Send and close').click();
  const [urgent] = await write(next.family, next.thread, 'Now he is limp');
  await page.context().setOffline(false);
  await expect(
    page.getByText(/A newer message from that family still needs a reply/),
  ).toBeVisible();
  expect((await stateOf(doctor, next.thread)).waitingSince).toBe(urgent.sentAt);
});

test("the desk passes a question to the doctor, whose cover sees the child's facts until the leave ends", async ({
  practice,
  openAs,
}) => {
  const clinic = await practice.addClinic({ afterHoursPhone: '+12125550199' });
  const doctor = await practice.addDoctor({ clinic });
  const cover = await practice.addDoctor({ clinic, fullName: 'Dr. Lee' });
  const desk = await practice.addDesk({ clinic });
  const family = await practice.addFamily({
    child: { allergies: ['Penicillin', 'Egg'], medicines: ['Albuterol, 2 puffs'] },
  });
  const { child } = family;
  await practice.addAppointment({
    child,
    doctor,
    startsAt: '2027-02-01T15:00Z',
    status: 'completed',
  });
  await doctor.ok.post(`/children/${child.id}/records`, {
    kind: 'visit_note',
    title: 'Checkup',
    occurredOn: '2027-02-01',
    vitals: { weightKg: 20.5 },
  });
  practice.clock.set('2027-03-01T15:00:00Z');
  const thread = await family.ok.post('/conversations', { childId: child.id, clinicId: clinic.id });
  const attachmentKey = (await upload(family)).fileKey;
  await deliver(await family.connect(), sendFrame(thread, 'Is this rash bad?', { attachmentKey }));
  await write(family, thread, 'Where do we park?');
  const parent = await openAs(family, { path: addressOf(thread) });
  await expect(parent.getByRole('link', { name: /555.0199/ })).toBeVisible();
  await expect(parent.getByText(/is closed/)).toHaveCount(0);

  const atDesk = await openAs(desk, { path: addressOf(thread), colorScheme: 'dark' });
  await button(atDesk, 'Pass to a doctor').click();
  await atDesk.getByRole('checkbox', { name: /Is this rash bad/ }).click();
  await expectAccessible(atDesk);
  await snap(atDesk, 'pass-on');
  await button(atDesk, 'Pass on').click();
  await expect(bubble(atDesk, 'rash')).toContainText(`Passed to ${doctor.fullName}`);
  await expect(button(atDesk, 'Done')).toBeVisible();
  await snap(parent, 'passed-on');
  await button(parent, `Passed to ${doctor.fullName}`).click();
  await expect(parent.getByText(`Passed on by ${desk.fullName}`)).toBeVisible();

  await doctor.ok.post(`/doctors/${doctor.id}/blocked-dates`, {
    date: '2027-03-01',
    coverDoctorId: cover.id,
  });
  const atCover = await openAs(cover, { path: '/app/messages' });
  await row(atCover, /Is this rash bad/).click();
  await expect(atCover.getByText('Penicillin; Egg')).toBeVisible();
  await expect(atCover.getByText(/20\.5 kg.* on Feb 1, 2027/)).toBeVisible();
  await send(atCover, 'It looks mild');
  await expectAccessible(atCover);
  await snap(atCover, 'thread-care-facts');
  practice.clock.set('2027-03-02T05:00:00Z');
  await expect(atCover.getByText('You do not have access to this.')).toBeVisible({
    timeout: 10_000,
  });
  await expect(atCover.getByText(/Penicillin|rash/)).toHaveCount(0);
});
