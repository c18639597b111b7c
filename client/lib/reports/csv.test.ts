import Papa from 'papaparse';

import { renderCsv } from './csv';

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(renderCsv([['Date'], ['2027-01-10']])).toBe('\uFEFFDate\r\n2027-01-10\r\n');
});

it('writes a negative number with an ASCII minus and no apostrophe', () => {
  expect(renderCsv([[-3.5, null, 0]])).toBe('\uFEFF-3.5,,0\r\n');
});

it('keeps markup, commas, quotes and line breaks in one cell', () => {
  const note = '<b>=1+1, "ñ"\nsecond line';
  expect(Papa.parse(renderCsv([['a', note]]), { skipEmptyLines: true }).data).toEqual([['a', note]]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line', "'=1+1"])(
  'prefixes the text %j with an apostrophe',
  (text) => {
    expect(renderCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
  },
);
