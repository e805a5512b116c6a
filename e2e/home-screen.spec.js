// What Safari needs. Chromium stands in for it, with Safari's properties set by the test.
import sharp from 'sharp';
import { addThread } from '../server/testing/threads.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { button, tab } from './support/locators.js';
import { addressOf, messageBox } from './support/threads.js';

const asOnIphone = page =>
  page.addInitScript(() => {
    Object.defineProperties(navigator, {
      standalone: { value: false },
      maxTouchPoints: { value: 5 },
    });
  });

const setVisualViewport = (page, values) =>
  page.evaluate(changes => {
    for (const [name, value] of Object.entries(changes)) {
      Object.defineProperty(visualViewport, name, { value, configurable: true });
    }
    visualViewport.dispatchEvent(new Event('resize'));
  }, values);

const bottomOf = locator => locator.evaluate(element => element.getBoundingClientRect().bottom);

test('the web app can be installed, and suggests that once', async ({ openAs, practice }) => {
  const page = await openAs(await practice.addFamily(), { before: asOnIphone });
  const suggestion = page.getByText('Tap Share, then Add to Home Screen');
  await expect(suggestion).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'install');

  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // A test's browser profile is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const touchIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...JSON.parse(data).icons, { src: touchIcon, sizes: '180x180' }]) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }

  await button(page, 'OK').click();
  await page.reload();
  await expect(page.getByText('Mia Rivera')).toBeVisible();
  await expect(suggestion).toHaveCount(0);
});

test('where the browser offers to install the app, one tap asks it to', async ({
  openAs,
  practice,
}) => {
  const page = await openAs(await practice.addFamily());
  await expect(tab(page, 'Home')).toBeVisible();
  await page.evaluate(() => {
    const prompt = () => (window.wasPrompted = true);
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, 'Install').click();
  await expect(button(page, 'Install')).toHaveCount(0);
  expect(await page.evaluate(() => window.wasPrompted)).toBe(true);
});

test('footers and sheets stay above a keyboard that lies over the page', async ({
  openAs,
  practice,
}) => {
  const { family, thread } = await addThread(practice);
  const page = await openAs(family, { path: addressOf(thread) });
  await messageBox(page).fill('She has a rash');
  const atRest = await bottomOf(button(page, 'Send'));

  await setVisualViewport(page, { height: 500, offsetTop: 40 });
  expect(await bottomOf(button(page, 'Send'))).toBe(atRest - 844 + 540);
  await button(page, 'Add a photo or PDF').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await bottomOf(page.getByRole('dialog'))).toBe(540);
  await snap(page, 'above-keyboard');
  await button(page, 'Close').click();

  await setVisualViewport(page, { height: 422, scale: 2 });
  expect(await bottomOf(button(page, 'Send'))).toBe(atRest);
});
