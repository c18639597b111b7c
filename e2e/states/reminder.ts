import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';

async function openReminder(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('settings.title'));
  await page.getByRole('heading', { name: t('settings.title') }).waitFor();
  await pressButton(page, t('settings.reminder'));
  await waitForText(page, t('reminder.daily'));
}

async function turnReminderOn(page: Page, t: Translate): Promise<void> {
  await openReminder(page, t);
  await page.getByRole('switch', { name: t('reminder.daily') }).click();
  await page.getByRole('switch', { name: t('reminder.daily'), checked: true }).waitFor();
}

export const states: ScreenState[] = [
  { name: 'off', scenario: 'mid-program', open: openReminder },
  { name: 'on', scenario: 'two-workouts', open: openReminder },
  { name: 'exact-alarm', scenario: 'mid-program', hasExactAlarmSetting: true, open: turnReminderOn },
  { name: 'no-program', scenario: 'no-program', open: turnReminderOn },
  { name: 'completed', scenario: 'completed', open: turnReminderOn },
  {
    name: 'time-picker',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openReminder(page, t);
      await pressButton(page, `${t('common.time')}:`);
      await page.getByRole('button', { name: t('common.done'), exact: true }).waitFor();
    },
  },
  {
    name: 'denied',
    scenario: 'mid-program',
    notificationsDenied: true,
    open: async (page, t) => {
      await turnReminderOn(page, t);
      await waitForText(page, t('reminder.permission.denied'));
    },
  },
  {
    name: 'askable',
    scenario: 'mid-program',
    open: async (page, t) => {
      await page.evaluate(() => {
        window.preview.fakes.notifications.setPermission('askable');
        window.preview.fakes.notifications.setPromptResult('askable');
      });
      await turnReminderOn(page, t);
      await waitForText(page, t('reminder.permission.askable'));
    },
  },
  {
    name: 'scheduling-failed',
    scenario: 'mid-program',
    open: async (page, t) => {
      await page.evaluate(() => window.preview.fakes.notifications.setFailing(true));
      await turnReminderOn(page, t);
      await waitForText(page, t('reminder.failure.title'));
    },
  },
];
