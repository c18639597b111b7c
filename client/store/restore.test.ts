import { editBackup, ignoreProgress, VERSION_1_BACKUP, writeArchiveBytes } from '../../tests/backup/archives';
import {
  dumpTables,
  previewBackupBytes,
  readPhotos,
  restoreBackupBytes,
  seedNotebook,
} from '../../tests/backup/notebooks';
import {
  createSampleNotebook,
  FRONT_PHOTO,
  SAMPLE_PHOTOS,
  SIDE_PHOTO,
} from '../../tests/backup/sampleNotebook';
import { failEachWrite } from '../../tests/support/failEachWrite';
import { dumpStorage } from '../../tests/support/storageDump';
import { createTestStores } from '../../tests/support/testStores';
import { loadNotebookSummary } from './backup';
import { loadSafetyBackups } from './backupFiles';
import { recoverPhotos } from './photos';
import { restoreBackup } from './restore';
import { previewPickedBackup, previewSafetyBackup } from './restorePreview';

const OLD_PHOTO = Uint8Array.of(1, 2, 3);

/** Its photo has the name of one in the version 1 backup, and other content. */
function seedOldNotebook(context) {
  const notebook = createSampleNotebook();
  notebook.language = 'en';
  notebook.settings.units = 'imperial';
  notebook.records.workoutEntries = [];
  notebook.records.measurementDays[0].photoFileNames = ['front.jpg'];
  return seedNotebook(context, notebook, new Map([['front.jpg', OLD_PHOTO]]));
}

async function createSeededStores() {
  const context = await createTestStores();
  await seedOldNotebook(context);
  return context;
}

describe('the preview', () => {
  test('summarizes an archive as the notebook is summarized once restored', async () => {
    const context = await createTestStores();
    const expectedSummary = {
      counts: {
        programs: 2,
        workoutEntries: 2,
        setResults: 1,
        measurementDays: 1,
        photos: 2,
        fitTests: 1,
        weightEntries: 2,
      },
      latestDate: '2026-12-03',
    };

    const preview = await previewBackupBytes(context, VERSION_1_BACKUP);
    await restoreBackup(context.stores, preview, ignoreProgress);

    expect(preview.summary).toEqual(expectedSummary);
    expect(await loadNotebookSummary(context.stores)).toEqual(expectedSummary);
  });

  test('of a refused archive changes nothing and keeps no copy', async () => {
    const context = await createSeededStores();
    const before = dumpStorage(context.fakes);

    await expect(previewBackupBytes(context, VERSION_1_BACKUP.subarray(0, 900))).rejects.toThrow();

    expect(dumpStorage(context.fakes)).toEqual(before);
    expect(context.fakes.files.getFileNames('temporary')).toEqual([]);
  });

  test('refuses a document over 2 GB before copying it', async () => {
    const { stores, fakes } = await createTestStores();
    fakes.documentPicker.queueDocument({ name: 'large.zip', content: '', byteCount: 2_000_000_001 });

    await expect(previewPickedBackup(stores, ignoreProgress)).rejects.toMatchObject({
      reason: 'archiveTooLarge',
    });
    expect(fakes.faults.writeLog).not.toContain('write temporary/roundbook-restore.zip');
  });
});

