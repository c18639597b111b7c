import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { WorkoutKey } from '@/lib/program/types';

export function matchWorkoutKey(table: Record<keyof WorkoutKey, SQLiteColumn>, key: WorkoutKey): SQL {
  return sql`(${table.programId} = ${key.programId} and ${table.dayIndex} = ${key.dayIndex} and ${table.workoutIndex} = ${key.workoutIndex})`;
}
