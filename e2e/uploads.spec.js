import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { MEGABYTE } from '../rules/files.js';
import { pdfOf, pictureOf } from '../server/testing/files.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { chooseFile, decodedSize } from './support/uploads.js';

async function openUpload(practice, openAs, options) {
  const family = await practice.addFamily();
  const page = await openAs(family, { path: '/app/records', ...options });
  const sent = [];
  page.on('request', request => request.url().endsWith('/files') && sent.push(request));
  const button = name => page.getByRole('button', { name, exact: true });
  await button('Upload').click();
  const stored = async () => (await family.ok.get(`/children/${family.child.id}/records`)).items;
  return { family, page, button, sent, stored };
}

test('a 12 MB PDF is rejected with the size limit shown, before it is sent', async ({
  practice,
  openAs,
}) => {
  const { page, sent } = await openUpload(practice, openAs);
  await chooseFile(page, { name: 'scan.pdf', buffer: pdfOf(12 * MEGABYTE) });
  await expect(page.getByRole('alert')).toContainText('This file is 12 MB. The limit is 10 MB.');
  await expectAccessible(page);
  await snap(page, 'upload-too-large');
  await chooseFile(page, { name: 'letter.pdf', buffer: Buffer.from('Dear doctor') });
  await expect(page.getByRole('alert')).toContainText('Choose a JPEG, PNG or PDF.');
  expect(sent).toEqual([]);
});

test('a camera photo is previewed, uploaded, zoomed and deleted', async ({ practice, openAs }) => {
  const { page, button, stored } = await openUpload(practice, openAs, { permissions: ['camera'] });
  await expect(page.getByText('6 years · born Apr 5, 2020')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await button('Take a photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.context().setOffline(false);
  await expectAccessible(page);
  await snap(page, 'upload-camera');
  await button('Take photo').click();
  const taken = await decodedSize(page.getByRole('img', { name: 'Preview' }));
  // Chromium's test camera is a 4K one, whose picture is then brought to the stored size.
  expect(taken[0]).toBeGreaterThan(3000);
  await button('Upload').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a title.');
  await page.getByLabel('Title').fill('Rash on the left arm');
  await expectAccessible(page);
  await snap(page, 'upload-preview');
  await button('Upload').click();

  await page.getByRole('button', { name: /Rash on the left arm/ }).click();
  await expectAccessible(page);
  await snap(page, 'record-photo');
  await button('Open photo').click();
  const picture = page.getByRole('dialog').getByRole('img', { name: 'Rash on the left arm' });
  expect(await decodedSize(picture)).toEqual(taken);
  await expectAccessible(page);
  const box = () => picture.locator('img').boundingBox();
  const whole = await box();
  await button('Zoom in').click();
  await expect.poll(async () => (await box()).width).toBeCloseTo(2 * whole.width, 0);
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => (await box()).x).toBeCloseTo(0, 0);
  await snap(page, 'viewer-zoomed');
  const download = page.waitForEvent('download');
  await button('Save').click();
  expect((await download).suggestedFilename()).toBe('Rash on the left arm.jpg');
  await button('Close').click();

  await button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText(/^No records yet/)).toBeVisible();
  expect(await stored()).toEqual([]);
});

test('with the camera denied, the gallery still works and shrinks a photo over 10 MB', async ({
  practice,
  openAs,
}) => {
  const { page, button, stored } = await openUpload(practice, openAs, { permissions: [] });
  await button('Take a photo').click();
  await expect(page.getByText(/The camera is not available/)).toBeVisible();
  await expect(button('Take a photo')).toBeHidden();

  const raw = { width: 4000, height: 3000, channels: 3 };
  const noise = sharp(randomBytes(4000 * 3000 * 3), { raw }).withMetadata({ orientation: 6 });
  const buffer = await noise.jpeg({ quality: 96 }).toBuffer();
  expect(buffer.length).toBeGreaterThan(10 * MEGABYTE);
  await chooseFile(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer }, 'Choose from gallery');
  expect(await decodedSize(page.getByRole('img', { name: 'Preview' }))).toEqual([2304, 3072]);
  await page.getByLabel('Title').fill('Lab sheet');
  await button('Upload').click();
  await expect(page.getByRole('button', { name: /Lab sheet/ })).toBeVisible();
  expect(await stored()).toMatchObject([{ fileMime: 'image/jpeg' }]);
});

test('a slow upload shows progress and can be canceled, and nothing typed is lost', async ({
  practice,
  openAs,
}) => {
  const { page, button, stored } = await openUpload(practice, openAs);
  await chooseFile(page, { name: 'Blood_test.pdf', buffer: pdfOf(8 * MEGABYTE) });
  await expect(page.getByLabel('Title')).toHaveValue('Blood test');
  await page.getByLabel('Title').fill('Iron levels');
  const devtools = await page.context().newCDPSession(page);
  const limitUploadsTo = uploadThroughput =>
    devtools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await limitUploadsTo(MEGABYTE / 8);
  await button('Upload').click();
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );
  await expectAccessible(page);
  await snap(page, 'upload-progress');
  await button('Cancel').click();
  await expect(button('Upload')).toBeVisible();
  expect(await stored()).toEqual([]);

  await button('Change').click();
  await chooseFile(page, { name: 'Other.pdf', buffer: pdfOf() });
  await limitUploadsTo(-1);
  await button('Upload').click();
  await expect(page.getByRole('button', { name: /Iron levels/ })).toBeVisible();
});

test('retries after a broken upload and a lost reply make one record', async ({
  practice,
  openAs,
}) => {
  const { page, button, sent, stored } = await openUpload(practice, openAs);
  await chooseFile(page, { name: 'Letter.png', buffer: await pictureOf().png().toBuffer() });
  await page.route('**/files', route => route.abort(), { times: 1 });
  await button('Upload').click();
  await expect(page.getByRole('alert')).toContainText("Can't connect");

  let isLost = false;
  await page.route('**/records', async route => {
    if (isLost) return route.continue();
    await route.fetch();
    await route.abort();
    isLost = true;
  });
  await button('Try again').click();
  await expect.poll(() => isLost).toBe(true);
  await button('Try again').click();
  await expect(page.getByText('Document uploaded')).toBeVisible();
  expect([sent.length, (await stored()).length]).toEqual([2, 1]);
});
