import { screen, waitFor } from '@testing-library/react-native';

import { enableReminder } from '@/store/reminder';

import { editBackup, VERSION_1_BACKUP } from '../backup/archives';
import { dumpTables, readPhotos, seedNotebook } from '../backup/notebooks';
import { createSampleNotebook, FRONT_PHOTO, SIDE_PHOTO } from '../backup/sampleNotebook';
import { confirmDialog, pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { dumpStorage } from '../support/storageDump';
import { launchStores } from '../support/testStores';

async function openBackup(options = {}) {
  const app = await renderApp(options);
  await pressButton(app, 'Settings');
  await pressButton(app, /^Back up(?! your)/);
  return app;
}

async function openRestore(content, options = {}) {
  const app = await renderApp(options);
  await pressButton(app, 'Settings');
  await pressButton(app, 'Restore from a backup');
  app.fakes.documentPicker.queueDocument({ name: 'backup.zip', content });
  await pressButton(app, 'Choose a file');
  return app;
}

async function replaceNotebook(app) {
  await pressButton(app, 'Restore this backup');
  await confirmDialog(app, 'Replace');
}

test('backing up, wiping and restoring from Program Setup gives equal records and identical photos', async () => {
  const directory = new Map();
  const original = await openBackup({
    beforeLaunch: async (device) =>
      seedNotebook(await launchStores(device), { ...createSampleNotebook(), language: 'en' }),
  });
  original.fakes.documentPicker.queueDirectory(directory);
  await pressButton(original, 'Save to a folder');
  await screen.findByText('Backup saved');
  screen.unmount();

  const wiped = await renderApp({ scenario: null });
  await pressButton(wiped, 'Accept');
  await pressButton(wiped, 'Restore from a backup');
  const name = 'roundbook-backup-2027-01-10.zip';
  wiped.fakes.documentPicker.queueDocument({ name, content: directory.get(name) });
  await pressButton(wiped, 'Choose a file');
  await pressButton(wiped, 'Restore this backup');
  await confirmDialog(wiped, 'Restore');

  expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
  expect(dumpTables(wiped.fakes)).toEqual(dumpTables(original.fakes));
  expect(readPhotos(wiped.fakes)).toEqual([FRONT_PHOTO, SIDE_PHOTO]);
});

describe('backup', () => {
  test('after a share, Settings says shared and not saved', async () => {
    const app = await openBackup();

    await pressButton(app, 'Share');
    await pressButton(app, 'Done');

    expect(await screen.findByText('Last shared Jan 10')).toBeOnTheScreen();
  });

  test('a cancelled picker leaves the screen without a backup', async () => {
    const app = await openBackup();

    await pressButton(app, 'Save to a folder');

    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
    expect(screen.queryByText('The backup didn’t finish')).toBeNull();
  });

  test('Cancel stops a backup in progress without an error', async () => {
    const app = await openBackup();
    const resumeWrites = app.fakes.faults.pauseWrites();
    await pressButton(app, 'Share');
    await screen.findByRole('progressbar', { name: 'Making your backup' });

    await pressButton(app, 'Cancel');
    resumeWrites();

    expect(await screen.findByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
    expect(screen.queryByText('The backup didn’t finish')).toBeNull();
    expect(app.fakes.sharing.sharedFiles).toEqual([]);
  });

  test('a failure is shown when Back was pressed too late to cancel', async () => {
    const app = await openBackup();
    let failSharing;
    app.services.sharing.shareFile = () => new Promise((_resolve, reject) => (failSharing = reject));
    await pressButton(app, 'Share');
    await waitFor(() => expect(failSharing).toBeDefined());

    await pressButton(app, 'Back');
    failSharing(new Error('Injected share sheet failure'));

    expect(await screen.findByText('The backup didn’t finish')).toBeOnTheScreen();
  });

  test('full storage is named as the cause', async () => {
    const app = await openBackup();
    app.fakes.faults.setStorageFull(true);

    await pressButton(app, 'Share');

    expect(await screen.findByText(/There isn’t enough free space/)).toBeOnTheScreen();
  });

  test('the suggestion on Profile stays dismissed after a relaunch', async () => {
    const app = await renderApp({ scenario: 'completed' });

    await pressButton(app, 'Dismiss: Back up your notebook');
    await app.relaunch();

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
    expect(screen.queryByText('Back up your notebook')).toBeNull();
  });
});

describe('restore', () => {
  test('the review shows the archive beside the notebook that it replaces', async () => {
    await openRestore(VERSION_1_BACKUP, { scenario: 'mid-program' });

    expect(await screen.findByText('Dec 3, 2026 · 10:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('This phone')).toBeOnTheScreen();
    expect(screen.getByText(/The latest is from Jan 10/)).toBeOnTheScreen();
  });

  test('the language and the reminder follow the restored settings without a restart', async () => {
    const app = await openRestore(VERSION_1_BACKUP, {
      beforeLaunch: ({ fakes }) => fakes.notifications.setPermission('granted'),
    });

    await replaceNotebook(app);

    expect(await screen.findByText('Cuaderno restaurado')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Perfil', selected: true })).toBeOnTheScreen();
    expect(app.fakes.notifications.getScheduledReminder()).toMatchObject({ time: '06:30', vibrate: false });
  });

  test('declining the confirmation and closing changes nothing and keeps no copy', async () => {
    const app = await openRestore(VERSION_1_BACKUP);
    const before = dumpStorage(app.fakes);

    await pressButton(app, 'Restore this backup');
    await confirmDialog(app, 'Cancel');
    await pressButton(app, 'Close');

    expect(dumpStorage(app.fakes)).toEqual(before);
    expect(app.fakes.files.getFileNames('temporary')).toEqual([]);
  });

  test('leaving during the restore cancels it and returns to the review', async () => {
    const app = await openRestore(VERSION_1_BACKUP);
    await screen.findByText('This phone');
    const before = dumpStorage(app.fakes);
    const resumeWrites = app.fakes.faults.pauseWrites();
    await replaceNotebook(app);

    await pressButton(app, 'Close');
    resumeWrites();

    expect(await screen.findByText('This phone')).toBeOnTheScreen();
    expect(dumpStorage(app.fakes)).toEqual(before);
  });

  test('a notification tap during the restore opens no workout', async () => {
    const app = await openRestore(VERSION_1_BACKUP, {
      beforeLaunch: async (device) => enableReminder((await launchStores(device)).stores),
    });
    await app.advanceClockTo('2027-01-10T18:00');
    app.fakes.faults.pauseWrites();
    await replaceNotebook(app);

    await app.tapNotification();

    expect(screen.getByRole('progressbar', { name: 'Restoring your notebook' })).toBeOnTheScreen();
  });

  test('a refused archive shows its own message', async () => {
    await openRestore(VERSION_1_BACKUP.subarray(0, 900));

    expect(await screen.findByText('This backup is incomplete')).toBeOnTheScreen();
  });

  test('a missing photo is reported before the confirmation', async () => {
    await openRestore(editBackup((entries) => delete entries['photos/side.jpg']));

    expect(await screen.findByText('1 photo is missing from this backup')).toBeOnTheScreen();
  });

  test('a failed write shows a message, and a second attempt needs no new pick', async () => {
    const app = await openRestore(VERSION_1_BACKUP);
    await screen.findByText('This phone');
    app.fakes.faults.failWrite(1);
    await replaceNotebook(app);
    expect(await screen.findByText('Nothing was restored')).toBeOnTheScreen();

    await replaceNotebook(app);

    expect(await screen.findByText('Cuaderno restaurado')).toBeOnTheScreen();
  });
});

describe('a safety backup', () => {
  async function openSafetyBackup() {
    const app = await openRestore(VERSION_1_BACKUP);
    const originalTables = dumpTables(app.fakes);
    await replaceNotebook(app);
    await pressButton(app, 'Ajustes');
    await pressButton(app, /Tu cuaderno antes de restaurar/);
    await screen.findByText('Copia automática');
    return { app, originalTables };
  }

  test('goes back to the replaced notebook, keeping another safety backup', async () => {
    const { app, originalTables } = await openSafetyBackup();

    await pressButton(app, 'Restaurar esta copia');
    await confirmDialog(app, 'Reemplazar');

    expect(await screen.findByText('Notebook restored')).toBeOnTheScreen();
    expect(dumpTables(app.fakes)).toEqual(originalTables);
    expect(app.fakes.files.getFileNames('backups')).toHaveLength(2);
  });

  test('leaves Settings once it is deleted', async () => {
    const { app } = await openSafetyBackup();

    await pressButton(app, 'Eliminar');
    await confirmDialog(app, 'Eliminar');

    expect(await screen.findByText('Tus datos')).toBeOnTheScreen();
    expect(screen.queryByText('Copias automáticas')).toBeNull();
  });
});

describe('a database that fails to open', () => {
  function openRecovery() {
    return renderApp({ beforeLaunch: ({ fakes }) => fakes.sql.makeUnreadable() });
  }

  test('opens on Retry once it is readable', async () => {
    const app = await renderApp({ beforeLaunch: ({ fakes }) => fakes.faults.failReads(/schedule_days/) });
    app.fakes.faults.clear();

    await pressButton(app, 'Retry');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  test('says so when Retry fails too', async () => {
    await pressButton(await openRecovery(), 'Retry');

    expect(await screen.findByText(/It still won’t open/)).toBeOnTheScreen();
  });

  test('is set aside when a backup is restored', async () => {
    const app = await openRecovery();
    app.fakes.documentPicker.queueDocument({ name: 'backup.zip', content: VERSION_1_BACKUP });

    await pressButton(app, 'Restore from a backup');
    await pressButton(app, 'Restore this backup');
    await confirmDialog(app, 'Restore');

    expect(await screen.findByRole('tab', { name: 'Perfil' })).toBeOnTheScreen();
    expect(app.fakes.sql.quarantinedFiles).toHaveLength(1);
  });

  test('is set aside for a new notebook only after confirmation', async () => {
    const app = await openRecovery();
    await pressButton(app, 'Start a new notebook');
    expect(app.fakes.sql.quarantinedFiles).toHaveLength(0);

    await confirmDialog(app, 'Start empty');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
    expect(app.fakes.sql.quarantinedFiles).toHaveLength(1);
  });
});
