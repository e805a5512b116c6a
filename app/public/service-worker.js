// Keeps the app's own files, and nothing personal, so that it opens offline. API calls pass it by.
/* global workbox */
const { matchPrecache, precacheAndRoute } = workbox.precaching;
const { NavigationRoute, registerRoute } = workbox.routing;

self.addEventListener('install', () => self.skipWaiting());

// On a good signal the page is the server's latest. On a bad one the saved page does not wait for it.
const FRESH_PAGE_MS = 200;

async function pageFor({ request }) {
  const fresh = fetch(request);
  const copy = await matchPrecache('index.html');
  if (!copy) return fresh;
  const late = new Promise(resolve => setTimeout(resolve, FRESH_PAGE_MS, copy));
  return Promise.race([fresh.catch(() => copy), late]);
}

registerRoute(new NavigationRoute(pageFor, { allowlist: [/^\/($|\?|app\/)/] }));
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  ({ url }) => /^\/(_expo\/static|assets)\//.test(url.pathname),
  new workbox.strategies.CacheFirst(),
);

// When a new build takes over, every other cache holds an older build's files.
async function deleteOtherCaches() {
  for (const name of await caches.keys()) {
    if (name !== workbox.core.cacheNames.precache) await caches.delete(name);
  }
}

self.addEventListener('activate', event => event.waitUntil(deleteOtherCaches()));
workbox.core.clientsClaim();

// A page hands over its notification, so that a tap can lead back to that very tab: staff are
// signed in for one tab only.
self.addEventListener('message', event => {
  const { title, options } = event.data;
  const data = { ...options.data, tabId: event.source.id };
  event.waitUntil(
    self.registration.showNotification(title, { ...options, data, icon: '/icon-192.png' }),
  );
});

async function openNotice({ tabId, path, noticeId }) {
  const tab = await self.clients.get(tabId);
  if (!tab) return self.clients.openWindow(path);
  tab.postMessage({ path, noticeId });
  return tab.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openNotice(event.notification.data));
});
