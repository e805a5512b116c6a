import { once } from 'node:events';
import net from 'node:net';
import { brotliCompressSync, constants } from 'node:zlib';
import { expect, offlineCopyReady, test } from './support/index.js';

const HOME_BUDGET = 255_000;
const ALL_SCREENS_BUDGET = 650_000;

// A little larger than what the server sends, and far quicker to work out.
const compressedSize = bytes =>
  brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }).length;

test("Home, and all of a guardian's screens and fonts, fit their budgets", async ({
  openAs,
  practice,
}) => {
  const files = new Set();
  const page = await openAs(await practice.addFamily(), {
    before: opening =>
      opening.on('response', response => {
        if (/\.(js|css|woff2|ttf|png)$/.test(response.url())) files.add(response.url());
      }),
  });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.waitForLoadState('networkidle');

  async function sizeOf(urls) {
    // Fetched anew: Playwright gives empty bodies for the page's own replies.
    const bodyOf = async url => (await page.request.get(url)).body();
    const bodies = await Promise.all(urls.map(bodyOf));
    return bodies.reduce((sum, body) => sum + compressedSize(body), 0);
  }
  const inPage = await page.locator('script[defer]').evaluateAll(tags => tags.map(tag => tag.src));
  expect(await sizeOf(inPage)).toBeLessThan(HOME_BUDGET);
  expect([...files].join()).toMatch(/Inter.*woff2/);
  expect([...files].join()).not.toMatch(/search-key/);
  expect(await sizeOf([...files])).toBeLessThan(ALL_SCREENS_BUDGET);
});

test("Home's data is asked for while the app is still downloading", async ({
  openAs,
  practice,
}) => {
  const homeData = [/\/children$/, /\/appointments\?view=upcoming$/];
  async function holdAppUntilAsked(page) {
    const asked = Promise.all(homeData.map(url => page.waitForResponse(url)));
    await page.route(/\/index-\w+\.js$/, async route => {
      await asked;
      // From here on, only those early replies can fill Home.
      for (const url of homeData) await page.route(url, () => {});
      await route.continue();
    });
  }
  const page = await openAs(await practice.addFamily(), { before: holdAppUntilAsked });
  await expect(page.getByText('Mia Rivera')).toBeVisible();
  await expect(page.getByText('No visits are booked')).toBeVisible();
});

test('with no connection a reload still opens the app, signed in', async ({ openAs, practice }) => {
  const page = await openAs(await practice.addFamily(), { serviceWorkers: 'allow' });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await offlineCopyReady(page);

  await page.context().setOffline(true);
  await practice.restart(async () => {
    await page.reload();
    await page.getByRole('tab', { name: 'Records' }).click();
    await expect(page.getByRole('heading', { name: 'Records', level: 1 })).toBeVisible();
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  });
  await page.context().setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});

test('the saved Home opens while the server says nothing at all', async ({ openAs, practice }) => {
  const page = await openAs(await practice.addFamily(), { serviceWorkers: 'allow' });
  await expect(page.getByText('Mia Rivera')).toBeVisible();
  await offlineCopyReady(page);

  await practice.restart(async () => {
    const held = [];
    const silent = net.createServer(socket => held.push(socket.on('error', () => {})));
    await once(silent.listen(new URL(practice.url).port, '127.0.0.1'), 'listening');
    try {
      await page.reload({ waitUntil: 'commit' });
      await expect(page.getByText('Mia Rivera')).toBeVisible();
    } finally {
      for (const socket of held) socket.destroy();
      await new Promise(resolve => silent.close(resolve));
    }
  });
});

test('a server that stays out of reach shows as offline until it is back', async ({
  openAs,
  practice,
}) => {
  const page = await openAs(await practice.addFamily());
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const banner = page.getByText('Offline', { exact: true });
  await practice.restart(() => expect(banner).toBeVisible());
  await expect(banner).toBeHidden({ timeout: 40_000 });
});
