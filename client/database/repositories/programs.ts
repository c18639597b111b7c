import { desc, eq, inArray } from 'drizzle-orm';

import type { Program, ProgramStatus } from '@/lib/program/types';

import type { QueryRunner } from '../database';
import { programs } from '../schema/program';

const isCurrent = inArray(programs.status, ['active', 'completed']);

export async function selectCurrentProgram(runner: QueryRunner): Promise<Program | null> {
  return (await runner.select().from(programs).where(isCurrent).get()) ?? null;
}

export async function selectProgram(runner: QueryRunner, programId: string): Promise<Program> {
  const program = await runner.select().from(programs).where(eq(programs.id, programId)).get();
  if (!program) throw new Error(`No program has programId ${programId}`);
  return program;
}

/** Newest first. */
export function selectPrograms(runner: QueryRunner): Promise<Program[]> {
  return runner.select().from(programs).orderBy(desc(programs.createdAt));
}

export async function insertProgram(runner: QueryRunner, program: Program): Promise<void> {
  await runner.insert(programs).values(program);
}

export async function updateProgramStatus(
  runner: QueryRunner,
  programId: string,
  status: ProgramStatus,
): Promise<void> {
  await runner.update(programs).set({ status }).where(eq(programs.id, programId));
}

export async function archiveCurrentProgram(runner: QueryRunner): Promise<void> {
  await runner.update(programs).set({ status: 'archived' }).where(isCurrent);
}
