import { failEachWrite } from '../../tests/support/failEachWrite';
import { addDay, buildDayValues } from '../../tests/support/measurementDays';
import { createTestStores, type TestStores } from '../../tests/support/testStores';
import {
  deleteMeasurementDay,
  discardMeasurementDraft,
  loadPrecedingDays,
  saveMeasurementDay,
} from './measurementEntry';
import { loadMeasurementDays } from './measurements';
import { recoverPhotos } from './photos';
import { archiveProgram, getCurrentProgramId } from './programs';

async function addDayWithPhotos({ stores }: TestStores) {
  await addDay(stores, '2027-01-08', { waist: 35, photoFileNames: ['front.jpg', 'side.jpg'] });
  return (await loadMeasurementDays(stores))[0]!;
}

function putPhoto({ fakes }: TestStores, fileName: string) {
  fakes.files.putFile({ directory: 'photos', fileName }, fileName);
}

function deleteOrphans({ stores }: TestStores) {
  return recoverPhotos(stores, jest.fn());
}

test('keeps a day in its program when it is edited after Start Over', async () => {
  const context = await createTestStores();
  const programId = getCurrentProgramId(context.stores);
  const day = await addDayWithPhotos(context);
  await archiveProgram(context.stores);
  await saveMeasurementDay(context.stores, day, buildDayValues('2027-01-09', { waist: 34 }));
  expect(await loadMeasurementDays(context.stores)).toMatchObject([{ id: day.id, programId, waist: 34 }]);
});

test('deletes the files of removed photos on save, whether saved before or just added', async () => {
  const context = await createTestStores();
  const day = await addDayWithPhotos(context);
  putPhoto(context, 'added.jpg');
  await saveMeasurementDay(context.stores, day, { ...day, photoFileNames: ['side.jpg'] }, ['added.jpg']);
  expect(context.fakes.files.getFileNames('photos')).toEqual(['side.jpg']);
});

test('deletes every photo with its day', async () => {
  const context = await createTestStores();
  const day = await addDayWithPhotos(context);
  putPhoto(context, 'added.jpg');
  await deleteMeasurementDay(context.stores, day, ['added.jpg']);
  expect(context.fakes.files.getFileNames('photos')).toEqual([]);
});

test('deletes only the added photos when the form is discarded', async () => {
  const context = await createTestStores();
  await addDayWithPhotos(context);
  putPhoto(context, 'added.jpg');
  await discardMeasurementDraft(context.stores, ['added.jpg']);
  expect(context.fakes.files.getFileNames('photos')).toEqual(['front.jpg', 'side.jpg']);
});

test('does not count a day as preceding itself when its date moves later', async () => {
  const context = await createTestStores();
  const day = await addDayWithPhotos(context);
  await addDay(context.stores, '2027-01-01', { waist: 36 });
  expect(await loadPrecedingDays(context.stores, day, '2027-01-10')).toMatchObject([{ waist: 36 }]);
});

describe.each(['once', 'persistent'] as const)('with a write failing %s', (mode) => {
  test('a save that removes a photo is wholly undone or wholly done', async () => {
    const { partialWrites } = await failEachWrite({
      mode,
      prepare: addDayWithPhotos,
      action: ({ stores }, day) => saveMeasurementDay(stores, day, { ...day, photoFileNames: ['side.jpg'] }),
      recover: deleteOrphans,
    });
    expect(partialWrites).toEqual([]);
  });

  test('a delete is wholly undone or wholly done', async () => {
    const { partialWrites } = await failEachWrite({
      mode,
      prepare: addDayWithPhotos,
      action: ({ stores }, day) => deleteMeasurementDay(stores, day),
      recover: deleteOrphans,
    });
    expect(partialWrites).toEqual([]);
  });
});
