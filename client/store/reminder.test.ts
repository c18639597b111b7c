import { getDefaultValues } from '@/lib/program/entryValues';
import { getProgress } from '@/lib/program/progress';

import { createTestStores } from '../../tests/support/testStores';
import { archiveProgram, resumeProgram, startProgram } from './programs';
import { enableReminder, retryReminder, watchReminder } from './reminder';
import { saveLanguage, saveSettings } from './settings';
import { deleteWorkout, saveWorkouts, undoWorkout } from './workoutEntries';

const DAY_1_TEXT = 'Next workout: Day 1 – Total Synergistics';
const DAY_2_TEXT = 'Next workout: Day 2 – Agility X';

function waitForSync() {
  return new Promise(setImmediate);
}

async function startWatching(options = {}) {
  const app = await createTestStores(options);
  const stopWatching = watchReminder(app.stores);
  await waitForSync();
  return { ...app, notifications: app.fakes.notifications, stopWatching };
}

async function startWithReminder(options = {}) {
  const app = await startWatching(options);
  await enableReminder(app.stores);
  await waitForSync();
  return app;
}

async function getScheduledText(notifications) {
  await waitForSync();
  return notifications.getScheduledReminder()?.body ?? null;
}

async function logNextWorkout(stores, status = 'done') {
  const { nextDay, nextWorkout } = getProgress(stores.program.getState().log);
  const values = { ...getDefaultValues(nextDay, nextWorkout, '2027-01-10T09:00'), status };
  await saveWorkouts(stores, [{ key: nextWorkout.key, values }]);
  return nextWorkout.key;
}

function startSchedule(stores, scheduleId, firstDayIndex = 1) {
  return startProgram(stores, { scheduleId, bonus: false, startDate: '2027-01-10', firstDayIndex });
}

describe('settings', () => {
  it('neither prompts nor schedules while the reminder is off', async () => {
    const { notifications } = await startWatching();
    expect(notifications.calls).toEqual(['cancelReminder']);
  });

  it('schedules the next workout when the reminder is turned on', async () => {
    const { notifications } = await startWithReminder();
    expect(notifications.getScheduledReminder()).toEqual({
      title: 'Roundbook',
      body: DAY_1_TEXT,
      time: '18:00',
      vibrate: true,
    });
  });

  it('follows the time and vibrate settings', async () => {
    const { stores, notifications } = await startWithReminder();
    await saveSettings(stores, { reminderTime: '06:30', vibrate: false });
    await waitForSync();
    expect(notifications.getScheduledReminder()).toMatchObject({ time: '06:30', vibrate: false });
  });

  it('cancels when the reminder is turned off', async () => {
    const { stores, notifications } = await startWithReminder();
    await saveSettings(stores, { reminderOn: false });
    expect(await getScheduledText(notifications)).toBeNull();
  });

  it('translates the text and the channel names when the language changes', async () => {
    const { stores, notifications } = await startWithReminder();
    await startSchedule(stores, 'classic', 7);
    await saveLanguage(stores, 'es');
    expect(await getScheduledText(notifications)).toBe('Próximo entrenamiento: Día 7 – Descanso o Dynamix');
    expect(notifications.getChannelNames().vibrating).toBe('Recordatorio con vibración');
  });
});

describe('program changes', () => {
  it.each(['done', 'skipped'])('names day 2 when day 1 is %s', async (status) => {
    const { stores, notifications } = await startWithReminder();
    await logNextWorkout(stores, status);
    expect(await getScheduledText(notifications)).toBe(DAY_2_TEXT);
  });

  it.each([
    ['undone', undoWorkout],
    ['deleted', deleteWorkout],
  ])('names day 1 again when its entry is %s', async (_name, removeEntry) => {
    const { stores, notifications } = await startWithReminder();
    const key = await logNextWorkout(stores);
    await waitForSync();
    await removeEntry(stores, key);
    expect(await getScheduledText(notifications)).toBe(DAY_1_TEXT);
  });

  it('names both workouts of a two-workout day', async () => {
    const { stores, notifications } = await startWithReminder();
    await startSchedule(stores, 'doubles');
    expect(await getScheduledText(notifications)).toBe(
      'Next workout: Day 1 – Total Synergistics + Cold Start',
    );
  });

  it('names only the open workout when the other is logged', async () => {
    const { stores, notifications } = await startWithReminder();
    await startSchedule(stores, 'doubles');
    await logNextWorkout(stores);
    expect(await getScheduledText(notifications)).toBe('Next workout: Day 1 – Cold Start');
  });

  it('schedules nothing without a program', async () => {
    const { notifications } = await startWithReminder({ scenario: 'no-program' });
    expect(await getScheduledText(notifications)).toBeNull();
  });

  it('schedules when the first program starts', async () => {
    const { stores, notifications } = await startWithReminder({ scenario: 'no-program' });
    await startSchedule(stores, 'lean');
    expect(await getScheduledText(notifications)).toBe('Next workout: Day 1 – Accelerator');
  });

  it('cancels when the last workout is logged', async () => {
    const { stores, notifications } = await startWithReminder();
    await startSchedule(stores, 'classic', 90);
    await logNextWorkout(stores);
    expect(await getScheduledText(notifications)).toBeNull();
  });

  it('cancels on Start Over', async () => {
    const { stores, notifications } = await startWithReminder();
    await archiveProgram(stores);
    expect(await getScheduledText(notifications)).toBeNull();
  });

  it('names the next workout of a resumed program', async () => {
    const { stores, notifications } = await startWithReminder();
    const { programId } = await logNextWorkout(stores);
    await startSchedule(stores, 'lean');
    await resumeProgram(stores, programId);
    expect(await getScheduledText(notifications)).toBe(DAY_2_TEXT);
  });
});

