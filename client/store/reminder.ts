import { Mutex } from 'async-mutex';

import { getReminderText } from '@/lib/reminder/reminderText';
import type { NotificationPermission } from '@/services/notifications';

import { getLocalization } from './environment';
import { saveSettings } from './settings';
import type { Stores } from './stores';

/** Android shows its permission prompt only after a channel exists. */
async function prepareNotifications(stores: Stores): Promise<NotificationPermission> {
  const { notifications } = stores.services;
  const { t } = getLocalization(stores);
  await notifications.setChannelNames({
    vibrating: t('reminder.channels.vibrating'),
    nonVibrating: t('reminder.channels.nonVibrating'),
  });
  return notifications.getPermission();
}

async function applyReminder(stores: Stores, permission: NotificationPermission | null): Promise<void> {
  const { notifications } = stores.services;
  const { reminderTime, vibrate } = stores.settings.getState();
  const text =
    permission === 'granted'
      ? getReminderText(stores.program.getState().log, getLocalization(stores).t)
      : null;
  if (text) await notifications.scheduleReminder({ ...text, time: reminderTime, vibrate });
  else await notifications.cancelReminder();
}

/** Never rejects. The Reminder screen shows a failure, and the next change or foregrounding tries again. */
async function syncReminder(stores: Stores): Promise<void> {
  try {
    const permission = stores.settings.getState().reminderOn ? await prepareNotifications(stores) : null;
    await applyReminder(stores, permission);
    stores.reminder.setState({ permission, hasFailed: false });
  } catch {
    stores.reminder.setState({ hasFailed: true });
  }
}

/** Keeps the notification in step with the stores, once they are loaded, until the returned function is called. */
export function watchReminder(stores: Stores): () => void {
  // Each run reads the stores when its turn comes, so the last one applies the latest state.
  const mutex = new Mutex();
  function requestSync(): void {
    void mutex.runExclusive(() => syncReminder(stores));
  }

  const unsubscribeFunctions = [
    stores.program.subscribe(requestSync),
    stores.settings.subscribe(requestSync),
    stores.environment.subscribe(requestSync),
    // The permission and the time zone change while the app is in the background.
    stores.services.system.subscribeToForeground(requestSync),
  ];
  requestSync();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Prompts if the system still allows it. A refusal leaves the reminder on, so that it starts once allowed. */
export async function enableReminder(stores: Stores): Promise<void> {
  if ((await prepareNotifications(stores)) === 'askable') {
    await stores.services.notifications.requestPermission();
  }
  await saveSettings(stores, { reminderOn: true });
}

/** Notifies the subscriber of `watchReminder` without changing a setting. */
export function retryReminder(stores: Stores): void {
  stores.settings.setState({});
}
