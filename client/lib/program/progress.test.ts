import fc from 'fast-check';

import { getProgress } from './progress';

const statusArbitrary = fc.constantFrom('done', 'skipped', null);
/** One array of workout statuses per day. */
const daysArbitrary = fc.array(fc.array(statusArbitrary, { minLength: 1, maxLength: 2 }), {
  minLength: 1,
  maxLength: 30,
});

function createLog(statusesByDay, performedDate = '2027-01-10') {
  return {
    program: { id: 'program' },
    days: statusesByDay.map((statuses, offset) => ({
      dayIndex: offset + 1,
      workouts: statuses.map(() => 'CVX'),
    })),
    entries: statusesByDay.flatMap((statuses, offset) =>
      statuses.flatMap((status, workoutIndex) =>
        status ? { dayIndex: offset + 1, workoutIndex, status, performedDate, workoutName: 'CVX' } : [],
      ),
    ),
  };
}

it('points at the lowest day with an open workout', () => {
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      const openOffset = days.findIndex((statuses) => statuses.includes(null));
      expect(getProgress(createLog(days)).nextDay?.dayIndex ?? 0).toBe(openOffset + 1);
    }),
    { seed: 1 },
  );
});

it('gives the same next day and percent whatever the dates of the entries', () => {
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      const early = getProgress(createLog(days, '2020-01-01'));
      const late = getProgress(createLog(days, '2027-01-10'));
      expect([early.nextDay?.dayIndex, early.percent]).toEqual([late.nextDay?.dayIndex, late.percent]);
    }),
    { seed: 1 },
  );
});

it('keeps the percent when every open workout is skipped', () => {
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      const skippedDays = days.map((statuses) => statuses.map((status) => status ?? 'skipped'));
      expect(getProgress(createLog(skippedDays)).percent).toBe(getProgress(createLog(days)).percent);
    }),
    { seed: 1 },
  );
});

it('gives each kind of day its state', () => {
  const { days } = getProgress(
    createLog([['done'], ['skipped'], ['done', 'skipped'], [null], ['done', null], [null]]),
  );
  expect(days.map(({ state }) => state)).toEqual([
    'done',
    'skipped',
    'partial',
    'next',
    'partial',
    'pending',
  ]);
});
