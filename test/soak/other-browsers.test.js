/* global document */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { pdfWithPages, pictureOf } from '../../server/testing/files.js';
import { PASSWORD } from '../../server/testing/people.js';
import { startPractice } from '../../server/testing/practice.js';
import { addThread, wholeThread } from '../../server/testing/threads.js';
import { scratchFolder } from '../backup/places.js';
import { closeAfter } from '../support/databases.js';
import { until } from '../support/until.js';
import { pageOf } from './page.js';
import { startFirefox, startWebKit } from './webdriver.js';

// Runs in the page.
function lastPdfPageHasInk() {
  const pages = document.querySelector('[role=document]');
  pages.scrollTo(0, pages.scrollHeight);
  const canvas = [...pages.querySelectorAll('[role=region]')].at(-1).querySelector('canvas');
  if (!canvas?.width || pages.querySelector('.loadingIcon')) return false;
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  const isPaperWhite = data[0] === 255;
  return isPaperWhite && data.includes(0);
}

async function walk(page, practice, folder) {
  const { family, doctor, thread } = await addThread(practice);
  await page.open(practice.url);
  await page.type(/^Email$/, family.email);
  await page.type(/^Password$/, PASSWORD);
  await page.tap('button', /^Sign in$/);

  await page.tap('button', /^Book a visit$/);
  await page.tap('radio', /In clinic/);
  await page.tap('radio', /^9:00.AM$/);
  await page.tap('button', /^Confirm booking$/);
  await page.see(/The visit is booked/);
  assert.equal((await family.ok.get('/appointments?view=upcoming')).items.length, 1);

  fs.writeFileSync(`${folder}/Letter.pdf`, pdfWithPages(4));
  await page.open(`${practice.url}/app/records`);
  await page.tap('button', /^Upload$/);
  await page.chooseFile(/^Choose a file/, `${folder}/Letter.pdf`);
  await page.see(/Letter\.pdf/);
  await page.tap('button', /^Upload$/);
  await page.see(/Document uploaded/);
  await page.tap('button', /^Letter/);
  await page.tap('button', /^Open PDF/);
  await page.see(/Page 1 of 4/);
  await until('the last page is drawn', () => page.run(lastPdfPageHasInk));
  await page.see(/This is page 4/);
  await page.snap(`${page.name}-pdf`);

  await pictureOf({ width: 4000, height: 3000 }).jpeg().toFile(`${folder}/rash.jpg`);
  await page.open(`${practice.url}/app/conversation/${thread.id}`);
  await page.tap('button', /^(Add|Attach) a/);
  await page.chooseFile(/^Choose a file/, `${folder}/rash.jpg`);
  await until('the photo is taken', () => page.run(() => !document.querySelector('[role=dialog]')));
  await page.type(/^Message$/, 'The rash has spread');
  await page.tap('button', /^Send$/);
  const message = await until('the doctor has it', async () =>
    (await wholeThread(doctor, thread)).at(-1),
  );
  assert.deepEqual([message.body, Boolean(message.attachmentKey)], ['The rash has spread', true]);
  await until('its thumbnail shows', () =>
    page.run(() => [...document.images].some(image => image.naturalWidth === 480)),
  );
}

for (const [name, start] of Object.entries({ WebKit: startWebKit, Firefox: startFirefox })) {
  test(`a parent signs in, books, uploads, reads a PDF and writes, in ${name}`, async t => {
    const practice = await startPractice();
    closeAfter(t, practice.stop);
    const send = await start(t);
    await send('SetWindowRect', { width: 500, height: 900 });
    const page = { ...pageOf(send), name };
    await walk(page, practice, scratchFolder(t)).finally(() => page.snap(`${name}-end`));
  });
}
