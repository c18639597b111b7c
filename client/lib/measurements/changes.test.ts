import { formatChange } from '@/lib/numbers/numberFormat';

import { ALL_TAPE_VALUES, buildDay } from '../../../tests/support/measurementDays';
import { getDifference, getFieldChange, getOverallChange, pairWithPreviousDays } from './changes';

const dayOf100 = buildDay('2027-01-01', ALL_TAPE_VALUES);
const dayOf96AndAHalf = buildDay('2027-01-02', { ...ALL_TAPE_VALUES, waist: 21.5 });
const waistOnlyDays = [buildDay('2027-01-03', { waist: 21 }), buildDay('2027-01-04', { waist: 20 })];

describe('getOverallChange', () => {
  test('is the latest total minus the first, with both dates', () => {
    expect(getOverallChange([dayOf100, dayOf96AndAHalf], 'imperial')).toMatchObject({
      first: { date: '2027-01-01', quantity: { value: 100 } },
      latest: { date: '2027-01-02', quantity: { value: 96.5 } },
      change: { value: -3.5 },
    });
  });

  test('stays −3.5 when two waist-only days follow totals of 100 and 96.5', () => {
    expect(getOverallChange([dayOf100, dayOf96AndAHalf, ...waistOnlyDays], 'imperial')?.change.value).toBe(
      -3.5,
    );
  });

  test('uses a group with fewer fields when the fullest group has one day', () => {
    expect(getOverallChange([dayOf100, ...waistOnlyDays], 'imperial')).toMatchObject({
      fields: ['waist'],
      change: { value: -1 },
    });
  });

  test('uses the group with the most recent day when field counts are equal', () => {
    const days = [buildDay('2027-01-02', { arm: 14 }), ...waistOnlyDays, buildDay('2027-01-05', { arm: 15 })];
    expect(getOverallChange(days, 'imperial')?.fields).toEqual(['arm']);
  });

  test('is null when no two days have the same tape fields', () => {
    expect(getOverallChange([dayOf100, buildDay('2027-01-03', { waist: 21 })], 'imperial')).toBeNull();
  });

  test('is null when the days have only weights', () => {
    const days = [buildDay('2027-01-01', { weight: 180 }), buildDay('2027-01-02', { weight: 179 })];
    expect(getOverallChange(days, 'imperial')).toBeNull();
  });
});

describe('getFieldChange', () => {
  test('spans every day that has the field, whatever its other fields', () => {
    expect(getFieldChange([dayOf100, ...waistOnlyDays], 'waist', 'imperial')?.change.value).toBe(-5);
  });

  test('is null when one day has the field', () => {
    expect(getFieldChange([dayOf100, ...waistOnlyDays], 'chest', 'imperial')).toBeNull();
  });

  test('reads −3.6 in imperial from 180 lb to 80 kg', () => {
    const days = [
      buildDay('2027-01-01', { weight: 180 }),
      buildDay('2027-01-02', { weight: 80, units: 'metric' }),
    ];
    expect(formatChange(getFieldChange(days, 'weight', 'imperial')!.change)).toBe('−3.6');
  });
});

test('pairs a day with the latest earlier day that has the same tape fields', () => {
  const pairs = pairWithPreviousDays([dayOf100, ...waistOnlyDays, buildDay('2027-01-05', ALL_TAPE_VALUES)]);
  expect(pairs.map(({ previousDay }) => previousDay?.date)).toEqual([
    undefined,
    undefined,
    '2027-01-03',
    '2027-01-01',
  ]);
});

test('gives no difference between totals of different fields', () => {
  expect(getDifference(dayOf100, buildDay('2027-01-03', { waist: 21 }), 'total', 'imperial')).toBeNull();
});
