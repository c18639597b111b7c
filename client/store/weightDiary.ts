import type { QueryRunner } from '@/database/database';
import {
  selectFirstWeightEntry,
  selectLatestWeightEntry,
  selectRecentWeightEntries,
  selectWeightEntries,
} from '@/database/repositories/weightEntries';
import { addDays, getDatePart, type LocalDate } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';
import { getRangeStart, type ChartRange } from '@/lib/charts/chartRanges';
import { createDiaryRows, type DiaryRow } from '@/lib/weight/diaryRows';
import type { WeightStatus } from '@/lib/weight/goal';
import { computeWeightStatus } from '@/lib/weight/statistics';
import { addTrendLookback } from '@/lib/weight/trend';
import { createWeightSeries, type WeightSeries } from '@/lib/weight/weightSeries';

import type { Stores } from './stores';
import { readProgramWeightEndpoints } from './weights';

interface WeightPage {
  /** Newest first. */
  rows: DiaryRow[];
  hasMore: boolean;
}

export async function loadWeightPage(stores: Stores, rowCount: number, units: Units): Promise<WeightPage> {
  // The additional entry gives the last row its change.
  const entries = await stores.database.read((runner) => selectRecentWeightEntries(runner, rowCount + 1));
  return { rows: createDiaryRows(entries, units).slice(0, rowCount), hasMore: entries.length > rowCount };
}

/** Returns null for an empty diary. */
export function loadWeightStatus(
  stores: Stores,
  units: Units,
  today: LocalDate,
): Promise<WeightStatus | null> {
  return stores.database.read(async (runner) => {
    const latestEntry = await selectLatestWeightEntry(runner);
    if (!latestEntry) return null;
    const latestDate = getDatePart(latestEntry.recordedAt);
    const entries = await selectWeightEntries(runner, addTrendLookback({ from: latestDate, to: latestDate }));
    return computeWeightStatus(entries, units, today);
  });
}

async function readRangeStart(
  stores: Stores,
  runner: QueryRunner,
  range: ChartRange,
  today: LocalDate,
): Promise<LocalDate> {
  if (range !== 'program' && range !== 'all') return getRangeStart(range, today);
  const { log } = stores.program.getState();
  const [firstEntry] =
    range === 'program' && log
      ? await readProgramWeightEndpoints(runner, log, today)
      : [await selectFirstWeightEntry(runner)];
  return firstEntry ? getDatePart(firstEntry.recordedAt) : today;
}

export function loadWeightSeries(
  stores: Stores,
  range: ChartRange,
  units: Units,
  today: LocalDate,
): Promise<WeightSeries> {
  return stores.database.read(async (runner) => {
    const from = await readRangeStart(stores, runner, range, today);
    // Travel to an earlier time zone can leave an entry dated tomorrow.
    const entries = await selectWeightEntries(runner, addTrendLookback({ from, to: addDays(today, 1) }));
    return createWeightSeries(entries, units, from);
  });
}
