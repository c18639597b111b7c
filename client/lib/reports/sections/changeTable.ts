import type { LocalDate } from '@/lib/dates/localDates';
import { roundQuantity } from '@/lib/numbers/numberFormat';
import type { Quantity } from '@/lib/numbers/quantities';

import { NO_VALUE, type ReportContext } from '../context';
import { createTableRows, type TableColumn, type TableSection } from '../model';

interface DatedValue {
  date: LocalDate;
  quantity: Quantity;
}

/** The first and the latest value of one tape field or one test. */
export interface ChangeRow {
  name: string;
  unitSymbol: string;
  first: DatedValue;
  latest: DatedValue;
  /** Null when there is a single value. */
  change: Quantity | null;
}

interface ChangeTableOptions<Row> {
  title: string;
  nameColumnLabel: string;
  /** Returns the name, first, latest and change cells. */
  formatCells: (row: Row) => [string, string, string, string | null];
}

export function roundOptionalQuantity(quantity: Quantity | null): number | null {
  return quantity && roundQuantity(quantity);
}

/** The date that all of `values` share, or else `fallbackLabel`. */
function formatDateLabel({ dates }: ReportContext, values: DatedValue[], fallbackLabel: string): string {
  const [date, ...otherDates] = new Set(values.map((value) => value.date));
  return date !== undefined && otherDates.length === 0 ? dates.formatDate(date) : fallbackLabel;
}

/** Until a row has two values, the table has a single value column. */
export function createChangeTable<Row extends ChangeRow>(
  context: ReportContext,
  rows: readonly Row[],
  { title, nameColumnLabel, formatCells }: ChangeTableOptions<Row>,
): TableSection | null {
  if (rows.length === 0) return null;
  const { t } = context;
  const firstValues = rows.map(({ first }) => first);
  const latestValues = rows.flatMap(({ latest, change }) => (change ? [latest] : []));
  const columns: TableColumn[] = [
    { type: 'text', label: nameColumnLabel },
    { type: 'number', label: formatDateLabel(context, firstValues, t('reports.columns.first')) },
    { type: 'number', label: formatDateLabel(context, latestValues, t('reports.columns.latest')) },
    { type: 'number', label: t('reports.columns.change') },
  ];
  return {
    type: 'table',
    title,
    isCompact: true,
    columns: latestValues.length > 0 ? columns : columns.slice(0, 2),
    ...createTableRows(rows, (row) => {
      const [name, first, latest, change] = formatCells(row);
      return { cells: change === null ? [name, first, NO_VALUE, NO_VALUE] : [name, first, latest, change] };
    }),
  };
}