describe('a restore', () => {
  test('updates the program, settings and language without a relaunch', async () => {
    const context = await createTestStores();

    await restoreBackupBytes(context, VERSION_1_BACKUP);

    const { program, settings, i18n } = context.stores;
    expect(program.getState().log.program.scheduleId).toBe('lean');
    expect(settings.getState().reminderTime).toBe('06:30');
    expect(i18n.language).toBe('es');
  });

  test('deletes the old photos and its copy of the archive', async () => {
    const context = await createSeededStores();

    await restoreBackupBytes(context, VERSION_1_BACKUP);

    expect(readPhotos(context.fakes)).toEqual([FRONT_PHOTO, SIDE_PHOTO]);
    expect(context.fakes.files.getFileNames('photos')).toHaveLength(2);
    expect(context.fakes.files.getFileNames('temporary')).toEqual([]);
  });

  test('drops a photo that the archive lacks and keeps the others', async () => {
    const context = await createSeededStores();

    await restoreBackupBytes(
      context,
      editBackup((entries) => delete entries['photos/front.jpg']),
    );

    expect(readPhotos(context.fakes)).toEqual([SIDE_PHOTO]);
  });

  test('derives the status of the current program from its entries', async () => {
    const context = await createTestStores();
    const notebook = createSampleNotebook();
    notebook.records.programs[1].status = 'completed';

    await restoreBackupBytes(context, await writeArchiveBytes(notebook, SAMPLE_PHOTOS));

    expect(context.stores.program.getState().log.program.status).toBe('active');
  });

  test.each([0.2, 0.5, 0.9])('cancelled at %d changes nothing', async (cancelledFraction) => {
    const context = await createSeededStores();
    const before = dumpStorage(context.fakes);
    const preview = await previewBackupBytes(context, VERSION_1_BACKUP);

    const result = restoreBackup(context.stores, preview, async (fraction) => {
      if (fraction >= cancelledFraction) throw new Error('Cancelled');
    });

    await expect(result).rejects.toThrow('Cancelled');
    expect(dumpStorage(context.fakes)).toEqual(before);
  });
});

describe('the safety backup', () => {
  test('is not made of a notebook without records', async () => {
    const context = await createTestStores({ scenario: 'no-program' });

    await restoreBackupBytes(context, VERSION_1_BACKUP);

    expect(await loadSafetyBackups(context.stores)).toEqual([]);
  });

  test('restores the replaced notebook', async () => {
    const context = await createSeededStores();
    const expectedTables = dumpTables(context.fakes);
    await restoreBackupBytes(context, VERSION_1_BACKUP);
    const [{ fileName }] = await loadSafetyBackups(context.stores);

    const preview = await previewSafetyBackup(context.stores, fileName, ignoreProgress);
    await restoreBackup(context.stores, preview, ignoreProgress);

    expect(dumpTables(context.fakes)).toEqual(expectedTables);
  });

  test('is made for each restore, and listed newest first', async () => {
    const context = await createSeededStores();

    await restoreBackupBytes(context, VERSION_1_BACKUP);
    await restoreBackupBytes(context, VERSION_1_BACKUP);

    expect(await loadSafetyBackups(context.stores)).toEqual([
      { fileName: 'roundbook-safety-2027-01-10-0900-2.zip', backedUpAt: '2027-01-10T09:00' },
      { fileName: 'roundbook-safety-2027-01-10-0900.zip', backedUpAt: '2027-01-10T09:00' },
    ]);
  });

  test('stops the restore when it is refused', async () => {
    const context = await createSeededStores();
    context.fakes.sql.selectRows("update weight_entries set recorded_at = 'unknown'");

    await expect(restoreBackupBytes(context, VERSION_1_BACKUP)).rejects.toMatchObject({
      name: 'SafetyBackupError',
    });
    expect(readPhotos(context.fakes)).toEqual([OLD_PHOTO]);
  });
});

describe('a failure at each write of a restore', () => {
  const faultTest = {
    prepare: seedOldNotebook,
    action: (context) => restoreBackupBytes(context, VERSION_1_BACKUP),
    recover: ({ stores }) => recoverPhotos(stores, () => {}),
  };

  function selectPhotos({ files }) {
    return Object.entries(files).filter(([path]) => path.startsWith('photos/'));
  }

  test('either rejects with nothing changed, or resolves with every record and photo restored', async () => {
    const { attempts, before, after } = await failEachWrite(faultTest);

    for (const { isRejected, dump } of attempts) {
      const { tables, files } = isRejected ? before : after;
      expect(dump).toMatchObject({ tables });
      expect(dump.files).toEqual(files);
    }
  });

  test('followed by a kill leaves the old notebook whole, or the new one with a safety backup', async () => {
    const { attempts, before, after } = await failEachWrite({ ...faultTest, mode: 'persistent' });

    for (const { isRejected, dump } of attempts) {
      expect(dump.tables).toEqual(isRejected ? before.tables : after.tables);
      if (isRejected) expect(selectPhotos(dump)).toEqual(selectPhotos(before));
      else expect(dump.files).toEqual(after.files);
    }
  });
});
