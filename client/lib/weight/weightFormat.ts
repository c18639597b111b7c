import type { DateFormatter } from '@/lib/dates/dateFormatter';
import { getDatePart, getTimePart } from '@/lib/dates/localDates';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';
import { WEIGHT_SYMBOLS, type Quantity, type Units } from '@/lib/numbers/quantities';

import type { WeightEntry } from './types';

/** "180.4 lb" */
export function formatWeight(weight: Quantity, units: Units): string {
  return `${formatQuantity(weight)} ${WEIGHT_SYMBOLS[units]}`;
}

/** "−1.2 lb" */
export function formatWeightChange(change: Quantity, units: Units): string {
  return `${formatChange(change)} ${WEIGHT_SYMBOLS[units]}`;
}

/** "Jan 8, 7:15 AM" or "Today, 7:15 AM", unless `formatDate` formats the date otherwise. */
export function formatEntryTime(
  { recordedAt }: WeightEntry,
  dates: DateFormatter,
  formatDate = dates.formatRelativeDate,
): string {
  return `${formatDate(getDatePart(recordedAt))}, ${dates.formatTime(getTimePart(recordedAt))}`;
}
