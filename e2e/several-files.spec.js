import { pdfWithPages, pictureOf } from '../server/testing/files.js';
import { addThread, wholeThread } from '../server/testing/threads.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, row } from './support/locators.js';
import { attach, bubble, offlineIn, send } from './support/threads.js';
import { chooseFile, decodedSize } from './support/uploads.js';

// Each photo is known by its width.
const photos = (...widths) =>
  Promise.all(
    widths.map(async width => ({
      name: `${width}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await pictureOf({ width, height: 300 }).jpeg().toBuffer(),
    })),
  );

test('photos chosen offline go in order, show as one group, and are saved as one record', async ({
  practice,
  openAs,
}) => {
  const { family, thread } = await addThread(practice);
  const page = await offlineIn(openAs, family, thread);
  await attach(page, await photos(401));
  await attach(page, await photos(402, 403, 404, 405, 406, 407));
  await expect(page.getByText(/Added 5 of 6 files/)).toBeVisible();
  await button(page, 'Remove photo 2').click();
  await page.reload();
  await expect(row(page, /^Remove photo/)).toHaveCount(5);
  await expectAccessible(page);
  await snap(page, 'photos-chosen');
  await send(page, 'Her arms');
  await page.context().setOffline(false);
  await expect.poll(() => wholeThread(family, thread), { timeout: 20_000 }).toHaveLength(5);
  await expect(page.getByRole('article')).toHaveCount(1);
  await snap(page, 'photos-group');

  await row(page, /^Open photo 1 of 5/).click();
  for (const [index, width] of [401, 403, 404, 405, 406].entries()) {
    await expect(page.getByText(`${index + 1} of 5`)).toBeVisible();
    expect(await decodedSize(page.getByRole('img', { name: 'Mia Rivera' }))).toEqual([width, 300]);
    await button(page, 'Next file').click();
  }
  await snap(page, 'photos-viewer');
  await button(page, 'Close').click();

  await button(page, 'Save to records').click();
  await expect(bubble(page, 'Saved. Open the record')).toBeVisible();
  await page.reload();
  await button(page, 'Saved. Open the record').click();
  await expect(row(page, /^Open photo \d$/)).toHaveCount(5);
  await snap(page, 'record-pages');
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'Save to records')).toBeVisible();
});

test('an upload takes several files, and printing it prints every page', async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const page = await openAs(family, { path: '/app/records' });
  await button(page, 'Upload').click();
  const pdf = { name: 'Lab.pdf', mimeType: 'application/pdf', buffer: pdfWithPages(3) };
  await chooseFile(page, [pdf, ...(await photos(401))]);
  await expect(row(page, /^Remove (photo|PDF)/)).toHaveCount(2);
  await snap(page, 'upload-pages');
  await button(page, 'Upload').click();
  await row(page, /^Lab Document/).click();

  await button(page, 'Print or save as PDF').click();
  const sheets = page.frameLocator('iframe[title="Print"]').locator('img');
  await expect
    .poll(() => sheets.evaluateAll(images => images.map(image => image.naturalWidth)))
    .toEqual([1239, 1239, 1239, 401]);
});

test("a sibling's pharmacy and card are reused, and the doctor reads them and adds an allergy", async ({
  practice,
  openAs,
}) => {
  const { doctor, family } = await addThread(practice, { homeAddress: '9 Larkspur Lane' });
  const leo = await practice.addChild(family, { fullName: 'Leo Rivera' });
  const robin = await practice.addSecondGuardian(leo);
  await practice.addAppointment({
    child: leo,
    doctor,
    startsAt: '2027-02-01T15:00Z',
    status: 'completed',
  });
  const page = await openAs(family, { path: `/app/child/${family.child.id}` });
  await field(page, 'Pharmacy (optional)').fill('Elm Street Drugs');
  await button(page, 'Add the front').click();
  await chooseFile(page, await photos(401, 402));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Remove photo 2').scrollIntoViewIfNeeded();
  await snap(page, 'profile-paperwork');
  await button(page, 'Save').click();
  await expect(page.getByText('Mia Rivera is saved.')).toBeVisible();

  await page.goto(`${practice.url}/app/child/${leo.id}`);
  await button(page, 'Same pharmacy as Mia Rivera').click();
  await button(page, 'Same card as Mia Rivera').click();
  await button(page, 'Delete child').click();
  await expect(page.getByText(/Robin Rivera will lose access to Leo Rivera too/)).toBeVisible();
  await button(page, 'Keep it').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Leo Rivera is saved.')).toBeVisible();

  const chart = await openAs(doctor, { path: `/app/patients/${leo.id}`, colorScheme: 'dark' });
  await button(chart, 'Pharmacy, insurance and address').click();
  await expect(chart.getByRole('dialog')).toContainText(/Elm Street Drugs.*9 Larkspur Lane/);
  await expect(row(chart, /^Open photo/)).toHaveCount(2);
  await button(chart, 'Close').click();
  await button(chart, 'Edit allergies and medications').click();
  await field(chart, 'Add an allergy').fill('Penicillin, latex');
  await button(chart, 'Add an allergy').click();
  await expect(button(chart, 'Remove latex')).toBeVisible();
  await expectAccessible(chart);
  await snap(chart, 'chart-lists');
  await button(chart, 'Close').click();
  await robin.ok.patch(`/children/${leo.id}`, { edits: { allergies: { remove: ['Penicillin'] } } });
  await expect(chart.getByText('The family removed Penicillin')).toBeVisible();
  await snap(chart, 'chart-list-history');

  const atDesk = await openAs(await practice.addDesk(), { viewport: DESK });
  await atDesk.getByRole('tab', { name: 'Book' }).click();
  await atDesk.getByRole('searchbox').fill('Pat Rivera');
  await row(atDesk, /^Pat Rivera/).click();
  await button(atDesk, 'More for Leo Rivera').click();
  await button(atDesk, 'Pharmacy and insurance').click();
  await expect(atDesk.getByRole('dialog')).toContainText('Elm Street Drugs');
  await snap(atDesk, 'desk-paperwork');
});
