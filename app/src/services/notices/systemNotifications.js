// The phone's own notifications. All are local: nothing here asks for a push token.
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Alert, Linking, Platform } from 'react-native';
import { expo } from '../../../app.json';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { withSystemDialog } from '../../utils/systemDialog';
import { vibrates, VIBRATION } from './vibration';

// Android fixes a channel's vibration when it is first made, so what vibrates has its own.
const channelOf = tag => (vibrates(tag) ? 'turn' : 'notices');

export const canSchedule = true;

export const openPermissionSettings = () => Linking.openSettings();

// From Android 14 on, a scheduled notification can be an hour late until the user allows exact
// alarms. expo-notifications cannot say whether they have.
export const mayDelayAlarms = () => Platform.OS === 'android' && Platform.Version >= 34;

export const openAlarmSettings = () =>
  withSystemDialog(() =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${expo.android.package}`,
    }),
  ).catch(openPermissionSettings);

export const askForExactAlarms = () =>
  Alert.alert(
    t('Get alerts on time'),
    t(
      'Allow "Alarms & reminders" on the next screen. Without it, "Time to come in" can be an hour late.',
    ),
    [
      { text: t('Not now'), style: 'cancel' },
      { text: t('Open settings'), onPress: openAlarmSettings },
    ],
  );

// Without a handler nothing shows while the app is open, not even over the unlock cover.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android asks for the permission only once a channel exists. On iOS this does nothing.
async function ensureChannels() {
  const shared = {
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  };
  await Notifications.setNotificationChannelAsync('notices', {
    ...shared,
    name: t('Visits and messages'),
  });
  await Notifications.setNotificationChannelAsync('turn', {
    ...shared,
    name: t('Your turn'),
    enableVibrate: true,
    vibrationPattern: VIBRATION,
  });
}

// Changes run one after another, so that an earlier one cannot undo a sign-out. One that fails is
// dropped, since the app shows every notice itself too.
let lastChange = Promise.resolve();
const inOrder = change => (lastChange = lastChange.then(change).catch(() => {}));

function permissionOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'default' : 'denied';
}

// 'granted', 'denied', 'default' (it can be asked for) or 'unsupported'.
export const readPermission = async () => permissionOf(await Notifications.getPermissionsAsync());

export async function requestPermission() {
  await ensureChannels();
  return permissionOf(await withSystemDialog(() => Notifications.requestPermissionsAsync()));
}

const contentOf = ({ id, title, text, path }) => ({
  title,
  body: text,
  sound: true,
  data: { path, ...(id && { noticeId: id }) },
});

// It replaces an earlier notification with the same `tag`, shown or scheduled.
export const showNotification = (notice, tag) =>
  inOrder(async () => {
    await ensureChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: contentOf(notice),
      trigger: { channelId: channelOf(tag) },
    });
  });

// Takes down the notifications of all notices but these.
export const keepNotificationsOf = noticeIds =>
  inOrder(async () => {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      const noticeId = request.content.data?.noticeId;
      if (noticeId && !noticeIds.includes(noticeId)) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    }
  });

// Replaces all that is scheduled. Each alert is { tag, at, title, text, path }, at the server's time.
export const scheduleNotifications = alerts =>
  inOrder(async () => {
    await ensureChannels();
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    for (const alert of alerts) {
      await Notifications.scheduleNotificationAsync({
        identifier: alert.tag,
        content: contentOf(alert),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Date.now() + Math.max(1000, alert.at - now()),
          channelId: channelOf(alert.tag),
        },
      });
    }
    for (const { identifier } of scheduled) {
      if (alerts.some(({ tag }) => tag === identifier)) continue;
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  });

export const clearNotifications = () =>
  inOrder(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });

// Calls `handler({ path, noticeId })` for each tapped notification, also the one that started the
// app. Returns the unsubscribe function.
export function onNotificationTap(handler) {
  function take(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data);
  }
  // Waits for the navigator, which mounts along with the caller.
  queueMicrotask(() => take(Notifications.getLastNotificationResponse()));
  const watching = Notifications.addNotificationResponseReceivedListener(take);
  return () => watching.remove();
}
