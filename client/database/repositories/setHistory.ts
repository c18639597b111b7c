import { and, asc, desc, eq, getTableColumns, gt, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { countDaysBetween } from '@/lib/dates/localDates';
import { UNIT_SYSTEMS } from '@/lib/numbers/quantities';
import type { WorkoutKey } from '@/lib/program/types';
import type { CompletedSet, ResultTimestamp } from '@/lib/worksheet/types';

import type { QueryRunner } from '../database';
import { matchWorkoutKey } from '../matchWorkoutKey';
import { exercises, setResults } from '../schema/worksheet';

/** Selects the sets of one exercise, or of each exercise of a workout. */
type HistoryScope =
  { exerciseId: string } | { workoutName: string; earlierThan?: WorkoutKey & ResultTimestamp };

interface Ranking {
  filter?: SQL;
  /** Must follow an index that starts with `exerciseId`, so that the query stops at `limit`. */
  order: SQL[];
  limit: number;
}

const candidate = alias(setResults, 'candidate');
const candidateRowId = sql`${candidate}.rowid`;
const OLDEST_FIRST = [asc(candidate.date), asc(candidate.createdAt), asc(candidateRowId)];

function matchEarlier(scope: HistoryScope): SQL | undefined {
  const bound = 'earlierThan' in scope ? scope.earlierThan : undefined;
  if (!bound) return undefined;
  return and(
    // Without the unary plus, SQLite finds the best set through the date index and sorts the whole history.
    sql`(+${candidate.date}, +${candidate.createdAt}) <= (${bound.date}, ${bound.createdAt})`,
    not(matchWorkoutKey(candidate, bound)),
  );
}

/** The first `limit` completed sets of each exercise in `scope`, returned newest first. */
async function selectRankedSets(
  runner: QueryRunner,
  scope: HistoryScope,
  { filter, order, limit }: Ranking,
): Promise<CompletedSet[]> {
  const rankedRowIds = runner
    .select({ rowId: candidateRowId })
    .from(candidate)
    .where(
      and(eq(candidate.exerciseId, exercises.id), isNotNull(candidate.reps), matchEarlier(scope), filter),
    )
    .orderBy(...order)
    .limit(limit);
  const rows = await runner
    .select(getTableColumns(setResults))
    .from(exercises)
    .innerJoin(setResults, inArray(sql`${setResults}.rowid`, rankedRowIds))
    .where(
      'exerciseId' in scope
        ? eq(exercises.id, scope.exerciseId)
        : eq(exercises.workoutName, scope.workoutName),
    )
    .orderBy(desc(setResults.date), desc(setResults.createdAt), desc(sql`${setResults}.rowid`));
  return rows as CompletedSet[];
}

/** Up to `limit` sets of each exercise, newest first. */
export function selectLatestSets(
  runner: QueryRunner,
  scope: HistoryScope,
  limit: number,
): Promise<CompletedSet[]> {
  const order = [desc(candidate.date), desc(candidate.createdAt), desc(candidateRowId)];
  return selectRankedSets(runner, scope, { order, limit });
}

export async function selectFirstSet(runner: QueryRunner, exerciseId: string): Promise<CompletedSet | null> {
  const [firstSet] = await selectRankedSets(runner, { exerciseId }, { order: OLDEST_FIRST, limit: 1 });
  return firstSet ?? null;
}

/** Each exercise's heaviest set with the most reps, once per unit system. Sets of 0 reps are left out. */
export async function selectBestSets(
  runner: QueryRunner,
  scope: HistoryScope,
  tieOrder: SQL[] = [],
): Promise<CompletedSet[]> {
  const order = [desc(candidate.weight), desc(candidate.reps), ...tieOrder];
  const bestSets: CompletedSet[] = [];
  for (const units of UNIT_SYSTEMS) {
    const filter = and(eq(candidate.units, units), gt(candidate.reps, 0));
    bestSets.push(...(await selectRankedSets(runner, scope, { filter, order, limit: 1 })));
  }
  return bestSets;
}

/** As `selectBestSets`, with the earliest of equal sets. Oldest first. */
export async function selectEarliestBestSets(
  runner: QueryRunner,
  exerciseId: string,
): Promise<CompletedSet[]> {
  const bestSets = await selectBestSets(runner, { exerciseId }, OLDEST_FIRST);
  return bestSets.sort((left, right) => countDaysBetween(right.date, left.date));
}
