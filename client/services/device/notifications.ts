import { getCalendars } from 'expo-localization';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationContentInput,
  type NotificationPermissionsStatus,
  type NotificationRequestInput,
} from 'expo-notifications';
import { Linking, LogBox, Platform } from 'react-native';

import type { ChannelNames, DailyReminder, NotificationPermission, Notifications } from '../notifications';
import { subscribeToTaps } from './notificationTaps';

/** Scheduling under an identifier that is in use replaces the earlier request. */
const REMINDER_ID = 'daily-reminder';
/** Android fixes a channel's vibration when it is created, so each setting has a channel. */
const CHANNEL_IDS = { vibrating: 'reminder-vibrating', nonVibrating: 'reminder-non-vibrating' };
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];
const ANDROID_12_API_LEVEL = 31;

/** Expo Go warns at import that it lacks push notifications, which this app does not use. */
const EXPO_GO_WARNINGS = [
  '`expo-notifications` functionality is not fully supported in Expo Go',
  '[expo-notifications] Push notifications (remote notifications) are unavailable in Expo Go',
];

async function setChannelNames(names: ChannelNames): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = AndroidImportance.HIGH;
  // If a channel cannot be created, the library posts to its fallback channel.
  await Promise.allSettled([
    setNotificationChannelAsync(CHANNEL_IDS.vibrating, {
      name: names.vibrating,
      importance,
      enableVibrate: true,
      vibrationPattern: VIBRATION_PATTERN_MS,
    }),
    setNotificationChannelAsync(CHANNEL_IDS.nonVibrating, {
      name: names.nonVibrating,
      importance,
      enableVibrate: false,
    }),
  ]);
}

/** Android 13 reports "denied" before the first prompt, and `granted` while notifications are switched off. */
function toPermission({ status, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

function getAlertOptions(vibrate: boolean): NotificationContentInput {
  // iOS vibrates only together with a sound.
  if (Platform.OS === 'ios') return { sound: vibrate };
  // Without a sound Android silences the notification, whatever its channel. Android 7 has only `vibrate`.
  return vibrate ? { sound: true, vibrate: VIBRATION_PATTERN_MS } : { sound: true };
}

function toRequest({ title, body, time, vibrate }: DailyReminder): NotificationRequestInput {
  return {
    identifier: REMINDER_ID,
    content: { title, body, ...getAlertOptions(vibrate) },
    trigger: {
      type: SchedulableTriggerInputTypes.DAILY,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3, 5)),
      channelId: vibrate ? CHANNEL_IDS.vibrating : CHANNEL_IDS.nonVibrating,
    },
  };
}

/** Call before the first render: without the handler, a reminder due while the app is open is dropped. */
export function createNotifications(): Notifications {
  LogBox.ignoreLogs(EXPO_GO_WARNINGS);
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Rescheduling just after the set time would move a late Android alarm to tomorrow, so an unchanged
  // reminder is left alone. The key is not persisted, because a force-stop clears the alarm.
  let scheduledKey: string | null = null;

  return {
    setChannelNames,
    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission: async () =>
      toPermission(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
    scheduleReminder: async (reminder) => {
      // Android stores the next delivery as an instant, which is wrong in another time zone.
      const key = JSON.stringify([reminder, getCalendars()[0].timeZone]);
      if (key === scheduledKey) return;
      scheduledKey = null;
      await scheduleNotificationAsync(toRequest(reminder));
      scheduledKey = key;
    },
    cancelReminder: async () => {
      scheduledKey = null;
      await cancelScheduledNotificationAsync(REMINDER_ID);
    },
    subscribeToTaps,
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSetting: async () => {
      // An alarm becomes exact only when it is scheduled again, on return to the app.
      scheduledKey = null;
      await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
        Linking.openSettings(),
      );
    },
  };
}
