import { test, type Page } from '@playwright/test';

import { PHONE_SIZE, SMALL_PHONE_SIZE, waitUntilStable } from './support/preview';
import { loadScreenStates, openScreenState } from './support/screenState';

const MAX_TALL_HEIGHT = 4000;
const LARGE_TEXT_SCALE = 2;

/** Runs in the page, because a browser does not apply `fontScale` to text. The DOM does not show the app's limits, so they are repeated here. */
function scaleText(defaultScale: number): void {
  function getScale(element: Element, fontFamily: string): number {
    if (/feather/i.test(fontFamily) || element.closest('[aria-label=Roundbook]')) return 1;
    return element.closest('[role=tablist]') ? 1.2 : defaultScale;
  }

  const elements = document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea');
  // Nested text inherits its size, so every size is read before any is changed.
  const texts = [...elements].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: getScale(element, fontFamily) };
  });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Runs in the page. Returns the most that any vertical scroll view hides. */
function getHiddenHeight(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight));
}

async function captureAtSize(page: Page, size: typeof PHONE_SIZE, filePath: string): Promise<void> {
  await page.setViewportSize(size);
  await waitUntilStable(page);
  await page.screenshot({ path: filePath });
}

for (const state of loadScreenStates()) {
  for (const language of ['en', 'es'] as const) {
    test(`${state.name} ${language}`, async ({ page }) => {
      const prefix = `screenshots/${state.name}.${language}`;
      await openScreenState(page, state, language);

      await page.screenshot({ path: `${prefix}.390.png` });
      await captureAtSize(page, SMALL_PHONE_SIZE, `${prefix}.320.png`);

      await page.setViewportSize(PHONE_SIZE);
      await waitUntilStable(page);
      const height = Math.min(PHONE_SIZE.height + (await page.evaluate(getHiddenHeight)), MAX_TALL_HEIGHT);
      await captureAtSize(page, { ...PHONE_SIZE, height }, `${prefix}.tall.png`);

      await page.evaluate((fontScale) => {
        window.preview?.fakes.system.setFontScale(fontScale);
        window.preview?.fakes.system.enterForeground();
      }, LARGE_TEXT_SCALE);
      await waitUntilStable(page);
      await page.evaluate(scaleText, LARGE_TEXT_SCALE);
      await captureAtSize(page, PHONE_SIZE, `${prefix}.large-text.png`);
    });
  }
}
