import { addDays, type LocalDate } from '@/lib/dates/localDates';

import {
  addFluctuation,
  createFitTest,
  createMeasurementDay,
  createWeightEntry,
  type BodyValues,
} from './bodyRecords';
import { STARTING_BODY } from './currentBody';
import { createProgramRecords } from './programs';
import type { BodyRecords, ProgramRecords } from './records';

/** The records that precede the current program. Every day has one weigh-in. */
export interface HistorySize {
  dayCount: number;
  programCount: number;
  measurementDayCount: number;
}

const SCHEDULE_CYCLE = ['lean', 'classic', 'mass'] as const;
const PROGRAM_DAY_COUNT = 90;
const WEIGHT_CYCLE_DAY_COUNT = 400;
const MAX_EXCESS_WEIGHT = 10;

/** The pounds above the current program's starting weight, rising and falling over the years. */
function getExcessWeight(daysBeforeStart: number): number {
  return (MAX_EXCESS_WEIGHT * (1 - Math.cos((2 * Math.PI * daysBeforeStart) / WEIGHT_CYCLE_DAY_COUNT))) / 2;
}

function getWeight(daysBeforeStart: number): number {
  return addFluctuation(STARTING_BODY.weight + getExcessWeight(daysBeforeStart), daysBeforeStart);
}

function getBodyValues(daysBeforeStart: number, photoCount: number): BodyValues {
  const getExcess = (inchesPerPound: number): number =>
    Math.round(getExcessWeight(daysBeforeStart) * inchesPerPound * 4) / 4;
  return {
    weight: getWeight(daysBeforeStart),
    chest: STARTING_BODY.chest + getExcess(0.1),
    arm: STARTING_BODY.arm,
    waist: STARTING_BODY.waist + getExcess(0.25),
    hips: STARTING_BODY.hips + getExcess(0.15),
    thigh: STARTING_BODY.thigh + getExcess(0.05),
    photoCount,
  };
}

function createIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Spreads the records evenly over the `dayCount` days before `currentStartDate`. */
export function createHistory(
  currentStartDate: LocalDate,
  { dayCount, programCount, measurementDayCount }: HistorySize,
): { programs: ProgramRecords[]; body: BodyRecords } {
  const getDate = (offset: number): LocalDate => addDays(currentStartDate, offset - dayCount);
  const getProgramId = (programIndex: number): string => `archived-program-${programIndex + 1}`;

  const programs = createIndexes(programCount).map((programIndex) =>
    createProgramRecords({
      id: getProgramId(programIndex),
      scheduleId: SCHEDULE_CYCLE[programIndex % SCHEDULE_CYCLE.length] ?? 'classic',
      bonus: false,
      startDate: getDate(Math.ceil((programIndex * dayCount) / programCount)),
      status: 'archived',
      loggedDayCount: PROGRAM_DAY_COUNT,
      skippedDayIndexes: [19, 45, 46, 73],
    }),
  );

  const measurementDays = createIndexes(measurementDayCount).map((index) => {
    const offset = Math.floor((index * dayCount) / measurementDayCount);
    const programId = getProgramId(Math.floor((offset * programCount) / dayCount));
    const photoCount = index % 3 === 0 ? 1 : 0;
    return createMeasurementDay(programId, getDate(offset), getBodyValues(dayCount - offset, photoCount));
  });

  const fitTests = programs.flatMap(({ program: { id, startDate } }) => [
    createFitTest(id, startDate, [78, 0, 12, 11, -5, 45, 9, 18, 176]),
    createFitTest(id, addDays(startDate, PROGRAM_DAY_COUNT - 1), [71, 1, 14.5, 20, -2.5, 70, 13, 28, 166]),
  ]);

  const weights = createIndexes(dayCount).map((offset) =>
    createWeightEntry(getDate(offset), getWeight(dayCount - offset)),
  );

  return { programs, body: { measurementDays, fitTests, weights } };
}
