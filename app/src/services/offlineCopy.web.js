// The first screen's data needs the connection more.
const AFTER_FIRST_SCREEN_MS = 2000;

// Has service-worker.js keep the app's own files, so that a reload works offline. Browsers allow
// that over HTTPS and on localhost. Where one refuses, the app still works with a connection.
export function cacheAppForOffline() {
  if (__DEV__) return;
  const register = () => navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
  setTimeout(register, AFTER_FIRST_SCREEN_MS);
}
