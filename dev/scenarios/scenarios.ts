import { addDays, type LocalDate } from '@/lib/dates/localDates';
import type { Settings } from '@/lib/settings/types';

import { createCurrentBodyRecords } from './currentBody';
import { createHistory, type HistorySize } from './history';
import { createProgramRecords, type ProgramPlan } from './programs';
import type { BodyRecords, ProgramRecords } from './records';

export interface Scenario {
  programs: ProgramRecords[];
  bodies: BodyRecords[];
  settings: Partial<Settings>;
}

const CURRENT_PROGRAM = { id: 'current-program', status: 'active', bonus: false } as const;
const SETTINGS_WITH_GOAL: Partial<Settings> = {
  units: 'imperial',
  weightGoal: { weight: 172, units: 'imperial', direction: 'down' },
};
const ONE_EARLIER_PROGRAM: HistorySize = { dayCount: 120, programCount: 1, measurementDayCount: 4 };
const MID_PROGRAM_OFFSET = 36;
const MID_PROGRAM_MEASUREMENT_DAY_COUNT = 4;

function createJourney(plan: ProgramPlan, todayOffset: number, historySize: HistorySize): Scenario {
  const history = createHistory(plan.startDate, historySize);
  return {
    programs: [...history.programs, createProgramRecords(plan)],
    bodies: [history.body, createCurrentBodyRecords(plan.id, plan.startDate, todayOffset)],
    settings: SETTINGS_WITH_GOAL,
  };
}

function createDayOne(today: LocalDate): Scenario {
  return {
    programs: [
      createProgramRecords({
        ...CURRENT_PROGRAM,
        scheduleId: 'classic',
        startDate: today,
        loggedDayCount: 0,
      }),
    ],
    bodies: [],
    settings: { units: 'imperial' },
  };
}

function createMidProgram(today: LocalDate, historySize = ONE_EARLIER_PROGRAM): Scenario {
  const plan: ProgramPlan = {
    ...CURRENT_PROGRAM,
    scheduleId: 'classic',
    bonus: true,
    startDate: addDays(today, -MID_PROGRAM_OFFSET),
    loggedDayCount: 32,
    skippedDayIndexes: [19],
    delayedDayIndexes: [9, 17, 24, 31],
  };
  return createJourney(plan, MID_PROGRAM_OFFSET, historySize);
}

function createCompleted(today: LocalDate): Scenario {
  const todayOffset = 95;
  const plan: ProgramPlan = {
    ...CURRENT_PROGRAM,
    scheduleId: 'classic',
    status: 'completed',
    startDate: addDays(today, -todayOffset),
    loggedDayCount: 90,
    skippedDayIndexes: [19, 61],
    delayedDayIndexes: [9, 17, 24, 31, 47, 72],
  };
  return createJourney(plan, todayOffset, ONE_EARLIER_PROGRAM);
}

function createTwoWorkouts(today: LocalDate): Scenario {
  const loggedDayCount = 28;
  const startDate = addDays(today, -loggedDayCount);
  // The measurements stop early, so that the day 28 check-in is still open.
  const lastMeasurementOffset = 14;
  return {
    programs: [
      createProgramRecords({
        ...CURRENT_PROGRAM,
        scheduleId: 'doubles',
        startDate,
        loggedDayCount,
        hasPartialDay: true,
      }),
    ],
    bodies: [createCurrentBodyRecords(CURRENT_PROGRAM.id, startDate, loggedDayCount, lastMeasurementOffset)],
    settings: { ...SETTINGS_WITH_GOAL, reminderOn: true },
  };
}

/** `mid-program` with a history that brings each year to 3 programs, 365 weigh-ins and 52 measurement days. */
function createLongHistory(today: LocalDate, yearCount: number): Scenario {
  return createMidProgram(today, {
    dayCount: yearCount * 365 - (MID_PROGRAM_OFFSET + 1),
    programCount: yearCount * 3 - 1,
    measurementDayCount: yearCount * 52 - MID_PROGRAM_MEASUREMENT_DAY_COUNT,
  });
}

export const SCENARIOS = {
  'no-program': () => ({ programs: [], bodies: [], settings: {} }),
  'day-1': createDayOne,
  'mid-program': (today) => createMidProgram(today),
  'two-workouts': createTwoWorkouts,
  completed: createCompleted,
  'ten-years': (today) => createLongHistory(today, 10),
  'hundred-years': (today) => createLongHistory(today, 100),
} satisfies Record<string, (today: LocalDate) => Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
