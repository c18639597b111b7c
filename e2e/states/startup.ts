import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';

async function openSetup(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('agreement.accept'));
  await waitForText(page, t('setup.title'));
}

async function enterStartDay(page: Page, t: Translate, text: string): Promise<void> {
  await openSetup(page, t);
  await pressButton(page, t('setup.startAt.title'));
  await page.getByRole('textbox').fill(text);
}

export const states: ScreenState[] = [
  { name: 'agreement', open: (page, t) => waitForText(page, t('agreement.consent')) },
  {
    name: 'declined',
    open: async (page, t) => {
      await pressButton(page, t('agreement.decline'));
      await waitForText(page, t('agreement.declined.title'));
    },
  },
  {
    name: 'loading',
    startupFault: 'slowFirstLoad',
    open: (page, t) => waitForText(page, t('startup.loading.title')),
  },
  {
    name: 'load-failed',
    startupFault: 'failingFirstLoad',
    open: (page, t) => waitForText(page, t('startup.failed.title')),
  },
  {
    name: 'newer-database',
    scenario: 'day-1',
    startupFault: 'newerDatabase',
    open: (page, t) => waitForText(page, t('startup.tooNew.title')),
  },
  {
    name: 'setup',
    open: async (page, t) => {
      await openSetup(page, t);
      await page.getByRole('switch').click();
    },
  },
  {
    name: 'setup-date',
    open: async (page, t) => {
      await openSetup(page, t);
      await pressButton(page, t('setup.startDate'));
      await waitForText(page, t('common.done'));
    },
  },
  { name: 'setup-day-past-end', open: (page, t) => enterStartDay(page, t, '91') },
  {
    name: 'setup-start-at',
    open: async (page, t) => {
      await enterStartDay(page, t, '33');
      await pressButton(page, t('common.done'));
    },
  },
  {
    name: 'crash',
    scenario: 'day-1',
    expectedError: /Injected render failure/,
    open: async (page, t) => {
      // Settings reads the version while it renders.
      await page.evaluate(() => {
        Object.defineProperty(window.preview?.services.system, 'appVersion', {
          get: () => {
            throw new Error('Injected render failure');
          },
        });
      });
      await pressButton(page, t('settings.title'));
      await waitForText(page, t('common.crash.title'));
    },
  },
];
