import { expect } from '@playwright/test';

async function filesNotYetKept() {
  await navigator.serviceWorker.ready;
  const urls = [...document.scripts].map(script => script.src);
  urls.push(...performance.getEntriesByType('resource').map(file => file.name));
  const appFiles = urls.filter(url => /\/(_expo|assets)\//.test(url));
  const copies = await Promise.all(appFiles.map(url => caches.match(url, { ignoreVary: true })));
  return appFiles.filter((_url, index) => !copies[index]);
}

// Waits until a page opened with { serviceWorkers: 'allow' } can be reloaded offline.
export async function offlineCopyReady(page) {
  await page.waitForLoadState('networkidle');
  await expect.poll(() => page.evaluate(filesNotYetKept)).toEqual([]);
}
