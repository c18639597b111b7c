import { findBestSet, isBetterSet } from './bestResults';
import { groupSessions } from './sessions';
import type { CompletedSet, Exercise, ResultTimestamp, SetResult, Worksheet } from './types';

/** One set of one exercise. */
export interface SetRow {
  id: string;
  exercise: Exercise;
  /** Starts at 1. */
  exerciseNumber: number;
  setIndex: number;
  setCount: number;
  /** Null while the set is pending. */
  result: SetResult | null;
  /** The same set of the exercise's latest earlier workout, or that workout's last set. */
  lastTime: CompletedSet | null;
  /** `lastTime` or, without one, the preceding set of this worksheet. */
  prefill: CompletedSet | null;
  /** The best of everything before this row. */
  best: CompletedSet | null;
  isPersonalBest: boolean;
}

export function isCompletedSet(result: SetResult | null): result is CompletedSet {
  return result !== null && result.reps !== null;
}

function filterByExercise<Result extends SetResult>(results: readonly Result[], { id }: Exercise): Result[] {
  return results.filter(({ exerciseId }) => exerciseId === id);
}

/** A logged set keeps its row after the exercise is removed or given fewer sets. */
function countSets(exercise: Exercise, results: readonly SetResult[]): number {
  const loggedCounts = filterByExercise(results, exercise).map(({ setIndex }) => setIndex + 1);
  return Math.max(exercise.isHidden ? 0 : exercise.setCount, ...loggedCounts);
}

function getExerciseRows(worksheet: Worksheet, exercise: Exercise, exerciseNumber: number): SetRow[] {
  const results = filterByExercise(worksheet.results, exercise);
  const lastSets = groupSessions(filterByExercise(worksheet.earlierSets, exercise))[0]?.sets ?? [];
  const bestSets = filterByExercise(worksheet.earlierBestSets, exercise);
  const setCount = countSets(exercise, results);
  const precedingSets: CompletedSet[] = [];

  return Array.from({ length: setCount }, (_, setIndex) => {
    const result = results.find((candidate) => candidate.setIndex === setIndex) ?? null;
    const lastTime = lastSets.find((set) => set.setIndex === setIndex) ?? lastSets.at(-1) ?? null;
    const prefill = lastTime ?? precedingSets.at(-1) ?? null;
    // `lastSets` covers an exercise whose every earlier set has 0 reps, which `bestSets` leaves out.
    const best = findBestSet([...bestSets, ...lastSets, ...precedingSets]);
    const isPersonalBest = isCompletedSet(result) && best !== null && isBetterSet(result, best);
    if (isCompletedSet(result)) precedingSets.push(result);
    const id = `${exercise.id}/${setIndex}`;
    return {
      id,
      exercise,
      exerciseNumber,
      setIndex,
      setCount,
      result,
      lastTime,
      prefill,
      best,
      isPersonalBest,
    };
  });
}

export function getSetRows(worksheet: Worksheet): SetRow[] {
  return worksheet.exercises
    .filter((exercise) => countSets(exercise, worksheet.results) > 0)
    .flatMap((exercise, index) => getExerciseRows(worksheet, exercise, index + 1));
}

/** The first pending row after `rowId`, continuing from the top when there is none below it. */
export function findNextPendingRow(rows: readonly SetRow[], rowId: string | undefined): SetRow | null {
  const startIndex = rows.findIndex(({ id }) => id === rowId) + 1;
  return [...rows.slice(startIndex), ...rows].find(({ result }) => result === null) ?? null;
}

/** Where a reopened worksheet continues: at the pending row after the one that was logged last. */
export function findResumeRow(rows: readonly SetRow[]): SetRow | null {
  const getLoggedAt = (row: SetRow | undefined): string => row?.result?.createdAt ?? '';
  const latestRow = rows
    .filter(({ result }) => result !== null)
    .reduce<SetRow | undefined>(
      (latest, row) => (getLoggedAt(row) >= getLoggedAt(latest) ? row : latest),
      undefined,
    );
  return findNextPendingRow(rows, latestRow?.id);
}

export function findEarliestTimestamp(results: readonly ResultTimestamp[]): ResultTimestamp | null {
  const getSortKey = ({ date, createdAt }: ResultTimestamp): string => `${date} ${createdAt}`;
  return results.reduce<ResultTimestamp | null>(
    (earliest, result) => (!earliest || getSortKey(result) < getSortKey(earliest) ? result : earliest),
    null,
  );
}

export interface WorksheetProgress {
  exerciseCount: number;
  setCount: number;
  /** Logged or skipped. */
  recordedSetCount: number;
}

export function getWorksheetProgress(rows: readonly SetRow[]): WorksheetProgress {
  return {
    exerciseCount: rows.at(-1)?.exerciseNumber ?? 0,
    setCount: rows.length,
    recordedSetCount: rows.filter(({ result }) => result !== null).length,
  };
}

export function countPersonalBests(rows: readonly SetRow[]): number {
  return rows.filter(({ isPersonalBest }) => isPersonalBest).length;
}
