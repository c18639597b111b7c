import { check, index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_NUMERIC_VALUE } from '@/constants/limits';
import { FIT_TEST_UNITS } from '@/lib/fitTests/types';
import { UNIT_SYSTEMS } from '@/lib/numbers/quantities';

import { isBetween, isOneOf } from './checks';
import { programs } from './program';

export const fitTestDefinitions = sqliteTable(
  'fit_test_definitions',
  {
    id: text().primaryKey(),
    name: text(),
    unit: text({ enum: FIT_TEST_UNITS }).notNull(),
  },
  (table) => [check('fit_test_definitions_unit', isOneOf(table.unit, FIT_TEST_UNITS))],
);

export const fitTests = sqliteTable(
  'fit_tests',
  {
    id: text().primaryKey(),
    programId: text().references(() => programs.id),
    date: text().notNull(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('fit_tests_date').on(table.date, table.createdAt),
    index('fit_tests_program').on(table.programId, table.date, table.createdAt),
    check('fit_tests_units', isOneOf(table.units, UNIT_SYSTEMS)),
  ],
);

export const fitTestResults = sqliteTable(
  'fit_test_results',
  {
    fitTestId: text()
      .notNull()
      .references(() => fitTests.id, { onDelete: 'cascade' }),
    definitionId: text()
      .notNull()
      .references(() => fitTestDefinitions.id),
    sortIndex: integer().notNull(),
    value: real(),
  },
  (table) => [
    primaryKey({ columns: [table.fitTestId, table.definitionId] }),
    index('fit_test_results_definition').on(table.definitionId),
    check('fit_test_results_value', isBetween(table.value, -MAX_NUMERIC_VALUE, MAX_NUMERIC_VALUE)),
  ],
);
