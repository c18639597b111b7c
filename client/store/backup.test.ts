import { unzipSync } from 'fflate';

import { ignoreProgress } from '../../tests/backup/archives';
import { saveBackupBytes, seedNotebook } from '../../tests/backup/notebooks';
import { FRONT_PHOTO } from '../../tests/backup/sampleNotebook';
import { failEachWrite } from '../../tests/support/failEachWrite';
import { createTestStores } from '../../tests/support/testStores';
import { saveBackup, shareBackup } from './backup';
import { deleteTemporaryArchives } from './backupFiles';

async function createSeededStores() {
  const context = await createTestStores();
  await seedNotebook(context);
  return context;
}

function saveInto({ stores, fakes }, directory, reportProgress = ignoreProgress) {
  fakes.documentPicker.queueDirectory(directory);
  return saveBackup(stores, reportProgress);
}

test('a saved backup is named by its date and recorded as saved', async () => {
  const context = await createSeededStores();
  const directory = new Map();

  await saveInto(context, directory);

  expect([...directory.keys()]).toEqual(['roundbook-backup-2027-01-10.zip']);
  expect(context.stores.settings.getState().lastBackup).toMatchObject({
    date: '2027-01-10',
    method: 'saved',
  });
});

test('a shared backup is recorded as shared', async () => {
  const { stores } = await createSeededStores();

  await shareBackup(stores, ignoreProgress);

  expect(stores.settings.getState().lastBackup).toMatchObject({ date: '2027-01-10', method: 'shared' });
});

test('a file of the same name in the directory is kept, and the backup gets -2', async () => {
  const directory = new Map([['roundbook-backup-2027-01-10.zip', Uint8Array.of(1)]]);

  const { fileName } = await saveInto(await createSeededStores(), directory);

  expect(fileName).toBe('roundbook-backup-2027-01-10-2.zip');
  expect(directory.get('roundbook-backup-2027-01-10.zip')).toEqual(Uint8Array.of(1));
});

test('shared backups are numbered within a day, across launches', async () => {
  const firstLaunch = await createSeededStores();
  await shareBackup(firstLaunch.stores, ignoreProgress);
  const { stores, fakes } = await firstLaunch.relaunch();

  await shareBackup(stores, ignoreProgress);
  await shareBackup(stores, ignoreProgress);
  fakes.clock.advance(86_400_000);
  await shareBackup(stores, ignoreProgress);

  expect(fakes.sharing.sharedFiles.map(({ file }) => file.fileName)).toEqual([
    'roundbook-backup-2027-01-10.zip',
    'roundbook-backup-2027-01-10-2.zip',
    'roundbook-backup-2027-01-10-3.zip',
    'roundbook-backup-2027-01-11.zip',
  ]);
});

test('a cancelled directory picker does not count as a backup', async () => {
  const { stores } = await createSeededStores();

  expect(await saveBackup(stores, ignoreProgress)).toBeNull();
  expect(stores.settings.getState().lastBackup.date).toBe('2026-12-03');
});

test('cancelling midway delivers nothing and leaves no file or handle', async () => {
  const context = await createSeededStores();
  const directory = new Map();

  const result = saveInto(context, directory, async (fraction) => {
    if (fraction > 0.5) throw new Error('Cancelled');
  });

  await expect(result).rejects.toThrow('Cancelled');
  expect(directory.size).toBe(0);
  expect(context.fakes.files.getFileNames('temporary')).toEqual([]);
  expect(context.fakes.files.getOpenHandleCount()).toBe(0);
});

test('a saved backup leaves no copy in the app', async () => {
  const context = await createSeededStores();

  await saveBackupBytes(context);

  expect(context.fakes.files.getFileNames('temporary')).toEqual([]);
});

test('a shared archive stays for the receiving app until the cleanup, which spares other files', async () => {
  const { stores, fakes } = await createSeededStores();
  fakes.files.putFile({ directory: 'temporary', fileName: 'report.pdf' }, 'x');
  await shareBackup(stores, ignoreProgress);
  expect(fakes.files.getFileNames('temporary')).toEqual(['report.pdf', 'roundbook-backup-2027-01-10.zip']);

  await deleteTemporaryArchives(stores);

  expect(fakes.files.getFileNames('temporary')).toEqual(['report.pdf']);
});

test('a photo that is absent from the phone is counted, and the rest is backed up', async () => {
  const context = await createSeededStores();
  context.fakes.files.removeFile({ directory: 'photos', fileName: 'side.jpg' });
  const directory = new Map();

  const { fileName, missingPhotoCount } = await saveInto(context, directory);

  expect(missingPhotoCount).toBe(1);
  expect(unzipSync(directory.get(fileName))['photos/front.jpg']).toEqual(FRONT_PHOTO);
});

test('each photo is written out before the next one is read', async () => {
  const context = await createSeededStores();
  const { files } = context.services;
  const { readBytes } = files;
  let writtenBytes;
  files.readBytes = (file) => {
    if (file.fileName === 'side.jpg') {
      writtenBytes = context.fakes.files.getBytes({
        directory: 'temporary',
        fileName: 'roundbook-backup-2027-01-10.zip',
      });
    }
    return readBytes(file);
  };

  await saveBackupBytes(context);

  expect(Buffer.from(writtenBytes).includes(FRONT_PHOTO)).toBe(true);
});

test('progress never decreases and ends at 1', async () => {
  const fractions = [];

  await saveInto(await createSeededStores(), new Map(), async (fraction) => void fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('a notebook past the limits of a restore is refused at backup time', async () => {
  const context = await createSeededStores();
  context.fakes.files.putFile({ directory: 'photos', fileName: 'side.jpg' }, new Uint8Array(20_000_001));

  await expect(saveBackupBytes(context)).rejects.toMatchObject({ reason: 'photoTooLarge' });
});

test('a record that a restore would refuse is refused at backup time', async () => {
  const context = await createSeededStores();
  context.fakes.sql.selectRows("update weight_entries set recorded_at = 'unknown' where id = 'weight-2'");

  await expect(saveBackupBytes(context)).rejects.toMatchObject({
    record: { table: 'weightEntries', index: 1 },
  });
});

test('a failure at any write records a backup only if its file was delivered', async () => {
  const directories = [];
  const { attempts, before, after } = await failEachWrite({
    prepare: async (context) => {
      await seedNotebook(context);
      directories.push(new Map());
    },
    action: (context) => saveInto(context, directories.at(-1)),
  });

  for (const [index, { isRejected, dump }] of attempts.entries()) {
    expect(dump.tables).toEqual(isRejected ? before.tables : after.tables);
    if (!isRejected) expect(directories[index + 1].size).toBe(1);
  }
});
