import { addDays } from '@/lib/dates/localDates';
import { formatChange } from '@/lib/numbers/numberFormat';

import { computeTrend, computeWeeklyRate, getDailyWeights } from './trend';

function createDailyWeights(weightsByDayOffset) {
  const entries = Object.entries(weightsByDayOffset).map(([dayOffset, weight]) => ({
    recordedAt: `${addDays('2027-01-01', Number(dayOffset))}T07:00`,
    weight,
    units: 'imperial',
  }));
  return getDailyWeights(entries, 'imperial');
}

describe('getDailyWeights', () => {
  it('uses the first weigh-in of each day', () => {
    const entries = [
      { recordedAt: '2027-01-01T07:05', weight: 180, units: 'imperial' },
      { recordedAt: '2027-01-01T21:40', weight: 183, units: 'imperial' },
      { recordedAt: '2027-01-02T07:00', weight: 181, units: 'imperial' },
    ];
    expect(getDailyWeights(entries, 'imperial').map(({ value }) => value)).toEqual([180, 181]);
  });

  it('converts to the display units', () => {
    const entries = [{ recordedAt: '2027-01-01T07:05', weight: 100, units: 'imperial' }];
    expect(getDailyWeights(entries, 'metric')[0].value).toBeCloseTo(45.36);
  });
});

describe('computeTrend', () => {
  it('gives 180, 180.133, 179.982, 178.097 for 180, 181, 179, 177 on days 0, 1, 2, 9', () => {
    const trend = computeTrend(createDailyWeights({ 0: 180, 1: 181, 2: 179, 9: 177 }));
    expect(trend.map(({ value }) => value.toFixed(3))).toEqual(['180.000', '180.133', '179.982', '178.097']);
  });
});

describe('computeWeeklyRate', () => {
  it('reads −1.4 for a loss of 0.2 a day', () => {
    const dailyWeights = createDailyWeights({ 0: 180, 1: 179.8, 4: 179.2, 7: 178.6 });
    expect(formatChange(computeWeeklyRate(dailyWeights, '2027-01-08'))).toBe('−1.4');
  });

  it('returns null for 3 days', () => {
    expect(computeWeeklyRate(createDailyWeights({ 0: 180, 5: 179, 10: 178 }), '2027-01-11')).toBeNull();
  });

  it('returns null for 4 days that span 6', () => {
    const dailyWeights = createDailyWeights({ 0: 180, 2: 179, 4: 178, 6: 177 });
    expect(computeWeeklyRate(dailyWeights, '2027-01-07')).toBeNull();
  });

  it('ignores weights before the last 21 days', () => {
    const dailyWeights = createDailyWeights({ 0: 250, 1: 180, 8: 179, 15: 178, 21: 177.143 });
    expect(computeWeeklyRate(dailyWeights, '2027-01-22').value).toBeCloseTo(-1);
  });
});
