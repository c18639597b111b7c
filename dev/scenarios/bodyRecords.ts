import { joinDateTime, toDayNumber, type LocalDate } from '@/lib/dates/localDates';
import { DEFAULT_DEFINITIONS } from '@/lib/fitTests/definitions';
import type { FitTest } from '@/lib/fitTests/types';
import type { MeasurementField } from '@/lib/measurements/types';
import type { WeightEntry } from '@/lib/weight/types';

import { formatMinutes, getNoise, toInstant, type SampleMeasurementDay } from './records';

export interface BodyValues extends Record<MeasurementField, number> {
  photoCount: number;
  note?: string;
}

const POSES = ['front', 'side', 'back', 'front'] as const;
/** The waists that the sample photos draw at progress 0 and 1. */
const PHOTO_WAISTS = { widest: 40, narrowest: 33 };

export function createMeasurementDay(
  programId: string,
  date: LocalDate,
  { photoCount, note = '', ...values }: BodyValues,
): SampleMeasurementDay {
  const progress = (PHOTO_WAISTS.widest - values.waist) / (PHOTO_WAISTS.widest - PHOTO_WAISTS.narrowest);
  return {
    ...values,
    id: `measurement-${date}`,
    programId,
    date,
    units: 'imperial',
    photos: POSES.slice(0, photoCount).map((pose) => ({ pose, progress })),
    note,
    createdAt: toInstant(date, '07:30'),
  };
}

/** `values` is in the order of `DEFAULT_DEFINITIONS`. */
export function createFitTest(programId: string, date: LocalDate, values: number[]): FitTest {
  return {
    id: `fit-test-${date}`,
    programId,
    date,
    units: 'imperial',
    results: DEFAULT_DEFINITIONS.map(({ id }, index) => ({ definitionId: id, value: values[index] ?? null })),
    createdAt: toInstant(date, '08:00'),
  };
}

export function createWeightEntry(date: LocalDate, weight: number, note = ''): WeightEntry {
  const time = formatMinutes(6 * 60 + 45 + Math.floor(getNoise(toDayNumber(date)) * 35));
  return {
    id: `weight-${date}`,
    recordedAt: joinDateTime(date, time),
    weight,
    units: 'imperial',
    note,
    createdAt: toInstant(date, time),
  };
}

/** Adds a day's fluctuation of up to 0.8 lb, and rounds to a scale's 0.2 lb. */
export function addFluctuation(weight: number, seed: number): number {
  return Math.round((weight + (getNoise(seed) - 0.5) * 1.6) * 5) / 5;
}
