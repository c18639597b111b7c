import { resolveCsv } from '../../../tests/support/weightCsv';
import { parseWeightFile } from './parseWeightFile';

async function readRefusal(content) {
  const result = await parseWeightFile(
    typeof content === 'string' ? new TextEncoder().encode(content) : content,
  );
  return result.refusal;
}

async function readWeights(text) {
  const { rows } = await resolveCsv(text);
  return rows.map(({ recordedAt, weight, units }) => `${recordedAt} ${weight} ${units}`);
}

describe('a file as people save it', () => {
  it.each([
    ['commas', 'Date,Weight (kg),Note\n2026-01-05,68.4,"a, b"\n'],
    ['semicolons and decimal commas', 'Fecha;Peso (kg);Nota\n2026-01-05;68,4;a, b\n'],
    ['tabs', 'Date\tWeight (kg)\tNote\n2026-01-05\t68,4\ta, b'],
    ['a byte order mark and CRLF', '\ufeffDate,Weight (kg),Note\r\n2026-01-05,68.4,"a, b"\r\n'],
    ['mixed line endings', 'Diary\rDate,Weight (kg),Note\r\n2026-01-05,68.4,"a, b"\n'],
    ['title and empty rows', 'sep=;\nWeight, by date\n;;\nDate;Weight kg;Note\n;;\n2026-01-05;68.4;a, b\n;;'],
    ['spaces after commas', 'Date, "Weight (kg)", Note\n2026-01-05, 68.4, "a, b"'],
    ['an unquoted comma in the last note', 'Date,Weight (kg),Note\n2026-01-05,68.4,a, b'],
    ['reordered columns', 'NOTE,GOAL WEIGHT,KG,DAY,DATE\n"a, b",60,68.4,Monday,2026-01-05'],
    ['a row of units', 'Date,Weight,Note\n,(kg),\n2026-01-05,68.4,"a, b"'],
    ['a unit above the header', '#Units: kg\nDate,Weight,Note\n2026-01-05,68.4,"a, b"'],
    ['the weight in grams', 'timestamp,weight grams,Note\n2026-01-05,68400,"a, b"'],
    ['one person in every row', 'Time,Family Members,WEIGHT (kg),Note\n2026-01-05,Sam,68.4,"a, b"'],
    ['the weight in two units', 'Date,Weight (kg),Weight (lb),Note\n2026-01-05,68.4,150.8,"a, b"'],
  ])('gives the same entry with %s', async (_variation, text) => {
    expect(await resolveCsv(text)).toMatchObject({
      rows: [{ recordedAt: '2026-01-05T12:00', weight: 68.4, units: 'metric', note: 'a, b' }],
      skippedRows: [],
    });
  });

  it('takes the unit in a cell over the unit in the header', async () => {
    expect(await readWeights('Date,Weight (kg)\n2026-01-05,150 lb')).toEqual([
      '2026-01-05T12:00 150 imperial',
    ]);
  });

  it('follows the columns of a second header', async () => {
    const text = 'Date,Weight (kg)\n2026-01-05,68\nDate,Fat,Weight (lb)\n2026-01-06,20,150';

    expect(await readWeights(text)).toEqual(['2026-01-05T12:00 68 metric', '2026-01-06T12:00 150 imperial']);
  });

  it('ignores another table below the weights', async () => {
    const text = 'Body\nDate,Weight (kg)\n2026-01-05,68\n\nActivities\nDate,Calories\n2026-01-05,900';

    expect(await readWeights(text)).toEqual(['2026-01-05T12:00 68 metric']);
  });

  it('ignores rows that hold no weight', async () => {
    const text = 'Date,Weight (kg)\n2026-01-05,\n2026-01-06,--\n2026-01-07,0.0\nWeek 2,';

    expect(await resolveCsv(text)).toEqual({ rows: [], skippedRows: [] });
  });
});

