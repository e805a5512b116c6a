// releases/1.0.0-storage.json is what the released web app wrote to a browser, for each role, with
// made-up people. Never edit it.
import { readFileSync } from 'node:fs';
import { addThread } from '../server/testing/threads.js';
import { expect, offlineCopyReady, test } from './support/index.js';
import { row, tab, title } from './support/locators.js';
import { signIn } from './support/sign-in.js';
import { addressOf, bodiesOf, bubble, messageBox } from './support/threads.js';

const releasedText = readFileSync(new URL('releases/1.0.0-storage.json', import.meta.url), 'utf8');
const released = JSON.parse(releasedText);
const { ids } = released;

test.use({ now: '2027-03-01T15:00:00Z' });

// The released storage, about the people who now have `newIds`.
const storageWith = newIds =>
  JSON.parse(
    Object.entries(newIds).reduce(
      (text, [name, id]) => text.replaceAll(ids[name], id),
      releasedText,
    ),
  );

// Times by the device's clock move along, as if it had been saved just now.
const restore = (storage, role) => async page => {
  await page.goto('/health');
  const shift = (await page.evaluate(() => Date.now())) - storage.savedAt;
  const moved = JSON.stringify(storage[role]).replace(/(?<=:)\d{13}\b/g, time => +time + shift);
  await page.evaluate(
    ([area, items]) => void Object.assign(window[area], items),
    [role === 'guardian' ? 'localStorage' : 'sessionStorage', JSON.parse(moved)],
  );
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
      await restore(released, role)(page);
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
  const storage = storageWith({ family: family.id, child, doctor: doctor.id, thread: thread.id });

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
