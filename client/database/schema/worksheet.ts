import { check, index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_NUMERIC_VALUE, MAX_SET_COUNT } from '@/constants/limits';
import { UNIT_SYSTEMS } from '@/lib/numbers/quantities';

import { isBetween, isOneOf, isPositiveValue } from './checks';
import { programs } from './program';

export const exercises = sqliteTable(
  'exercises',
  {
    id: text().primaryKey(),
    workoutName: text().notNull(),
    name: text().notNull(),
    isWeighted: integer({ mode: 'boolean' }).notNull(),
    setCount: integer().notNull(),
    sortIndex: integer().notNull(),
    isHidden: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('exercises_workout').on(table.workoutName, table.sortIndex),
    check('exercises_set_count', isBetween(table.setCount, 1, MAX_SET_COUNT)),
  ],
);

export const setResults = sqliteTable(
  'set_results',
  {
    programId: text()
      .notNull()
      .references(() => programs.id),
    dayIndex: integer().notNull(),
    workoutIndex: integer().notNull(),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id),
    setIndex: integer().notNull(),
    date: text().notNull(),
    reps: integer(),
    weight: real(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.programId, table.dayIndex, table.workoutIndex, table.exerciseId, table.setIndex],
    }),
    index('set_results_history').on(table.exerciseId, table.date, table.createdAt),
    index('set_results_best').on(table.exerciseId, table.units, table.weight, table.reps),
    check('set_results_set_index', isBetween(table.setIndex, 0, MAX_SET_COUNT - 1)),
    check('set_results_reps', isBetween(table.reps, 0, MAX_NUMERIC_VALUE)),
    check('set_results_weight', isPositiveValue(table.weight)),
    check('set_results_units', isOneOf(table.units, UNIT_SYSTEMS)),
  ],
);
