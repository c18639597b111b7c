import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { UNIT_SYSTEMS } from '@/lib/numbers/quantities';
import type { LastBackup } from '@/lib/settings/types';
import type { WeightGoal } from '@/lib/weight/types';

import { isOneOf } from './checks';

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    reminderOn: integer({ mode: 'boolean' }).notNull(),
    reminderTime: text().notNull(),
    vibrate: integer({ mode: 'boolean' }).notNull(),
    weightGoal: text({ mode: 'json' }).$type<WeightGoal>(),
    lastBackup: text({ mode: 'json' }).$type<LastBackup>(),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_units', isOneOf(table.units, UNIT_SYSTEMS)),
  ],
);
