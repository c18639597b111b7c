import type { Instant, LocalDate } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';

export const FIT_TEST_UNITS = ['reps', 'seconds', 'bpm', 'length'] as const;
export type FitTestUnit = (typeof FIT_TEST_UNITS)[number];

/** One test, such as "Push-ups". Its ID links its results across fit tests and renames. */
export interface FitTestDefinition {
  id: string;
  /** Null for a default test that was never renamed: its name is the translation of its ID. */
  name: string | null;
  unit: FitTestUnit;
}

export interface FitTestResult {
  definitionId: string;
  /** Null for a blank result. */
  value: number | null;
}

export interface FitTest {
  id: string;
  programId: string | null;
  date: LocalDate;
  /** The units of the results whose test measures a length. */
  units: Units;
  /** In the form's order. */
  results: FitTestResult[];
  createdAt: Instant;
}
