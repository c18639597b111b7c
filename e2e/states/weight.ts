import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { openTab, pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';
import { switchToMetric } from '../support/units';

const NOTE_PREVIEW = /Slept well|Measurement day|Pizza night|Big family|First time/;

async function openDiary(page: Page, t: Translate): Promise<void> {
  await openTab(page, t('tabs.WeightDiary'));
  await page.getByRole('radiogroup', { name: t('weight.chart.range') }).waitFor();
}

async function openEmptyDiary(page: Page, t: Translate): Promise<void> {
  await openTab(page, t('tabs.WeightDiary'));
  await waitForText(page, t('weight.empty.message'));
}

async function typeNewWeight(page: Page, t: Translate, text: string): Promise<void> {
  await page.getByRole('button', { name: t('weight.add'), exact: true }).click();
  await page.getByRole('textbox', { name: t('weight.weight') }).fill(text);
}

async function addFirstWeight(page: Page, t: Translate): Promise<void> {
  await openEmptyDiary(page, t);
  await typeNewWeight(page, t, '180.4');
  await pressButton(page, t('common.save'));
  await waitForText(page, t('weight.rateHint'));
}

async function openEntry(page: Page, t: Translate): Promise<void> {
  await openDiary(page, t);
  await pressButton(page, 'Slept well');
  await waitForText(page, t('common.note'));
}

async function openGoal(page: Page, t: Translate): Promise<void> {
  await openDiary(page, t);
  await pressButton(page, /goal|meta/i);
  await waitForText(page, t('weight.goal.helpTitle'));
}

const diary = { scenario: 'mid-program', truncatedText: NOTE_PREVIEW } as const;

export const states: ScreenState[] = [
  { name: 'empty', scenario: 'day-1', open: openEmptyDiary },
  { name: 'one-entry', scenario: 'day-1', open: addFirstWeight },
  { name: 'diary', ...diary, open: openDiary },
  {
    name: 'touched-chart',
    ...diary,
    open: async (page, t) => {
      await openDiary(page, t);
      await page.getByRole('img', { name: /186\.4/ }).click();
    },
  },
  {
    name: 'ten-years',
    ...diary,
    scenario: 'ten-years',
    open: async (page, t) => {
      await openDiary(page, t);
      await page.getByRole('radio', { name: t('weight.chart.ranges.all') }).click();
      await waitForText(page, /201\d/);
    },
  },
  {
    name: 'goal-reached',
    ...diary,
    open: async (page, t) => {
      await openGoal(page, t);
      await page.getByRole('textbox').fill('180.4');
      await pressButton(page, t('common.save'));
      await waitForText(page, t('weight.goal.reached', { weight: '180.4 lb' }));
    },
  },
  {
    name: 'read-error',
    scenario: 'mid-program',
    failReads: 'weight_entries',
    open: async (page, t) => {
      await waitForText(page, t('weight.tile.error'));
      await openTab(page, t('tabs.WeightDiary'));
      await waitForText(page, t('common.readError.title'));
    },
  },
  {
    name: 'new-entry-comma',
    ...diary,
    open: async (page, t) => {
      await openDiary(page, t);
      await typeNewWeight(page, t, '180,2');
      await waitForText(page, t('common.numberErrors.comma'));
    },
  },
  { name: 'edit-entry', ...diary, open: openEntry },
  {
    name: 'other-units',
    ...diary,
    open: async (page, t) => {
      await switchToMetric(page, t);
      await openEntry(page, t);
    },
  },
  {
    name: 'delete-entry',
    ...diary,
    open: async (page, t) => {
      await openEntry(page, t);
      await pressButton(page, t('common.delete'));
      await waitForText(page, t('weight.form.deleteTitle'));
    },
  },
  { name: 'goal', ...diary, open: openGoal },
];
