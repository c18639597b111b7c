import type { Page } from '@playwright/test';

import { DEFAULT_NOW } from '../../dev/fakes/createFakeServices';
import { formatPreviewPath, type PreviewParameters } from '../../dev/preview/parameters';

export const PHONE_SIZE = { width: 390, height: 844 };
export const SMALL_PHONE_SIZE = { width: 320, height: 640 };

const QUIET_PERIOD_MS = 150;
const MAX_STABILIZATION_MS = 2000;

/** Loads the preview at the fixed test time, and waits until `window.preview` exists. */
export async function openPreview(page: Page, parameters: PreviewParameters): Promise<void> {
  await page.goto(formatPreviewPath({ now: DEFAULT_NOW, systemBars: true, ...parameters }));
  await page.waitForFunction(() => window.preview !== undefined, null, { timeout: 60_000 });
}

/** Waits for fonts, finite CSS animations and a pause in DOM changes. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietPeriod, maxDuration]) => {
      await document.fonts.ready;
      await new Promise((resolve) => {
        let timeoutId = setTimeout(resolve, quietPeriod);
        const observer = new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(resolve, quietPeriod);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => resolve(observer.disconnect()), maxDuration);
      });
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
      await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
    },
    [QUIET_PERIOD_MS, MAX_STABILIZATION_MS],
  );
}

/** Returns an array that fills with the page's console errors and uncaught exceptions. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}
