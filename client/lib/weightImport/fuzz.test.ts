import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';

import { parseWeightFile } from './parseWeightFile';
import { resolveRows } from './resolveRows';

const SAMPLE_DIRECTORY = 'tests/fixtures/import';
const OPTIONS = { seed: 20270110, numRuns: 2000 };

const samples = readdirSync(SAMPLE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.csv'))
  .map((fileName) => readFileSync(`${SAMPLE_DIRECTORY}/${fileName}`, 'utf8'));

const fragment = fc.oneof(
  fc.constantFrom(...'",;\t\r\n\0:-/. ', '""', 'kg', 'e999', 'Z', '+14:00', 'PM', '9999', 'Date', 'Weight'),
  fc.nat(99).map(String),
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.constant('ñ'.repeat(400)),
);
const edit = fc.record({ offset: fc.nat(), deletedCount: fc.nat(4), insertedText: fragment });

function applyEdit(text, { offset, deletedCount, insertedText }) {
  const start = offset % (text.length + 1);
  return text.slice(0, start) + insertedText + text.slice(start + deletedCount);
}

function isStorable({ recordedAt, weight, note }) {
  const isRealDateTime = new Date(`${recordedAt}:00Z`).toISOString().startsWith(recordedAt);
  return isRealDateTime && weight > 0 && weight <= 1000 && note.length <= 300 && !note.includes('\0');
}

async function expectRefusalOrStorableRows(bytes) {
  const result = await parseWeightFile(bytes);
  if (result.status === 'refused') return;
  const { rows } = await resolveRows(result.file, { units: 'metric', dateOrder: 'mdy' }, '2027-01-10');
  expect(rows.filter((row) => !isStorable(row))).toEqual([]);
}

describe('fuzzing the CSV reader', () => {
  it('gives a refusal or storable rows for arbitrary bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), expectRefusalOrStorableRows),
      OPTIONS,
    );
  });

  it('gives a refusal or storable rows for a mutated sample', async () => {
    const mutatedSample = fc
      .tuple(fc.constantFrom(...samples), fc.array(edit, { minLength: 1, maxLength: 6 }))
      .map(([sample, edits]) => new TextEncoder().encode(edits.reduce(applyEdit, sample)));

    await fc.assert(fc.asyncProperty(mutatedSample, expectRefusalOrStorableRows), OPTIONS);
  });

  it('gives a refusal or storable rows for arbitrary text below a valid header', async () => {
    const file = fc
      .array(fc.oneof(fragment, fc.constantFrom('\n2026-01-05,', '\n5/1/26 7:05,', '80.5')), {
        maxLength: 40,
      })
      .map((fragments) => new TextEncoder().encode(`Date,Weight,Note\n${fragments.join('')}`));

    await fc.assert(fc.asyncProperty(file, expectRefusalOrStorableRows), OPTIONS);
  });
});
