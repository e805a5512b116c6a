// Each file in releases/ is what that version's web app wrote to a browser, for each role, with
// made-up people. Never edit one.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { addThread, wholeThread } from '../server/testing/threads.js';
import { expect, offlineCopyReady, test } from './support/index.js';
import { button, field, row, tab, title } from './support/locators.js';
import { signIn } from './support/sign-in.js';
import { addressOf, bodiesOf, bubble, messageBox } from './support/threads.js';

test.use({ now: '2027-03-01T15:00:00Z' });

// A release's storage, about the people who now have `newIds`.
function storageOf(version, newIds = {}) {
  const released = readFileSync(
    new URL(`releases/${version}-storage.json`, import.meta.url),
    'utf8',
  );
  const { ids } = JSON.parse(released);
  return JSON.parse(
    Object.entries(newIds).reduce((text, [name, id]) => text.replaceAll(ids[name], id), released),
  );
}

// Runs in the page: puts unsent files, given in base64, where the app keeps them.
const restoreFiles = files =>
  new Promise(resolve => {
    const opening = indexedDB.open('files');
    opening.onupgradeneeded = () => {
      const kept = opening.result.createObjectStore('kept');
      for (const [name, text] of Object.entries(files)) {
        kept.put(
          Uint8Array.from(atob(text), byte => byte.charCodeAt(0)),
          name,
        );
      }
    };
    opening.onsuccess = () => resolve(opening.result.close());
  });

// Times by the device's clock move along, as if it had been saved just now.
const restore = (storage, role) => async page => {
  await page.goto('/health');
  const shift = (await page.evaluate(() => Date.now())) - storage.savedAt;
  const moved = JSON.stringify(storage[role]).replace(/(?<=:)\d{13}\b/g, time => +time + shift);
  await page.evaluate(
    ([area, items]) => void Object.assign(window[area], items),
    [role === 'guardian' ? 'localStorage' : 'sessionStorage', JSON.parse(moved)],
  );
  if (storage.files) await page.evaluate(restoreFiles, storage.files[role]);
};

async function cutOffServer(page) {
  await page.routeWebSocket(/./, socket => socket.close());
  await page.route('**', route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
}

for (const [role, firstTab] of [
  ['guardian', 'Home'],
  ['doctor', 'Queue'],
  ['staff', 'Queue'],
]) {
  test(`a ${role}'s app opens offline without the replies that 1.0.0 saved`, async ({ openAs }) => {
    async function before(page) {
      await restore(storageOf('1.0.0'), role)(page);
      await cutOffServer(page);
    }
    const page = await openAs(null, { before });
    await expect(tab(page, firstTab)).toBeVisible();
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expect(page.getByText('Mia Rivera')).toHaveCount(0);
  });
}

test("1.0.0's outbox and drafts outlast the sign-in that the upgrade asks for", async ({
  openAs,
  practice,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const child = family.child.id;
  const storage = storageOf('1.0.0', {
    family: family.id,
    child,
    doctor: doctor.id,
    thread: thread.id,
  });

  const page = await openAs(null, {
    path: addressOf(thread),
    before: restore(storage, 'guardian'),
  });
  await expect(title(page, 'Sign in')).toBeVisible();
  await signIn(page, family.user.email);
  await expect(messageBox(page)).toHaveValue('Half a sentence');
  await expect(bubble(page, 'Written offline')).toContainText('sent');
  expect(await bodiesOf(doctor, thread)).toEqual(['Written offline']);

  const path = `/app/patients/${child}/note`;
  const atDoctor = await openAs(null, { path, before: restore(storage, 'doctor') });
  await signIn(atDoctor, doctor.user.email);
  await expect(atDoctor.getByRole('textbox', { name: /^Note/ })).toHaveValue(
    'Recheck the left ear',
  );
});

test("2.0.0's sign-ins, outbox and drafts open whole, with their files", async ({
  openAs,
  practice,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const child = family.child.id;
  await practice.addAppointment({ child: family.child, doctor, startsAt: Date.now() });
  const storage = storageOf('2.0.0', {
    familyToken: family.token,
    doctorToken: doctor.token,
    family: family.id,
    child,
    doctor: doctor.id,
    clinic: doctor.clinic.id,
    thread: thread.id,
  });
  const widthOf = async key => {
    const headers = { authorization: `Bearer ${doctor.token}` };
    const file = await fetch(`${practice.url}/files/${key}`, { headers });
    return (await sharp(await file.arrayBuffer()).metadata()).width;
  };

  const page = await openAs(null, {
    path: addressOf(thread),
    before: restore(storage, 'guardian'),
  });
  await expect(bubble(page, 'Written offline')).toContainText('sent');
  await expect(messageBox(page)).toHaveValue('Half a sentence');
  await button(page, 'Send').click();
  await expect
    .poll(() => bodiesOf(doctor, thread))
    .toEqual(['The rash today', 'Written offline', 'Half a sentence']);
  const [waited, , drafted] = await wholeThread(doctor, thread);
  expect([await widthOf(waited.attachmentKey), await widthOf(drafted.attachmentKey)]).toEqual([
    90, 80,
  ]);

  const atDoctor = await openAs(null, {
    path: addressOf(thread),
    before: restore(storage, 'doctor'),
  });
  await expect(messageBox(atDoctor)).toHaveValue('Half a reply');
  await atDoctor.goto(`/app/patients/${child}/note`);
  await expect(field(atDoctor, 'Note')).toHaveValue('Recheck the left ear');
  await button(atDoctor, 'Save').click();
  await expect(atDoctor.getByText('Saved to the chart')).toBeVisible();
  const [note] = (await family.ok.get(`/children/${child}/records`)).items;
  expect(note).toMatchObject({ diagnosisCode: 'H66.90', vitals: { weightKg: 21.5 } });
  expect(await widthOf(note.fileKey)).toBe(70);
});

test('a browser that keeps an older app gets this one, also for use offline', async ({
  openAs,
  practice,
}) => {
  const olderCopy = `${practice.url}/_expo/static/js/web/index-older.js`;
  const keepOlderApp = async page => {
    await page.goto('/health');
    await page.evaluate(async name => {
      const headers = { 'Content-Type': 'text/html' };
      await (await caches.open(name)).put('/', new Response('The older app', { headers }));
      await navigator.serviceWorker.register('/service-worker.js');
      await navigator.serviceWorker.ready;
    }, olderCopy);
  };
  const page = await openAs(await practice.addFamily(), {
    serviceWorkers: 'allow',
    before: keepOlderApp,
  });
  await expect(row(page, 'Mia Rivera')).toBeVisible();
  await offlineCopyReady(page);
  await expect.poll(() => page.evaluate(() => caches.keys())).not.toContain(olderCopy);

  await page.context().setOffline(true);
  await practice.restart(async () => {
    await page.reload();
    await expect(tab(page, 'Home')).toBeVisible();
  });
});
