import fc from 'fast-check';

import { getDotSuggestion, parseNumberInput, toInputText } from './numberInput';

it.each([
  ['25', 25],
  ['25.00', 25],
  [' 65.5 ', 65.5],
  ['0.01', 0.01],
  ['1000', 1000],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseNumberInput(text)).toEqual({ status: 'valid', value: expectedValue });
});

it.each([
  ['25,00', 'comma'],
  ['25.', 'format'],
  ['.5', 'format'],
  ['-3', 'format'],
  ['1e2', 'format'],
  ['25.125', 'tooManyDecimals'],
  ['0.00', 'zero'],
  ['1000.01', 'tooLarge'],
])('rejects "%s" with the error %s', (text, expectedError) => {
  expect(parseNumberInput(text)).toMatchObject({ status: 'invalid', error: expectedError });
});

it('treats whitespace as empty', () => {
  expect(parseNumberInput('  ').status).toBe('empty');
});

it('accepts 0 when the rules allow it', () => {
  expect(parseNumberInput('0', { allowsZero: true }).value).toBe(0);
});

it('rejects decimals when the rules require an integer', () => {
  expect(parseNumberInput('8.5', { isInteger: true })).toMatchObject({ error: 'notWhole' });
});

it('suggests a dot when that makes the text valid', () => {
  expect(getDotSuggestion('35,50')).toBe('35.50');
});

it('suggests nothing for a thousands separator', () => {
  expect(getDotSuggestion('1,000')).toBeNull();
});

it('parses the input text of every storable value back to that value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), (hundredths) => {
      expect(parseNumberInput(toInputText(hundredths / 100)).value).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});
