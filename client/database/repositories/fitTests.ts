import { and, between, desc, eq, exists, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/lib/dates/localDates';
import type { FitTest } from '@/lib/fitTests/types';

import type { QueryRunner } from '../database';
import { insertRows } from '../insertRows';
import { fitTestResults, fitTests } from '../schema/fitTests';

const oldestFirst = [fitTests.date, fitTests.createdAt];
const newestFirst = oldestFirst.map(desc);

/** Reads the matching fit tests with their results, oldest first. */
async function selectMatchingFitTests(runner: QueryRunner, condition?: SQL): Promise<FitTest[]> {
  const rows = await runner
    .select({ fitTest: fitTests, definitionId: fitTestResults.definitionId, value: fitTestResults.value })
    .from(fitTests)
    .leftJoin(fitTestResults, eq(fitTestResults.fitTestId, fitTests.id))
    .where(condition)
    .orderBy(...oldestFirst, fitTestResults.sortIndex);

  const fitTestsById = new Map<string, FitTest>();
  for (const { fitTest, definitionId, value } of rows) {
    const record = fitTestsById.get(fitTest.id) ?? { ...fitTest, results: [] };
    if (definitionId !== null) record.results.push({ definitionId, value });
    fitTestsById.set(record.id, record);
  }
  return [...fitTestsById.values()];
}

function selectLatestMatches(runner: QueryRunner, rowCount: number, condition?: SQL): Promise<FitTest[]> {
  const ids = runner
    .select({ id: fitTests.id })
    .from(fitTests)
    .where(condition)
    .orderBy(...newestFirst)
    .limit(rowCount);
  return selectMatchingFitTests(runner, inArray(fitTests.id, ids));
}

function matchRange({ from, to }: DateRange): SQL {
  return between(fitTests.date, from, to);
}

export async function selectFitTest(runner: QueryRunner, id: string): Promise<FitTest> {
  const [fitTest] = await selectMatchingFitTests(runner, eq(fitTests.id, id));
  if (!fitTest) throw new Error(`No fit test has id ${id}`);
  return fitTest;
}

/** Oldest first. Without `range`, every fit test. */
export function selectFitTests(runner: QueryRunner, range?: DateRange): Promise<FitTest[]> {
  return selectMatchingFitTests(runner, range && matchRange(range));
}

/** Oldest first. */
export function selectProgramFitTests(runner: QueryRunner, programId: string): Promise<FitTest[]> {
  return selectMatchingFitTests(runner, eq(fitTests.programId, programId));
}

/** The latest `rowCount` fit tests, oldest first. */
export function selectRecentFitTests(runner: QueryRunner, rowCount: number): Promise<FitTest[]> {
  return selectLatestMatches(runner, rowCount);
}

export async function selectLatestFitTest(runner: QueryRunner, range?: DateRange): Promise<FitTest | null> {
  const [fitTest] = await selectLatestMatches(runner, 1, range && matchRange(range));
  return fitTest ?? null;
}

export async function selectPreviousFitTest(
  runner: QueryRunner,
  { date, createdAt }: FitTest,
): Promise<FitTest | null> {
  const isEarlier = sql`(${fitTests.date}, ${fitTests.createdAt}) < (${date}, ${createdAt})`;
  const [fitTest] = await selectLatestMatches(runner, 1, isEarlier);
  return fitTest ?? null;
}

/** The fit tests that hold the first or the latest result of one of `definitionIds`, oldest first. */
export async function selectEndpointFitTests(
  runner: QueryRunner,
  definitionIds: readonly string[],
): Promise<FitTest[]> {
  const endpointIds = definitionIds.flatMap((definitionId) => {
    const result = runner
      .select()
      .from(fitTestResults)
      .where(
        and(
          eq(fitTestResults.fitTestId, fitTests.id),
          eq(fitTestResults.definitionId, definitionId),
          isNotNull(fitTestResults.value),
        ),
      );
    return [oldestFirst, newestFirst].map((order) =>
      runner
        .select({ id: fitTests.id })
        .from(fitTests)
        .where(exists(result))
        .orderBy(...order)
        .limit(1),
    );
  });
  return selectMatchingFitTests(runner, sql`${fitTests.id} in ${endpointIds}`);
}

/** Inserts `fitTest`, or replaces the date and the results of the one with its ID. */
export async function upsertFitTest(runner: QueryRunner, { results, ...fitTest }: FitTest): Promise<void> {
  await runner
    .insert(fitTests)
    .values(fitTest)
    .onConflictDoUpdate({ target: fitTests.id, set: { date: fitTest.date } });
  await runner.delete(fitTestResults).where(eq(fitTestResults.fitTestId, fitTest.id));
  await insertRows(
    runner,
    fitTestResults,
    results.map((result, sortIndex) => ({ ...result, fitTestId: fitTest.id, sortIndex })),
  );
}

export async function deleteFitTestRow(runner: QueryRunner, id: string): Promise<void> {
  await runner.delete(fitTests).where(eq(fitTests.id, id));
}
