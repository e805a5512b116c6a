import { pdfWithPages, pictureOf, upload } from '../server/testing/files.js';
import { addThread, deliver, sendFrame } from '../server/testing/threads.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { button, field } from './support/locators.js';
import { offlineCopyReady } from './support/offline.js';
import { chooseFile, decodedSize } from './support/uploads.js';

const PHONE = { hasTouch: true, isMobile: true };

async function saveAndOpen(page, title) {
  await field(page, 'Title').fill(title);
  await button(page, 'Upload').click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await page.getByRole('button', { name: /^Open (photo|PDF)/ }).click();
}

test("a phone's browser opens its camera app, a long screenshot and every page of a PDF", async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const page = await openAs(family, { path: '/app/records', ...PHONE });
  const fetched = [];
  page.on('request', request => fetched.push(request.url()));

  await button(page, 'Upload').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Take a photo').click();
  expect(await (await chooser).element().getAttribute('capture')).toBe('environment');
  const buffer = await pictureOf({ width: 1080, height: 20_000 }).png().toBuffer();
  await (await chooser).setFiles({ name: 'long.png', mimeType: 'image/png', buffer });
  await saveAndOpen(page, 'Portal page');
  const picture = page.getByRole('dialog').locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 1080);
  expect((await picture.boundingBox()).width).toBe(390);
  await expectAccessible(page);
  await snap(page, 'viewer-tall');
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  expect(fetched.filter(url => url.includes('pdfjs'))).toEqual([]);
  await button(page, 'Upload').click();
  const pdf = Buffer.concat([Buffer.from('\n'), pdfWithPages(12)]);
  await chooseFile(page, { name: 'letter.pdf', buffer: pdf });
  await page.route('**/pdf.min.mjs', route => route.abort(), { times: 1 });
  await saveAndOpen(page, 'Letter');
  await expect(page.getByText('Showing this PDF needs a connection.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByText('Page 1 of 12')).toBeVisible();
  await expect(page.getByText('This is page 1', { exact: true })).toBeInViewport();
  await expectAccessible(page);
  await snap(page, 'viewer-pdf');
  const pages = page.getByRole('document', { name: 'Letter' });
  await pages.evaluate(scroller => scroller.scrollTo(0, scroller.scrollHeight));
  await expect(page.getByText('This is page 12')).toBeInViewport();
  const widthOfPages = () => pages.evaluate(scroller => scroller.scrollWidth);
  expect(await widthOfPages()).toBe(390);
  await button(page, 'Zoom in').click();
  await expect.poll(widthOfPages).toBeGreaterThan(700);
  expect(fetched.filter(url => !url.includes(practice.url))).toEqual([]);
});

test('a photo that the doctor sent earlier shows offline, in a thread that was never opened', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  const { family, thread } = await addThread(practice, { doctor });
  const { fileKey } = await upload(doctor);
  await deliver(await doctor.connect(), sendFrame(thread, 'Like this', { attachmentKey: fileKey }));
  let thumbnail;
  const before = page => void (thumbnail = page.waitForResponse(/size=thumb/));
  const page = await openAs(family, { path: '/app/messages', before, ...PHONE });
  await (await thumbnail).finished();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: new RegExp(doctor.fullName) }).click();
  const photo = page.getByRole('button', { name: /^Open the photo/ });
  expect(await decodedSize(photo)).toEqual([120, 80]);
  await photo.click();
  await expect(page.getByText(/^This is a small copy/)).toBeVisible();
  await snap(page, 'viewer-small-copy');
  await page.context().setOffline(false);
  await expect(page.getByText(/^This is a small copy/)).toBeHidden();
});

test('a PDF that was read once opens again after a reload with no connection', async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const { fileKey } = await upload(family, pdfWithPages(2));
  const letter = { kind: 'document', title: 'Letter', fileKey };
  await family.ok.post(`/children/${family.child.id}/records`, letter);
  const page = await openAs(family, { path: '/app/records', serviceWorkers: 'allow' });
  await page.getByRole('button', { name: /^Letter/ }).click();
  async function read() {
    await page.getByRole('button', { name: /^Open PDF/ }).click();
    await expect(page.getByText('This is page 1')).toBeVisible();
  }
  await read();
  await offlineCopyReady(page);
  await practice.restart(async () => {
    await page.reload();
    await read();
  });
});
