import fc from 'fast-check';

import { ArchiveError } from '@/lib/backup/errors';
import { TABLE_NAMES } from '@/lib/backup/notebook';

import { concatBytes } from '../../dev/fakes/bytes';
import { createTestStores } from '../support/testStores';
import { editBackupJson, readArchiveBytes, VERSION_1_BACKUP } from './archives';
import { restoreBackupBytes } from './notebooks';
import { createSampleNotebook } from './sampleNotebook';

const SEED = 6;
const offset = fc.nat(VERSION_1_BACKUP.length - 1);

/** Resolves to null for a refusal, and rejects with any other error. */
function catchRefusal(promise) {
  return promise.catch((error) => (error instanceof ArchiveError ? null : Promise.reject(error)));
}

async function expectRefusalOrOriginal(bytes) {
  const archive = await catchRefusal(readArchiveBytes(bytes));
  if (archive) expect(archive).toMatchObject({ notebook: createSampleNotebook(), missingPhotoCount: 0 });
}

test('inverting any one byte yields a refusal or the original notebook', async () => {
  for (const [index, byte] of VERSION_1_BACKUP.entries()) {
    await expectRefusalOrOriginal(VERSION_1_BACKUP.with(index, byte ^ 0xff));
  }
});

test('truncating at any length yields a refusal', async () => {
  for (const byteCount of VERSION_1_BACKUP.keys()) {
    await expect(readArchiveBytes(VERSION_1_BACKUP.subarray(0, byteCount))).rejects.toMatchObject({
      reason: 'truncated',
    });
  }
});

test('splicing random bytes yields a refusal or the original notebook', async () => {
  const insertion = fc.uint8Array({ maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(offset),
      insertion,
      fc.option(fc.nat(64), { freq: 2 }),
      (start, bytes, count) =>
        expectRefusalOrOriginal(
          concatBytes([
            VERSION_1_BACKUP.subarray(0, start),
            bytes,
            VERSION_1_BACKUP.subarray(start + (count ?? bytes.length)),
          ]),
        ),
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

test('replacing a field with any JSON value yields a refusal or a completed restore', async () => {
  const context = await createTestStores({ scenario: 'no-program' });
  const entryName = fc.constantFrom(
    'roundbook.json',
    ...TABLE_NAMES.map((table) => `records/${table}-1.json`),
  );
  const nearlyValidValue = fc.constantFrom(
    null,
    true,
    0,
    1,
    2,
    -1,
    1.5,
    1e300,
    '',
    'lean',
    'plank',
    'active',
    [],
  );
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(
      entryName,
      fc.nat(),
      fc.oneof(nearlyValidValue, fc.jsonValue()),
      async (name, fieldNumber, replacement) => {
        const bytes = editBackupJson(name, (value) => {
          const target = Array.isArray(value) ? value[0] : value;
          const fields = Object.keys(target);
          target[fields[fieldNumber % fields.length]] = replacement;
        });
        outcomes.add((await catchRefusal(restoreBackupBytes(context, bytes))) ? 'restored' : 'refused');
      },
    ),
    { seed: SEED, numRuns: 600 },
  );

  expect(outcomes).toEqual(new Set(['restored', 'refused']));
});
