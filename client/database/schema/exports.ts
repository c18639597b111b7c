import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPORT_KINDS } from '@/lib/reports/types';

import { isOneOf } from './checks';

export const exportRecords = sqliteTable(
  'export_records',
  {
    id: text().primaryKey(),
    kind: text({ enum: EXPORT_KINDS }).notNull(),
    baseName: text().notNull().unique(),
    summary: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('export_records_created_at').on(table.createdAt),
    check('export_records_kind', isOneOf(table.kind, EXPORT_KINDS)),
  ],
);
