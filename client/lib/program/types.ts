import type { Instant, LocalDate, LocalTime } from '@/lib/dates/localDates';

export const SCHEDULE_IDS = ['classic', 'lean', 'mass', 'doubles', 'elite'] as const;
export const PROGRAM_STATUSES = ['active', 'completed', 'archived'] as const;
export const ENTRY_STATUSES = ['done', 'skipped'] as const;
export const INTENSITIES = ['normal', 'modified', 'mixed'] as const;
export const SESSIONS = ['am', 'pm'] as const;

export type ScheduleId = (typeof SCHEDULE_IDS)[number];
export type ProgramStatus = (typeof PROGRAM_STATUSES)[number];
export type Intensity = (typeof INTENSITIES)[number];
export type Session = (typeof SESSIONS)[number];

export interface ScheduleDay {
  scheduleId: ScheduleId;
  bonus: boolean;
  /** Starts at 1. */
  dayIndex: number;
  workouts: string[];
  isFitTestDay: boolean;
}

export interface Program {
  id: string;
  scheduleId: ScheduleId;
  bonus: boolean;
  startDate: LocalDate;
  status: ProgramStatus;
  createdAt: Instant;
}

/** Identifies one scheduled workout of one program. */
export interface WorkoutKey {
  programId: string;
  dayIndex: number;
  /** Index into `ScheduleDay.workouts`. */
  workoutIndex: number;
}

export interface WorkoutEntry extends WorkoutKey {
  id: string;
  /** The workout that was performed, which may differ from the scheduled one. */
  workoutName: string;
  status: (typeof ENTRY_STATUSES)[number];
  performedDate: LocalDate;
  /** Null for a backfilled entry. */
  performedTime: LocalTime | null;
  /** Null for a skipped or backfilled entry. */
  intensity: Intensity | null;
  difficulty: number | null;
  session: Session | null;
  note: string;
  /** True when "Start at" created the entry. */
  isBackfilled: boolean;
}

/** A program with its schedule and its entries, both in day order. */
export interface ProgramLog {
  program: Program;
  days: ScheduleDay[];
  entries: WorkoutEntry[];
}
