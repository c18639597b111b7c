import { between, desc, eq, inArray, type SQL } from 'drizzle-orm';

import { joinDateTime, type DateRange } from '@/lib/dates/localDates';
import type { WeightEntry } from '@/lib/weight/types';

import type { QueryRunner } from '../database';
import { insertRows } from '../insertRows';
import { weightEntries } from '../schema/weight';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const BATCH_ID_COUNT = 1000;

const oldestFirst = [weightEntries.recordedAt, weightEntries.createdAt, weightEntries.id];
const newestFirst = oldestFirst.map(desc);

function matchRange({ from, to }: DateRange): SQL {
  return between(weightEntries.recordedAt, joinDateTime(from, '00:00'), joinDateTime(to, '23:59'));
}

export async function selectWeightEntry(runner: QueryRunner, id: string): Promise<WeightEntry> {
  const entry = await runner.select().from(weightEntries).where(eq(weightEntries.id, id)).get();
  if (!entry) throw new Error(`No weight entry has id ${id}`);
  return entry;
}

/** Oldest first. Without `range`, every entry. */
export function selectWeightEntries(runner: QueryRunner, range?: DateRange): Promise<WeightEntry[]> {
  return runner
    .select()
    .from(weightEntries)
    .where(range && matchRange(range))
    .orderBy(...oldestFirst);
}

/** Newest first. */
export function selectRecentWeightEntries(runner: QueryRunner, rowCount: number): Promise<WeightEntry[]> {
  return runner
    .select()
    .from(weightEntries)
    .orderBy(...newestFirst)
    .limit(rowCount);
}

async function selectOneEntry(
  runner: QueryRunner,
  order: typeof oldestFirst | typeof newestFirst,
  range?: DateRange,
): Promise<WeightEntry | null> {
  const entry = await runner
    .select()
    .from(weightEntries)
    .where(range && matchRange(range))
    .orderBy(...order)
    .limit(1)
    .get();
  return entry ?? null;
}

export function selectFirstWeightEntry(runner: QueryRunner, range?: DateRange): Promise<WeightEntry | null> {
  return selectOneEntry(runner, oldestFirst, range);
}

export function selectLatestWeightEntry(runner: QueryRunner, range?: DateRange): Promise<WeightEntry | null> {
  return selectOneEntry(runner, newestFirst, range);
}

export function insertWeightEntries(
  runner: QueryRunner,
  entries: readonly WeightEntry[],
  onBatch?: (insertedRowCount: number) => void | Promise<void>,
): Promise<void> {
  return insertRows(runner, weightEntries, entries, onBatch);
}

export async function updateWeightEntry(
  runner: QueryRunner,
  id: string,
  changes: Partial<WeightEntry>,
): Promise<void> {
  await runner.update(weightEntries).set(changes).where(eq(weightEntries.id, id));
}

export async function deleteWeightEntries(runner: QueryRunner, ids: readonly string[]): Promise<void> {
  for (let offset = 0; offset < ids.length; offset += BATCH_ID_COUNT) {
    const batch = ids.slice(offset, offset + BATCH_ID_COUNT);
    await runner.delete(weightEntries).where(inArray(weightEntries.id, batch));
  }
}
