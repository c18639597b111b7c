import type { Page } from '@playwright/test';

import type { ReportKind } from '@/lib/reports/selection';
import type { Translate } from '@/lib/settings/types';

import { openTab } from './navigation';

export async function chooseReport(page: Page, t: Translate, kind: ReportKind): Promise<void> {
  await openTab(page, t('tabs.Reports'));
  await page.getByRole('radio', { name: t(`reports.kinds.${kind}`), exact: true }).click();
}

export async function openReport(page: Page, t: Translate, kind: ReportKind): Promise<void> {
  await chooseReport(page, t, kind);
  await page.getByRole('heading', { name: t(`reports.titles.${kind}`) }).waitFor();
}

export async function includePhotos(page: Page, t: Translate): Promise<void> {
  await page.getByRole('switch', { name: t('reports.photos.include') }).click();
}
