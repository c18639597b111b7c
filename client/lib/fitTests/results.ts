import type { LocalDate } from '@/lib/dates/localDates';
import { formatChange, formatCount, formatCountChange, formatQuantity } from '@/lib/numbers/numberFormat';
import { convertLength, getChange, type Quantity, type Units } from '@/lib/numbers/quantities';

import type { FitTest, FitTestDefinition, FitTestUnit } from './types';

export interface FitTestHistory {
  /** Oldest first. */
  fitTests: FitTest[];
  /** Includes the definition of every result in `fitTests`. */
  definitions: FitTestDefinition[];
}

interface DatedResult {
  date: LocalDate;
  result: Quantity;
}

export interface TestComparison {
  definition: FitTestDefinition;
  first: DatedResult;
  latest: DatedResult;
  /** `latest` minus `first`, or null if the test has a single result. */
  change: Quantity | null;
}

/** The result in the display `units`, or null if it is blank or `fitTest` does not include the test. */
export function getResult(fitTest: FitTest, { id, unit }: FitTestDefinition, units: Units): Quantity | null {
  const value = fitTest.results.find(({ definitionId }) => definitionId === id)?.value ?? null;
  if (value === null) return null;
  return unit === 'length' ? convertLength(value, fitTest.units, units) : { value, isApproximate: false };
}

/** The tests that the history uses: in the latest fit test's order, then those removed earlier. */
function getUsedDefinitions({ fitTests, definitions }: FitTestHistory): FitTestDefinition[] {
  const newestResults = [...fitTests].reverse().flatMap(({ results }) => results);
  const definitionIds = new Set(newestResults.map(({ definitionId }) => definitionId));
  return [...definitionIds].flatMap((definitionId) => definitions.filter(({ id }) => id === definitionId));
}

/** The first and the latest result of each test that has any. Blank results are ignored. */
export function compareTestResults(history: FitTestHistory, units: Units): TestComparison[] {
  return getUsedDefinitions(history).flatMap((definition) => {
    const results = history.fitTests.flatMap((fitTest) => {
      const result = getResult(fitTest, definition, units);
      return result ? [{ date: fitTest.date, result }] : [];
    });
    const first = results[0];
    const latest = results.at(-1);
    if (!first || !latest) return [];
    const change = results.length > 1 ? getChange(first.result, latest.result) : null;
    return [{ definition, first, latest, change }];
  });
}

/** "41", or "−3.0" for a length. */
export function formatResult(result: Quantity, unit: FitTestUnit): string {
  return unit === 'length' ? formatQuantity(result) : formatCount(result.value);
}

/** "+23", or "+4.5" for a length. */
export function formatResultChange(change: Quantity, unit: FitTestUnit): string {
  return unit === 'length' ? formatChange(change) : formatCountChange(change.value);
}
