import { MAX_SET_COUNT } from '@/constants/limits';
import { selectExercises } from '@/database/repositories/exercises';
import { selectLatestSets } from '@/database/repositories/setHistory';
import type { Report } from '@/lib/reports/model';
import { createWorksheetReport, PRINTED_SESSION_COUNT } from '@/lib/worksheet/worksheetReport';

import { getLocalization } from './environment';
import type { Stores } from './stores';

export async function loadWorksheetReport(stores: Stores, workoutName: string): Promise<Report> {
  const data = await stores.database.read(async (runner) => ({
    workoutName,
    exercises: await selectExercises(runner, workoutName),
    latestSets: await selectLatestSets(runner, { workoutName }, PRINTED_SESSION_COUNT * MAX_SET_COUNT),
  }));
  return createWorksheetReport(data, { ...getLocalization(stores), units: stores.settings.getState().units });
}
