import { desc, eq } from 'drizzle-orm';

import type { ExportRecord } from '@/lib/reports/types';

import type { QueryRunner } from '../database';
import { exportRecords } from '../schema/exports';

/** Newest first. */
export function selectExportRecords(runner: QueryRunner): Promise<ExportRecord[]> {
  return runner
    .select()
    .from(exportRecords)
    .orderBy(desc(exportRecords.createdAt), desc(exportRecords.baseName));
}

export async function insertExportRecord(runner: QueryRunner, record: ExportRecord): Promise<void> {
  await runner.insert(exportRecords).values(record);
}

export async function deleteExportRecord(runner: QueryRunner, exportId: string): Promise<void> {
  await runner.delete(exportRecords).where(eq(exportRecords.id, exportId));
}
