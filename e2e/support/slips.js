import { setTimeout as sleep } from 'node:timers/promises';

// Two taps on one spot, whatever is there by the second. Unlike `click`, it waits for nothing.
export async function doubleTap(locator, apartMs = 200, { byTouch } = {}) {
  const page = locator.page();
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const centre = [x + width / 2, y + height / 2];
  const tap = () => (byTouch ? page.touchscreen.tap(...centre) : page.mouse.click(...centre));
  await Promise.all([tap(), sleep(apartMs).then(tap)]);
}

// The next change sent to `url` reaches the server, and its reply does not come back.
export async function loseNextReply(page, url) {
  let isLost = false;
  await page.route(url, async route => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}

// Gives a list that fills with the changes that the page sends under `start`, as "POST /path".
export function changesSentBy(page, start = '/appointments') {
  const sent = [];
  page.on('request', request => {
    const [method, { pathname }] = [request.method(), new URL(request.url())];
    if (method !== 'GET' && pathname.startsWith(start)) sent.push(`${method} ${pathname}`);
  });
  return sent;
}
