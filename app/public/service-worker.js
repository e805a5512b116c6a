// Serves the copy of the app that services/offlineCopy.web.js keeps. API calls pass it by.
self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const saved = key => caches.match(key, { ignoreVary: true });

  if (request.mode === 'navigate' && /^\/($|app\/)/.test(pathname)) {
    event.respondWith(fetch(request).catch(() => saved('/')));
  } else if (/^\/(_expo\/static|assets)\//.test(pathname)) {
    event.respondWith(saved(request).then(copy => copy ?? fetch(request)));
  }
});
