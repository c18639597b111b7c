import { forEachInBatches } from '@/lib/async/batches';
import { roundToDecimals } from '@/lib/numbers/numberFormat';
import { convertWeight } from '@/lib/numbers/quantities';
import type { WeightEntry } from '@/lib/weight/types';

import type { ResolvedRow } from './types';

type StoredWeight = Pick<WeightEntry, 'recordedAt' | 'weight' | 'units'>;

export interface PartitionedRows {
  newRows: ResolvedRow[];
  duplicateRows: ResolvedRow[];
}

/** Returns a lookup of the stored weights as a row would state them: in its units, with its decimals. */
function createWeightLookup(
  storedWeights: readonly StoredWeight[],
  minDecimalCount: number,
): (row: ResolvedRow) => boolean {
  const keysByFormat = new Map<string, Set<string>>();

  return ({ recordedAt, weight, units, decimalCount: rowDecimalCount }) => {
    const decimalCount = Math.max(rowDecimalCount, minDecimalCount);
    const format = `${units} ${decimalCount}`;
    const keys =
      keysByFormat.get(format) ??
      new Set(
        storedWeights.map((stored) => {
          const { value } = convertWeight(stored.weight, stored.units, units ?? stored.units);
          return `${stored.recordedAt} ${roundToDecimals(value, decimalCount)}`;
        }),
      );
    keysByFormat.set(format, keys);
    return keys.has(`${recordedAt} ${weight}`);
  };
}

/** A duplicate has the time and weight of a stored entry, or repeats an earlier row, note included. */
export async function partitionDuplicates(
  rows: readonly ResolvedRow[],
  storedWeights: readonly StoredWeight[],
): Promise<PartitionedRows> {
  // In a file that has decimals, "180" stands for 180.0 and does not match 180.4.
  const minDecimalCount = rows.some(({ decimalCount }) => decimalCount > 0) ? 1 : 0;
  const isStored = createWeightLookup(storedWeights, minDecimalCount);
  const seenRowKeys = new Set<string>();
  const newRows: ResolvedRow[] = [];
  const duplicateRows: ResolvedRow[] = [];

  await forEachInBatches(rows, (row) => {
    const rowKey = `${row.recordedAt} ${row.weight} ${row.units} ${row.note}`;
    if (seenRowKeys.has(rowKey) || isStored(row)) duplicateRows.push(row);
    else newRows.push(row);
    seenRowKeys.add(rowKey);
  });
  return { newRows, duplicateRows };
}
