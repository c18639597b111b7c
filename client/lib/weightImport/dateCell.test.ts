import { parseDateCell, toDateReadings } from './dateCell';

function readDateTime(text) {
  const cell = parseDateCell(text);
  return cell?.date ? toDateReadings(cell.date, cell.clockTime) : null;
}

describe('date cells', () => {
  it.each([
    ['2026-03-19', '2026-03-19T12:00'],
    ['2026/3/9 7:05', '2026-03-09T07:05'],
    ['20260319', '2026-03-19T12:00'],
    ['2026-03-19T07:41:59.999', '2026-03-19T07:41'],
    ['19 Mar 2026 07:41', '2026-03-19T07:41'],
    ['19-ene-26', '2026-01-19T12:00'],
    ['miércoles, 7 de enero de 2026', '2026-01-07T12:00'],
    ['mar, 6 ene. 2026, 9:05 p.\u00a0m.', '2026-01-06T21:05'],
    ['Mar 13, 2026', '2026-03-13T12:00'],
    ['2026 Mar 13', '2026-03-13T12:00'],
    ['Saturday, July 4th, 2026 at 7 am', '2026-07-04T07:00'],
    ['AUGUST 4, 2026 12:10\u202fAM', '2026-08-04T00:10'],
    ['August 4, 2026 12:10 PM', '2026-08-04T12:10'],
    ['2024-02-29', '2024-02-29T12:00'],
    ['46100', '2026-03-19T12:00'],
    ['46100,3201388888', '2026-03-19T07:41'],
  ])('reads %s as %s in both orders', (text, expected) => {
    expect(readDateTime(text)).toEqual({ dmy: expected, mdy: expected });
  });

  it.each(['02/04/2026', '2.4.2026', '02-04-2026', '2/4/26'])('keeps both readings of %s', (text) => {
    expect(readDateTime(text)).toEqual({ dmy: '2026-04-02T12:00', mdy: '2026-02-04T12:00' });
  });

  it('gives no month-first reading when the first number is above 12', () => {
    expect(readDateTime('19/01/2026')).toEqual({ dmy: '2026-01-19T12:00', mdy: null });
  });

  it.each(['2026-03-08 02:30', '2026-03-29 02:30', '2026-09-27 02:30'])(
    'keeps %s, which is in a daylight-saving gap in some zones',
    (text) => {
      expect(readDateTime(text).dmy).toBe(text.replace(' ', 'T'));
    },
  );

  it.each([
    '2026-02-11T23:30:00.000Z',
    '2026-02-12T05:00:00+05:30',
    '2026-02-11 18:30:00 -0500',
    '2026-02-11 23:30 UTC',
    '1770852600',
    '1770852600000',
  ])('converts %s to the local time of its instant', (text) => {
    expect(new Date(readDateTime(text).dmy).toISOString()).toBe('2026-02-11T23:30:00.000Z');
  });

  it.each([
    '2026-02-29',
    '31/04/2026',
    '13/13/2026',
    '0026-01-05',
    '26-01-05',
    '5 Jan',
    '5 Foo 2026',
    '2026-01-05 25:00',
    '2026-01-05 13:00 PM',
    '2026-01-05 07:00 EST',
    '12',
    'Total',
  ])('reads no date from %s', (text) => {
    expect(readDateTime(text)).toBeNull();
  });
});
