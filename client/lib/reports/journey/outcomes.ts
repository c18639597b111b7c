import { countDaysBetween } from '@/lib/dates/localDates';
import { getLoggedRange, getProgress, type ProgramProgress } from '@/lib/program/progress';
import type { Program, ProgramLog } from '@/lib/program/types';
import { getProgramWeightChange } from '@/lib/program/weightChange';
import { computeWeightStatistics, type WeightStatistics } from '@/lib/weight/statistics';
import type { WeightEntry } from '@/lib/weight/types';

import type { ReportContext } from '../context';
import type { FitnessRecords } from '../fitnessReport';
import { getFitTestRows, type FitTestRow } from '../sections/fitTestChanges';
import { getMeasurementChanges, type MeasurementChanges } from '../sections/measurementChanges';
import { labelWeightChange } from '../sections/weightChanges';

export interface ProgramRecords extends FitnessRecords {
  log: ProgramLog;
  /** Oldest first. The first and the last are enough for the weight change. */
  weightEntries: WeightEntry[];
}

export interface ProgramOutcome {
  program: Program;
  progress: ProgramProgress;
  /** The days from the start date to the last entry, both included. Null without an entry. */
  elapsedDayCount: number | null;
  weightStatistics: WeightStatistics | null;
  changes: MeasurementChanges;
  tests: FitTestRow[];
}

export function getProgramOutcome(context: ReportContext, records: ProgramRecords): ProgramOutcome {
  const { program, entries } = records.log;
  const { from, to } = getLoggedRange(records.log);
  const weightStatistics = computeWeightStatistics(records.weightEntries, context.units);
  const weightChange = getProgramWeightChange(records.weightEntries, records.days, context.units);
  return {
    program,
    progress: getProgress(records.log),
    elapsedDayCount: entries.length === 0 ? null : countDaysBetween(from, to) + 1,
    weightStatistics,
    changes: {
      ...getMeasurementChanges(context, records.days),
      weight: labelWeightChange(context, weightChange),
    },
    tests: getFitTestRows(context, records.fitTestHistory),
  };
}
