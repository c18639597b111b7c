import type { LocalDateTime } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date cell as each order reads it. Null where that order gives no calendar date. */
export type DateReadings = Record<DateOrder, LocalDateTime | null>;

/** Why a whole file cannot be imported. */
export type Refusal =
  | {
      reason:
        | 'tooLarge'
        | 'tooManyRows'
        | 'notUtf8'
        | 'empty'
        | 'noHeader'
        | 'noDateColumn'
        | 'noWeightColumn'
        | 'severalWeightColumns'
        | 'severalPeople';
    }
  | { reason: 'unclosedQuote'; lineNumber: number };

export interface Refused {
  status: 'refused';
  refusal: Refusal;
}

type SkipReason =
  | 'missingDate'
  | 'invalidDate'
  | 'invalidTime'
  | 'futureDate'
  | 'invalidWeight'
  | 'weightOutOfRange'
  | 'invalidUnit'
  | 'misalignedCells';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The text that caused the skip. */
  text: string;
}

interface RowValues {
  lineNumber: number;
  weight: number;
  /** The number of decimals that the file gives for `weight`, at most 2. */
  decimalCount: number;
  /** Null until the file or the user names a unit. */
  units: Units | null;
  note: string;
  isNoteShortened: boolean;
}

/** A weigh-in before the date order is applied. */
export interface ParsedRow extends RowValues {
  dateText: string;
  dateReadings: DateReadings;
  /** Empty unless the file names who was weighed. */
  person: string;
}

export interface ResolvedRow extends RowValues {
  recordedAt: LocalDateTime;
}

export interface WeightFile {
  rows: ParsedRow[];
  skippedRows: SkippedRow[];
  /** The orders that a heading or a date such as 19/01/2026 proves. Two orders contradict each other. */
  provenDateOrders: DateOrder[];
}

export type Question = 'unit' | 'dateOrder';

export interface Answers {
  units: Units | null;
  dateOrder: DateOrder | null;
}
