import type { LocalDate } from '@/lib/dates/localDates';
import type { FitTest, FitTestDefinition, FitTestResult } from '@/lib/fitTests/types';
import type { MeasurementDay } from '@/lib/measurements/types';
import type { Program, WorkoutEntry } from '@/lib/program/types';
import type { LanguageSetting, Settings } from '@/lib/settings/types';
import type { WeightEntry } from '@/lib/weight/types';
import type { Exercise, SetResult } from '@/lib/worksheet/types';

/** The row type of each table of records that a backup holds. */
export interface Rows {
  programs: Program;
  workoutEntries: WorkoutEntry;
  dismissedPrompts: { programId: string; promptId: string };
  exercises: Exercise;
  setResults: SetResult;
  measurementDays: MeasurementDay;
  fitTestDefinitions: FitTestDefinition;
  fitTests: Omit<FitTest, 'results'>;
  fitTestResults: FitTestResult & { fitTestId: string; sortIndex: number };
  weightEntries: WeightEntry;
}

export type TableName = keyof Rows;
export type Records = { [Name in TableName]: Rows[Name][] };

/** A table comes before the tables that reference it. */
export const TABLE_NAMES: readonly TableName[] = [
  'programs',
  'workoutEntries',
  'dismissedPrompts',
  'exercises',
  'setResults',
  'measurementDays',
  'fitTestDefinitions',
  'fitTests',
  'fitTestResults',
  'weightEntries',
];

/** Everything that a backup holds, apart from the content of the photo files. */
export interface Notebook {
  language: LanguageSetting;
  settings: Settings;
  records: Records;
}

export const SUMMARY_ITEMS = [
  'programs',
  'workoutEntries',
  'setResults',
  'measurementDays',
  'photos',
  'fitTests',
  'weightEntries',
] as const;

export interface NotebookSummary {
  counts: Record<(typeof SUMMARY_ITEMS)[number], number>;
  /** The date of the newest workout, measurement day, fit test or weigh-in. */
  latestDate: LocalDate | null;
}

/** Builds `Records` one table at a time, in the order of `TABLE_NAMES`. */
export async function collectRecords(
  loadRows: <Name extends TableName>(table: Name) => Promise<Rows[Name][]>,
): Promise<Records> {
  const entries = [];
  for (const table of TABLE_NAMES) entries.push([table, await loadRows(table)]);
  return Object.fromEntries(entries) as Records;
}

export function listPhotoFileNames(days: readonly Pick<MeasurementDay, 'photoFileNames'>[]): string[] {
  return days.flatMap(({ photoFileNames }) => photoFileNames);
}

export function hasRecords({ counts }: NotebookSummary): boolean {
  return Object.values(counts).some((count) => count > 0);
}
