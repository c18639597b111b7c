import { ignoreProgress, VERSION_1_BACKUP } from '../../tests/backup/archives';
import { previewBackupBytes, readPhotos } from '../../tests/backup/notebooks';
import { FRONT_PHOTO, SIDE_PHOTO } from '../../tests/backup/sampleNotebook';
import { createTestStores } from '../../tests/support/testStores';
import { recoverFromBackup, recoverWithNewNotebook } from './restore';

const UNREADABLE_FILE = new Uint8Array(4096).fill(0x55);
const OLD_PHOTO = { directory: 'photos', fileName: 'old.jpg' };

function createUnreadableStores() {
  return createTestStores({
    beforeLaunch: ({ fakes }) => {
      fakes.sql.replaceBytes(UNREADABLE_FILE);
      fakes.files.putFile(OLD_PHOTO, 'old');
    },
  });
}

async function recoverFromBytes(context, bytes = VERSION_1_BACKUP) {
  await recoverFromBackup(context.stores, await previewBackupBytes(context, bytes), ignoreProgress);
}

function getStatus({ stores }) {
  return stores.startup.getState().status;
}

test('restoring opens the backup’s notebook', async () => {
  const context = await createUnreadableStores();

  await recoverFromBytes(context);

  expect(getStatus(context)).toBe('ready');
  expect(context.stores.program.getState().log.days).toHaveLength(90);
  expect(readPhotos(context.fakes)).toEqual([FRONT_PHOTO, SIDE_PHOTO]);
});

test('starting a new notebook opens one without a program', async () => {
  const context = await createUnreadableStores();

  await recoverWithNewNotebook(context.stores);

  expect(getStatus(context)).toBe('ready');
  expect(context.stores.program.getState().log).toBeNull();
});

test('a refused archive leaves the unreadable file where it is', async () => {
  const context = await createUnreadableStores();

  await expect(recoverFromBytes(context, VERSION_1_BACKUP.subarray(0, 900))).rejects.toThrow();

  expect(context.fakes.sql.exportBytes()).toEqual(UNREADABLE_FILE);
});

describe.each([
  ['restoring', recoverFromBytes],
  ['starting a new notebook', ({ stores }) => recoverWithNewNotebook(stores)],
])('%s', (_, recoverNotebook) => {
  test('keeps the unreadable file and its photos', async () => {
    const context = await createUnreadableStores();

    await recoverNotebook(context);

    expect(context.fakes.sql.quarantinedFiles).toEqual([UNREADABLE_FILE]);
    expect(context.fakes.files.getText(OLD_PHOTO)).toBe('old');
  });

  test('killed at any write before its commit returns to recovery, and then succeeds', async () => {
    for (let writeNumber = 1; ; writeNumber += 1) {
      const killed = await createUnreadableStores();
      killed.fakes.faults.failWrite(writeNumber, 'persistent');
      const [{ status }] = await Promise.allSettled([recoverNotebook(killed)]);
      if (status === 'fulfilled') return expect(writeNumber).toBeGreaterThan(3);

      const relaunched = await killed.relaunch();
      expect(getStatus(relaunched)).toBe('databaseUnreadable');
      await recoverNotebook(relaunched);
      expect(getStatus(relaunched)).toBe('ready');
      expect(relaunched.fakes.sql.quarantinedFiles[0]).toEqual(UNREADABLE_FILE);
    }
  });
});
