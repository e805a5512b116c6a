// Serves the copy of the app that services/offlineCopy.web.js keeps. API calls pass it by.
self.addEventListener('install', () => self.skipWaiting());

// On a good signal the page is the server's latest. On a bad one the saved page does not wait for it.
const FRESH_PAGE_MS = 200;

const saved = key => caches.match(key, { ignoreVary: true });

async function pageFor(request) {
  const fresh = fetch(request);
  const copy = await saved('/');
  if (!copy) return fresh;
  const late = new Promise(resolve => setTimeout(resolve, FRESH_PAGE_MS, copy));
  return Promise.race([fresh.catch(() => copy), late]);
}

self.addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new URL(request.url);

  if (request.mode === 'navigate' && /^\/($|app\/)/.test(pathname)) {
    event.respondWith(pageFor(request));
  } else if (/^\/(_expo\/static|assets)\//.test(pathname)) {
    event.respondWith(saved(request).then(copy => copy ?? fetch(request)));
  }
});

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
