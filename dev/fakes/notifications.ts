import { addDays, joinDateTime, toLocalDate, type LocalDateTime } from '@/lib/dates/localDates';
import type {
  ChannelNames,
  DailyReminder,
  NotificationPermission,
  Notifications,
} from '@/services/notifications';

import { createEmitter, type Fake } from './fake';

interface DeliveredNotification extends DailyReminder {
  deliveredAt: LocalDateTime;
}

export interface NotificationControls {
  setPermission: (permission: NotificationPermission) => void;
  /** Sets the permission that results when the system prompts. Defaults to `granted`. */
  setPromptResult: (permission: NotificationPermission) => void;
  /** Makes `scheduleReminder` and `cancelReminder` reject. */
  setFailing: (isFailing: boolean) => void;
  getScheduledReminder: () => DailyReminder | null;
  getChannelNames: () => ChannelNames | null;
  /** The notifications in the tray, oldest first. */
  getDelivered: () => DeliveredNotification[];
  /** Taps the newest notification. With no app running, the tap is kept for the next launch. */
  tapNotification: () => void;
  removeListeners: () => void;
  /** The name of each state-changing call from the app. */
  calls: ('requestPermission' | 'scheduleReminder' | 'cancelReminder' | 'openExactAlarmSetting')[];
}

function getNextDueTime({ time }: DailyReminder, now: Date): LocalDateTime {
  const today = toLocalDate(now);
  const dueToday = joinDateTime(today, time);
  return new Date(dueToday) > now ? dueToday : joinDateTime(addDays(today, 1), time);
}

export function createFakeNotifications(
  getNow: () => Date,
  hasExactAlarmSetting: boolean,
): Fake<Notifications, NotificationControls> {
  const taps = createEmitter();
  const delivered: DeliveredNotification[] = [];
  const calls: NotificationControls['calls'] = [];
  let permission: NotificationPermission = 'askable';
  let promptResult: NotificationPermission = 'granted';
  let scheduled: { reminder: DailyReminder; dueAt: LocalDateTime } | null = null;
  let channelNames: ChannelNames | null = null;
  let hasLaunchTap = false;
  let isFailing = false;

  function getDelivered(): DeliveredNotification[] {
    while (scheduled && new Date(scheduled.dueAt) <= getNow()) {
      if (permission === 'granted') delivered.push({ ...scheduled.reminder, deliveredAt: scheduled.dueAt });
      scheduled.dueAt = getNextDueTime(scheduled.reminder, new Date(scheduled.dueAt));
    }
    return [...delivered];
  }

  function replaceReminder(reminder: DailyReminder | null): void {
    calls.push(reminder ? 'scheduleReminder' : 'cancelReminder');
    if (isFailing) throw new Error('Injected notification scheduler failure');
    getDelivered();
    scheduled = reminder && { reminder, dueAt: getNextDueTime(reminder, getNow()) };
  }

  function setPermission(nextPermission: NotificationPermission): void {
    getDelivered();
    permission = nextPermission;
  }

  return {
    service: {
      hasExactAlarmSetting,
      setChannelNames: async (names) => void (channelNames = names),
      getPermission: async () => permission,
      requestPermission: async () => {
        calls.push('requestPermission');
        if (permission === 'askable') setPermission(promptResult);
        return permission;
      },
      scheduleReminder: async (reminder) => replaceReminder(reminder),
      cancelReminder: async () => replaceReminder(null),
      subscribeToTaps: (listener) => {
        const unsubscribe = taps.subscribe(listener);
        if (hasLaunchTap) {
          hasLaunchTap = false;
          listener();
        }
        return unsubscribe;
      },
      openExactAlarmSetting: async () => void calls.push('openExactAlarmSetting'),
    },
    controls: {
      calls,
      getDelivered,
      setPermission,
      removeListeners: taps.removeListeners,
      setPromptResult: (result) => void (promptResult = result),
      setFailing: (isNowFailing) => void (isFailing = isNowFailing),
      getScheduledReminder: () => scheduled?.reminder ?? null,
      getChannelNames: () => channelNames,
      tapNotification: () => {
        if (getDelivered().length === 0) throw new Error('No notification has been delivered');
        delivered.pop();
        if (taps.hasListeners()) taps.emit();
        else hasLaunchTap = true;
      },
    },
  };
}
