import { upsertSetResult } from '@/database/repositories/setResults';
import { DEFAULT_DEFINITIONS } from '@/lib/fitTests/definitions';
import type { EntryValues } from '@/lib/program/entryValues';
import type { Report, ReportSection } from '@/lib/reports/model';
import type { ReportSelection } from '@/lib/reports/selection';
import type { SetResult } from '@/lib/worksheet/types';
import { saveFitTest } from '@/store/fitTests';
import { getCurrentProgramId, type ProgramChoice } from '@/store/programs';
import type { RenderOptions } from '@/store/reportRendering';
import { loadReport } from '@/store/reports';
import type { Stores } from '@/store/stores';
import { addWeight, type WeightValues } from '@/store/weights';
import { saveWorkouts } from '@/store/workoutEntries';

import { startTestProgram } from './programs';
import type { TestOptions } from './testDevice';
import { createTestStores, type TestStores } from './testStores';

export const RENDER_OPTIONS: RenderOptions = { headingFontAsset: 1, onProgress: () => undefined };

/** Starts a program one minute after the previous one, and returns its ID. */
export async function addProgram(
  { stores, fakes }: TestStores,
  startDate: string,
  choice: Partial<ProgramChoice> = {},
) {
  fakes.clock.advance(60_000);
  await startTestProgram(stores, { startDate, ...choice });
  return getCurrentProgramId(stores)!;
}

/** Today is 2027-01-10, and the Classic program started on 2026-12-05. */
export async function createProgramStores(options: TestOptions = {}, choice: Partial<ProgramChoice> = {}) {
  const context = await createTestStores({ scenario: 'no-program', ...options });
  return { ...context, programId: await addProgram(context, '2026-12-05', choice) };
}

export function addWeighIn(stores: Stores, date: string, weight: number, values: Partial<WeightValues> = {}) {
  return addWeight(stores, { recordedAt: `${date}T07:05`, weight, units: 'imperial', note: '', ...values });
}

/** `results` maps the IDs of default tests to values. */
export function addFitTest(stores: Stores, date: string, results: Record<string, number | null>) {
  return saveFitTest(stores, null, {
    date,
    units: 'imperial',
    results: Object.entries(results).map(([definitionId, value]) => ({
      definition: DEFAULT_DEFINITIONS.find(({ id }) => id === definitionId)!,
      value,
    })),
  });
}

export function addWorkout(
  stores: Stores,
  dayIndex: number,
  performedDate: string,
  { workoutIndex = 0, ...values }: Partial<EntryValues> & { workoutIndex?: number } = {},
) {
  const { program, days } = stores.program.getState().log!;
  return saveWorkouts(stores, [
    {
      key: { programId: program.id, dayIndex, workoutIndex },
      values: {
        workoutName: days[dayIndex - 1]!.workouts[workoutIndex]!,
        status: 'done',
        performedDate,
        performedTime: '18:30',
        intensity: 'normal',
        difficulty: null,
        session: null,
        note: '',
        isBackfilled: false,
        ...values,
      },
    },
  ]);
}

export function addSet(
  stores: Stores,
  values: Pick<SetResult, 'dayIndex' | 'date' | 'exerciseId' | 'reps'> & Partial<SetResult>,
) {
  return stores.database.write((runner) =>
    upsertSetResult(runner, {
      programId: getCurrentProgramId(stores)!,
      workoutIndex: 0,
      setIndex: 0,
      weight: null,
      units: 'imperial',
      createdAt: `${values.date}T18:00:00.000Z`,
      ...values,
    }),
  );
}

type Choices = Partial<Omit<ReportSelection, 'kind'>>;

export async function findReport(stores: Stores, kind: ReportSelection['kind'], choices: Choices = {}) {
  const selection = { kind, programId: null, range: null, includesPhotos: false, ...choices };
  return (await loadReport(stores, selection)).report;
}

export async function getReport(stores: Stores, kind: ReportSelection['kind'], choices: Choices = {}) {
  const report = await findReport(stores, kind, choices);
  if (!report) throw new Error(`The ${kind} report is empty`);
  return report;
}

export function getSection<Type extends ReportSection['type']>(report: Report, type: Type, title?: string) {
  const section = report.sections.find(
    (other) => other.type === type && (title === undefined || ('title' in other && other.title === title)),
  );
  if (!section) throw new Error(`The report has no ${type} section with title ${title}`);
  return section as Extract<ReportSection, { type: Type }>;
}

export function getSectionTitles({ sections }: Report) {
  return sections.flatMap((section) => ('title' in section ? section.title : []));
}

/** Values by label. */
export function getStatistics(report: Report) {
  const { statistics } = getSection(report, 'statistics');
  return Object.fromEntries(statistics.map(({ label, value }) => [label, value]));
}

export function getRows(report: Report, title: string) {
  const { rowCount, getRow } = getSection(report, 'table', title);
  return Array.from({ length: rowCount }, (_, rowIndex) => getRow(rowIndex));
}

/** The column labels, then the cells of each row. */
export function getCells(report: Report, title: string) {
  const labels = getSection(report, 'table', title).columns.map(({ label }) => label);
  return [labels, ...getRows(report, title).map(({ cells }) => cells.slice(0, labels.length))];
}
