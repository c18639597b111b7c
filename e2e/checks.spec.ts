import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { minHeights } from '@/constants/theme';

import { findSmallTouchTargets, findTextProblems } from './support/layoutChecks';
import { collectErrors, PHONE_SIZE, SMALL_PHONE_SIZE } from './support/preview';
import { loadScreenStates, openScreenState } from './support/screenState';

const VARIANTS = [
  { language: 'en', viewport: PHONE_SIZE },
  { language: 'es', viewport: SMALL_PHONE_SIZE },
] as const;

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A phone's scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    // The default mode opens a second page per run to merge frames, and the app has no frames.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary}\n${html}`),
  );
}

for (const state of loadScreenStates()) {
  for (const { language, viewport } of VARIANTS) {
    test(`${state.name} ${language} ${viewport.width}`, async ({ page }) => {
      const errors = collectErrors(page);
      await page.setViewportSize(viewport);
      await openScreenState(page, state, language);

      const textProblems = (await page.evaluate(findTextProblems)).filter(
        ({ kind, text }) => !(kind === 'truncated' && state.truncatedText?.test(text)),
      );
      const smallTargets = await page.evaluate(findSmallTouchTargets, minHeights.touchTarget);
      const axeViolations = await findAxeViolations(page);
      const consoleErrors = errors.filter((error) => !state.expectedError?.test(error));

      expect({ textProblems, smallTargets, axeViolations, consoleErrors }).toEqual({
        textProblems: [],
        smallTargets: [],
        axeViolations: [],
        consoleErrors: [],
      });
    });
  }
}
