import { brotliCompressSync, constants } from 'node:zlib';
import { expect, offlineCopyReady, test } from './support/index.js';

const FIRST_LOAD_BUDGET = 600_000;

// A little larger than what the server sends, and far quicker to work out.
const compressedSize = bytes =>
  brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }).length;

test("all of a guardian's screens and fonts fit the first load's budget", async ({
  openAs,
  practice,
}) => {
  const files = new Map();
  const page = await openAs(await practice.addFamily(), {
    before: opening =>
      opening.on('response', response => {
        if (/\.(js|css|woff2|ttf|png)$/.test(response.url())) files.set(response.url(), response);
      }),
  });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.waitForLoadState('networkidle');

  let total = 0;
  for (const response of files.values()) total += compressedSize(await response.body());
  expect([...files.keys()].join()).toMatch(/Inter.*woff2/);
  expect([...files.keys()].join()).not.toMatch(/search-key/);
  expect(total).toBeLessThan(FIRST_LOAD_BUDGET);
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
