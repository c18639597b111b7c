import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { openTab, pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';
import { switchToMetric } from '../support/units';

async function openList(page: Page, t: Translate, expectedText: string): Promise<void> {
  await openTab(page, t('tabs.FocusPoints'));
  await page.getByRole('radio', { name: t('focusPoints.sections.fitTests') }).click();
  await waitForText(page, expectedText);
}

async function openNewEntry(page: Page, t: Translate): Promise<void> {
  await openList(page, t, t('fitTests.list.title'));
  await pressButton(page, t('focusPoints.add.fitTests'));
  await waitForText(page, t('fitTests.form.hint'));
}

async function openRowMenu(page: Page, t: Translate): Promise<void> {
  await openNewEntry(page, t);
  await pressButton(page, `${t('common.more')}: ${t('fitTests.names.pullUps')}`);
  await waitForText(page, t('fitTests.editor.moveUp'));
}

export const states: ScreenState[] = [
  { name: 'empty', scenario: 'day-1', open: (page, t) => openList(page, t, t('fitTests.empty.title')) },
  {
    name: 'one-test',
    scenario: 'day-1',
    open: async (page, t) => {
      await openList(page, t, t('fitTests.empty.title'));
      await pressButton(page, t('focusPoints.add.fitTests'));
      await page.getByRole('textbox', { name: t('fitTests.names.pushUps') }).fill('18');
      await page.getByRole('textbox', { name: t('fitTests.names.toeTouch') }).fill('-3');
      await pressButton(page, t('common.save'));
      await waitForText(page, t('fitTests.summary.startTitle'));
    },
  },
  {
    name: 'progress',
    scenario: 'completed',
    open: (page, t) => openList(page, t, t('fitTests.summary.title')),
  },
  {
    name: 'entry',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openNewEntry(page, t);
      await page.getByRole('textbox', { name: t('fitTests.names.restingHeartRate') }).fill('63');
      await page.getByRole('textbox', { name: t('fitTests.names.toeTouch') }).fill('-1.5');
      await page.getByRole('textbox', { name: t('fitTests.names.verticalLeap') }).fill('18,5');
      await waitForText(page, t('common.numberErrors.comma'));
    },
  },
  { name: 'blank-entry', scenario: 'mid-program', open: openNewEntry },
  {
    name: 'other-units',
    scenario: 'mid-program',
    open: async (page, t) => {
      await switchToMetric(page, t);
      await openList(page, t, t('fitTests.list.title'));
      await pressButton(page, t('fitTests.list.resultCount', { filledCount: 9, count: 9 }));
      await waitForText(page, t('fitTests.form.hint'));
    },
  },
  { name: 'row-menu', scenario: 'mid-program', open: openRowMenu },
  {
    name: 'rename',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openRowMenu(page, t);
      await pressButton(page, t('fitTests.editor.rename'));
      await page.getByRole('textbox', { name: t('common.name') }).fill(t('fitTests.names.pushUps'));
      await waitForText(page, t('fitTests.editor.duplicateName'));
    },
  },
  {
    name: 'add-test',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openRowMenu(page, t);
      await pressButton(page, t('fitTests.editor.remove'));
      await page
        .getByTestId('confirm-dialog')
        .getByRole('button', { name: t('fitTests.editor.remove') })
        .click();
      await page.getByRole('textbox', { name: t('fitTests.names.pullUps') }).waitFor({ state: 'detached' });
      await pressButton(page, t('fitTests.editor.addTitle'));
      await waitForText(page, t('fitTests.editor.addBack'));
    },
  },
];
