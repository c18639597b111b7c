import { addDays, type LocalDate, type LocalTime } from '@/lib/dates/localDates';
import { normalizeValues } from '@/lib/program/entryValues';
import {
  SESSIONS,
  type Intensity,
  type Program,
  type ScheduleDay,
  type WorkoutEntry,
} from '@/lib/program/types';
import { REST, REST_OR_DYNAMIX } from '@/lib/program/workoutCatalog';
import { getBundledExercises } from '@/lib/worksheet/bundledExercises';
import type { SetResult } from '@/lib/worksheet/types';

import scheduleDays from '../../assets/data/schedules.json';
import { formatMinutes, getNoise, toInstant, type ProgramRecords } from './records';

export interface ProgramPlan extends Omit<Program, 'createdAt'> {
  /** Every workout up to this day is logged. */
  loggedDayCount: number;
  /** Also logs the first workout of the following day. */
  hasPartialDay?: boolean;
  skippedDayIndexes?: number[];
  /** Each of these days is preceded by one date without a workout. */
  delayedDayIndexes?: number[];
}

const EXERCISES = getBundledExercises();
const INTENSITY_CYCLE: Intensity[] = ['normal', 'normal', 'modified', 'normal', 'normal', 'mixed', 'normal'];
const DIFFICULTY_CYCLE = [4, 5, 3, 3, 4, 2, 3];
const NOTES_BY_DAY_INDEX: Record<number, string> = {
  1: 'Harder than it looks. Paused twice.',
  4: 'Used the chair for the last pull-ups.',
  12: 'Went up to the 8 lb ball.',
  15: 'No pauses this time.',
  19: 'Travelling for work.',
  29: 'Slow counts are brutal. Go heavier on the press.',
  40: 'Arms were done by the burnout.',
  64: 'Landed every jump quietly.',
  89: 'One day to go!',
};

function getDayDate({ startDate, delayedDayIndexes = [] }: ProgramPlan, dayIndex: number): LocalDate {
  return addDays(startDate, dayIndex - 1 + delayedDayIndexes.filter((index) => index <= dayIndex).length);
}

function getWorkoutTime(dayIndex: number, workoutIndex: number): LocalTime {
  return formatMinutes((workoutIndex === 0 ? 6 : 18) * 60 + 20 + (dayIndex % 5) * 5);
}

function createDayEntries(plan: ProgramPlan, { dayIndex, workouts }: ScheduleDay): WorkoutEntry[] {
  return workouts.map((scheduledName, workoutIndex) => ({
    id: `${plan.id}-entry-${dayIndex}-${workoutIndex}`,
    programId: plan.id,
    dayIndex,
    workoutIndex,
    ...normalizeValues({
      workoutName: scheduledName === REST_OR_DYNAMIX ? REST : scheduledName,
      status: plan.skippedDayIndexes?.includes(dayIndex) ? 'skipped' : 'done',
      performedDate: getDayDate(plan, dayIndex),
      performedTime: getWorkoutTime(dayIndex, workoutIndex),
      intensity: INTENSITY_CYCLE[dayIndex % INTENSITY_CYCLE.length] ?? null,
      difficulty: DIFFICULTY_CYCLE[(dayIndex - 1) % DIFFICULTY_CYCLE.length] ?? null,
      session: workouts.length > 1 ? (SESSIONS[workoutIndex] ?? null) : null,
      note: workoutIndex === 0 ? (NOTES_BY_DAY_INDEX[dayIndex] ?? '') : '',
      isBackfilled: false,
    }),
  }));
}

/** An archived program ends at the strength at which the current one starts. */
function getStrength(
  { status }: ProgramPlan,
  dayIndex: number,
): { extraReps: number; weightedReps: number; weight: number } {
  const weekIndex = Math.floor((dayIndex - 1) / 7);
  const phaseIndex = Math.floor(weekIndex / 5);
  return status === 'archived'
    ? { extraReps: phaseIndex, weightedReps: 8, weight: 5 + 2.5 * phaseIndex }
    : { extraReps: 2 + Math.floor(weekIndex / 2), weightedReps: 10, weight: 10 + 5 * phaseIndex };
}

function createSetResults(plan: ProgramPlan, entry: WorkoutEntry): SetResult[] {
  const { programId, dayIndex, workoutIndex, performedDate: date } = entry;
  const { extraReps, weightedReps, weight } = getStrength(plan, dayIndex);
  const createdAt = toInstant(date, getWorkoutTime(dayIndex, workoutIndex));
  return EXERCISES.filter(({ workoutName }) => workoutName === entry.workoutName).flatMap((exercise) => {
    const ease = Math.floor(getNoise(exercise.sortIndex) * 3);
    const baseReps = /pull-up|chin-up/i.test(exercise.name) ? 2 : 6;
    const bodyweightReps = baseReps + ease + extraReps;
    return Array.from({ length: exercise.setCount }, (_, setIndex) => ({
      programId,
      dayIndex,
      workoutIndex,
      exerciseId: exercise.id,
      setIndex,
      date,
      reps: exercise.isWeighted ? weightedReps : bodyweightReps - setIndex,
      weight: exercise.isWeighted ? weight + 5 * ease : null,
      units: 'imperial' as const,
      createdAt,
    }));
  });
}

export function createProgramRecords(plan: ProgramPlan): ProgramRecords {
  const { id, scheduleId, bonus, startDate, status, loggedDayCount, hasPartialDay } = plan;
  const entries = (scheduleDays as ScheduleDay[])
    .filter((day) => day.scheduleId === scheduleId && day.bonus === bonus)
    .flatMap((day) => createDayEntries(plan, day))
    .filter(
      ({ dayIndex, workoutIndex }) =>
        dayIndex <= loggedDayCount ||
        (hasPartialDay && dayIndex === loggedDayCount + 1 && workoutIndex === 0),
    );
  return {
    program: { id, scheduleId, bonus, startDate, status, createdAt: toInstant(startDate, '00:00') },
    entries,
    setResults: entries.flatMap((entry) => (entry.status === 'done' ? createSetResults(plan, entry) : [])),
  };
}
