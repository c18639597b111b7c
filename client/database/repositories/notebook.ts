import { count, max, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { ReportProgress } from '@/lib/async/progress';
import {
  collectRecords,
  TABLE_NAMES,
  type Notebook,
  type NotebookSummary,
  type Records,
  type Rows,
  type TableName,
} from '@/lib/backup/notebook';
import { getDatePart } from '@/lib/dates/localDates';

import type { QueryRunner } from '../database';
import { insertRows } from '../insertRows';
import { fitTestDefinitions, fitTestResults, fitTests } from '../schema/fitTests';
import { measurementDays } from '../schema/measurements';
import { dismissedPrompts, programs, workoutEntries } from '../schema/program';
import { settings } from '../schema/settings';
import { weightEntries } from '../schema/weight';
import { exercises, setResults } from '../schema/worksheet';
import { selectPhotoFileNames } from './measurementDays';
import { deleteMeasurementDraft } from './measurementDrafts';
import { insertSettings } from './settings';

const PAGE_ROW_COUNT = 1000;

const RECORD_TABLES: { [Name in TableName]: SQLiteTable & { $inferSelect: Rows[Name] } } = {
  programs,
  workoutEntries,
  dismissedPrompts,
  exercises,
  setResults,
  measurementDays,
  fitTestDefinitions,
  fitTests,
  fitTestResults,
  weightEntries,
};

async function countRows(runner: QueryRunner, table: SQLiteTable): Promise<number> {
  return (await runner.select({ rowCount: count() }).from(table).get())?.rowCount ?? 0;
}

async function selectMaxText(runner: QueryRunner, column: SQLiteColumn): Promise<string[]> {
  const row = await runner
    .select({ text: max(column) })
    .from(column.table)
    .get();
  return typeof row?.text === 'string' ? [row.text] : [];
}

function selectPage(
  runner: QueryRunner,
  table: SQLiteTable,
  lastRowId: number,
): Promise<{ rowId: number; row: unknown }[]> {
  const rowId = sql<number>`rowid`;
  return runner
    .select({ rowId, row: table })
    .from(table)
    .where(sql`${rowId} > ${lastRowId}`)
    .orderBy(rowId)
    .limit(PAGE_ROW_COUNT);
}

/** Reads every record, in insertion order, a page at a time. */
export async function selectRecords(runner: QueryRunner, reportProgress: ReportProgress): Promise<Records> {
  let totalRowCount = 0;
  for (const table of TABLE_NAMES) totalRowCount += await countRows(runner, RECORD_TABLES[table]);

  let readRowCount = 0;
  return collectRecords(async <Name extends TableName>(table: Name) => {
    const rows: Rows[Name][] = [];
    let page = await selectPage(runner, RECORD_TABLES[table], 0);
    for (let last = page.at(-1); last; last = page.at(-1)) {
      rows.push(...page.map(({ row }) => row as Rows[Name]));
      readRowCount += page.length;
      await reportProgress(readRowCount / totalRowCount);
      page = await selectPage(runner, RECORD_TABLES[table], last.rowId);
    }
    return rows;
  });
}

export async function selectNotebookSummary(runner: QueryRunner): Promise<NotebookSummary> {
  const latestDates = [
    ...(await selectMaxText(runner, workoutEntries.performedDate)),
    ...(await selectMaxText(runner, measurementDays.date)),
    ...(await selectMaxText(runner, fitTests.date)),
    ...(await selectMaxText(runner, weightEntries.recordedAt)).map(getDatePart),
  ];
  return {
    counts: {
      programs: await countRows(runner, programs),
      workoutEntries: await countRows(runner, workoutEntries),
      setResults: await countRows(runner, setResults),
      measurementDays: await countRows(runner, measurementDays),
      photos: (await selectPhotoFileNames(runner)).length,
      fitTests: await countRows(runner, fitTests),
      weightEntries: await countRows(runner, weightEntries),
    },
    latestDate: latestDates.sort().at(-1) ?? null,
  };
}

/** Replaces every record and the settings. The measurement draft belongs to the old records, so it goes too. */
export async function replaceNotebook(
  runner: QueryRunner,
  notebook: Notebook,
  reportProgress: ReportProgress,
): Promise<void> {
  await deleteMeasurementDraft(runner);
  await runner.delete(settings);
  for (const table of [...TABLE_NAMES].reverse()) await runner.delete(RECORD_TABLES[table]);

  await insertSettings(runner, notebook.settings);
  const totalRowCount = TABLE_NAMES.reduce((sum, table) => sum + notebook.records[table].length, 0);
  let earlierRowCount = 0;
  for (const table of TABLE_NAMES) {
    const rows = notebook.records[table];
    await insertRows<SQLiteTable>(runner, RECORD_TABLES[table], rows, (insertedRowCount) =>
      reportProgress((earlierRowCount + insertedRowCount) / totalRowCount),
    );
    earlierRowCount += rows.length;
  }
}
