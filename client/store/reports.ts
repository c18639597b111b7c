import type { QueryRunner } from '@/database/database';
import { selectMeasurementDays } from '@/database/repositories/measurementDays';
import { selectProgramResults } from '@/database/repositories/setResults';
import { selectWeightEntries } from '@/database/repositories/weightEntries';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import { addDays, getDatePart, type LocalDate } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';
import type { Program, ProgramLog } from '@/lib/program/types';
import type { ReportContext } from '@/lib/reports/context';
import { createFitnessReport, type FitnessRecords } from '@/lib/reports/fitnessReport';
import { createJourneyReport, type JourneyRecords } from '@/lib/reports/journey/journeyReport';
import { getProgramOutcome, type ProgramOutcome } from '@/lib/reports/journey/outcomes';
import type { Report } from '@/lib/reports/model';
import { countPhotos } from '@/lib/reports/sections/photos';
import type { WeightRecords } from '@/lib/reports/sections/weightChanges';
import { isInRange, REPORT_OPTIONS, resolveProgram, type ReportSelection } from '@/lib/reports/selection';
import { createWeightReport } from '@/lib/reports/weightReport';
import { createWorkoutsReport } from '@/lib/reports/workoutsReport';
import { addTrendLookback } from '@/lib/weight/trend';
import type { WeightEntry } from '@/lib/weight/types';

import { getLocalization, getToday, type Localization } from './environment';
import { readFitTestHistory, readProgramFitTestHistory } from './fitTests';
import { readProgramMeasurementDays } from './measurements';
import { loadProgramLog, loadPrograms, readProgramLog } from './programs';
import type { Stores } from './stores';
import { readProgramWeightEndpoints, readProgramWeightEntries } from './weights';

interface ReportContent {
  /** Null when the selection holds nothing to report. */
  report: Report | null;
  /** Whether switching photos on would add any. */
  hasPhotos: boolean;
}

export interface LoadedReport extends ReportContent {
  selection: ReportSelection;
  /** The programs to choose from, newest first. */
  programs: Program[];
}

async function readProgramFitnessRecords(runner: QueryRunner, program: Program): Promise<FitnessRecords> {
  return {
    days: await readProgramMeasurementDays(runner, program),
    fitTestHistory: await readProgramFitTestHistory(runner, program),
  };
}

async function readFitnessRecords(
  runner: QueryRunner,
  { program, range }: ReportContext,
): Promise<FitnessRecords> {
  if (!program) {
    return {
      days: await selectMeasurementDays(runner, range ?? undefined),
      fitTestHistory: await readFitTestHistory(runner, range ?? undefined),
    };
  }
  const { days, fitTestHistory } = await readProgramFitnessRecords(runner, program);
  const fitTests = fitTestHistory.fitTests.filter(({ date }) => isInRange(date, range));
  return {
    days: days.filter(({ date }) => isInRange(date, range)),
    fitTestHistory: { ...fitTestHistory, fitTests },
  };
}

async function readEntriesBefore(runner: QueryRunner, date: LocalDate): Promise<WeightEntry[]> {
  return selectWeightEntries(runner, addTrendLookback({ from: date, to: addDays(date, -1) }));
}

async function readWeightRecords(
  runner: QueryRunner,
  { range, today }: ReportContext,
  log: ProgramLog | null,
): Promise<WeightRecords> {
  const entries = log
    ? (await readProgramWeightEntries(runner, log, today)).filter(({ recordedAt }) =>
        isInRange(getDatePart(recordedAt), range),
      )
    : await selectWeightEntries(runner, range ?? undefined);
  const [first] = entries;
  return {
    entries,
    earlierEntries: first ? await readEntriesBefore(runner, getDatePart(first.recordedAt)) : [],
  };
}

async function loadProgramOutcomes(
  stores: Stores,
  context: ReportContext,
  programs: readonly Program[],
): Promise<ProgramOutcome[]> {
  const outcomes: ProgramOutcome[] = [];
  for (const program of programs) {
    const records = await stores.database.read(async (runner) => {
      const log = await readProgramLog(runner, program);
      const weightEntries = await readProgramWeightEndpoints(runner, log, context.today);
      return { log, weightEntries, ...(await readProgramFitnessRecords(runner, program)) };
    });
    outcomes.push(getProgramOutcome(context, records));
    await yieldToEventLoop();
  }
  return outcomes;
}

async function readJourneyRecords(
  runner: QueryRunner,
  context: ReportContext,
  log: ProgramLog,
): Promise<Omit<JourneyRecords, 'outcomes'>> {
  const { entries, earlierEntries } = await readWeightRecords(runner, context, log);
  return {
    log,
    weightEntries: entries,
    earlierWeightEntries: earlierEntries,
    results: await selectProgramResults(runner, log.program.id),
    ...(await readProgramFitnessRecords(runner, log.program)),
  };
}

async function buildReport(
  stores: Stores,
  context: ReportContext,
  { kind, includesPhotos }: ReportSelection,
  programs: readonly Program[],
): Promise<ReportContent> {
  const { database } = stores;
  const { program } = context;
  if (kind === 'fitness') {
    const records = await database.read((runner) => readFitnessRecords(runner, context));
    return {
      report: createFitnessReport(context, records, includesPhotos),
      hasPhotos: countPhotos(records.days) > 0,
    };
  }
  const log = program && (await loadProgramLog(stores, program.id));
  if (kind === 'weight') {
    const records = await database.read((runner) => readWeightRecords(runner, context, log));
    return { report: createWeightReport(context, records, log), hasPhotos: false };
  }
  if (!log) return { report: null, hasPhotos: false };
  if (kind === 'workouts') {
    const results = await database.read((runner) => selectProgramResults(runner, log.program.id));
    return { report: createWorkoutsReport(context, { log, results }), hasPhotos: false };
  }
  const records = await database.read((runner) => readJourneyRecords(runner, context, log));
  const outcomes = await loadProgramOutcomes(stores, context, programs);
  return {
    report: createJourneyReport(context, { ...records, outcomes }, includesPhotos),
    hasPhotos: countPhotos(records.days) > 0,
  };
}

export async function loadReport(
  stores: Stores,
  selection: ReportSelection,
  { t, dates }: Localization = getLocalization(stores),
  units: Units = stores.settings.getState().units,
): Promise<LoadedReport> {
  const programs = await loadPrograms(stores);
  const program = resolveProgram(selection, programs);
  const context: ReportContext = {
    t,
    dates,
    units,
    today: getToday(stores),
    program,
    startDate: (program ?? stores.program.getState().log?.program)?.startDate ?? null,
    range: REPORT_OPTIONS[selection.kind].hasRange ? selection.range : null,
  };
  return { selection, programs, ...(await buildReport(stores, context, selection, programs)) };
}
