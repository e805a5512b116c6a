import { expect } from '@playwright/test';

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
