import type { Page } from '@playwright/test';

import { REPORT_KINDS, type ReportKind } from '@/lib/reports/selection';
import type { Translate } from '@/lib/settings/types';

import { pressButton } from '../support/navigation';
import { waitUntilStable } from '../support/preview';
import { chooseReport, includePhotos, openReport } from '../support/reports';
import type { ScreenState } from '../support/screenState';

const SCROLL_STEP = 1000;

async function openFilter(page: Page, t: Translate, filter: 'program' | 'dates'): Promise<void> {
  await openReport(page, t, 'fitness');
  await pressButton(page, `${t(`reports.filters.${filter}`)}:`);
  await page.getByRole('dialog').waitFor();
}

/** The list mounts its rows as it scrolls, so the last table is reached in steps. */
async function openComparison(page: Page, t: Translate): Promise<void> {
  await openReport(page, t, 'journey');
  const heading = page.getByRole('heading', { name: t('reports.sections.comparison') }).first();
  await page.getByRole('heading', { name: t('reports.titles.journey') }).hover();
  while ((await heading.count()) === 0) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await waitUntilStable(page);
  }
  await heading.evaluate((element) => element.scrollIntoView());
}

async function exportReport(page: Page, t: Translate, kind: ReportKind): Promise<void> {
  await openReport(page, t, kind);
  await pressButton(page, t('reports.actions.export'));
  await page.getByText(t('reports.actions.exported')).waitFor();
}

async function openExports(page: Page, t: Translate): Promise<void> {
  for (const kind of ['weight', 'journey'] as const) {
    await exportReport(page, t, kind);
    await pressButton(page, t('common.close'));
  }
  await pressButton(page, t('exports.title'));
  await page.getByText(t('exports.description')).waitFor();
}

async function openExportMenu(page: Page, t: Translate): Promise<void> {
  await openExports(page, t);
  await pressButton(page, t('reports.titles.weight'));
  await page.getByRole('dialog').waitFor();
}

function createEmptyState(kind: ReportKind, cause: 'fitness' | 'weight' | 'program'): ScreenState {
  return {
    name: `${kind}-empty`,
    scenario: 'no-program',
    open: async (page, t) => {
      await chooseReport(page, t, kind);
      await page.getByText(t(`reports.empty.${cause}.title`)).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  ...REPORT_KINDS.map((kind): ScreenState => ({
    name: kind,
    scenario: 'mid-program',
    open: (page, t) => openReport(page, t, kind),
  })),
  createEmptyState('fitness', 'fitness'),
  createEmptyState('weight', 'weight'),
  createEmptyState('journey', 'program'),
  { name: 'journey-day-1', scenario: 'day-1', open: (page, t) => openReport(page, t, 'journey') },
  {
    name: 'journey-photos',
    scenario: 'completed',
    open: async (page, t) => {
      await openReport(page, t, 'journey');
      await includePhotos(page, t);
    },
  },
  { name: 'fitness-ten-years', scenario: 'ten-years', open: (page, t) => openReport(page, t, 'fitness') },
  { name: 'journey-comparison', scenario: 'ten-years', open: openComparison },
  { name: 'program-menu', scenario: 'mid-program', open: (page, t) => openFilter(page, t, 'program') },
  { name: 'dates-menu', scenario: 'mid-program', open: (page, t) => openFilter(page, t, 'dates') },
  {
    name: 'custom-dates-empty',
    scenario: 'day-1',
    open: async (page, t) => {
      await openReport(page, t, 'workouts');
      await pressButton(page, t('reports.ranges.all'));
      await page.getByRole('radio', { name: t('reports.filters.customRange') }).click();
      await page.getByText(t('reports.empty.selection.title')).waitFor();
    },
  },
  {
    name: 'read-error',
    scenario: 'mid-program',
    failReads: 'weight_entries',
    open: async (page, t) => {
      await chooseReport(page, t, 'weight');
      await page.getByText(t('common.readError.message')).waitFor();
    },
  },
  { name: 'exported', scenario: 'mid-program', open: (page, t) => exportReport(page, t, 'fitness') },
  {
    name: 'export-progress',
    scenario: 'ten-years',
    open: async (page, t) => {
      await openReport(page, t, 'weight');
      await page.evaluate(() => void window.preview.fakes.faults.pauseWrites());
      await pressButton(page, t('reports.actions.export'));
      await page.getByRole('progressbar', { name: t('reports.actions.preparing') }).waitFor();
    },
  },
  {
    name: 'export-failed',
    scenario: 'mid-program',
    storageFull: true,
    open: async (page, t) => {
      await openReport(page, t, 'fitness');
      await pressButton(page, t('reports.actions.export'));
      await page.getByText(t('errors.storageFull')).waitFor();
    },
  },
  {
    name: 'exports-empty',
    scenario: 'day-1',
    open: async (page, t) => {
      await chooseReport(page, t, 'fitness');
      await pressButton(page, t('exports.title'));
      await page.getByText(t('exports.emptyTitle')).waitFor();
    },
  },
  { name: 'exports', scenario: 'mid-program', open: openExports },
  { name: 'exports-menu', scenario: 'mid-program', open: openExportMenu },
  {
    name: 'exports-delete',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openExportMenu(page, t);
      await pressButton(page, t('common.delete'));
      await page.getByText(t('exports.deleteTitle')).waitFor();
    },
  },
];
