import type { MeasurementDraft } from '@/lib/measurements/types';

import { failEachWrite } from '../../tests/support/failEachWrite';
import { addDay, buildDayValues } from '../../tests/support/measurementDays';
import { createTestStores, type TestStores } from '../../tests/support/testStores';
import { discardMeasurementDraft, saveMeasurementDay } from './measurementEntry';
import { addPhotos, recoverPhotos, type RecoveredDraft } from './photos';

const CAMERA_PHOTO = { width: 3024, height: 4032 };
const UNREADABLE_PHOTO = Uint8Array.of(1, 2, 3);

const draft: MeasurementDraft = {
  measurementDayId: null,
  date: '2027-01-10',
  units: 'imperial',
  texts: { weight: '', chest: '', arm: '', waist: '35,', hips: '', thigh: '' },
  photoFileNames: [],
  note: 'Before breakfast',
};

async function relaunchAndRecover(context: TestStores) {
  const recoveredDrafts: RecoveredDraft[] = [];
  await recoverPhotos((await context.relaunch()).stores, (recovered) => recoveredDrafts.push(recovered));
  return recoveredDrafts[0];
}

async function capturePhoto({ stores, fakes }: TestStores) {
  fakes.photoPicker.queuePhotos([CAMERA_PHOTO]);
  await addPhotos(stores, draft, 'camera');
  return fakes.files.getFileNames('photos');
}

describe('addPhotos', () => {
  test('re-encodes every photo, and resizes only a large one', async () => {
    const { stores, fakes } = await createTestStores();
    fakes.photoPicker.queuePhotos([CAMERA_PHOTO, { width: 800, height: 600 }]);
    await addPhotos(stores, draft, 'library');
    expect(fakes.imageResizer.writtenImages.map(({ size }) => size)).toEqual([
      { width: 1200, height: 1600 },
      { width: 800, height: 600 },
    ]);
  });

  test('deletes the picker’s cached copies', async () => {
    const context = await createTestStores();
    await capturePhoto(context);
    expect(context.fakes.photoPicker.cachedCopies.size).toBe(0);
  });

  test('asks the library for one photo when the form has three', async () => {
    const { stores, fakes } = await createTestStores();
    await addPhotos(stores, { ...draft, photoFileNames: ['a.jpg', 'b.jpg', 'c.jpg'] }, 'library');
    expect(fakes.photoPicker.launches).toEqual([{ source: 'library', maxCount: 1 }]);
  });

  test('rejects and keeps no file when one of the photos is unreadable', async () => {
    const { stores, fakes } = await createTestStores();
    fakes.photoPicker.queuePhotos([CAMERA_PHOTO, UNREADABLE_PHOTO]);
    await expect(addPhotos(stores, draft, 'library')).rejects.toThrow('Cannot decode');
    expect(fakes.files.getFileNames('photos')).toEqual([]);
  });

  test('returns both photos or keeps neither, whichever write fails', async () => {
    const { attempts } = await failEachWrite({
      action: ({ stores, fakes }) => {
        fakes.photoPicker.queuePhotos([CAMERA_PHOTO, CAMERA_PHOTO]);
        return addPhotos(stores, draft, 'library');
      },
    });
    const outcomes = attempts.map(
      ({ isRejected, dump }) => `${isRejected ? 'rejected' : 'added'} ${Object.keys(dump.files).length}`,
    );
    expect(new Set(outcomes)).toEqual(new Set(['rejected 0', 'added 2']));
  });
});

describe('capture recovery', () => {
  test('returns the form as typed with the photo when the app was killed during capture', async () => {
    const context = await createTestStores();
    await addPhotos(context.stores, draft, 'camera');
    context.fakes.photoPicker.setPendingPhotos([CAMERA_PHOTO]);
    expect(await relaunchAndRecover(context)).toEqual({
      draft: { ...draft, photoFileNames: [expect.stringMatching(/^[\w-]+\.jpg$/)] },
      hasCaptureFailed: false,
    });
  });

  test('keeps a captured photo when the app was killed before the form was saved', async () => {
    const context = await createTestStores();
    const [fileName] = await capturePhoto(context);
    expect((await relaunchAndRecover(context))?.draft.photoFileNames).toEqual([fileName]);
    expect(context.fakes.files.getFileNames('photos')).toEqual([fileName]);
  });

  test('drops a pending photo when the form already has four', async () => {
    const context = await createTestStores();
    await addPhotos(
      context.stores,
      { ...draft, photoFileNames: ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg'] },
      'camera',
    );
    context.fakes.photoPicker.setPendingPhotos([CAMERA_PHOTO]);
    expect((await relaunchAndRecover(context))?.draft.photoFileNames).toHaveLength(4);
  });

  test('returns the form and reports the failure when the pending photo is unreadable', async () => {
    const context = await createTestStores();
    await addPhotos(context.stores, draft, 'camera');
    context.fakes.photoPicker.setPendingPhotos([UNREADABLE_PHOTO]);
    expect(await relaunchAndRecover(context)).toEqual({ draft, hasCaptureFailed: true });
  });

  test('returns nothing after the form was saved', async () => {
    const context = await createTestStores();
    const photoFileNames = await capturePhoto(context);
    await saveMeasurementDay(context.stores, null, buildDayValues('2027-01-10', { photoFileNames }));
    expect(await relaunchAndRecover(context)).toBeUndefined();
  });

  test('finds the draft whole or gone, whichever write of its discard fails', async () => {
    const { partialWrites } = await failEachWrite({
      prepare: capturePhoto,
      action: ({ stores }, fileNames) => discardMeasurementDraft(stores, fileNames),
      recover: relaunchAndRecover,
    });
    expect(partialWrites).toEqual([]);
  });
});

describe('orphan cleanup', () => {
  async function createDeviceWithOrphan() {
    const context = await createTestStores();
    await addDay(context.stores, '2027-01-08', { photoFileNames: ['named.jpg'] });
    context.fakes.files.putFile({ directory: 'photos', fileName: 'orphan.jpg' }, 'orphan');
    return context;
  }

  test('deletes only the files that no record names', async () => {
    const context = await createDeviceWithOrphan();
    await relaunchAndRecover(context);
    expect(context.fakes.files.getFileNames('photos')).toEqual(['named.jpg']);
  });

  test('deletes nothing when the records cannot be read', async () => {
    const { stores, fakes } = await createDeviceWithOrphan();
    fakes.faults.failReads(/measurement_days/);
    await expect(recoverPhotos(stores, jest.fn())).rejects.toThrow();
    expect(fakes.files.getFileNames('photos')).toEqual(['named.jpg', 'orphan.jpg']);
  });

  test('deletes nothing while an unreadable database is being kept', async () => {
    const context = await createDeviceWithOrphan();
    context.fakes.sql.quarantinedFiles.push(new Uint8Array());
    await relaunchAndRecover(context);
    expect(context.fakes.files.getFileNames('photos')).toEqual(['named.jpg', 'orphan.jpg']);
  });

  test('keeps a file that is written, ahead of its row, after the cleanup began', async () => {
    const { stores, fakes } = await createTestStores();
    await addPhotos(stores, draft, 'camera');
    await recoverPhotos(stores, () =>
      fakes.files.putFile({ directory: 'photos', fileName: 'staged.jpg' }, 'staged'),
    );
    expect(fakes.files.getFileNames('photos')).toEqual(['staged.jpg']);
  });
});
