import { HOUR } from '../rules/calendar.js';
import { addThread, write } from '../server/testing/threads.js';
import { expect, expectAccessible, offlineCopyReady, snap, test } from './support/index.js';
import {
  addressOf,
  attachPhoto,
  banner,
  bodiesOf,
  bubble,
  expectPicture,
  expectThread,
  offlineIn,
  savedOnDevice,
  send,
} from './support/threads.js';

test('a message written offline shows "sending", and reaches the doctor once on reconnecting', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const atDoctor = await openAs(doctor, { path: addressOf(thread) });
  const page = await offlineIn(openAs, family, thread);
  await send(page, 'She has a rash');
  await expect(bubble(page, 'She has a rash')).toContainText('sending');
  await expect(page.getByText('Not delivered yet. Call if urgent.')).toBeVisible();
  await expect(page.getByRole('link', { name: /555.0100/ })).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(bubble(atDoctor, 'She has a rash')).toContainText('Written at');
  await expect(bubble(page, 'She has a rash')).toContainText('read');
  await expect(page.getByText('Not delivered yet.')).toHaveCount(0);
  expect(await bodiesOf(doctor, thread)).toEqual(['She has a rash']);
});

test('a text, a photo and a text outlive a reload while offline, and arrive in that order', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  await write(doctor, thread, 'Send me a photo');
  const page = await offlineIn(openAs, family, thread);
  await send(page, 'A first');
  await attachPhoto(page);
  await snap(page, 'conversation-photo-chosen');
  await send(page, 'B second');
  await send(page, 'C third');

  await page.reload();
  const texts = ['Send me a photo', 'A first', 'B second', 'C third'];
  await expectThread(page, texts);
  await expect(page.getByText('sending', { exact: true })).toHaveCount(3);
  await expectPicture(bubble(page, 'B second'));
  await expect(page.getByText('Not for emergencies.')).toBeVisible();
  await snap(page, 'conversation-offline');

  // The first upload fails, and C waits for it.
  await page.context().route('**/files', route => route.abort(), { times: 1 });
  await page.context().setOffline(false);
  await expect(bubble(page, 'C third')).toContainText('sent');
  expect(await bodiesOf(doctor, thread)).toEqual(texts);

  const atDoctor = await openAs(doctor, { path: addressOf(thread), colorScheme: 'dark' });
  await expectThread(atDoctor, texts);
  await expectPicture(bubble(atDoctor, 'B second'));
  await expectAccessible(atDoctor);
  await snap(atDoctor, 'conversation-doctor');
  await atDoctor.getByRole('button', { name: /Open the photo/ }).click();
  await expectPicture(atDoctor.getByRole('dialog'));
  const saving = atDoctor.waitForEvent('download');
  await atDoctor.getByRole('button', { name: 'Save', exact: true }).click();
  expect((await saving).suggestedFilename()).toBe('Mia Rivera.jpg');
});

test('three messages that come while the app is offline all appear on reconnecting', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const page = await offlineIn(openAs, family, thread);
  await write(doctor, thread, 'One', 'Two', 'Three');
  await expect(page.getByRole('article')).toHaveCount(0);
  await page.context().setOffline(false);
  await expectThread(page, ['One', 'Two', 'Three']);
});

test('offline, saved threads open under the banner and a first message can be written', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  await write(doctor, thread, 'Give 5 ml', 'Every six hours');
  const page = await openAs(family, { serviceWorkers: 'allow' });
  await offlineCopyReady(page);
  await savedOnDevice(page, 'Give 5 ml');
  await savedOnDevice(page, 'isPrimary');
  await page.context().setOffline(true);
  await page.reload();

  await page.getByRole('tab', { name: 'Messages, 2 unread' }).click();
  await page.getByRole('button', { name: /Every six hours/ }).click();
  await expectThread(page, ['Give 5 ml', 'Every six hours']);
  await expect(banner(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('button', { name: /Front desk/ }).click();
  await send(page, 'We are stuck in the lift');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Front desk.*Sending/ })).toBeVisible();
  await snap(page, 'inbox-offline');

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /You, We are stuck/ })).toBeVisible();
  const { items } = await (await practice.addDesk()).ok.get('/conversations');
  expect(items).toMatchObject([
    { unread: 1, lastMessage: { preview: 'We are stuck in the lift' } },
  ]);
});

test('two tabs share one outbox', async ({ practice, openAs }) => {
  const { doctor, family, thread } = await addThread(practice);
  const one = await offlineIn(openAs, family, thread);
  const two = await one.context().newPage();
  await two.goto(addressOf(thread));
  await send(one, 'A first');
  await send(two, 'B second');
  await send(one, 'C third');
  await expectThread(two, ['A first', 'B second', 'C third']);
  await one.context().setOffline(false);
  for (const page of [one, two])
    await expect(page.getByText('sent', { exact: true })).toHaveCount(3);
  expect(await bodiesOf(doctor, thread)).toEqual(['A first', 'B second', 'C third']);
});

test('a refused message keeps its text, says why, and can be discarded', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const page = await offlineIn(openAs, family, thread);
  await send(page, 'Is this dose right?');
  await (await practice.addAdmin()).ok.patch(`/admin/users/${doctor.id}`, { active: false });
  await page.context().setOffline(false);
  await expect(bubble(page, 'Is this dose right?')).toContainText('no longer at the practice');
  await expect(page.getByRole('button', { name: 'Write to the front desk' })).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'conversation-refused');
  await page.getByRole('button', { name: 'Discard message' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('a message whose thread is gone is still shown, with its text', async ({
  practice,
  openAs,
}) => {
  const { family, thread } = await addThread(practice);
  const page = await offlineIn(openAs, family, thread);
  await send(page, 'A long account of the night');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await family.ok.delete(`/children/${family.child.id}`);
  await page.context().setOffline(false);
  await expect(bubble(page, 'A long account of the night')).toContainText('could not be found');
  await expectAccessible(page);
  await snap(page, 'inbox-stray');
});

test('a message that ran out of its 24 hours shows on Home and on the tab', async ({
  practice,
  openAs,
}) => {
  const { family, thread } = await addThread(practice);
  const page = await offlineIn(openAs, family, thread);
  await send(page, 'She has a rash');
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 25 * HOUR);
  await page.goto('/app/home');
  await expect(page.getByRole('tab', { name: 'Messages, 1 not sent' })).toBeVisible();
  await expect(page.getByText('1 message was not sent')).toBeVisible();
  await snap(page, 'home-not-sent');
  await page.getByRole('button', { name: 'Show the message' }).click();
  await expect(bubble(page, 'She has a rash')).toContainText('failed – tap to retry');
});

test('Discard after a lost reply says that the message may have arrived', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const losesReplies = page =>
    page.routeWebSocket('**/ws', socket =>
      socket.connectToServer().onMessage(text => text.includes('message.new') || socket.send(text)),
    );
  const page = await openAs(family, { path: addressOf(thread), before: losesReplies });
  await send(page, 'Meant for my sister');
  await page.getByRole('button', { name: 'Discard message' }).click();
  await expect(page.getByText('This message may have arrived')).toBeVisible();
  expect(await bodiesOf(doctor, thread)).toEqual(['Meant for my sister']);
});
