import { forEachInBatches } from '@/lib/async/batches';
import { scaleProgress, type ReportProgress } from '@/lib/async/progress';
import type { Program, WorkoutKey } from '@/lib/program/types';

import scheduleDays from '../../../assets/data/schedules.json';
import { ArchiveError } from './errors';
import { listPhotoFileNames, TABLE_NAMES, type Records, type Rows, type TableName } from './notebook';

const PHOTO_FILE_NAME_PATTERN = /^[\w-]+\.jpg$/;

type RowRules = { [Name in TableName]: (row: Rows[Name]) => boolean };

const WORKOUT_COUNTS = new Map(
  scheduleDays.map((day) => [[day.scheduleId, day.bonus, day.dayIndex].join(), day.workouts.length]),
);

/** The rules that span rows. They remember each row, so the rows must come in the order of `TABLE_NAMES`. */
function createRowRules(programs: readonly Program[]): RowRules {
  const programsById = new Map(programs.map((program) => [program.id, program]));
  const keys = new Set<string>();

  function hasKey(...parts: (string | number)[]): boolean {
    return keys.has(JSON.stringify(parts));
  }

  /** Returns false if the key is a duplicate. */
  function addKey(...parts: (string | number)[]): boolean {
    const previousSize = keys.size;
    return keys.add(JSON.stringify(parts)).size > previousSize;
  }

  function isScheduled({ programId, dayIndex, workoutIndex }: WorkoutKey): boolean {
    const program = programsById.get(programId);
    if (!program) return false;
    return workoutIndex < (WORKOUT_COUNTS.get([program.scheduleId, program.bonus, dayIndex].join()) ?? 0);
  }

  function isProgramOrNull(programId: string | null): boolean {
    return programId === null || programsById.has(programId);
  }

  return {
    programs: (row) => addKey('program', row.id) && (row.status === 'archived' || addKey('currentProgram')),
    workoutEntries: (row) =>
      isScheduled(row) &&
      addKey('entry', row.id) &&
      addKey('workout', row.programId, row.dayIndex, row.workoutIndex),
    dismissedPrompts: (row) =>
      programsById.has(row.programId) && addKey('prompt', row.programId, row.promptId),
    exercises: (row) => addKey('exercise', row.id),
    setResults: (row) =>
      isScheduled(row) &&
      hasKey('exercise', row.exerciseId) &&
      addKey('set', row.programId, row.dayIndex, row.workoutIndex, row.exerciseId, row.setIndex),
    measurementDays: (row) =>
      isProgramOrNull(row.programId) &&
      addKey('measurementDay', row.id) &&
      row.photoFileNames.every((fileName) => addKey('photo', fileName)),
    fitTestDefinitions: (row) => addKey('definition', row.id),
    fitTests: (row) => isProgramOrNull(row.programId) && addKey('fitTest', row.id),
    fitTestResults: (row) =>
      hasKey('fitTest', row.fitTestId) &&
      hasKey('definition', row.definitionId) &&
      addKey('result', row.fitTestId, row.definitionId),
    weightEntries: (row) => addKey('weightEntry', row.id),
  };
}

/** Checks photo file names, unique keys and references, so that inserting `records` cannot be refused. */
export async function assertIntegrity(records: Records, reportProgress: ReportProgress): Promise<void> {
  const unsafeName = listPhotoFileNames(records.measurementDays).find(
    (fileName) => !PHOTO_FILE_NAME_PATTERN.test(fileName),
  );
  if (unsafeName !== undefined) throw new ArchiveError('unsafeName', `Photo file name is ${unsafeName}`);

  const rules = createRowRules(records.programs);

  function assertTable<Name extends TableName>(
    table: Name,
    reportTableProgress: ReportProgress,
  ): Promise<void> {
    function assertRow(row: Rows[Name], index: number): void {
      if (rules[table](row)) return;
      const message = `${table}[${index}] has a duplicate key or an unresolved reference`;
      throw new ArchiveError('invalidRecord', message, { table, index });
    }
    return forEachInBatches<Rows[Name]>(records[table], assertRow, reportTableProgress);
  }

  const tableCount = TABLE_NAMES.length;
  for (const [index, table] of TABLE_NAMES.entries()) {
    await assertTable(table, scaleProgress(reportProgress, index / tableCount, (index + 1) / tableCount));
  }
  await reportProgress(1);
}
