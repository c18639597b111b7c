import { MAX_NUMERIC_VALUE } from '@/constants/limits';
import { roundToDecimals } from '@/lib/numbers/numberFormat';
import { parseNumberInput, toInputText, type NumberRules } from '@/lib/numbers/numberInput';
import type { Units } from '@/lib/numbers/quantities';

import { getDisplayWeight } from './setFormat';
import type { SetValues } from './types';
import { isCompletedSet, type SetRow } from './worksheetRows';

/** The values of the active set, as typed. */
export interface SetDraft {
  reps: string;
  /** Empty for no weight. */
  weight: string;
  /** Whether the weight can be edited. */
  isWeighted: boolean;
  units: Units;
}

export type DraftField = 'reps' | 'weight';

export const REPS_RULES: NumberRules = { isInteger: true, allowsZero: true };

const DEFAULT_REPS = 10;
const WEIGHT_STEPS: Record<Units, number> = { imperial: 2.5, metric: 1 };

/** The values that one tap would log for a pending row, or null for an exercise without results. */
export function getPrefilledValues({ prefill, exercise }: SetRow, units: Units): SetValues | null {
  if (!prefill) return null;
  return { reps: prefill.reps, weight: exercise.isWeighted ? getDisplayWeight(prefill, units) : null, units };
}

/** A logged set is edited in its own units, and keeps its weight if the exercise no longer has one. */
export function createDraft(row: SetRow, units: Units): SetDraft {
  const values = isCompletedSet(row.result) ? row.result : getPrefilledValues(row, units);
  const weight = values?.weight ?? null;
  return {
    reps: toInputText(values?.reps ?? DEFAULT_REPS),
    weight: toInputText(weight),
    isWeighted: row.exercise.isWeighted || weight !== null,
    units: values?.units ?? units,
  };
}

/** Returns null when a field is invalid. */
export function parseDraft({ reps, weight, units }: SetDraft): SetValues | null {
  const repsInput = parseNumberInput(reps, REPS_RULES);
  const weightInput = parseNumberInput(weight);
  if (repsInput.status !== 'valid' || weightInput.status === 'invalid') return null;
  return { reps: repsInput.value, weight: weightInput.value, units };
}

function addWithinRange(value: number | null, change: number): number {
  return Math.min(Math.max(roundToDecimals((value ?? 0) + change, 2), 0), MAX_NUMERIC_VALUE);
}

/** Stepping the weight down to 0 empties it. */
export function stepDraft(draft: SetDraft, field: DraftField, direction: -1 | 1): SetDraft {
  if (field === 'reps') {
    const reps = addWithinRange(parseNumberInput(draft.reps, REPS_RULES).value, direction);
    return { ...draft, reps: toInputText(reps) };
  }
  const weight = addWithinRange(parseNumberInput(draft.weight).value, direction * WEIGHT_STEPS[draft.units]);
  return { ...draft, weight: toInputText(weight === 0 ? null : weight) };
}
