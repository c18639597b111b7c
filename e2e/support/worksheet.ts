import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { openScheduleDay, pressButton, waitForText } from './navigation';

/** Days of `mid-program`. */
export const DAYS = { twoSets: 18, finished: 29, withoutList: 34, eccentricUpper: 36 };

export async function openWorksheet(page: Page, t: Translate, dayIndex = DAYS.eccentricUpper): Promise<void> {
  await openScheduleDay(page, t, dayIndex);
  await pressButton(page, new RegExp(`^${t('worksheet.title')}`));
}

export async function openWorksheetMenu(page: Page, t: Translate): Promise<void> {
  await waitForText(page, new RegExp(t('worksheet.exerciseNumber', { exerciseNumber: '\\d' })));
  await pressButton(page, new RegExp(`^${t('common.more')}$`));
  await waitForText(page, t('worksheet.finishEarly'));
}

export async function openWorksheetMenuItem(page: Page, t: Translate, label: string): Promise<void> {
  await openWorksheet(page, t);
  await openWorksheetMenu(page, t);
  await pressButton(page, label);
}
