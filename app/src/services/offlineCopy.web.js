const isAppFile = url => /^\/(_expo\/static|assets)\//.test(new URL(url).pathname);

const isEntryScript = url => /\/index-\w+\.js$/.test(url);

// The running page may be a saved one. A newer one is saved only with its files, and opens next time.
async function saveLatestPage(cache) {
  const response = await fetch('/');
  if (!response.ok) throw new Error('The server is not serving the app.');
  const page = new DOMParser().parseFromString(await response.clone().text(), 'text/html');
  const tags = [...page.querySelectorAll('script[src], link[rel=stylesheet]')];
  await cache.addAll(tags.map(tag => tag.getAttribute('src') ?? tag.getAttribute('href')));
  await cache.put('/', response);
}

// Keeps the app's own files, as the page loads them, for service-worker.js to serve when a reload
// finds no connection, or a slow one. It holds nothing personal. Browsers allow it over HTTPS and on localhost.
export async function cacheAppForOffline() {
  if (__DEV__ || !navigator.serviceWorker) return;
  try {
    const thisBuild = [...document.scripts].map(script => script.src).find(isEntryScript);
    const cache = await caches.open(thisBuild);
    await saveLatestPage(cache);
    new PerformanceObserver(loaded => {
      const files = loaded.getEntries().filter(file => file.initiatorType !== 'fetch');
      Promise.allSettled(
        files.filter(file => isAppFile(file.name)).map(file => cache.add(file.name)),
      );
    }).observe({ type: 'resource', buffered: true });

    for (const name of await caches.keys()) if (name !== thisBuild) await caches.delete(name);
    await navigator.serviceWorker.register('/service-worker.js');
  } catch {
    // Private browsing or a full disk: the app still works, but a reload needs a connection.
  }
}
