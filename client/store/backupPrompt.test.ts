import { ignoreProgress } from '../../tests/backup/archives';
import { restoreBackupBytes, saveBackupBytes, seedNotebook } from '../../tests/backup/notebooks';
import { createSampleNotebook } from '../../tests/backup/sampleNotebook';
import { addDay } from '../../tests/support/measurementDays';
import { createTestStores } from '../../tests/support/testStores';
import { shareBackup } from './backup';
import { loadBackupSuggestion } from './backupPrompt';
import { getCurrentProgramId } from './programs';
import { dismissPrompt } from './prompts';
import { saveWorkouts, undoWorkout } from './workoutEntries';

/** The day 1 check-in was recorded on 2026-12-01, and there is no backup. */
async function createCheckedInStores(editNotebook = (_notebook) => {}) {
  const context = await createTestStores();
  const notebook = createSampleNotebook();
  notebook.settings.lastBackup = null;
  notebook.records.dismissedPrompts = [];
  editNotebook(notebook);
  await seedNotebook(context, notebook);
  return context.stores;
}

function removePhotos({ records }) {
  records.measurementDays[0].photoFileNames = [];
}

test('nothing is suggested before a check-in', async () => {
  const { stores } = await createTestStores();

  expect(await loadBackupSuggestion(stores)).toBeNull();
});

test('a backup is suggested after a recorded check-in', async () => {
  expect(await loadBackupSuggestion(await createCheckedInStores())).toMatchObject({ kind: 'checkIn' });
});

test('nothing is suggested while the check-in still asks for photos', async () => {
  expect(await loadBackupSuggestion(await createCheckedInStores(removePhotos))).toBeNull();
});

test('a backup is suggested once a partly recorded check-in is dismissed', async () => {
  const stores = await createCheckedInStores(removePhotos);

  await dismissPrompt(stores, 'lean', 'checkIn-1');

  expect(await loadBackupSuggestion(stores)).toMatchObject({ kind: 'checkIn' });
});

test('a backup is suggested at completion', async () => {
  const { stores } = await createTestStores({ scenario: 'completed' });

  expect(await loadBackupSuggestion(stores)).toMatchObject({ kind: 'completion' });
});

test('a backup from earlier on the day of a check-in does not hide the suggestion', async () => {
  const { stores } = await createTestStores();
  await shareBackup(stores, ignoreProgress);

  await addDay(stores, '2027-01-10', { waist: 36 });
  await dismissPrompt(stores, getCurrentProgramId(stores), 'checkIn-1');

  expect(await loadBackupSuggestion(stores)).toMatchObject({ kind: 'checkIn' });
});

test('a backup from before the last workout was logged does not hide the suggestion', async () => {
  const { stores } = await createTestStores({ scenario: 'completed' });
  const { id, programId, dayIndex, workoutIndex, ...values } = stores.program.getState().log.entries.at(-1);
  const key = { programId, dayIndex, workoutIndex };
  await undoWorkout(stores, key);
  await shareBackup(stores, ignoreProgress);

  await saveWorkouts(stores, [{ key, values }]);

  expect(await loadBackupSuggestion(stores)).toMatchObject({ kind: 'completion' });
});

test('a new backup ends the suggestion', async () => {
  const stores = await createCheckedInStores();

  await shareBackup(stores, ignoreProgress);

  expect(await loadBackupSuggestion(stores)).toBeNull();
});

test('nothing is suggested on a phone that has just restored the backup', async () => {
  const bytes = await saveBackupBytes(await createTestStores({ scenario: 'completed' }));
  const newPhone = await createTestStores({ scenario: 'no-program' });

  await restoreBackupBytes(newPhone, bytes);

  expect(await loadBackupSuggestion(newPhone.stores)).toBeNull();
});
