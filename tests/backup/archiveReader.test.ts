import { strToU8, unzipSync, zipSync } from 'fflate';

import { readArchive } from '@/lib/backup/archiveReader';

import {
  editBackup,
  editBackupJson,
  editDirectoryField,
  ignoreProgress,
  readArchiveBytes,
  VERSION_1_BACKUP,
} from './archives';
import { createSampleNotebook } from './sampleNotebook';

/** Offsets in a central directory header. */
const FLAGS_AND_METHOD = 8;
const CRC = 16;
const INFLATED_SIZE = 24;

const WEIGHTS_PAGE = 'records/weightEntries-1.json';

function renameEntries(getName, extraEntries = {}, options = {}) {
  const entries = Object.entries(unzipSync(VERSION_1_BACKUP)).map(([name, bytes]) => [getName(name), bytes]);
  return zipSync({ ...extraEntries, ...Object.fromEntries(entries) }, options);
}

function replaceText(text, replacement, { isLast = false } = {}) {
  const bytes = Buffer.from(VERSION_1_BACKUP);
  bytes.write(replacement, isLast ? bytes.lastIndexOf(text) : bytes.indexOf(text));
  return new Uint8Array(bytes);
}

function addEntry(name) {
  return editBackup((entries) => (entries[name] = strToU8('x')));
}

describe('an archive that was extracted and zipped again', () => {
  test.each([
    ['with stored entries', () => renameEntries((name) => name, {}, { level: 0 })],
    [
      'by macOS',
      () =>
        renameEntries((name) => `Mi copia ñ/${name}`, {
          'Mi copia ñ/': new Uint8Array(),
          'Mi copia ñ/.DS_Store': strToU8('x'),
          '__MACOSX/Mi copia ñ/._roundbook.json': strToU8('x'),
          '__MACOSX/Mi copia ñ/photos/._front.jpg': strToU8('x'),
        }),
    ],
    ['with backslashes in its names', () => renameEntries((name) => `backup/${name}`.replaceAll('/', '\\'))],
  ])('%s is read whole', async (_, createBytes) => {
    const archive = await readArchiveBytes(createBytes());

    expect(archive.notebook).toEqual(createSampleNotebook());
    expect([...archive.photoEntries.keys()]).toEqual(['front.jpg', 'side.jpg']);
  });
});

test('a photo that is absent from the archive is counted, and the rest is read', async () => {
  const archive = await readArchiveBytes(editBackup((entries) => delete entries['photos/front.jpg']));

  expect(archive.missingPhotoCount).toBe(1);
  expect([...archive.photoEntries.keys()]).toEqual(['side.jpg']);
});

