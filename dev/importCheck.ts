// Runs the app's weight import parser on one file. docs/weight-import.md describes the output.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { toLocalDate } from '@/lib/dates/localDates';
import { UNIT_SYSTEMS, WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { describeRefusal, describeSkippedRow } from '@/lib/weightImport/messages';
import { parseWeightFile } from '@/lib/weightImport/parseWeightFile';
import { listOpenQuestions, listQuestions } from '@/lib/weightImport/questions';
import { resolveRows } from '@/lib/weightImport/resolveRows';
import { DATE_ORDERS, type Answers } from '@/lib/weightImport/types';
import { createI18n } from '@/locales/i18n';

const USAGE = 'Usage: npm run import:check -- FILE [--unit lb|kg] [--date-order dmy|mdy]';

const t = createI18n('en').getFixedT('en');

function parseCommandLine(): { filePath: string; answers: Answers } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const units = UNIT_SYSTEMS.find((candidate) => WEIGHT_SYMBOLS[candidate] === values.unit) ?? null;
  const dateOrder = DATE_ORDERS.find((candidate) => candidate === values['date-order']) ?? null;
  const [filePath] = positionals;

  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);
  if (values.unit !== undefined && units === null) throw new Error(`Invalid --unit ${values.unit}. ${USAGE}`);
  if (values['date-order'] !== undefined && dateOrder === null) {
    throw new Error(`Invalid --date-order ${values['date-order']}. ${USAGE}`);
  }
  return { filePath, answers: { units, dateOrder } };
}

async function checkFile(): Promise<object> {
  const { filePath, answers } = parseCommandLine();
  const result = await parseWeightFile(await readFile(filePath));
  if (result.status === 'refused') {
    const { title, remedy } = describeRefusal(result.refusal, t);
    throw new Error(`${title}. ${remedy}`);
  }

  const questions = listOpenQuestions(listQuestions(result.file), answers);
  if (questions.length > 0) return { questions };

  const { rows, skippedRows } = await resolveRows(result.file, answers, toLocalDate(new Date()));
  for (const row of skippedRows) console.error(`Line ${row.lineNumber}: ${describeSkippedRow(row, t)}`);
  for (const row of rows) {
    if (row.isNoteShortened) console.error(`Line ${row.lineNumber}: note shortened`);
  }
  return {
    entries: rows.map(({ recordedAt, weight, units, note }) => ({
      recordedAt,
      weight,
      unit: units && WEIGHT_SYMBOLS[units],
      note,
    })),
    skippedLineNumbers: skippedRows.map(({ lineNumber }) => lineNumber),
  };
}

checkFile().then(
  (output) => console.log(JSON.stringify(output)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
