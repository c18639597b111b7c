import { addDays, type DateRange, type LocalDate } from '@/lib/dates/localDates';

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
  /** Null for all programs. */
  programId: string | null;
  /** Null for all dates. */
  range: DateRange | null;
  includesPhotos: boolean;
}

export const RANGE_PRESETS = ['all', 'last30Days', 'last90Days', 'thisYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange | null {
  switch (preset) {
    case 'all':
      return null;
    case 'last30Days':
      return { from: addDays(today, -29), to: today };
    case 'last90Days':
      return { from: addDays(today, -89), to: today };
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
  }
}

export function isInRange(date: LocalDate, range: DateRange | null): boolean {
  return range === null || (date >= range.from && date <= range.to);
}
