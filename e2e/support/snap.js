import path from 'node:path';

// Saves a screenshot for people to look at, when SCREENSHOT_DIR is set.
export async function snap(page, name) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: path.join(folder, `${name}.png`) });
}
