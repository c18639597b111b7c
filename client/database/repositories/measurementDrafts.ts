import type { MeasurementDraft } from '@/lib/measurements/types';

import type { QueryRunner } from '../database';
import { measurementDrafts } from '../schema/measurements';

const ROW_ID = 1;

export async function selectMeasurementDraft(runner: QueryRunner): Promise<MeasurementDraft | null> {
  return (await runner.select().from(measurementDrafts).get())?.draft ?? null;
}

export async function upsertMeasurementDraft(runner: QueryRunner, draft: MeasurementDraft): Promise<void> {
  await runner
    .insert(measurementDrafts)
    .values({ id: ROW_ID, draft })
    .onConflictDoUpdate({ target: measurementDrafts.id, set: { draft } });
}

export async function deleteMeasurementDraft(runner: QueryRunner): Promise<void> {
  await runner.delete(measurementDrafts);
}
