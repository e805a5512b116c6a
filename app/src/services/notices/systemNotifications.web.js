// The browser's notifications, raised by the open page. There is no Web Push.
import { chime } from './chime';
import { vibrates, VIBRATION } from './vibration';

// A closed page cannot raise one.
export const canSchedule = false;
export const scheduleNotifications = () => {};

export const openPermissionSettings = null;

export const mayDelayAlarms = () => false;
export const openAlarmSettings = null;
export const askForExactAlarms = null;

// An iPhone or iPad stops a page as soon as it is out of view, so only push could raise one there.
const isAppleMobile = 'standalone' in navigator && navigator.maxTouchPoints > 0;
const isSupported = window.isSecureContext && 'Notification' in window && !isAppleMobile;

export const readPermission = async () => (isSupported ? Notification.permission : 'unsupported');

export const requestPermission = () => Notification.requestPermission();

// Phones' browsers show a notification only through a service worker, so all go that way.
const worker = () => navigator.serviceWorker?.getRegistration().catch(() => undefined);

// The notices that this tab has raised. At a desk, another tab may be another person's.
const raisedIds = new Set();

export async function showNotification({ id, title, text, path }, tag) {
  chime();
  raisedIds.add(id);
  if ((await readPermission()) !== 'granted') return;
  const options = { body: text, tag, renotify: true, data: { path, noticeId: id } };
  // A browser's pattern starts with a buzz.
  if (vibrates(tag)) options.vibrate = VIBRATION.slice(1);
  (await worker())?.active?.postMessage({ title, options });
}

async function closeWhere(matches) {
  if ((await readPermission()) !== 'granted') return;
  const shown = (await (await worker())?.getNotifications()) ?? [];
  shown.filter(({ data }) => matches(data.noticeId)).forEach(one => one.close());
}

export const keepNotificationsOf = noticeIds =>
  closeWhere(id => raisedIds.has(id) && !noticeIds.includes(id));

export const clearNotifications = () => closeWhere(() => true);

export function onNotificationTap(handler) {
  const listener = ({ data }) => handler(data);
  navigator.serviceWorker?.addEventListener('message', listener);
  return () => navigator.serviceWorker?.removeEventListener('message', listener);
}
