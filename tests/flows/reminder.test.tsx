import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { archiveProgram } from '@/store/programs';
import { enableReminder } from '@/store/reminder';

import { openTab, pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { launchStores } from '../support/testStores';

const DAY_1_TEXT = 'Next workout: Day 1 – Total Synergistics';
const DENIED_TITLE = 'Notifications are turned off';
const FAILURE_TITLE = 'Your reminder was not updated';

async function toggleSwitch(app, name) {
  await app.user.press(await screen.findByRole('switch', { name }));
  await app.settle();
}

async function openReminder(options) {
  const app = await renderApp(options);
  await pressButton(app, 'Settings');
  await pressButton(app, /^Reminder/);
  return app;
}

async function turnReminderOn(options) {
  const app = await openReminder(options);
  await toggleSwitch(app, 'Daily reminder');
  return app;
}

function refusePromptWith(permission) {
  return { beforeLaunch: ({ fakes }) => fakes.notifications.setPromptResult(permission) };
}

function getScheduledText(app) {
  return app.fakes.notifications.getScheduledReminder()?.body;
}

it('acceptance check 11: a reminder set one minute ahead arrives and names the next workout', async () => {
  const app = await renderApp({
    now: '2027-01-10T09:00',
    beforeLaunch: ({ fakes }) => fakes.notifications.setPermission('granted'),
  });
  await pressButton(app, 'Set reminder');
  await toggleSwitch(app, 'Daily reminder');
  await pressButton(app, 'Time: 6:00 PM');
  await app.pickValue('09:01');
  expect(app.fakes.notifications.getDelivered()).toEqual([]);

  await app.advanceClock(60_000);

  expect(app.fakes.notifications.getDelivered()).toMatchObject([{ body: DAY_1_TEXT }]);
});

describe('Reminder screen', () => {
  it('previews the text without prompting while the reminder is off', async () => {
    const app = await openReminder();
    expect(screen.getByText(DAY_1_TEXT)).toBeOnTheScreen();
    expect(app.fakes.notifications.calls).not.toContain('requestPermission');
  });

  it.each([
    ['no-program', 'Your reminder starts when you start a program.'],
    ['completed', 'You finished your program. Your reminder comes back with the next one.'],
  ])('explains why there is no reminder in the %s scenario', async (scenario, expectedText) => {
    await turnReminderOn({ scenario });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('cancels the reminder when the switch is turned off', async () => {
    const app = await turnReminderOn();
    await toggleSwitch(app, 'Daily reminder');
    expect(app.fakes.notifications.getScheduledReminder()).toBeNull();
  });

  it('turns vibration off with the platform’s own label', async () => {
    const app = await turnReminderOn();
    await toggleSwitch(app, Platform.OS === 'ios' ? 'Sound and vibration' : 'Vibrate');
    expect(app.fakes.notifications.getScheduledReminder().vibrate).toBe(false);
  });

  it('links to the system settings when the permission is denied', async () => {
    const app = await turnReminderOn(refusePromptWith('denied'));
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
    await pressButton(app, 'Open settings');
    expect(app.fakes.system.calls).toEqual(['openSettings']);
  });

  it('drops the explanation and schedules when the user returns with the permission', async () => {
    const app = await turnReminderOn(refusePromptWith('denied'));
    app.fakes.notifications.setPermission('granted');
    await app.enterForeground();
    expect([screen.queryByText(DENIED_TITLE), getScheduledText(app)]).toEqual([null, DAY_1_TEXT]);
  });

  it('offers the prompt again while the system allows it', async () => {
    const app = await turnReminderOn(refusePromptWith('askable'));
    app.fakes.notifications.setPromptResult('granted');
    await pressButton(app, 'Allow notifications');
    expect(getScheduledText(app)).toBe(DAY_1_TEXT);
  });

  it('shows a scheduling failure until Retry succeeds', async () => {
    const app = await turnReminderOn({ beforeLaunch: ({ fakes }) => fakes.notifications.setFailing(true) });
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    app.fakes.notifications.setFailing(false);
    await pressButton(app, 'Retry');
    expect([screen.queryByText(FAILURE_TITLE), getScheduledText(app)]).toEqual([null, DAY_1_TEXT]);
  });

  it('shows a message and leaves the switch off when storage is full', async () => {
    const app = await openReminder();
    app.fakes.faults.setStorageFull(true);
    await toggleSwitch(app, 'Daily reminder');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });

  it('opens the exact alarm setting on a phone that has one', async () => {
    const app = await turnReminderOn({ hasExactAlarmSetting: true });
    await pressButton(app, /^Alarms & reminders/);
    expect(app.fakes.notifications.calls).toContain('openExactAlarmSetting');
  });

  it('offers no exact alarm setting on a phone without one', async () => {
    await turnReminderOn({ hasExactAlarmSetting: false });
    expect(screen.queryByText('Alarms & reminders')).toBeNull();
  });
});

describe('tapping the notification', () => {
  async function receiveReminder() {
    const app = await renderApp({
      beforeLaunch: async (device) => enableReminder((await launchStores(device)).stores),
    });
    await app.advanceClockTo('2027-01-10T18:00');
    return app;
  }

  function getOpenFormCount() {
    return screen.queryAllByPlaceholderText('How did it go?', { includeHiddenElements: true }).length;
  }

  it('opens the current next workout, not the one that the notification named', async () => {
    const app = await receiveReminder();
    await pressButton(app, 'Mark done');
    await app.tapNotification();
    expect(getOpenFormCount()).toBe(1);
    expect(screen.getByText('Agility X')).toBeOnTheScreen();
  });

  it('opens Workout Log from a cold start', async () => {
    const app = await receiveReminder();
    await app.relaunch(app.fakes.notifications.tapNotification);
    expect(await screen.findByPlaceholderText('How did it go?')).toBeOnTheScreen();
  });

  it('stays on the open form when it is for the next workout', async () => {
    const app = await receiveReminder();
    await pressButton(app, 'Log next workout');
    await app.user.paste(screen.getByPlaceholderText('How did it go?'), 'Tough');
    await app.tapNotification();
    expect(getOpenFormCount()).toBe(1);
    expect(screen.getByDisplayValue('Tough')).toBeOnTheScreen();
  });

  it('keeps the input of another day’s form underneath', async () => {
    const app = await receiveReminder();
    await openTab(app, 'Schedule');
    await pressButton(app, /^Day 2,/);
    await app.user.paste(screen.getByPlaceholderText('How did it go?'), 'Tough');
    await app.tapNotification();
    expect(getOpenFormCount()).toBe(2);
    await pressButton(app, 'Close');
    expect(screen.getByDisplayValue('Tough')).toBeOnTheScreen();
  });

  it('opens no form when the program was archived after delivery', async () => {
    const app = await receiveReminder();
    await app.relaunch(async () => {
      await archiveProgram((await launchStores(app)).stores);
      app.fakes.notifications.tapNotification();
    });
    expect(screen.getByText('Ready for day 1?')).toBeOnTheScreen();
    expect(getOpenFormCount()).toBe(0);
  });
});
