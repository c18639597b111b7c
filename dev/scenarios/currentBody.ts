import { addDays, type LocalDate } from '@/lib/dates/localDates';

import {
  addFluctuation,
  createFitTest,
  createMeasurementDay,
  createWeightEntry,
  type BodyValues,
} from './bodyRecords';
import type { BodyRecords } from './records';

export const STARTING_BODY = { weight: 186.4, chest: 42, arm: 14, waist: 37.5, hips: 41, thigh: 23.5 };

// Each `offset` counts days since the current program's start date.

const MEASUREMENTS: (BodyValues & { offset: number })[] = [
  { offset: 0, ...STARTING_BODY, photoCount: 4, note: 'Day 1. Measured before breakfast.' },
  { offset: 14, weight: 184, chest: 41.75, arm: 14, waist: 37, hips: 40.5, thigh: 23.5, photoCount: 2 },
  { offset: 28, weight: 181.6, chest: 41.5, arm: 14.25, waist: 36, hips: 40.5, thigh: 23.25, photoCount: 4 },
  { offset: 34, weight: 180.8, chest: 41.5, arm: 14.25, waist: 35.5, hips: 40, thigh: 23.25, photoCount: 3 },
  { offset: 59, weight: 177.2, chest: 41.25, arm: 14.25, waist: 34.5, hips: 39.25, thigh: 23, photoCount: 3 },
  { offset: 95, weight: 172.2, chest: 41, arm: 14.5, waist: 33, hips: 38.5, thigh: 22.5, photoCount: 3 },
];

const FIT_TESTS = [
  { offset: 0, values: [72, 0, 14, 18, -3, 64, 12, 26, 168] },
  { offset: 95, values: [63, 7, 18.5, 41, 1.5, 150, 22, 48, 151] },
];

const NOTED_WEIGHTS = [
  { offset: 20, weight: 184.2, note: 'Big family dinner' },
  { offset: 32, weight: 181, note: '' },
  { offset: 33, weight: 181.6, note: 'Pizza night' },
  { offset: 34, weight: 180.8, note: 'Measurement day' },
  { offset: 35, weight: 180.6, note: '' },
  { offset: 36, weight: 180.4, note: 'Slept well, legs still sore' },
  { offset: 76, weight: 174.8, note: 'First time under 175' },
];

const DAILY_WEIGHT_LOSS = 0.155;

/** The records from `startDate` through `lastOffset` days later, with measurements up to their own limit. */
export function createCurrentBodyRecords(
  programId: string,
  startDate: LocalDate,
  lastOffset: number,
  lastMeasurementOffset = lastOffset,
): BodyRecords {
  return {
    measurementDays: MEASUREMENTS.filter(({ offset }) => offset <= lastMeasurementOffset).map(
      ({ offset, ...values }) => createMeasurementDay(programId, addDays(startDate, offset), values),
    ),
    fitTests: FIT_TESTS.filter(({ offset }) => offset <= lastOffset).map(({ offset, values }) =>
      createFitTest(programId, addDays(startDate, offset), values),
    ),
    weights: Array.from({ length: lastOffset + 1 }, (_, offset) => {
      const noted = NOTED_WEIGHTS.find((entry) => entry.offset === offset);
      const measured = MEASUREMENTS.find((entry) => entry.offset === offset);
      const weight =
        (noted ?? measured)?.weight ??
        addFluctuation(STARTING_BODY.weight - offset * DAILY_WEIGHT_LOSS, offset);
      return createWeightEntry(addDays(startDate, offset), weight, noted?.note);
    }),
  };
}
