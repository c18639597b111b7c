import type { LocalDateTime } from '@/lib/dates/localDates';
import type { Language } from '@/lib/settings/types';

import { SCENARIOS, type ScenarioName } from '../scenarios/scenarios';
import { SWITCH_NAMES, type SwitchName } from './switches';

const STARTUP_FAULTS = ['unreadableDatabase', 'newerDatabase', 'failingFirstLoad', 'slowFirstLoad'] as const;
export type StartupFault = (typeof STARTUP_FAULTS)[number];

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** The preview's URL parameters. A boolean is true when its name is present. */
export interface PreviewParameters extends Partial<Record<SwitchName, boolean>> {
  scenario?: ScenarioName;
  /** The device language. */
  language?: Language;
  /** Stops the clock at this time. */
  now?: LocalDateTime;
  startupFault?: StartupFault;
  /** A regular expression. The reads whose SQL text or file path matches it fail. */
  failReads?: string;
  /** Shows the link to Android's exact alarm setting. */
  hasExactAlarmSetting?: boolean;
  /** Adds a status bar, a home indicator and their safe area insets. */
  systemBars?: boolean;
}

export function parseParameters(queryString: string): PreviewParameters {
  const query = new URLSearchParams(queryString);

  function getChoice<Choice extends string>(name: string, choices: readonly Choice[]): Choice | undefined {
    const value = query.get(name);
    const choice = choices.find((candidate) => candidate === value);
    if (value !== null && !choice) throw new Error(`${name} is "${value}"; expected ${choices.join(', ')}`);
    return choice;
  }

  return {
    ...Object.fromEntries(SWITCH_NAMES.map((name) => [name, query.has(name)])),
    scenario: getChoice('scenario', SCENARIO_NAMES),
    language: getChoice('language', ['en', 'es']),
    now: query.get('now') ?? undefined,
    startupFault: getChoice('startupFault', STARTUP_FAULTS),
    failReads: query.get('failReads') ?? undefined,
    hasExactAlarmSetting: query.has('hasExactAlarmSetting'),
    systemBars: query.has('systemBars'),
  };
}

export function formatPreviewPath(parameters: PreviewParameters): string {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => Boolean(value))
    .map(([name, value]) => (value === true ? name : `${name}=${encodeURIComponent(String(value))}`));
  return pairs.length > 0 ? `/?${pairs.join('&')}` : '/';
}
