import type { QueryRunner } from '@/database/database';
import {
  deleteUnusedFitTestDefinitions,
  selectFitTestDefinitions,
  upsertFitTestDefinitions,
} from '@/database/repositories/fitTestDefinitions';
import {
  deleteFitTestRow,
  selectEndpointFitTests,
  selectFitTest,
  selectFitTests,
  selectLatestFitTest,
  selectPreviousFitTest,
  selectProgramFitTests,
  selectRecentFitTests,
  upsertFitTest,
} from '@/database/repositories/fitTests';
import type { DateRange, LocalDate } from '@/lib/dates/localDates';
import type { FitTestFormData } from '@/lib/fitTests/formRows';
import type { FitTestHistory } from '@/lib/fitTests/results';
import type { FitTest, FitTestDefinition } from '@/lib/fitTests/types';
import type { Units } from '@/lib/numbers/quantities';
import { addBaseline } from '@/lib/program/programRecords';
import type { Program } from '@/lib/program/types';

import { createRecordIdentity } from './environment';
import { getCurrentProgramId } from './programs';
import { commitChange } from './revisions';
import type { Stores } from './stores';

export interface FitTestValues {
  date: LocalDate;
  units: Units;
  /** At least one, in the form's order. */
  results: { definition: FitTestDefinition; value: number | null }[];
}

export interface FitTestPage {
  /** Newest first. */
  fitTests: FitTest[];
  hasMore: boolean;
  /** The fit tests, of all time, that hold a test's first or latest result. */
  endpoints: FitTestHistory;
}

/** Replaces `existing`, or creates a fit test in the current program if it is null. */
export function saveFitTest(
  stores: Stores,
  existing: FitTest | null,
  { date, units, results }: FitTestValues,
): Promise<void> {
  const fitTest: FitTest = {
    ...(existing ?? { ...createRecordIdentity(stores), programId: getCurrentProgramId(stores), units }),
    date,
    results: results.map(({ definition, value }) => ({ definitionId: definition.id, value })),
  };
  const definitions = results.map(({ definition }) => definition);
  return commitChange(stores, ['fitTests'], async (runner) => {
    await upsertFitTestDefinitions(runner, definitions);
    await upsertFitTest(runner, fitTest);
    await deleteUnusedFitTestDefinitions(runner);
  });
}

export function deleteFitTest(stores: Stores, id: string): Promise<void> {
  return commitChange(stores, ['fitTests'], async (runner) => {
    await deleteFitTestRow(runner, id);
    await deleteUnusedFitTestDefinitions(runner);
  });
}

/** Without `range`, every fit test. */
export async function readFitTestHistory(runner: QueryRunner, range?: DateRange): Promise<FitTestHistory> {
  return {
    fitTests: await selectFitTests(runner, range),
    definitions: await selectFitTestDefinitions(runner),
  };
}

/** The program's fit tests, preceded by its baseline. */
export async function readProgramFitTestHistory(
  runner: QueryRunner,
  program: Program,
): Promise<FitTestHistory> {
  const fitTests = await addBaseline(
    program,
    await selectProgramFitTests(runner, program.id),
    ({ date }) => date,
    (range) => selectLatestFitTest(runner, range),
  );
  return { fitTests, definitions: await selectFitTestDefinitions(runner) };
}

export function loadFitTestPage(stores: Stores, rowCount: number): Promise<FitTestPage> {
  return stores.database.read(async (runner) => {
    const fitTests = (await selectRecentFitTests(runner, rowCount + 1)).reverse();
    const definitions = await selectFitTestDefinitions(runner);
    const definitionIds = definitions.map(({ id }) => id);
    return {
      fitTests: fitTests.slice(0, rowCount),
      hasMore: fitTests.length > rowCount,
      endpoints: { fitTests: await selectEndpointFitTests(runner, definitionIds), definitions },
    };
  });
}

/** Without `fitTestId`, the data for a new fit test. */
export function loadFitTestFormData(stores: Stores, fitTestId?: string): Promise<FitTestFormData> {
  return stores.database.read(async (runner) => {
    const fitTest = fitTestId === undefined ? null : await selectFitTest(runner, fitTestId);
    return {
      fitTest,
      previousFitTest: await (fitTest ? selectPreviousFitTest(runner, fitTest) : selectLatestFitTest(runner)),
      definitions: await selectFitTestDefinitions(runner),
    };
  });
}
