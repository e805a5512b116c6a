// A stand-in for expo-notifications, written from its types. It has no push functions, so a call to
// one fails every test.

export const device = {};

export function resetDevice() {
  Object.assign(device, {
    permission: { granted: false, canAskAgain: true },
    answer: { granted: true, canAskAgain: true },
    channels: new Map(),
    presented: new Map(),
    scheduled: new Map(),
    lastResponse: null,
  });
}
resetDevice();

const listeners = new Set();

export function tap(identifier) {
  device.lastResponse = { notification: { request: device.presented.get(identifier) } };
  device.presented.delete(identifier);
  listeners.forEach(listener => listener(device.lastResponse));
}

export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async (id, channel) => device.channels.set(id, channel);

export const getPermissionsAsync = async () => device.permission;
export const requestPermissionsAsync = async () => (device.permission = device.answer);

export async function scheduleNotificationAsync(request) {
  if (request.trigger.date) device.scheduled.set(request.identifier, request);
  else if (device.permission.granted) device.presented.set(request.identifier, request);
}
export const getAllScheduledNotificationsAsync = async () => [...device.scheduled.values()];
export const cancelScheduledNotificationAsync = async id => device.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => device.scheduled.clear();

export const getPresentedNotificationsAsync = async () =>
  [...device.presented.values()].map(request => ({ request }));
export const dismissNotificationAsync = async id => device.presented.delete(id);
export const dismissAllNotificationsAsync = async () => device.presented.clear();

export const getLastNotificationResponse = () => device.lastResponse;
export const clearLastNotificationResponse = () => void (device.lastResponse = null);
export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
