import { eq } from 'drizzle-orm';

import type { Settings } from '@/lib/settings/types';

import type { QueryRunner } from '../database';
import { settings } from '../schema/settings';

const ROW_ID = 1;

export async function selectSettings(runner: QueryRunner): Promise<Settings> {
  const row = await runner.select().from(settings).where(eq(settings.id, ROW_ID)).get();
  if (!row) throw new Error(`The settings table has no row with id ${ROW_ID}`);
  const { id, ...fields } = row;
  return fields;
}

export async function insertSettings(runner: QueryRunner, initialSettings: Settings): Promise<void> {
  await runner.insert(settings).values({ id: ROW_ID, ...initialSettings });
}

export async function updateSettings(runner: QueryRunner, changes: Partial<Settings>): Promise<void> {
  await runner.update(settings).set(changes).where(eq(settings.id, ROW_ID));
}
