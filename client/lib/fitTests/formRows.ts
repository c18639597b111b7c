import { parseNumberInput, toInputText, type NumberRules } from '@/lib/numbers/numberInput';
import type { Translate } from '@/lib/settings/types';

import { allowsNegativeResult, DEFAULT_DEFINITIONS, formatTestName } from './definitions';
import type { FitTest, FitTestDefinition } from './types';

/** One test in the entry form. */
export interface FormRow {
  definition: FitTestDefinition;
  /** The result as typed, without its sign. */
  text: string;
  isNegative: boolean;
}

export interface FitTestFormData {
  /** Null for a new fit test. */
  fitTest: FitTest | null;
  previousFitTest: FitTest | null;
  definitions: FitTestDefinition[];
}

export function getResultRules({ unit }: FitTestDefinition): NumberRules {
  return { allowsZero: true, isInteger: unit === 'reps' || unit === 'bpm' };
}

export function createFormRow(definition: FitTestDefinition, value: number | null = null): FormRow {
  if (value === null) return { definition, text: '', isNegative: false };
  return { definition, text: toInputText(Math.abs(value)), isNegative: value < 0 };
}

/** A new fit test starts with blank results for the previous one's tests, or for the default list. */
export function createInitialRows({ fitTest, previousFitTest, definitions }: FitTestFormData): FormRow[] {
  const template = fitTest ?? previousFitTest;
  if (!template) return DEFAULT_DEFINITIONS.map((definition) => createFormRow(definition));
  return template.results.flatMap(({ definitionId, value }) => {
    const definition = definitions.find(({ id }) => id === definitionId);
    return definition ? [createFormRow(definition, fitTest ? value : null)] : [];
  });
}

/** A minus typed before a result that may be negative moves to `isNegative`. */
export function applyTypedText(row: FormRow, text: string): FormRow {
  const hasSign = allowsNegativeResult(row.definition) && /^[-\u2212]/.test(text);
  return hasSign ? { ...row, text: text.slice(1), isNegative: true } : { ...row, text };
}

/** Returns null if one of `rows` holds an invalid number, or if none holds a result. */
export function parseRows(
  rows: readonly FormRow[],
): { definition: FitTestDefinition; value: number | null }[] | null {
  const results = [];
  for (const { definition, text, isNegative } of rows) {
    const { status, value } = parseNumberInput(text, getResultRules(definition));
    if (status === 'invalid') return null;
    results.push({ definition, value: value && isNegative ? -value : value });
  }
  return results.some(({ value }) => value !== null) ? results : null;
}

export function moveRow(rows: readonly FormRow[], fromIndex: number, toIndex: number): FormRow[] {
  const reorderedRows = [...rows];
  reorderedRows.splice(toIndex, 0, ...reorderedRows.splice(fromIndex, 1));
  return reorderedRows;
}

/** The stored and the default tests that `rows` lacks. Adding one back continues its history. */
export function getAbsentDefinitions(
  rows: readonly FormRow[],
  storedDefinitions: readonly FitTestDefinition[],
): FitTestDefinition[] {
  // A stored definition replaces the default one with its ID.
  const definitionsById = new Map(
    [...DEFAULT_DEFINITIONS, ...storedDefinitions].map((definition) => [definition.id, definition]),
  );
  for (const { definition } of rows) definitionsById.delete(definition.id);
  return [...definitionsById.values()];
}

/** Compares display names and ignores case. */
export function hasTestName(definition: FitTestDefinition, name: string, t: Translate): boolean {
  return formatTestName(definition, t).toLowerCase() === name.toLowerCase();
}
