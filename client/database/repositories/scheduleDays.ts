import { and, eq } from 'drizzle-orm';

import type { Program, ScheduleDay } from '@/lib/program/types';

import type { QueryRunner } from '../database';
import { insertRows } from '../insertRows';
import { scheduleDays } from '../schema/program';

export async function hasScheduleDays(runner: QueryRunner): Promise<boolean> {
  return (
    (await runner.select({ dayIndex: scheduleDays.dayIndex }).from(scheduleDays).limit(1).get()) !== undefined
  );
}

export function insertScheduleDays(runner: QueryRunner, days: readonly ScheduleDay[]): Promise<void> {
  return insertRows(runner, scheduleDays, days);
}

export function selectScheduleDays(
  runner: QueryRunner,
  { scheduleId, bonus }: Pick<Program, 'scheduleId' | 'bonus'>,
): Promise<ScheduleDay[]> {
  return runner
    .select()
    .from(scheduleDays)
    .where(and(eq(scheduleDays.scheduleId, scheduleId), eq(scheduleDays.bonus, bonus)))
    .orderBy(scheduleDays.dayIndex);
}
