import { MINUTE } from '../rules/calendar.js';
import { upload } from '../server/testing/files.js';
import { addThread, deliver, sendFrame, write } from '../server/testing/threads.js';
import { expect, offlineCopyReady, snap, test } from './support/index.js';
import { button, row } from './support/locators.js';
import { addressOf, bubble, savedOnDevice } from './support/threads.js';

const unreadFor = (person, thread) => async () =>
  (await person.ok.get(`/conversations/${thread.id}`)).unread;

test('a thread opens at its first unread message, and only what was on screen is read', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  await write(family, thread, 'Her lips are swelling too');
  const socket = await family.connect();
  for (let count = 0; count < 3; count++) {
    // Photos that are sent this far apart are not one group.
    practice.clock.advance(6 * MINUTE);
    await deliver(socket, sendFrame(thread, '', { attachmentKey: (await upload(family)).fileKey }));
  }
  const unread = unreadFor(doctor, thread);
  const page = await openAs(doctor, { path: '/app/messages' });
  await row(page, /Her lips are swelling too/).click();
  await expect(bubble(page, 'Her lips are swelling too')).toBeInViewport({ ratio: 1 });
  await expect(button(page, '2 new')).toBeVisible();
  await expect.poll(unread).toBe(2);
  await snap(page, 'conversation-first-unread');
  await button(page, 'Done').click();
  await expect(page.getByText('a message here that you have not seen')).toBeVisible();
  await button(page, '2 new').click();
  await page.getByRole('log').press('End');
  await expect.poll(unread).toBe(0);

  await row(page, /Open the photo/)
    .last()
    .click();
  await write(family, thread, 'And now her tongue');
  await expect(
    page
      .getByRole('dialog')
      .getByText(/new message|sent you a message/)
      .first(),
  ).toBeVisible();
  expect(await unread()).toBe(1);
  await button(page, 'Close').click();
  await expect.poll(unread).toBe(0);
});

test("a reply that is read offline is read on both sides later, and not for the child's other guardian", async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const robin = await practice.addSecondGuardian(family.child);
  await write(robin, thread, 'She is hot again');
  await write(doctor, thread, 'Give 5 ml');
  const page = await openAs(family, { serviceWorkers: 'allow' });
  await offlineCopyReady(page);
  await savedOnDevice(page, 'theyReadUpTo');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Messages, 2 unread' }).click();
  await row(page, /Give 5 ml.*AM/).click();
  await expect(bubble(page, 'She is hot again')).toContainText('Robin Rivera');
  await savedOnDevice(page, '"seenUpTo":2');
  await snap(page, 'conversation-two-guardians');
  await button(page, 'Back').click();
  await expect(row(page, /Give 5 ml.*AM/)).not.toHaveAccessibleName(/unread/);
  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await page.goto('/app/home');

  await page.context().setOffline(false);
  const asDoctor = () => doctor.ok.get(`/conversations/${thread.id}/messages`);
  await expect.poll(asDoctor).toMatchObject({ theyReadUpTo: 2 });
  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  expect(await unreadFor(robin, thread)()).toBe(1);
});

test('more than a page of unread messages opens at the first of them', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  await write(doctor, thread, ...Array.from({ length: 70 }, (_, index) => `Note ${index + 1}.`));
  const page = await openAs(family, { path: addressOf(thread) });
  await expect(bubble(page, 'Note 1.')).toBeInViewport();
  await expect.poll(unreadFor(family, thread)).toBeLessThan(70);
  expect(await unreadFor(family, thread)()).toBeGreaterThan(55);
});
