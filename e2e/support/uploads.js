import { expect } from '@playwright/test';

// `file` is a path, or { name, buffer }.
export async function chooseFile(page, file, source = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  const given = file.buffer ? { mimeType: 'application/octet-stream', ...file } : file;
  await (await chooser).setFiles(given);
}

// The size of the picture that the browser decoded inside `place`.
export async function decodedSize(place) {
  const image = place.locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  return image.evaluate(({ naturalWidth, naturalHeight }) => [naturalWidth, naturalHeight]);
}