test.each([
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['half an archive', 'truncated', () => VERSION_1_BACKUP.subarray(0, VERSION_1_BACKUP.length / 2)],
  ['an absent page of records', 'truncated', () => editBackup((entries) => delete entries[WEIGHTS_PAGE])],
  ['changed bytes in a photo', 'corrupted', () => replaceText('600x800', '900')],
  ['a changed entry name', 'corrupted', () => replaceText('photos/side', 'photos/tide', { isLast: true })],
  ['a wrong CRC-32', 'corrupted', () => editDirectoryField(WEIGHTS_PAGE, CRC, 1)],
  ['an entry larger than declared', 'corrupted', () => editDirectoryField(WEIGHTS_PAGE, INFLATED_SIZE, 10)],
  [
    'an entry smaller than declared',
    'corrupted',
    () => editDirectoryField(WEIGHTS_PAGE, INFLATED_SIZE, 9000),
  ],
  ['a page that is not JSON', 'corrupted', () => addEntry(WEIGHTS_PAGE)],
  ['two entries with one name', 'corrupted', () => addEntry('photos\\side.jpg')],
  [
    'an encrypted entry',
    'unsupportedZip',
    () => editDirectoryField(WEIGHTS_PAGE, FLAGS_AND_METHOD, 0x8_0001),
  ],
  ['a bzip2 entry', 'unsupportedZip', () => editDirectoryField(WEIGHTS_PAGE, FLAGS_AND_METHOD, 0xc_0000)],
  ['a text file', 'foreign', () => strToU8('Date,Weight\n2027-01-10,180\n')],
  ['another app’s ZIP', 'foreign', () => zipSync({ 'manifest.json': strToU8('{"version":1}') })],
  ['another format', 'foreign', () => editBackupJson('roundbook.json', (value) => (value.format = 'other'))],
  ['two backups in one ZIP', 'foreign', () => addEntry('older/roundbook.json')],
  [
    'version 2 with unknown content',
    'newerVersion',
    () => editBackupJson('roundbook.json', (value) => Object.assign(value, { version: 2, settings: [] })),
  ],
  ['an entry name with ..', 'unsafeName', () => addEntry('photos/../../roundbook.db')],
  ['an entry name with ..\\', 'unsafeName', () => addEntry('photos\\..\\x.jpg')],
  ['an absolute entry name', 'unsafeName', () => addEntry('/photos/x.jpg')],
  [
    'a photo file name with ..',
    'unsafeName',
    () => editBackupJson('records/measurementDays-1.json', ([day]) => (day.photoFileNames = ['../x.jpg'])),
  ],
  [
    'an invalid setting',
    'invalidRecord',
    () => editBackupJson('roundbook.json', ({ settings }) => (settings.reminderTime = '25:00')),
  ],
  ['JSON over 100 MB', 'recordsTooLarge', () => editDirectoryField(WEIGHTS_PAGE, INFLATED_SIZE, 100_000_000)],
  [
    'a photo over 20 MB',
    'photoTooLarge',
    () => editDirectoryField('photos/side.jpg', INFLATED_SIZE, 20_000_001),
  ],
  ['content over 2 GB', 'archiveTooLarge', () => editDirectoryField('photos/side.jpg', INFLATED_SIZE, 2e9)],
])('%s is refused as %s', async (_, reason, createBytes) => {
  await expect(readArchiveBytes(createBytes())).rejects.toMatchObject({ reason });
});

test('a file over 2 GB is refused without a read', async () => {
  const readBytes = jest.fn();

  await expect(readArchive({ byteCount: 2_000_000_001, readBytes }, ignoreProgress)).rejects.toMatchObject({
    reason: 'archiveTooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([
  ['weightEntries', 1, { weight: 0 }],
  ['weightEntries', 1, { weight: '80' }],
  ['weightEntries', 1, { recordedAt: '2026-02-30T07:00' }],
  ['weightEntries', 1, { note: 'x'.repeat(301) }],
  ['weightEntries', 1, { id: 'weight-1' }],
  ['programs', 0, { bonus: true }],
  ['programs', 0, { startDate: '2026-13-01' }],
  ['workoutEntries', 1, { dayIndex: 1 }],
  ['workoutEntries', 1, { dayIndex: 91 }],
  ['workoutEntries', 1, { workoutIndex: 1 }],
  ['workoutEntries', 1, { difficulty: 3 }],
  ['workoutEntries', 0, { programId: 'absent' }],
  ['dismissedPrompts', 0, { programId: 'absent' }],
  ['setResults', 0, { exerciseId: 'absent' }],
  ['measurementDays', 0, { programId: 'absent' }],
  ['measurementDays', 0, { photoFileNames: ['front.jpg', 'front.jpg'] }],
  ['fitTestResults', 1, { definitionId: 'toeTouch' }],
  ['fitTestResults', 0, { fitTestId: 'absent' }],
])('%s[%i] with %j is refused as that invalid record', async (table, index, changes) => {
  const bytes = editBackupJson(`records/${table}-1.json`, (rows) => Object.assign(rows[index], changes));

  await expect(readArchiveBytes(bytes)).rejects.toMatchObject({
    reason: 'invalidRecord',
    record: { table, index },
  });
});

test('a second current program is refused as an invalid record', async () => {
  const bytes = editBackupJson('records/programs-1.json', ([program]) => (program.status = 'completed'));

  await expect(readArchiveBytes(bytes)).rejects.toMatchObject({ record: { table: 'programs', index: 1 } });
});
