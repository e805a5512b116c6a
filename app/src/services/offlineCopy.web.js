const isAppFile = url => /^\/(_expo\/static|assets)\//.test(new URL(url).pathname);

const isEntryScript = url => /\/index-\w+\.js$/.test(url);

// Keeps the app's own files, as the page loads them, for service-worker.js to serve when a reload
// finds no connection. It holds nothing personal. Browsers allow it over HTTPS and on localhost.
export async function cacheAppForOffline() {
  if (__DEV__ || !navigator.serviceWorker) return;
  try {
    const thisBuild = [...document.scripts].map(script => script.src).find(isEntryScript);
    const cache = await caches.open(thisBuild);
    await cache.add('/');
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