describe('permission', () => {
  function refusePrompt({ fakes }) {
    fakes.notifications.setPromptResult('denied');
  }

  it('creates the channels before it prompts', async () => {
    const { stores, services, notifications } = await startWatching();
    const requestPermission = jest
      .spyOn(services.notifications, 'requestPermission')
      .mockImplementation(async () => notifications.getChannelNames());
    await enableReminder(stores);
    await expect(requestPermission.mock.results[0].value).resolves.not.toBeNull();
  });

  it('does not prompt when the permission is denied for good', async () => {
    const { notifications } = await startWithReminder({
      beforeLaunch: ({ fakes }) => fakes.notifications.setPermission('denied'),
    });
    expect(notifications.calls).not.toContain('requestPermission');
  });

  it('stays on and reports the permission when the prompt is refused', async () => {
    const { stores } = await startWithReminder({ beforeLaunch: refusePrompt });
    expect([stores.settings.getState().reminderOn, stores.reminder.getState().permission]).toEqual([
      true,
      'denied',
    ]);
  });

  it('schedules when the user returns with the permission granted', async () => {
    const { fakes, notifications } = await startWithReminder({ beforeLaunch: refusePrompt });
    notifications.setPermission('granted');
    fakes.system.enterForeground();
    expect(await getScheduledText(notifications)).toBe(DAY_1_TEXT);
  });
});

describe('subscriber', () => {
  it('schedules at launch when the system has dropped the reminder', async () => {
    const { services, notifications, stopWatching, relaunch } = await startWithReminder();
    stopWatching();
    await services.notifications.cancelReminder();
    watchReminder((await relaunch()).stores);
    expect(await getScheduledText(notifications)).toBe(DAY_1_TEXT);
  });

  it('passes the reminder to the device on foregrounding, when the time zone may have changed', async () => {
    const { fakes, notifications } = await startWithReminder();
    notifications.calls.length = 0;
    fakes.system.enterForeground();
    await waitForSync();
    expect(notifications.calls).toEqual(['scheduleReminder']);
  });

  it('ends cancelled when the reminder is turned off during a slow schedule call', async () => {
    const { stores, services, notifications } = await startWithReminder();
    const { scheduleReminder } = services.notifications;
    let finishSchedule;
    services.notifications.scheduleReminder = (reminder) =>
      new Promise((resolve) => (finishSchedule = resolve)).then(() => scheduleReminder(reminder));
    await logNextWorkout(stores);
    await waitForSync();
    await saveSettings(stores, { reminderOn: false });
    await waitForSync();
    finishSchedule();
    expect(await getScheduledText(notifications)).toBeNull();
  });

  it('saves the workout and reports the failure when scheduling fails', async () => {
    const { stores, notifications } = await startWithReminder();
    notifications.setFailing(true);
    await logNextWorkout(stores);
    await waitForSync();
    expect(stores.program.getState().log.entries).toHaveLength(1);
    expect(stores.reminder.getState().hasFailed).toBe(true);
  });

  it('applies the missed change on retry', async () => {
    const { stores, notifications } = await startWithReminder();
    notifications.setFailing(true);
    await logNextWorkout(stores);
    await waitForSync();
    notifications.setFailing(false);
    retryReminder(stores);
    expect(await getScheduledText(notifications)).toBe(DAY_2_TEXT);
    expect(stores.reminder.getState().hasFailed).toBe(false);
  });

  it('ignores changes once it is stopped', async () => {
    const { stores, notifications, stopWatching } = await startWithReminder();
    stopWatching();
    await logNextWorkout(stores);
    expect(await getScheduledText(notifications)).toBe(DAY_1_TEXT);
  });
});
