import { parseCsv, resolveCsv } from '../../../tests/support/weightCsv';
import { listQuestions } from './questions';

describe('listQuestions', () => {
  it.each([
    ['neither is settled', 'Date,Weight\n02/04/2026,80', ['unit', 'dateOrder']],
    ['only some rows name a unit', 'Date,Weight\n2026-04-02,80 kg\n2026-04-03,81', ['unit']],
    ['the dates prove both orders', 'Date,kg\n19/01/2026,80\n01/20/2026,81', ['dateOrder']],
    ['one date proves the order', 'Date,kg\n02/04/2026,80\n19/04/2026,81', []],
    ['a row without a weight proves the order', 'Date,kg\n02/04/2026,80\n19/04/2026,', []],
    ['the heading states the order', 'Fecha (dd/mm/aaaa),kg\n02/04/2026,80', []],
    ['both orders give the same date', 'Date,kg\n04/04/2026,80', []],
  ])('lists the open questions when %s', async (_condition, text, expected) => {
    expect(listQuestions(await parseCsv(text))).toEqual(expected);
  });
});

describe('answers', () => {
  it('applies the unit only to rows that name none', async () => {
    const { rows } = await resolveCsv('Date,Weight\n2026-04-02,80 kg\n2026-04-03,176', { units: 'imperial' });

    expect(rows.map(({ units }) => units)).toEqual(['metric', 'imperial']);
  });

  it('does not override a date order that the file proves', async () => {
    const { rows } = await resolveCsv('Date,kg\n02/04/2026,80\n02/19/2026,81', { dateOrder: 'dmy' });

    expect(rows.map(({ recordedAt }) => recordedAt)).toEqual(['2026-02-04T12:00', '2026-02-19T12:00']);
  });

  it('skips the dates that contradict the chosen order', async () => {
    const { skippedRows } = await resolveCsv('Date,kg\n19/01/2026,80\n01/20/2026,81', { dateOrder: 'dmy' });

    expect(skippedRows).toEqual([{ lineNumber: 3, reason: 'invalidDate', text: '01/20/2026' }]);
  });
});
