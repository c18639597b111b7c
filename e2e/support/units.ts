import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { pressButton } from './navigation';

/** Starts and ends on Profile. */
export async function switchToMetric(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('settings.title'));
  await page.getByRole('radio', { name: /kg/ }).click();
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
}
