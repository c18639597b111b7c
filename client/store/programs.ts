import type { DatabaseWork, QueryRunner } from '@/database/database';
import {
  archiveCurrentProgram,
  insertProgram,
  selectCurrentProgram,
  selectProgram,
  selectPrograms,
  updateProgramStatus,
} from '@/database/repositories/programs';
import { selectScheduleDays } from '@/database/repositories/scheduleDays';
import { insertWorkoutEntries, selectWorkoutEntries } from '@/database/repositories/workoutEntries';
import type { LocalDate } from '@/lib/dates/localDates';
import { createBackfilledEntries, getEffectiveStartDate } from '@/lib/program/backfill';
import { deriveStatus } from '@/lib/program/progress';
import type { Program, ProgramLog, ScheduleId } from '@/lib/program/types';

import { createRecordIdentity, getToday } from './environment';
import { markChanged } from './revisions';
import type { Stores } from './stores';

export interface ProgramChoice {
  scheduleId: ScheduleId;
  bonus: boolean;
  startDate: LocalDate;
  /** The day that comes next. Earlier days are backfilled. */
  firstDayIndex: number;
}

export async function readProgramLog(runner: QueryRunner, program: Program): Promise<ProgramLog> {
  return {
    program,
    days: await selectScheduleDays(runner, program),
    entries: await selectWorkoutEntries(runner, program.id),
  };
}

export async function readCurrentLog(runner: QueryRunner): Promise<ProgramLog | null> {
  const program = await selectCurrentProgram(runner);
  return program && readProgramLog(runner, program);
}

async function refreshCurrentStatus(runner: QueryRunner): Promise<ProgramLog | null> {
  const log = await readCurrentLog(runner);
  if (!log) return null;
  const status = deriveStatus(log);
  if (status !== log.program.status) await updateProgramStatus(runner, log.program.id, status);
  return { ...log, program: { ...log.program, status } };
}

/** Runs `work` and recomputes the current program's status in one transaction, then updates the store. */
export async function commitProgramChange(stores: Stores, work: DatabaseWork<void>): Promise<void> {
  const log = await stores.database.write(async (runner) => {
    await work(runner);
    return refreshCurrentStatus(runner);
  });
  stores.program.setState({ log });
  markChanged(stores, ['programs']);
}

/** The ID that a new measurement day or fit test gets as its `programId`. */
export function getCurrentProgramId(stores: Stores): string | null {
  return stores.program.getState().log?.program.id ?? null;
}

/** Newest first. */
export function loadPrograms(stores: Stores): Promise<Program[]> {
  return stores.database.read(selectPrograms);
}

export function loadProgramLog(stores: Stores, programId: string): Promise<ProgramLog> {
  return stores.database.read(async (runner) =>
    readProgramLog(runner, await selectProgram(runner, programId)),
  );
}

/** Archives the current program, if there is one, and starts another. */
export function startProgram(stores: Stores, { firstDayIndex, ...choice }: ProgramChoice): Promise<void> {
  const program: Program = {
    ...createRecordIdentity(stores),
    ...choice,
    startDate: getEffectiveStartDate(choice.startDate, firstDayIndex, getToday(stores)),
    status: 'active',
  };
  return commitProgramChange(stores, async (runner) => {
    await archiveCurrentProgram(runner);
    await insertProgram(runner, program);
    const days = await selectScheduleDays(runner, program);
    await insertWorkoutEntries(
      runner,
      createBackfilledEntries(program, days, firstDayIndex, stores.services.ids.createId),
    );
  });
}

export function archiveProgram(stores: Stores): Promise<void> {
  return commitProgramChange(stores, archiveCurrentProgram);
}

/** Archives the current program, if there is one, and makes `programId` current again. */
export function resumeProgram(stores: Stores, programId: string): Promise<void> {
  return commitProgramChange(stores, async (runner) => {
    await archiveCurrentProgram(runner);
    await updateProgramStatus(runner, programId, 'active');
  });
}
