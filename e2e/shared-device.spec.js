import { upload } from '../server/testing/files.js';
import { addThread, deliver, sendFrame } from '../server/testing/threads.js';
import { expect, test } from './support/index.js';
import { signIn } from './support/sign-in.js';
import {
  addressOf,
  attachPhoto,
  bodiesOf,
  bubble,
  expectPicture,
  messageBox,
  offlineIn,
  send,
} from './support/threads.js';

async function signInToMessages(page, { email }) {
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Messages' }).click();
}

async function signOut(page) {
  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}

const JPEG_START = /^255,216,255,/;

// The first bytes of each file that the browser holds.
const filesIn = page =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const starts = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const files = await resultOf(database.transaction(store).objectStore(store).getAll());
        for (const file of files)
          starts.push(new Uint8Array(await new Blob([file]).arrayBuffer(), 0, 8).join());
      }
    }
    return starts;
  });

async function addThreadWithPhoto(practice) {
  const made = await addThread(practice);
  const attachmentKey = (await upload(made.doctor)).fileKey;
  await deliver(await made.doctor.connect(), {
    ...sendFrame(made.thread, 'Like this'),
    attachmentKey,
  });
  return made;
}

test('photos that a family has seen show offline, and go at sign-out', async ({
  practice,
  openAs,
}) => {
  const { family, thread } = await addThreadWithPhoto(practice);
  const page = await offlineIn(openAs, family, thread, async online => {
    await online.getByRole('button', { name: /Open the photo/ }).click();
    await expectPicture(online.getByRole('dialog'));
  });
  await page.reload();
  await expectPicture(bubble(page, 'Like this'));
  await page.getByRole('button', { name: /Open the photo/ }).click();
  await expectPicture(page.getByRole('dialog'));
  expect(await filesIn(page)).toEqual(Array(2).fill(expect.stringMatching(JPEG_START)));
  await page.context().setOffline(false);
  await signOut(page);
  await expect.poll(() => filesIn(page)).toEqual([]);
});

test("a doctor's unsent photo outlives a reload, and is all that the PC holds, encrypted", async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThreadWithPhoto(practice);
  const page = await openAs(doctor, { path: addressOf(thread) });
  await expectPicture(bubble(page, 'Like this'));
  await page.context().route('**/files', route => route.abort());
  await attachPhoto(page);
  await send(page, 'The dosing table');
  page.on('dialog', question => question.accept());
  await page.reload();
  await expectPicture(bubble(page, 'The dosing table'));
  expect(await filesIn(page)).toEqual([expect.not.stringMatching(JPEG_START)]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('secret');
  await page.context().unroute('**/files');
  await expect.poll(() => bodiesOf(family, thread)).toEqual(['Like this', 'The dosing table']);
  await expect.poll(() => filesIn(page)).toEqual([]);
});

test("the desk's sign-out leaves a family's unsent photo in the next tab alone", async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const atDesk = await openAs(await practice.addDesk());
  await expect(atDesk.getByRole('tab', { name: 'Messages' })).toBeVisible();
  const page = await atDesk.context().newPage();
  await page.goto('/');
  await signInToMessages(page, family);
  await page.goto(addressOf(thread));
  await page.route('**/files', route => route.abort());
  await attachPhoto(page);
  await send(page, 'The rash');
  await signOut(atDesk);
  await page.unroute('**/files');
  await page.reload();
  await expect.poll(() => bodiesOf(doctor, thread)).toEqual(['The rash']);
});

test('a doctor is asked before closing a tab that holds an unsent message', async ({
  practice,
  openAs,
}) => {
  const { doctor, thread } = await addThread(practice);
  const page = await openAs(doctor, { path: addressOf(thread) });
  await expect(messageBox(page)).toBeVisible();
  await page.context().setOffline(true);
  await send(page, 'Stop the antibiotic');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
});

test("a doctor's unsaved note outlives a session that ends by itself", async ({
  practice,
  openAs,
}) => {
  const { doctor, family } = await addThread(practice);
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-02-22T14:00:00Z' });
  const path = `/app/patients/${family.child.id}/note`;
  const page = await openAs(doctor, { path });
  const note = page.getByRole('textbox', { name: 'Note', exact: true });
  await note.fill('Ferritin 9');
  await doctor.ok.post('/auth/logout');
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await page.goto('/');
  await signInToMessages(page, doctor);
  await page.goto(path);
  await expect(note).toHaveValue('Ferritin 9');
});

test.describe('when the session ends with a photo unsent', () => {
  async function interrupted(practice, openAs) {
    const made = await addThread(practice);
    const page = await offlineIn(openAs, made.family, made.thread);
    await attachPhoto(page);
    await send(page, 'Still to go');
    await made.family.ok.post('/auth/logout');
    await page.context().setOffline(false);
    await expect(page.getByText('Sign in again to send your unsent messages.')).toBeVisible();
    await page.reload();
    return { ...made, page };
  }

  test('it is sent when its writer signs in again', async ({ practice, openAs }) => {
    const { doctor, family, thread, page } = await interrupted(practice, openAs);
    await signIn(page, family.email);
    await expect(page.getByText('Still to go').filter({ visible: true })).toBeVisible();
    await expect.poll(() => bodiesOf(doctor, thread)).toEqual(['Still to go']);
  });

  test('the next person on the device finds nothing of it', async ({ practice, openAs }) => {
    const { doctor, thread, page } = await interrupted(practice, openAs);
    await signInToMessages(page, await practice.addGuardian({ fullName: 'Noor Haddad' }));
    await expect(page.getByText('No messages yet.')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Still to go|Mia/);
    expect(await bodiesOf(doctor, thread)).toEqual([]);
  });
});

test('signing out offline ends the session on the server once the signal is back', async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const page = await openAs(family, { path: '/app/settings' });
  await page.route('**/auth/logout', route => route.abort());
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  const status = async () => (await family.get('/children')).status;
  expect(await status()).toBe(200);

  await page.unroute('**/auth/logout');
  await expect.poll(status).toBe(401);
});
