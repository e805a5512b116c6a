// The first screen's data needs the connection more.
const AFTER_FIRST_SCREEN_MS = 2000;

// The worker keeps a large file, such as the PDF viewer, when it sees it fetched. So it is shown
// those that were used before it took over. They come from the browser's own cache.
function fetchUsedFilesAgain() {
  const used = performance.getEntriesByType('resource').map(file => new URL(file.name).pathname);
  const appFiles = new Set(used.filter(path => /^\/(_expo\/static|assets)\//.test(path)));
  return Promise.allSettled([...appFiles].map(async path => (await fetch(path)).blob()));
}

// Has service-worker.js keep the app's own files, so that a reload works offline. Browsers allow
// that over HTTPS and on localhost. Where one refuses, the app still works with a connection.
export function cacheAppForOffline() {
  const { serviceWorker } = navigator;
  if (__DEV__ || !serviceWorker) return;
  serviceWorker.addEventListener('controllerchange', fetchUsedFilesAgain);
  const register = () => serviceWorker.register('/service-worker.js').catch(() => {});
  setTimeout(register, AFTER_FIRST_SCREEN_MS);
}
