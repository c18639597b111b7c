import { expect, type Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

/** Schedule is virtualized, so this scrolls toward the day until its row is mounted. */
export async function openScheduleDay(page: Page, t: Translate, dayIndex: number): Promise<void> {
  await openTab(page, t('tabs.Schedule'));
  const rows = page.getByRole('button', { name: new RegExp(`^${t('program.day', { dayIndex: '\\d+' })},`) });
  const row = page.getByRole('button', { name: `${t('program.day', { dayIndex })},` });
  await expect(async () => {
    const firstDayIndex = Number(/\d+/.exec((await rows.first().getAttribute('aria-label')) ?? ''));
    if ((await row.count()) === 0)
      await (dayIndex < firstDayIndex ? rows.first() : rows.last()).scrollIntoViewIfNeeded();
    await expect(row).toBeAttached({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
  await row.click();
}
