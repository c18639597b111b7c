import type { LocalDate } from '@/lib/dates/localDates';
import type { DayState } from '@/lib/program/progress';
import type { WeightPoint, WeightSeries } from '@/lib/weight/weightSeries';

import type { ExportKind } from './types';

/** The one description of a report that the native preview, the HTML and the CSV are all drawn from. */
export interface Report {
  kind: ExportKind;
  title: string;
  /** What the report covers: "Classic · Dec 5, 2026 – Mar 10, 2027". */
  subtitle: string;
  /** One line that can be shared by itself: "Waist −3.5 in since day 1". */
  summary: string;
  sections: ReportSection[];
  /** Builds the header row and the data rows. Only an export calls it. */
  getCsvRows: () => CsvRow[];
}

/** A number stays a number, so that its minus sign is not escaped as a formula. Null is an empty cell. */
export type CsvRow = (string | number | null)[];

export type ReportSection =
  | StatisticsSection
  | TableSection
  | ChartSection
  | DayGridSection
  | CalendarSection
  | BarsSection
  | PhotosSection;

interface TitledSection {
  title: string;
  /** A remark below the section. */
  caption?: string;
  /** On paper, adjacent compact sections stand side by side. */
  isCompact?: boolean;
  startsPage?: boolean;
}

export interface Statistic {
  label: string;
  value: string;
}

export interface StatisticsSection {
  type: 'statistics';
  statistics: Statistic[];
  caption?: string;
}

export interface TableColumn {
  label: string;
  /** `note` keeps the user's line breaks. `writeIn` is a blank ruled cell to fill in on paper. */
  type: 'text' | 'date' | 'number' | 'note' | 'writeIn';
  /** At phone width, a detail moves to a line below the row, where `labeled` repeats the column's label. */
  detail?: 'labeled' | 'plain';
}

export type CheckboxState = Exclude<DayState, 'next'>;

export interface Checkbox {
  state: CheckboxState;
  /** The state in words, for screen readers. */
  label: string;
}

export interface TableRow {
  /** One per column. Trailing empty cells may be left out. */
  cells: string[];
  /** Starts a group of rows, such as "Week 2". */
  groupTitle?: string;
  /** Drawn before the first cell. */
  checkbox?: Checkbox;
}

/** Rows are formatted on demand, so a preview pays only for those on screen. */
export interface TableRows {
  rowCount: number;
  getRow: (rowIndex: number) => TableRow;
}

export interface TableSection extends TitledSection, TableRows {
  type: 'table';
  columns: TableColumn[];
}

export interface ChartSection extends TitledSection {
  type: 'chart';
  series: WeightSeries;
  /** The chart in words, for screen readers. */
  description: string;
  formatDate: (date: LocalDate) => string;
  describePoint: (point: WeightPoint) => { title: string; caption: string };
}

export interface DayGridSection extends TitledSection {
  type: 'dayGrid';
  states: DayState[];
  caption: string;
}

interface CalendarDay {
  dayIndex: number;
  workoutNames: string[];
  checkbox: Checkbox;
}

/** A wall calendar on paper, one row per week. The native preview shows it as a day grid. */
export interface CalendarSection extends TitledSection {
  type: 'calendar';
  days: CalendarDay[];
  caption: string;
}

export interface Bar {
  label: string;
  value: number;
  /** `value` as it is displayed. */
  text: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  color: string;
}

export interface BarsSection extends TitledSection {
  type: 'bars';
  bars: Bar[];
}

export interface ReportPhoto {
  /** A file in the `photos` directory. */
  fileName: string;
  label: string;
}

export interface PhotosSection extends TitledSection {
  type: 'photos';
  photos: ReportPhoto[];
}

export function createTableRows<Item>(
  items: readonly Item[],
  formatRow: (item: Item, rowIndex: number) => TableRow,
): TableRows {
  return {
    rowCount: items.length,
    getRow: (rowIndex) => {
      const item = items[rowIndex];
      if (item === undefined) throw new RangeError(`rowIndex ${rowIndex} is outside 0..${items.length - 1}`);
      return formatRow(item, rowIndex);
    },
  };
}
