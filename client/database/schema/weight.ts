import { check, index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_WEIGHT_NOTE_LENGTH } from '@/constants/limits';
import { UNIT_SYSTEMS } from '@/lib/numbers/quantities';

import { hasMaxLength, isOneOf, isPositiveValue } from './checks';

export const weightEntries = sqliteTable(
  'weight_entries',
  {
    id: text().primaryKey(),
    recordedAt: text().notNull(),
    weight: real().notNull(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    note: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('weight_entries_recorded_at').on(table.recordedAt, table.createdAt, table.id),
    check('weight_entries_weight', isPositiveValue(table.weight)),
    check('weight_entries_units', isOneOf(table.units, UNIT_SYSTEMS)),
    check('weight_entries_note', hasMaxLength(table.note, MAX_WEIGHT_NOTE_LENGTH)),
  ],
);
