import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { openTab, pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';
import { switchToMetric } from '../support/units';

function openFocusPoints(page: Page, t: Translate): Promise<void> {
  return openTab(page, t('focusPoints.title'));
}

async function openNewEntry(page: Page, t: Translate): Promise<void> {
  await openFocusPoints(page, t);
  await pressButton(page, t('focusPoints.add.measurements'));
  await page.getByText(t('photos.tip')).waitFor();
}

async function openLatestEntry(page: Page, t: Translate): Promise<void> {
  await openFocusPoints(page, t);
  await page
    .getByText(t('photos.count', { count: 3 }))
    .first()
    .click();
  await page.getByRole('button', { name: t('common.save') }).waitFor();
}

async function saveWaistOnlyDay(page: Page, t: Translate, waist: string): Promise<void> {
  await openNewEntry(page, t);
  await page.getByRole('textbox', { name: t('measurements.fields.waist') }).fill(waist);
  await pressButton(page, t('common.save'));
  await page.getByText(t('measurements.days')).waitFor();
}

async function openPhotoMenu(page: Page, t: Translate): Promise<void> {
  await openLatestEntry(page, t);
  await pressButton(page, t('photos.position', { current: 2, total: 3 }));
  await page.getByText(t('photos.makeFirst')).waitFor();
}

async function openComparison(page: Page, t: Translate): Promise<void> {
  await openFocusPoints(page, t);
  await pressButton(page, t('comparison.title'));
  await page.getByRole('button', { name: t('comparison.share') }).waitFor();
}

export const states: ScreenState[] = [
  {
    name: 'empty',
    scenario: 'day-1',
    open: async (page, t) => {
      await openFocusPoints(page, t);
      await page.getByText(t('measurements.empty.title')).waitFor();
    },
  },
  {
    name: 'list',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openFocusPoints(page, t);
      await page.getByText(t('measurements.overallChange')).waitFor();
    },
  },
  { name: 'one-day', scenario: 'day-1', open: (page, t) => saveWaistOnlyDay(page, t, '35.5') },
  {
    name: 'partial-fields',
    scenario: 'day-1',
    open: async (page, t) => {
      await saveWaistOnlyDay(page, t, '35.5');
      await saveWaistOnlyDay(page, t, '34.25');
    },
  },
  {
    name: 'read-error',
    scenario: 'mid-program',
    failReads: 'measurement_days',
    open: async (page, t) => {
      await openFocusPoints(page, t);
      await page.getByRole('button', { name: t('common.retry'), exact: true }).waitFor();
    },
  },
  { name: 'first-entry', scenario: 'day-1', open: openNewEntry },
  {
    name: 'entry-errors',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openNewEntry(page, t);
      await page.getByRole('textbox', { name: t('measurements.fields.chest') }).fill('41.5');
      await page.getByRole('textbox', { name: t('measurements.fields.arm') }).fill('0');
      await page.getByRole('textbox', { name: t('measurements.fields.waist') }).fill('35,50');
    },
  },
  { name: 'saved-entry', scenario: 'mid-program', open: openLatestEntry },
  {
    name: 'other-units',
    scenario: 'mid-program',
    open: async (page, t) => {
      await switchToMetric(page, t);
      await openLatestEntry(page, t);
    },
  },
  {
    name: 'delete-entry',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openLatestEntry(page, t);
      await pressButton(page, t('common.delete'));
      await waitForText(page, t('measurements.delete.title'));
    },
  },
  {
    name: 'camera-denied',
    scenario: 'day-1',
    cameraDenied: true,
    open: async (page, t) => {
      await openNewEntry(page, t);
      await pressButton(page, t('photos.add'));
      await pressButton(page, t('photos.takePhoto'));
      await page.getByText(t('photos.denied.title')).waitFor();
    },
  },
  { name: 'photo-menu', scenario: 'mid-program', open: openPhotoMenu },
  {
    name: 'remove-photo',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openPhotoMenu(page, t);
      await pressButton(page, t('photos.remove.action'));
      await waitForText(page, t('photos.remove.title'));
    },
  },
  {
    name: 'photo-viewer',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openPhotoMenu(page, t);
      await pressButton(page, t('photos.view'));
      await page.getByRole('button', { name: t('photos.zoomIn') }).waitFor();
    },
  },
  { name: 'comparison', scenario: 'two-workouts', open: openComparison },
  {
    name: 'comparison-different-fields',
    scenario: 'two-workouts',
    open: async (page, t) => {
      await saveWaistOnlyDay(page, t, '35.5');
      await openComparison(page, t);
    },
  },
  {
    name: 'comparison-ten-years',
    scenario: 'ten-years',
    open: async (page, t) => {
      await switchToMetric(page, t);
      await openComparison(page, t);
    },
  },
  {
    name: 'comparison-picker',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openComparison(page, t);
      await pressButton(page, new RegExp(`^${t('comparison.after')}:`));
      await page.getByRole('radiogroup', { name: t('comparison.after') }).waitFor();
    },
  },
  {
    name: 'missing-photos',
    scenario: 'two-workouts',
    expectedError: /Failed to load|Not allowed to load/,
    open: async (page, t) => {
      await page.evaluate(() => {
        const { files } = window.preview!.fakes;
        for (const fileName of files.getFileNames('photos'))
          files.removeFile({ directory: 'photos', fileName });
      });
      await openComparison(page, t);
      await page.getByText(t('photos.unavailable')).first().waitFor();
    },
  },
  {
    name: 'chart',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openFocusPoints(page, t);
      await pressButton(page, t('measurements.fields.waist'));
      await page.getByText(t('measurements.chart.history')).waitFor();
    },
  },
  {
    name: 'empty-chart',
    scenario: 'day-1',
    open: async (page, t) => {
      await saveWaistOnlyDay(page, t, '35.5');
      await pressButton(page, t('measurements.fields.arm'));
      await page.getByText(t('measurements.chart.emptyTitle')).waitFor();
    },
  },
  {
    name: 'check-in',
    scenario: 'two-workouts',
    open: (page, t) => page.getByText(t('checkIns.titles.midway', { dayIndex: 28 })).waitFor(),
  },
  {
    name: 'starting-check-in',
    scenario: 'day-1',
    open: (page, t) => page.getByText(t('checkIns.titles.start')).waitFor(),
  },
];
