import { ignoreProgress } from '../../tests/backup/archives';
import { seedNotebook } from '../../tests/backup/notebooks';
import { createSampleNotebook } from '../../tests/backup/sampleNotebook';
import { createTestStores } from '../../tests/support/testStores';
import { shareBackup } from './backup';
import { loadBackupSuggestion } from './backupPrompt';
import { dismissPrompt } from './prompts';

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

test('a backup from before the check-in does not end the suggestion', async () => {
  const stores = await createCheckedInStores(({ settings }) => {
    settings.lastBackup = { date: '2026-11-20', method: 'saved' };
  });

  expect(await loadBackupSuggestion(stores)).not.toBeNull();
});

test('a new backup ends the suggestion', async () => {
  const stores = await createCheckedInStores();

  await shareBackup(stores, ignoreProgress);

  expect(await loadBackupSuggestion(stores)).toBeNull();
});
