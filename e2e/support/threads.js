import { expect } from '@playwright/test';
import { pictureOf } from '../../server/testing/files.js';
import { wholeThread } from '../../server/testing/threads.js';
import { offlineCopyReady } from './offline.js';

export const addressOf = thread => `/app/conversation/${thread.id}`;

export const messageBox = page => page.getByRole('textbox', { name: 'Message' });

export const bubble = (page, text) => page.getByRole('article').filter({ hasText: text });

export async function send(page, text) {
  await messageBox(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(bubble(page, text)).toBeVisible();
}

export const expectThread = (page, texts) => expect(page.getByRole('article')).toContainText(texts);

// The cache is written a moment after it changes.
export const savedOnDevice = (page, text) =>
  page.waitForFunction(
    wanted => Object.values(localStorage).some(value => value.includes(wanted)),
    text,
  );

export const bodiesOf = async (person, thread) =>
  (await wholeThread(person, thread)).map(({ body }) => body);
export const banner = page => page.getByText('Offline', { exact: true });

// A parent in a thread, on a device that has loaded the app and then lost its signal.
export async function offlineIn(openAs, family, thread, whileOnline) {
  const page = await openAs(family, { path: addressOf(thread), serviceWorkers: 'allow' });
  await expect(messageBox(page)).toBeVisible();
  await whileOnline?.(page);
  await offlineCopyReady(page);
  await savedOnDevice(page, 'theyReadUpTo');
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  return page;
}

export async function attach(page, file) {
  await page.getByRole('button', { name: 'Add a photo or PDF' }).click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /file/i }).click();
  await (await choosing).setFiles(file);
  await expect(page.getByRole('button', { name: /^Remove (photo|PDF)/ }).first()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function attachPhoto(page) {
  const buffer = await pictureOf({ width: 900, height: 600 }).jpeg().toBuffer();
  await attach(page, { name: 'rash.jpg', mimeType: 'image/jpeg', buffer });
}

export const expectPicture = place =>
  expect.poll(() => place.locator('img').evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
