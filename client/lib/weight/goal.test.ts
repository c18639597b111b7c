import { createGoal, getGoalProgress } from './goal';

const TODAY = '2027-01-10';
const LOSS_GOAL = { weight: 172, units: 'imperial', direction: 'down' };
const GAIN_GOAL = { weight: 190, units: 'imperial', direction: 'up' };

function getProgress(goal, { latestDate = TODAY, latestWeight = 180.4, trend = 181.3, weeklyRate = -1.2 }) {
  const status = {
    latestDate,
    latestWeight: { value: latestWeight, isApproximate: false },
    trend: { value: trend, isApproximate: true },
    weeklyRate: weeklyRate === null ? null : { value: weeklyRate, isApproximate: true },
  };
  return getGoalProgress(goal, status, 'imperial', TODAY);
}

describe('createGoal', () => {
  it('points down for a goal below the latest weight', () => {
    expect(createGoal(172, 'imperial', { weight: 180, units: 'imperial' }).direction).toBe('down');
  });

  it('points up for a goal in kilograms above a latest weight in pounds', () => {
    expect(createGoal(90, 'metric', { weight: 180, units: 'imperial' }).direction).toBe('up');
  });
});

describe('getGoalProgress', () => {
  it('extends the trend at the weekly rate to a lower goal', () => {
    expect(getProgress(LOSS_GOAL, {})).toEqual({ status: 'pending', expectedDate: '2027-03-05' });
  });

  it('extends the trend at the weekly rate to a higher goal', () => {
    expect(getProgress(GAIN_GOAL, { trend: 188, weeklyRate: 1 }).expectedDate).toBe('2027-01-24');
  });

  it.each([
    ['there is no rate', { weeklyRate: null }],
    ['the rate points away from the goal', { weeklyRate: 0.5 }],
    ['the date is more than a year ahead', { weeklyRate: -0.1 }],
    ['the last weigh-in is 15 days old', { latestDate: '2026-12-26' }],
  ])('gives no date when %s', (_, status) => {
    expect(getProgress(LOSS_GOAL, status)).toEqual({ status: 'pending', expectedDate: null });
  });

  it('counts from the last weigh-in when it is 14 days old', () => {
    expect(getProgress(LOSS_GOAL, { latestDate: '2026-12-27' }).expectedDate).toBe('2027-02-19');
  });

  it('gives tomorrow when the trend has passed the goal and the latest weight has not', () => {
    expect(getProgress(LOSS_GOAL, { latestWeight: 172.4, trend: 171.8 }).expectedDate).toBe('2027-01-11');
  });

  it.each([
    ['at a lower goal', LOSS_GOAL, 172],
    ['below a lower goal', LOSS_GOAL, 170],
    ['above a higher goal', GAIN_GOAL, 191],
  ])('is reached when the latest weight is %s', (_, goal, latestWeight) => {
    expect(getProgress(goal, { latestWeight })).toEqual({ status: 'reached' });
  });
});
