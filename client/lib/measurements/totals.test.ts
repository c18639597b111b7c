import { buildDay } from '../../../tests/support/measurementDays';
import { getQuantity, getTotal } from './totals';

test('adds the filled tape fields and leaves out the weight', () => {
  const day = buildDay('2027-01-01', { weight: 180, chest: 41.5, arm: 14.25 });
  expect(getTotal(day, 'imperial')).toEqual({ value: 55.75, isApproximate: false });
});

test('has no total when no tape field is filled', () => {
  expect(getTotal(buildDay('2027-01-01', { weight: 180 }), 'imperial')).toBeNull();
});

test('converts the total of an imperial day to centimeters', () => {
  const day = buildDay('2027-01-01', { chest: 40, arm: 10 });
  expect(getTotal(day, 'metric')).toEqual({ value: expect.closeTo(127), isApproximate: true });
});

test('converts the weight as a weight, not as a length', () => {
  const day = buildDay('2027-01-01', { weight: 100 });
  expect(getQuantity(day, 'weight', 'metric')?.value).toBeCloseTo(45.36);
});
