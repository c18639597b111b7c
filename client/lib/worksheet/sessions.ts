import type { WorkoutKey } from '@/lib/program/types';

import type { CompletedSet, ExerciseSession } from './types';

function getSessionId({ programId, dayIndex, workoutIndex }: WorkoutKey): string {
  return `${programId}/${dayIndex}/${workoutIndex}`;
}

/** Groups the sets of `exerciseId` by workout. `sets` is newest first, and so is the return value. */
export function getExerciseSessions(sets: readonly CompletedSet[], exerciseId: string): ExerciseSession[] {
  const sessionsById = new Map<string, ExerciseSession>();
  for (const set of sets.filter((candidate) => candidate.exerciseId === exerciseId)) {
    const id = getSessionId(set);
    const session = sessionsById.get(id) ?? { id, date: set.date, sets: [] };
    session.sets = [...session.sets, set].sort((left, right) => left.setIndex - right.setIndex);
    sessionsById.set(id, session);
  }
  return [...sessionsById.values()];
}
