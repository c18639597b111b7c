import { getCalendars } from 'expo-localization';
import * as Expo from 'expo-notifications';
import { Linking, LogBox, Platform } from 'react-native';

import { describePlatform } from '../../../tests/device/platforms';
import { createNotifications } from './notifications';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
// The mock has no push token function, so a call to one, which throws in Expo Go, fails here too.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const reminder = { title: 'Roundbook', body: 'Next workout: Day 1 – CVX', time: '08:05', vibrate: true };
const channelNames = { vibrating: 'With vibration', nonVibrating: 'Without vibration' };

async function getRequest(changes) {
  await createNotifications().scheduleReminder({ ...reminder, ...changes });
  return Expo.scheduleNotificationAsync.mock.lastCall[0];
}

async function createScheduledNotifications() {
  const notifications = createNotifications();
  await notifications.scheduleReminder(reminder);
  Expo.scheduleNotificationAsync.mockClear();
  return notifications;
}

beforeEach(() => {
  jest.resetAllMocks();
  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);
});

it('shows a banner with sound while the app is open', async () => {
  createNotifications();
  expect(await Expo.setNotificationHandler.mock.lastCall[0].handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

it('hides Expo Go’s warning about push notifications', () => {
  const ignoreLogs = jest.spyOn(LogBox, 'ignoreLogs');
  createNotifications();
  expect(ignoreLogs.mock.lastCall[0]).toContain(
    '`expo-notifications` functionality is not fully supported in Expo Go',
  );
});

describe('permission', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
    ['denied before the first prompt', { status: 'denied', granted: false, canAskAgain: true }, 'askable'],
    ['held with notifications off', { status: 'denied', granted: true, canAskAgain: false }, 'denied'],
    ['denied for good', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps a permission that is %s', async (_name, response, expectedPermission) => {
    Expo.getPermissionsAsync.mockResolvedValue(response);
    expect(await createNotifications().getPermission()).toBe(expectedPermission);
  });

  it('requests alerts and sound, and no badge', async () => {
    Expo.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
    await createNotifications().requestPermission();
    expect(Expo.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('scheduling', () => {
  it('uses a daily trigger with a numeric time and the channel', async () => {
    expect((await getRequest()).trigger).toEqual({
      type: 'daily',
      hour: 8,
      minute: 5,
      channelId: 'reminder-vibrating',
    });
  });

  it('schedules and cancels under one identifier', async () => {
    expect((await getRequest()).identifier).toBe('daily-reminder');
    await createNotifications().cancelReminder();
    expect(Expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
  });

  it('leaves an unchanged reminder alone', async () => {
    const notifications = await createScheduledNotifications();
    await notifications.scheduleReminder(reminder);
    expect(Expo.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('schedules again when the text changes', async () => {
    const notifications = await createScheduledNotifications();
    await notifications.scheduleReminder({ ...reminder, body: 'Next workout: Day 2 – MMX' });
    expect(Expo.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the time zone changes', () => getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }])],
    ['it was cancelled', (notifications) => notifications.cancelReminder()],
  ])('schedules the same reminder again after %s', async (_name, applyChange) => {
    const notifications = await createScheduledNotifications();
    await applyChange(notifications);
    await notifications.scheduleReminder(reminder);
    expect(Expo.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('schedules the same reminder again after a relaunch', async () => {
    await createScheduledNotifications();
    await createNotifications().scheduleReminder(reminder);
    expect(Expo.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('schedules the same reminder again after a failure', async () => {
    const notifications = createNotifications();
    Expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error('failed'));
    await expect(notifications.scheduleReminder(reminder)).rejects.toThrow('failed');
    await notifications.scheduleReminder(reminder);
    expect(Expo.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });
});

describePlatform('ios', () => {
  it.each([true, false])('sets sound to %s with the vibrate setting', async (vibrate) => {
    expect((await getRequest({ vibrate })).content).toEqual({
      title: 'Roundbook',
      body: 'Next workout: Day 1 – CVX',
      sound: vibrate,
    });
  });

  it('creates no channel', async () => {
    await createNotifications().setChannelNames(channelNames);
    expect(Expo.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('has no exact alarm setting', () => {
    expect(createNotifications().hasExactAlarmSetting).toBe(false);
  });
});

describePlatform('android', () => {
  it('creates one channel that vibrates and one that does not', async () => {
    await createNotifications().setChannelNames(channelNames);
    expect(Expo.setNotificationChannelAsync.mock.calls).toEqual([
      [
        'reminder-vibrating',
        { name: 'With vibration', importance: 6, enableVibrate: true, vibrationPattern: [0, 250, 250, 250] },
      ],
      ['reminder-non-vibrating', { name: 'Without vibration', importance: 6, enableVibrate: false }],
    ]);
  });

  it('resolves when a channel cannot be created', async () => {
    Expo.setNotificationChannelAsync.mockRejectedValue(new Error('no provider'));
    await expect(createNotifications().setChannelNames(channelNames)).resolves.toBeUndefined();
  });

  it('passes a vibration pattern when vibrate is on', async () => {
    expect((await getRequest()).content.vibrate).toEqual([0, 250, 250, 250]);
  });

  it('keeps the sound and uses the other channel when vibrate is off', async () => {
    const { content, trigger } = await getRequest({ vibrate: false });
    expect([content.sound, content.vibrate, trigger.channelId]).toEqual([
      true,
      undefined,
      'reminder-non-vibrating',
    ]);
  });

  it.each([
    [30, false],
    [31, true],
  ])('at API level %i sets hasExactAlarmSetting to %s', (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    expect(createNotifications().hasExactAlarmSetting).toBe(expected);
  });

  it('schedules the same reminder again after the exact alarm setting was opened', async () => {
    const notifications = await createScheduledNotifications();
    Linking.sendIntent.mockResolvedValue();
    await notifications.openExactAlarmSetting();
    await notifications.scheduleReminder(reminder);
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    expect(Expo.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('opens the app’s settings when the phone has no exact alarm screen', async () => {
    Linking.sendIntent.mockRejectedValue(new Error('no activity'));
    await createNotifications().openExactAlarmSetting();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
