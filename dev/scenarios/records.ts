import { joinDateTime, type Instant, type LocalDate, type LocalTime } from '@/lib/dates/localDates';
import type { FitTest } from '@/lib/fitTests/types';
import type { MeasurementDay } from '@/lib/measurements/types';
import type { Program, WorkoutEntry } from '@/lib/program/types';
import type { WeightEntry } from '@/lib/weight/types';
import type { SetResult } from '@/lib/worksheet/types';

import type { SamplePhoto } from '../fakes/images';

export interface SampleMeasurementDay extends Omit<MeasurementDay, 'photoFileNames'> {
  photos: SamplePhoto[];
}

export interface ProgramRecords {
  program: Program;
  entries: WorkoutEntry[];
  setResults: SetResult[];
}

export interface BodyRecords {
  measurementDays: SampleMeasurementDay[];
  fitTests: FitTest[];
  weights: WeightEntry[];
}

export function toInstant(date: LocalDate, time: LocalTime): Instant {
  return new Date(joinDateTime(date, time)).toISOString();
}

export function formatMinutes(minuteOfDay: number): LocalTime {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** A number from 0 to 1 that looks random and depends only on `seed`. */
export function getNoise(seed: number): number {
  return ((Math.imul(seed + 1, seed * 7919 + 2654435761) >>> 8) % 1000) / 1000;
}
