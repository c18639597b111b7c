import { parseWeightCell } from './weightCell';

describe('parseWeightCell', () => {
  it.each([
    ['81.35', { weight: 81.35, decimalCount: 2, units: null }],
    ['68,4', { weight: 68.4, decimalCount: 1, units: null }],
    ["68'4 kilos", { weight: 68.4, decimalCount: 1, units: 'metric' }],
    ['203\u00a0Lbs.', { weight: 203, decimalCount: 0, units: 'imperial' }],
    ['77.30001', { weight: 77.3, decimalCount: 2, units: null }],
    ['7.24E+01', { weight: 72.4, decimalCount: 1, units: null }],
    ['８１.６kg', { weight: 81.6, decimalCount: 1, units: 'metric' }],
  ])('reads %s', (text, expected) => {
    expect(parseWeightCell(text)).toEqual(expected);
  });

  it.each(['n/a', 'NaN', 'Infinity', '#DIV/0!', 'about 80', '12 st', '80%', '1,234', '1.234,5', '0x50'])(
    'reads no weight from %s',
    (text) => {
      expect(parseWeightCell(text)).toBeNull();
    },
  );
});
