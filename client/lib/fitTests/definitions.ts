import { LENGTH_SYMBOLS, type Units } from '@/lib/numbers/quantities';
import type { Translate } from '@/lib/settings/types';

import type { FitTestDefinition, FitTestUnit } from './types';

const DEFAULT_TESTS = [
  { id: 'restingHeartRate', unit: 'bpm', better: 'lower' },
  { id: 'pullUps', unit: 'reps', better: 'higher' },
  { id: 'verticalLeap', unit: 'length', better: 'higher' },
  { id: 'pushUps', unit: 'reps', better: 'higher' },
  { id: 'toeTouch', unit: 'length', better: 'higher' },
  { id: 'wallSquat', unit: 'seconds', better: 'higher' },
  { id: 'bicepCurls', unit: 'reps', better: 'higher' },
  { id: 'inAndOuts', unit: 'reps', better: 'higher' },
  { id: 'heartRateAfterJumpingJacks', unit: 'bpm', better: 'lower' },
] as const;

export const DEFAULT_DEFINITIONS: readonly FitTestDefinition[] = DEFAULT_TESTS.map(({ id, unit }) => ({
  id,
  name: null,
  unit,
}));

function findDefaultTest(definitionId: string): (typeof DEFAULT_TESTS)[number] | undefined {
  return DEFAULT_TESTS.find(({ id }) => id === definitionId);
}

export function formatTestName({ id, name }: FitTestDefinition, t: Translate): string {
  if (name !== null) return name;
  const defaultTest = findDefaultTest(id);
  return defaultTest ? t(`fitTests.names.${defaultTest.id}`) : id;
}

/** "reps", "sec", "bpm", or the length symbol of `units`. */
export function formatTestUnit(unit: FitTestUnit, units: Units, t: Translate): string {
  return unit === 'length' ? LENGTH_SYMBOLS[units] : t(`fitTests.unitSymbols.${unit}`);
}

/** True for every length but a vertical leap. A renamed test may measure something else. */
export function allowsNegativeResult({ id, name, unit }: FitTestDefinition): boolean {
  return unit === 'length' && !(id === 'verticalLeap' && name === null);
}

/** False for a test that the user added, whose better direction is unknown. */
export function isImprovement(definitionId: string, change: number): boolean {
  const better = findDefaultTest(definitionId)?.better;
  return (better === 'higher' && change > 0) || (better === 'lower' && change < 0);
}
