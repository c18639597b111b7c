import { and, asc, between, desc, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/lib/dates/localDates';
import type { MeasurementDay } from '@/lib/measurements/types';

import type { QueryRunner } from '../database';
import { ALL_FIELD_MASKS, filledFieldMask } from '../filledFieldMask';
import { measurementDays } from '../schema/measurements';

/** The sort key of a measurement day. */
type MeasurementDayPosition = Pick<MeasurementDay, 'date' | 'createdAt' | 'id'>;

const sortColumns = [measurementDays.date, measurementDays.createdAt, measurementDays.id];
const oldestFirst = sortColumns.map((column) => asc(column));
const newestFirst = sortColumns.map((column) => desc(column));

function isInRange({ from, to }: DateRange): SQL {
  return between(measurementDays.date, from, to);
}

export async function selectMeasurementDay(runner: QueryRunner, id: string): Promise<MeasurementDay | null> {
  return (await runner.select().from(measurementDays).where(eq(measurementDays.id, id)).get()) ?? null;
}

/** Oldest first. Without a `range`, every day. */
export function selectMeasurementDays(runner: QueryRunner, range?: DateRange): Promise<MeasurementDay[]> {
  return runner
    .select()
    .from(measurementDays)
    .where(range && isInRange(range))
    .orderBy(...oldestFirst);
}

/** Oldest first. */
export function selectProgramMeasurementDays(
  runner: QueryRunner,
  programId: string,
): Promise<MeasurementDay[]> {
  return runner
    .select()
    .from(measurementDays)
    .where(eq(measurementDays.programId, programId))
    .orderBy(...oldestFirst);
}

/** Newest first. */
export function selectLatestMeasurementDays(
  runner: QueryRunner,
  rowCount: number,
  range?: DateRange,
): Promise<MeasurementDay[]> {
  return runner
    .select()
    .from(measurementDays)
    .where(range && isInRange(range))
    .orderBy(...newestFirst)
    .limit(rowCount);
}

/**
 * One index seek per combination of filled fields, each for the ID of its first row in `order`.
 * The unary plus removes the affinity of `masks.value`, which would rule out the index.
 */
function buildFirstIdsQuery(order: SQL[], condition?: SQL): SQL {
  return sql`select (
    select ${measurementDays.id} from ${measurementDays}
    where ${and(sql`${filledFieldMask} = +masks.value`, condition)}
    order by ${sql.join(order, sql`, `)} limit 1
  ) from json_each(${JSON.stringify(ALL_FIELD_MASKS)}) as masks`;
}

function selectByIds(runner: QueryRunner, idsQuery: SQL): Promise<MeasurementDay[]> {
  return runner
    .select()
    .from(measurementDays)
    .where(sql`${measurementDays.id} in (${idsQuery})`)
    .orderBy(...oldestFirst);
}

/**
 * The first and the last day of each combination of filled fields, oldest first. A change from first
 * to latest is the same over these days as over all, and there are at most 128 of them.
 */
export function selectBoundaryDays(runner: QueryRunner): Promise<MeasurementDay[]> {
  return selectByIds(
    runner,
    sql`${buildFirstIdsQuery(oldestFirst)} union ${buildFirstIdsQuery(newestFirst)}`,
  );
}

/** The last other day before `position` of each combination of filled fields, oldest first. */
export function selectPrecedingDays(
  runner: QueryRunner,
  { date, createdAt, id }: MeasurementDayPosition,
): Promise<MeasurementDay[]> {
  const isEarlier = sql`(${sql.join(sortColumns, sql`, `)}) < (${date}, ${createdAt}, ${id})`;
  return selectByIds(runner, buildFirstIdsQuery(newestFirst, and(isEarlier, ne(measurementDays.id, id))));
}

export async function selectPhotoFileNames(runner: QueryRunner): Promise<string[]> {
  const rows = await runner.select({ fileNames: measurementDays.photoFileNames }).from(measurementDays);
  return rows.flatMap(({ fileNames }) => fileNames);
}

export async function upsertMeasurementDay(runner: QueryRunner, day: MeasurementDay): Promise<void> {
  const { id, ...fields } = day;
  await runner
    .insert(measurementDays)
    .values(day)
    .onConflictDoUpdate({ target: measurementDays.id, set: fields });
}

export async function deleteMeasurementDayRow(runner: QueryRunner, id: string): Promise<void> {
  await runner.delete(measurementDays).where(eq(measurementDays.id, id));
}
