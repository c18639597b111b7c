import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { openScheduleDay, openTab, pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';

async function startAtDay(page: Page, t: Translate, dayIndex: number): Promise<void> {
  await pressButton(page, t('profile.noProgram.action'));
  await pressButton(page, t('setup.startAt.title'));
  await page.getByRole('textbox').fill(String(dayIndex));
  await pressButton(page, t('common.done'));
  await page.getByRole('button', { name: t('setup.start'), exact: true }).click();
  await waitForText(page, t('profile.nextWorkout', { dayIndex }));
}

async function openLog(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('profile.logNext'));
  await waitForText(page, t('common.skip'));
}

async function openDay(page: Page, t: Translate, dayIndex: number): Promise<void> {
  await openScheduleDay(page, t, dayIndex);
  await page.getByRole('button', { name: t('common.more') }).waitFor();
}

async function openProgramPicker(page: Page, t: Translate): Promise<void> {
  await openTab(page, t('tabs.Schedule'));
  await pressButton(page, `${t('schedule.program')}:`);
  await waitForText(page, t('schedule.programs'));
}

export const states: ScreenState[] = [
  {
    name: 'profile-no-program',
    scenario: 'no-program',
    open: (page, t) => waitForText(page, t('profile.noProgram.title')),
  },
  { name: 'profile-day-1', scenario: 'day-1', open: (page) => waitForText(page, '0%') },
  { name: 'profile', scenario: 'mid-program', open: (page) => waitForText(page, '34%') },
  {
    name: 'profile-two-workouts',
    scenario: 'two-workouts',
    open: (page) => waitForText(page, 'Accelerator'),
  },
  {
    name: 'profile-completed',
    scenario: 'completed',
    open: (page, t) => waitForText(page, t('profile.completed.journey')),
  },
  {
    name: 'profile-trained-today',
    scenario: 'mid-program',
    open: async (page, t) => {
      await pressButton(page, t('profile.markDone'));
      await waitForText(page, t('profile.trainedToday'));
    },
  },
  { name: 'profile-rest-day', scenario: 'no-program', open: (page, t) => startAtDay(page, t, 7) },
  {
    name: 'profile-start-ahead',
    scenario: 'no-program',
    open: async (page, t) => {
      await pressButton(page, t('profile.noProgram.action'));
      await pressButton(page, t('setup.startDate'));
      await page.locator('input[type=date]').fill('2027-01-18');
      await pressButton(page, t('common.done'));
      await page.getByRole('button', { name: t('setup.start'), exact: true }).click();
      await waitForText(page, '0%');
    },
  },
  {
    name: 'schedule',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openTab(page, t('tabs.Schedule'));
      await waitForText(page, t('program.dayStates.next'));
    },
  },
  {
    name: 'schedule-two-workouts',
    scenario: 'two-workouts',
    open: (page, t) => openTab(page, t('tabs.Schedule')),
  },
  {
    name: 'schedule-victory',
    scenario: 'completed',
    open: async (page, t) => {
      await openTab(page, t('tabs.Schedule'));
      await page.getByRole('radio', { name: t('schedule.blocks.victory') }).click();
      await waitForText(page, t('program.week', { weekIndex: 13 }));
    },
  },
  {
    name: 'schedule-no-program',
    scenario: 'no-program',
    open: (page, t) => openTab(page, t('tabs.Schedule')),
  },
  { name: 'schedule-picker', scenario: 'mid-program', open: openProgramPicker },
  {
    name: 'schedule-archived',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openProgramPicker(page, t);
      await page.getByRole('radio', { name: t('program.statuses.archived') }).click();
      await waitForText(page, t('schedule.archived.title'));
    },
  },
  {
    name: 'schedule-read-error',
    scenario: 'day-1',
    failReads: 'order by "programs"',
    open: async (page, t) => {
      await openTab(page, t('tabs.Schedule'));
      await waitForText(page, t('common.readError.title'));
    },
  },
  {
    name: 'log',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openDay(page, t, 36);
      await page.getByRole('radio', { name: t('common.starCount', { count: 4 }) }).click();
    },
  },
  { name: 'log-two-workouts', scenario: 'two-workouts', open: openLog },
  { name: 'log-rest', scenario: 'mid-program', open: (page, t) => openDay(page, t, 35) },
  {
    name: 'log-backfilled',
    scenario: 'no-program',
    open: async (page, t) => {
      await startAtDay(page, t, 3);
      await openDay(page, t, 2);
    },
  },
  {
    name: 'log-long-note',
    scenario: 'day-1',
    open: async (page, t) => {
      await openLog(page, t);
      await page.getByRole('textbox').fill('Steady pace all the way. '.repeat(38));
    },
  },
  {
    name: 'log-storage-full',
    scenario: 'day-1',
    storageFull: true,
    open: async (page, t) => {
      await openLog(page, t);
      await pressButton(page, t('common.save'));
      await waitForText(page, t('errors.storageFull'));
    },
  },
  {
    name: 'log-different-workout',
    scenario: 'day-1',
    open: async (page, t) => {
      await openLog(page, t);
      await pressButton(page, t('common.more'));
      await pressButton(page, t('workoutLog.different.title'));
      await waitForText(page, t('workoutLog.different.scheduled'));
    },
  },
  {
    name: 'log-delete',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openDay(page, t, 32);
      await pressButton(page, t('common.more'));
      await pressButton(page, t('common.delete'));
      await waitForText(page, t('workoutLog.delete.title'));
    },
  },
  {
    name: 'log-discard',
    scenario: 'day-1',
    open: async (page, t) => {
      await openLog(page, t);
      await page.getByRole('textbox').fill('Tough');
      await pressButton(page, t('common.close'));
      await waitForText(page, t('discard.title'));
    },
  },
  { name: 'settings', scenario: 'mid-program', open: (page, t) => pressButton(page, t('settings.title')) },
  {
    name: 'settings-start-over',
    scenario: 'mid-program',
    open: async (page, t) => {
      await pressButton(page, t('settings.title'));
      await pressButton(page, t('settings.startOver.title'));
      await waitForText(page, t('settings.startOver.confirmTitle'));
    },
  },
  {
    name: 'about',
    scenario: 'day-1',
    open: async (page, t) => {
      await pressButton(page, t('settings.title'));
      await pressButton(page, t('about.title'));
      await waitForText(page, t('about.privacy.text'));
    },
  },
];
