import type { LocalDate } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';
import { formatWorkoutName } from '@/lib/program/names';
import { getSessionId } from '@/lib/worksheet/sessions';
import { formatSet } from '@/lib/worksheet/setFormat';
import type { CompletedSet, Exercise, ExerciseResult } from '@/lib/worksheet/types';

import type { ReportContext } from '../context';
import { createTableRows, type TableColumn, type TableSection } from '../model';
import { splitIntoChunks } from './chunks';

const SESSIONS_PER_TABLE = 6;

export interface ExerciseSets {
  exercise: Exercise;
  /** The date of the first set. */
  date: LocalDate;
  /** In set order. */
  sets: CompletedSet[];
}

/** Each workout's exercises in worksheet order, by `getSessionId`. */
export type ResultsByWorkout = Map<string, ExerciseSets[]>;

export function groupResultsByWorkout(results: readonly ExerciseResult[]): ResultsByWorkout {
  const resultsByWorkout: ResultsByWorkout = new Map();
  for (const { exercise, result } of results) {
    const exercises = resultsByWorkout.get(getSessionId(result)) ?? [];
    const existing = exercises.find((other) => other.exercise.id === exercise.id);
    if (existing) existing.sets.push(result);
    else exercises.push({ exercise, date: result.date, sets: [result] });
    resultsByWorkout.set(getSessionId(result), exercises);
  }
  return resultsByWorkout;
}

function formatSets(sets: readonly CompletedSet[], units: Units): string {
  const hasWeights = sets.some(({ weight }) => weight !== null);
  return sets.map((set) => formatSet(set, units)).join(hasWeights ? '\n' : ', ');
}

/** One row per exercise and one column per session, as on a paper worksheet. */
function createResultTable(
  { t, dates, units }: ReportContext,
  workoutName: string,
  sessions: readonly ExerciseSets[][],
): TableSection {
  const exercisesById = new Map(sessions.flat().map(({ exercise }) => [exercise.id, exercise]));
  const exercises = [...exercisesById.values()].sort((left, right) => left.sortIndex - right.sortIndex);
  const sessionColumns = sessions.map(([first]): TableColumn => ({
    type: 'number',
    label: first ? dates.formatDate(first.date) : '',
    detail: 'labeled',
  }));
  return {
    type: 'table',
    title: t('reports.sections.worksheetResults', { workoutName: formatWorkoutName(workoutName, t) }),
    columns: [{ type: 'text', label: t('reports.columns.exercise') }, ...sessionColumns],
    ...createTableRows(exercises, ({ id, name }) => ({
      cells: [
        name,
        ...sessions.map((session) =>
          formatSets(session.find(({ exercise }) => exercise.id === id)?.sets ?? [], units),
        ),
      ],
    })),
  };
}

/** One table per workout name, continued in a further table when its sessions do not fit the page. */
export function createResultTables(
  context: ReportContext,
  resultsByWorkout: ResultsByWorkout,
): TableSection[] {
  const allSessions = [...resultsByWorkout.values()];
  const workoutNames = new Set(allSessions.flat().map(({ exercise }) => exercise.workoutName));
  return [...workoutNames].flatMap((workoutName) => {
    const sessions = allSessions
      .map((session) => session.filter(({ exercise }) => exercise.workoutName === workoutName))
      .filter((session) => session.length > 0);
    return splitIntoChunks(sessions, SESSIONS_PER_TABLE).map((chunk) =>
      createResultTable(context, workoutName, chunk),
    );
  });
}
