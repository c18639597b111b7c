import fc from 'fast-check';

import { formatChange, formatCountChange, formatQuantity, roundToDecimals } from './numberFormat';
import { convertLength, convertWeight } from './quantities';

it.each([
  [180, '180.0'],
  [14.25, '14.25'],
  [0.1 + 0.2, '0.3'],
  [-3, '−3.0'],
])('formats the typed value %d as %s', (value, expectedText) => {
  expect(formatQuantity({ value, isApproximate: false })).toBe(expectedText);
});

it('formats 80 kg in pounds with one decimal', () => {
  expect(formatQuantity(convertWeight(80, 'metric', 'imperial'))).toBe('176.4');
});

it('formats 14.25 in as centimeters with one decimal', () => {
  expect(formatQuantity(convertLength(14.25, 'imperial', 'metric'))).toBe('36.2');
});

it.each([
  [0.26, '+0.3'],
  [-3.5, '−3.5'],
  [-0.04, '0.0'],
  [0.149, '+0.1'],
])('formats the converted change %d as %s', (value, expectedText) => {
  expect(formatChange({ value, isApproximate: true })).toBe(expectedText);
});

it('formats a change of repetitions without decimals', () => {
  expect(formatCountChange(7)).toBe('+7');
});

it.each([
  ['weight', convertWeight],
  ['length', convertLength],
])('converts any %s to metric and back to the typed value', (_name, convertValue) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), (hundredths) => {
      const metric = convertValue(hundredths / 100, 'imperial', 'metric');
      expect(roundToDecimals(convertValue(metric.value, 'metric', 'imperial').value, 2)).toBe(
        hundredths / 100,
      );
    }),
    { seed: 1 },
  );
});
