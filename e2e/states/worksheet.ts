import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';
import { DAYS, openWorksheet, openWorksheetMenu, openWorksheetMenuItem } from '../support/worksheet';

async function logTwoSets(page: Page, t: Translate): Promise<void> {
  await openWorksheet(page, t);
  await pressButton(page, t('worksheet.reps.increase'));
  const logButtonName = new RegExp(`^${t('worksheet.log', { result: '\\d' })}`);
  await pressButton(page, logButtonName);
  await pressButton(page, logButtonName);
  await waitForText(page, t('worksheet.exerciseNumber', { exerciseNumber: 3 }));
}

async function openExerciseList(page: Page, t: Translate): Promise<void> {
  await openWorksheetMenuItem(page, t, t('worksheet.list.open'));
  await waitForText(page, t('worksheet.list.hint'));
}

async function openExerciseForm(page: Page, t: Translate): Promise<void> {
  await openExerciseList(page, t);
  await pressButton(page, /^Military Press/);
  await waitForText(page, t('worksheet.list.kind'));
}

async function openHistory(page: Page, t: Translate): Promise<void> {
  await logTwoSets(page, t);
  await pressButton(page, t('worksheet.history.open', { name: 'Military Press' }));
  await waitForText(page, t('worksheet.history.results'));
}

export const states: ScreenState[] = [
  { name: 'in-progress', scenario: 'mid-program', open: logTwoSets },
  {
    name: 'first-time',
    scenario: 'day-1',
    open: async (page, t) => {
      await pressButton(page, t('worksheet.open'));
      await pressButton(page, t('common.skip'));
      await pressButton(page, 'Balance Arch Press');
      await waitForText(page, t('worksheet.exerciseNumber', { exerciseNumber: 9 }));
    },
  },
  {
    name: 'invalid-weight',
    scenario: 'mid-program',
    open: async (page, t) => {
      await logTwoSets(page, t);
      await pressButton(page, `${t('worksheet.weight.label')}:`);
      await page.getByRole('textbox', { name: t('worksheet.weight.label') }).fill('22,5');
      await waitForText(page, t('common.numberErrors.comma'));
    },
  },
  {
    name: 'finished',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openWorksheet(page, t, DAYS.finished);
      await waitForText(page, t('worksheet.reopenHint'));
    },
  },
  {
    name: 'reopened-set',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openWorksheet(page, t, DAYS.twoSets);
      await pressButton(page, 'Standard Push-Up');
      await waitForText(page, t('worksheet.clear'));
    },
  },
  {
    name: 'empty',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openWorksheet(page, t, DAYS.withoutList);
      await waitForText(page, t('worksheet.empty.title'));
    },
  },
  {
    name: 'read-error',
    scenario: 'mid-program',
    failReads: 'set_results',
    open: async (page, t) => {
      await openWorksheet(page, t);
      await waitForText(page, t('common.readError.message'));
    },
  },
  {
    name: 'menu',
    scenario: 'mid-program',
    open: async (page, t) => {
      await logTwoSets(page, t);
      await openWorksheetMenu(page, t);
    },
  },
  { name: 'exercise-list', scenario: 'mid-program', open: openExerciseList },
  { name: 'exercise-form', scenario: 'mid-program', open: openExerciseForm },
  {
    name: 'exercise-delete',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openExerciseForm(page, t);
      await pressButton(page, t('common.delete'));
      await waitForText(page, t('worksheet.list.removeMessage'));
    },
  },
  {
    name: 'exercise-removed',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openExerciseForm(page, t);
      await pressButton(page, t('common.delete'));
      await page.getByTestId('confirm-dialog').getByRole('button').first().click();
      await page
        .getByRole('button', { name: t('worksheet.list.restore', { name: 'Military Press' }) })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'exercise-name-missing',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openExerciseList(page, t);
      await pressButton(page, t('worksheet.list.add'));
      await waitForText(page, t('worksheet.list.kind'));
      await pressButton(page, t('common.save'));
      await waitForText(page, t('worksheet.list.nameRequired'));
    },
  },
  { name: 'history', scenario: 'mid-program', open: openHistory },
  { name: 'history-ten-years', scenario: 'ten-years', open: openHistory },
  {
    name: 'history-empty',
    scenario: 'day-1',
    open: async (page, t) => {
      await pressButton(page, t('worksheet.open'));
      await pressButton(page, t('worksheet.history.open', { name: '' }));
      await waitForText(page, t('worksheet.history.emptyTitle'));
    },
  },
  {
    name: 'print',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openWorksheetMenuItem(page, t, t('worksheet.report.open'));
      await waitForText(page, t('worksheet.report.description'));
    },
  },
];
