import type { WorkoutKey } from '@/lib/program/types';

import type { CompletedSet, SetSession } from './types';

export function getSessionId({ programId, dayIndex, workoutIndex }: WorkoutKey): string {
  return `${programId}/${dayIndex}/${workoutIndex}`;
}

/** Groups sets by their workout key. `sets` is newest first, and so is the return value. */
export function groupSessions(sets: readonly CompletedSet[]): SetSession[] {
  const sessionsById = new Map<string, SetSession>();
  for (const set of sets) {
    const id = getSessionId(set);
    const session = sessionsById.get(id) ?? { id, date: set.date, sets: [] };
    session.sets.push(set);
    sessionsById.set(id, session);
  }
  const sessions = [...sessionsById.values()];
  for (const session of sessions) session.sets.sort((left, right) => left.setIndex - right.setIndex);
  return sessions;
}
