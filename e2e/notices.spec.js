import { randomUUID } from 'node:crypto';
import { act, MID_MORNING, queuedFamilies } from '../server/testing/queue.js';
import { booked, cancel, move } from '../server/testing/appointment-changes.js';
import { expect, expectAccessible, snap, test } from './support/index.js';

test.use({ now: MID_MORNING });

const notice = (page, text) => page.getByRole('status').filter({ hasText: text });
const open = (page, text) => notice(page, text).getByRole('button', { name: 'Open' }).click();

// The app registers its device once its socket is ready.
async function openOnRecords(openAs, family) {
  let registered;
  const before = page => void (registered = page.waitForResponse('**/devices'));
  const page = await openAs(family, { path: '/app/records', before });
  expect(await (await registered).json()).toMatchObject({ userId: family.id, platform: 'web' });
  return page;
}

async function write(family, doctor, body) {
  const thread = { childId: family.child.id, doctorId: doctor.id };
  const { id: conversationId } = await family.ok.post('/conversations', thread);
  const socket = await doctor.connect();
  socket.send({ type: 'message.send', clientId: randomUUID(), conversationId, body });
  await socket.next('message.new');
}

test('the queue and a message raise notices that lead to the thing', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const [ahead, family] = await queuedFamilies(practice, { doctor, desk }, ['Ada', 'Mia']);
  const page = await openOnRecords(openAs, family);

  await act(doctor, 'start', ahead.appointment);
  await act(doctor, 'complete', ahead.appointment);
  await expect(notice(page, "You're next.")).toBeVisible();
  await act(doctor, 'start', family.appointment);
  await expect(notice(page, 'The doctor is ready.')).toBeVisible();
  await snap(page, 'notice');
  await open(page, 'The doctor is ready.');
  await expect(page).toHaveURL(`/app/appointments/${family.appointment.id}`);

  await write(family, doctor, 'It is an ear infection.');
  await expect(notice(page, 'New message from Dr. Amara Okafor.')).not.toContainText('infection');
  await open(page, 'New message');
  await expect(page.getByText('It is an ear infection.')).toBeVisible();
  await write(family, doctor, 'Rest today.');
  await expect(page.getByText('Rest today.')).toBeVisible();
  expect(await notice(page, 'New message from').count()).toBe(0);
});

test('with a toggle off there is no notice, and the badge still counts', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const family = await practice.addFamily();
  const appointment = await booked(family, doctor, '2027-03-02T14:00:00Z');
  const user = await family.ok.patch('/account', { notifications: { messages: false } });
  const page = await openOnRecords(openAs, { ...family, user });

  await write(family, doctor, 'Hello');
  await expect(page.getByRole('tab', { name: /Messages/ })).toContainText('1');
  expect(await notice(page, 'New message').count()).toBe(0);
  await cancel(desk, appointment);
  await expect(notice(page, 'The clinic cancelled your visit.')).toBeVisible();
});

test('a family that was offline learns that the clinic moved its visit', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const family = await practice.addFamily();
  const appointment = await booked(family, doctor, '2027-03-02T14:00:00Z');
  const page = await openOnRecords(openAs, family);
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).first()).toBeVisible();
  await move(desk, appointment, '2027-03-04T15:30:00Z');
  await page.context().setOffline(false);

  const home = page.getByRole('tab', { name: /Home/ });
  await expect(home).toContainText('1');
  await home.click();
  const card = notice(page, 'The clinic moved the visit for Mia Rivera');
  await expect(card).toContainText('Now: Thu, Mar 4 at 10:30 AM');
  await expect(card).toContainText('Was: Tomorrow at 9:00 AM');
  await expectAccessible(page);
  await snap(page, 'visit-moved');
  await card.getByRole('button', { name: 'Got it' }).click();
  await expect(card).toHaveCount(0);
});
