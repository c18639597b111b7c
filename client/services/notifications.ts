import type { LocalTime } from '@/lib/dates/localDates';

export interface DailyReminder {
  title: string;
  body: string;
  time: LocalTime;
  vibrate: boolean;
}

/** The names of the two Android channels, as the system settings show them. */
export interface ChannelNames {
  vibrating: string;
  nonVibrating: string;
}

/** `askable`: not granted, and the system may still prompt. `denied`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

export interface Notifications {
  /** Creates or renames the Android channels. Never rejects, because scheduling works without them. */
  setChannelNames: (names: ChannelNames) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces the one daily notification. */
  scheduleReminder: (reminder: DailyReminder) => Promise<void>;
  cancelReminder: () => Promise<void>;
  /** Calls `listener` once per tap, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: () => void) => () => void;
  /** True on Android 12 and later. */
  hasExactAlarmSetting: boolean;
  openExactAlarmSetting: () => Promise<void>;
}
