import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { MAX_DIFFICULTY, MAX_WORKOUT_NOTE_LENGTH } from '@/constants/limits';
import { ENTRY_STATUSES, INTENSITIES, PROGRAM_STATUSES, SCHEDULE_IDS, SESSIONS } from '@/lib/program/types';

import { hasMaxLength, isBetween, isOneOf } from './checks';

export const scheduleDays = sqliteTable(
  'schedule_days',
  {
    scheduleId: text({ enum: SCHEDULE_IDS }).notNull(),
    bonus: integer({ mode: 'boolean' }).notNull(),
    dayIndex: integer().notNull(),
    workouts: text({ mode: 'json' }).$type<string[]>().notNull(),
    isFitTestDay: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.scheduleId, table.bonus, table.dayIndex] })],
);

export const programs = sqliteTable(
  'programs',
  {
    id: text().primaryKey(),
    scheduleId: text({ enum: SCHEDULE_IDS }).notNull(),
    bonus: integer({ mode: 'boolean' }).notNull(),
    startDate: text().notNull(),
    status: text({ enum: PROGRAM_STATUSES }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('programs_one_current')
      .on(sql`(1)`)
      .where(sql`status <> 'archived'`),
    index('programs_status').on(table.status),
    index('programs_created_at').on(table.createdAt),
    check('programs_schedule_id', isOneOf(table.scheduleId, SCHEDULE_IDS)),
    check('programs_status_value', isOneOf(table.status, PROGRAM_STATUSES)),
  ],
);

export const workoutEntries = sqliteTable(
  'workout_entries',
  {
    id: text().primaryKey(),
    programId: text()
      .notNull()
      .references(() => programs.id),
    dayIndex: integer().notNull(),
    workoutIndex: integer().notNull(),
    workoutName: text().notNull(),
    status: text({ enum: ENTRY_STATUSES }).notNull(),
    performedDate: text().notNull(),
    performedTime: text(),
    intensity: text({ enum: INTENSITIES }),
    difficulty: integer(),
    session: text({ enum: SESSIONS }),
    note: text().notNull(),
    isBackfilled: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('workout_entries_key').on(table.programId, table.dayIndex, table.workoutIndex),
    index('workout_entries_history').on(
      table.workoutName,
      table.performedDate,
      table.performedTime,
      table.dayIndex,
    ),
    check('workout_entries_day_index', sql`${table.dayIndex} >= 1`),
    check('workout_entries_workout_index', isBetween(table.workoutIndex, 0, 1)),
    check('workout_entries_status', isOneOf(table.status, ENTRY_STATUSES)),
    check('workout_entries_intensity', isOneOf(table.intensity, INTENSITIES)),
    check('workout_entries_session', isOneOf(table.session, SESSIONS)),
    check('workout_entries_difficulty', isBetween(table.difficulty, 1, MAX_DIFFICULTY)),
    check('workout_entries_note', hasMaxLength(table.note, MAX_WORKOUT_NOTE_LENGTH)),
    check(
      'workout_entries_skipped',
      sql`${table.status} = 'done' or (${table.intensity} is null and ${table.difficulty} is null)`,
    ),
  ],
);

/** Profile's check-in and backup prompts that the user closed. */
export const dismissedPrompts = sqliteTable(
  'dismissed_prompts',
  {
    programId: text()
      .notNull()
      .references(() => programs.id),
    promptId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.programId, table.promptId] })],
);