describe('skipped rows', () => {
  it.each([
    [',,68,kg', 'missingDate', ''],
    ['Total,,68,kg', 'invalidDate', 'Total'],
    ['9999-12-31T23:59-14:00,,68,kg', 'invalidDate', '9999-12-31T23:59-14:00'],
    ['2026-01-05,dawn,68,kg', 'invalidTime', 'dawn'],
    ['2027-01-11,,68,kg', 'futureDate', '2027-01-11'],
    ['2026-01-05,,n/a,kg', 'invalidWeight', 'n/a'],
    ['2026-01-05,,1000.1,kg', 'weightOutOfRange', '1000.1'],
    ['2026-01-05,,-68,kg', 'weightOutOfRange', '-68'],
    ['2026-01-05,,11,st', 'invalidUnit', 'st'],
    ['2026-01-05,,68,4,kg', 'misalignedCells', '2026-01-05,,68,4,kg'],
    ['2026-01-05;;68;kg', 'misalignedCells', '2026-01-05;;68;kg'],
  ])('lists %s as %s', async (line, reason, text) => {
    expect(await resolveCsv(`Date,Time,Weight,Unit\n${line}`)).toEqual({
      rows: [],
      skippedRows: [{ lineNumber: 2, reason, text }],
    });
  });

  it('does not read an unquoted decimal comma as a weight and a note', async () => {
    const { skippedRows } = await resolveCsv('Fecha,Peso (kg),Nota\n2026-01-05,68,4');

    expect(skippedRows).toMatchObject([{ reason: 'misalignedCells' }]);
  });

  it('accepts a row dated today', async () => {
    expect(await readWeights('Date,kg\n2027-01-10,68')).toEqual(['2027-01-10T12:00 68 metric']);
  });

  it('counts empty lines and line breaks inside a note in the line number', async () => {
    const { skippedRows } = await resolveCsv('\nDate,kg,Note\n2026-01-05,68,"a\r\nb"\n\n2026-01-06,n/a,');

    expect(skippedRows).toMatchObject([{ lineNumber: 6 }]);
  });

  it('does not give the times below an unreadable date the date before it', async () => {
    const { skippedRows } = await resolveCsv('Time,kg\n2026-01-05,\n7:00,68\nSmarch 6,\n7:00,69');

    expect(skippedRows).toMatchObject([{ lineNumber: 5, reason: 'invalidDate' }]);
  });
});

describe('notes', () => {
  async function readNote(cell) {
    const { rows } = await resolveCsv(`Date,kg,Note\n2026-01-05,68.4,${cell}`);
    return rows[0];
  }

  it('keeps a note of 300 characters whole', async () => {
    expect(await readNote('a'.repeat(300))).toMatchObject({ note: 'a'.repeat(300), isNoteShortened: false });
  });

  it('shortens and flags a note of 301 characters', async () => {
    expect(await readNote('a'.repeat(301))).toMatchObject({
      note: `${'a'.repeat(299)}…`,
      isNoteShortened: true,
    });
  });

  it('does not split an emoji when it shortens a note', async () => {
    expect((await readNote('💪'.repeat(400))).note).toBe(`${'💪'.repeat(149)}…`);
  });

  it('removes the apostrophe that escapes a formula', async () => {
    expect((await readNote("'=1+1")).note).toBe('=1+1');
  });

  it('keeps any other leading apostrophe', async () => {
    expect((await readNote("'tis the season")).note).toBe("'tis the season");
  });
});

describe('refusals', () => {
  it.each([
    ['empty', ' \n'],
    ['noHeader', '2026-01-05,68.4'],
    ['noDateColumn', 'Week,Weight\n1,68'],
    ['noWeightColumn', 'Date,Goal weight,Weight trend\n2026-01-05,60,68'],
    ['noWeightColumn', 'Date,Exercise,Weight (kg),Reps\n2026-01-05,Squat,100,5'],
    ['severalWeightColumns', 'Ana,,Luis,\nDate,Weight,Date,Weight\n2026-01-05,60,2026-01-05,80'],
    ['severalPeople', 'Time,Family Members,WEIGHT (kg)\n2026-01-05,Sam,68.4\n2026-01-05,Alex,92.2'],
  ])('gives %s for %j', async (reason, text) => {
    expect(await readRefusal(text)).toEqual({ reason });
  });

  it.each(['latin1', 'utf16le'])('refuses %s text as not UTF-8', async (encoding) => {
    const bytes = Buffer.from('Fecha;Peso;Nota\n2026-01-05;68;Año', encoding);

    expect(await readRefusal(bytes)).toEqual({ reason: 'notUtf8' });
  });

  it('names the line of a quote that would absorb the rows after it', async () => {
    const text = 'Date,kg,Note\n2026-01-05,68,"heavy day\n2026-01-06,69,';

    expect(await readRefusal(text)).toEqual({ reason: 'unclosedQuote', lineNumber: 2 });
  });

  it('refuses a file over 10 MB', async () => {
    expect(await readRefusal(new Uint8Array(10 * 1024 * 1024 + 1))).toEqual({ reason: 'tooLarge' });
  });

  it('refuses 100,001 rows', async () => {
    expect(await readRefusal(`Date,kg\n${'2026-01-05,68\n'.repeat(100_001)}`)).toEqual({
      reason: 'tooManyRows',
    });
  });

  it('reads all of 100,000 rows', async () => {
    const { rows } = await resolveCsv(`Title\nDate,kg\n${'2026-01-05,68\n'.repeat(100_000)}`);

    expect(rows.length).toBe(100_000);
  });
});
