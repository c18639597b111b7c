import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Language, Translate } from '@/lib/settings/types';
import { createI18n } from '@/locales/i18n';

import type { PreviewParameters } from '../../dev/preview/parameters';
import { openPreview, waitUntilStable } from './preview';

/** One screen in one state. Without a `scenario`, the app is at first launch. */
export interface ScreenState extends Omit<PreviewParameters, 'language'> {
  /** Unique within its file, in kebab case. */
  name: string;
  /** Navigates from launch to the state, and waits for an element that only this state shows. */
  open: (page: Page, t: Translate) => Promise<unknown>;
  /** Matches the user's own text that the screen shortens with an ellipsis by design. */
  truncatedText?: RegExp;
  /** Matches the console errors that the state causes on purpose. */
  expectedError?: RegExp;
}

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** The `states` export of every file in e2e/states/, each name prefixed with its file's. */
export function loadScreenStates(): ScreenState[] {
  const fileNames = readdirSync(STATES_DIRECTORY).filter((fileName) => fileName.endsWith('.ts'));
  return fileNames.flatMap((fileName) => {
    // Playwright collects tests synchronously, which rules out import().
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { states } = require(path.join(STATES_DIRECTORY, fileName)) as { states: ScreenState[] };
    return states.map((state) => ({ ...state, name: `${path.parse(fileName).name}/${state.name}` }));
  });
}

export async function openScreenState(page: Page, state: ScreenState, language: Language): Promise<void> {
  const { name, open, truncatedText, expectedError, ...parameters } = state;
  await openPreview(page, { ...parameters, language });
  await open(page, createI18n(language).getFixedT(language));
  await waitUntilStable(page);
}
