import { addDays, type DateRange, type LocalDate } from '@/lib/dates/localDates';
import type { Program } from '@/lib/program/types';

export const REPORT_KINDS = ['fitness', 'weight', 'workouts', 'journey'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** What the user can choose for each report. */
export const REPORT_OPTIONS = {
  fitness: { allowsAllPrograms: true, hasRange: true },
  weight: { allowsAllPrograms: true, hasRange: true },
  workouts: { allowsAllPrograms: false, hasRange: true },
  journey: { allowsAllPrograms: false, hasRange: false },
} as const;

export interface ReportSelection {
  kind: ReportKind;
  /** Null for all programs or, in a report on one program, for the current one. */
  programId: string | null;
  /** Null for all dates. */
  range: DateRange | null;
  includesPhotos: boolean;
}

/** Null means all programs or, in a report on one program, that there is none. `programs` is newest first. */
export function resolveProgram(
  { kind, programId }: Pick<ReportSelection, 'kind' | 'programId'>,
  programs: readonly Program[],
): Program | null {
  const chosenProgram = programs.find(({ id }) => id === programId) ?? null;
  if (chosenProgram || REPORT_OPTIONS[kind].allowsAllPrograms) return chosenProgram;
  return programs.find(({ status }) => status !== 'archived') ?? programs[0] ?? null;
}

export const RANGE_PRESETS = ['all', 'last30Days', 'last90Days', 'thisYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

function getRecentRange(dayCount: number, today: LocalDate): DateRange {
  return { from: addDays(today, 1 - dayCount), to: today };
}

export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange | null {
  switch (preset) {
    case 'all':
      return null;
    case 'last30Days':
      return getRecentRange(30, today);
    case 'last90Days':
      return getRecentRange(90, today);
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
  }
}

/** The dates that the custom range starts from when it replaces `preset`. */
export function getInitialCustomRange(preset: RangePreset, today: LocalDate): DateRange {
  return getPresetRange(preset, today) ?? getRecentRange(30, today);
}

export function isInRange(date: LocalDate, range: DateRange | null): boolean {
  return range === null || (date >= range.from && date <= range.to);
}
