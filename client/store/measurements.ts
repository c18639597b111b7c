import type { QueryRunner } from '@/database/database';
import {
  selectLatestMeasurementDays,
  selectMeasurementDays,
  selectProgramMeasurementDays,
} from '@/database/repositories/measurementDays';
import type { DateRange } from '@/lib/dates/localDates';
import type { MeasurementDay } from '@/lib/measurements/types';
import { addBaseline } from '@/lib/program/programRecords';
import type { Program } from '@/lib/program/types';

import type { Stores } from './stores';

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
