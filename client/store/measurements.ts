import type { QueryRunner } from '@/database/database';
import {
  selectBoundaryDays,
  selectLatestMeasurementDays,
  selectMeasurementDays,
  selectPrecedingDays,
  selectProgramMeasurementDays,
} from '@/database/repositories/measurementDays';
import { addDays, type DateRange } from '@/lib/dates/localDates';
import { pairWithPreviousDays, type DayPair } from '@/lib/measurements/changes';
import type { MeasurementDay } from '@/lib/measurements/types';
import { addBaseline } from '@/lib/program/programRecords';
import type { Program } from '@/lib/program/types';
import { getRangeStart, type ChartRange } from '@/lib/charts/chartRanges';

import { getToday } from './environment';
import type { Stores } from './stores';

export interface MeasurementPage {
  /** Newest first. */
  rows: DayPair[];
  hasMore: boolean;
}

/** The program's measurement days, oldest first, preceded by its baseline. */
export async function readProgramMeasurementDays(
  runner: QueryRunner,
  program: Program,
): Promise<MeasurementDay[]> {
  return addBaseline(
    program,
    await selectProgramMeasurementDays(runner, program.id),
    ({ date }) => date,
    async (range) => (await selectLatestMeasurementDays(runner, 1, range))[0] ?? null,
  );
}

/** The current program's measurement days with its baseline, oldest first. Empty without a program. */
export async function loadCurrentMeasurementDays(stores: Stores): Promise<MeasurementDay[]> {
  const { log } = stores.program.getState();
  return log ? stores.database.read((runner) => readProgramMeasurementDays(runner, log.program)) : [];
}

/** Oldest first. Without a `range`, every day. */
export function loadMeasurementDays(stores: Stores, range?: DateRange): Promise<MeasurementDay[]> {
  return stores.database.read((runner) => selectMeasurementDays(runner, range));
}

/** The few days, oldest first, that determine every first-to-latest change over all records. */
export function loadBoundaryDays(stores: Stores): Promise<MeasurementDay[]> {
  return stores.database.read(selectBoundaryDays);
}

/** The latest `rowCount` days. */
export function loadMeasurementPage(stores: Stores, rowCount: number): Promise<MeasurementPage> {
  return stores.database.read(async (runner) => {
    const days = (await selectLatestMeasurementDays(runner, rowCount)).reverse();
    const precedingDays = days[0] ? await selectPrecedingDays(runner, days[0]) : [];
    return {
      rows: pairWithPreviousDays([...precedingDays, ...days])
        .slice(precedingDays.length)
        .reverse(),
      hasMore: precedingDays.length > 0,
    };
  });
}

/** Oldest first. */
export function loadChartDays(stores: Stores, range: ChartRange): Promise<MeasurementDay[]> {
  if (range === 'program') return loadCurrentMeasurementDays(stores);
  if (range === 'all') return loadMeasurementDays(stores);
  const today = getToday(stores);
  // Travel to an earlier time zone can leave a day dated tomorrow.
  return loadMeasurementDays(stores, { from: getRangeStart(range, today), to: addDays(today, 1) });
}
