import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';

import { editBackup, editBackupJson, VERSION_1_BACKUP } from '../../tests/backup/archives';
import { pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';

function pressDialogButton(page: Page, name: string): Promise<void> {
  return page.getByTestId('confirm-dialog').getByRole('button', { name }).click();
}

async function openBackup(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('settings.title'));
  await pressButton(page, t('dataSettings.backUp'));
  await waitForText(page, t('backup.contents'));
}

async function openRestore(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('settings.title'));
  await pressButton(page, t('restore.link'));
  await waitForText(page, t('restore.introduction.title'));
}

function queueArchive(page: Page, bytes: Uint8Array): Promise<void> {
  return page.evaluate(
    (content) =>
      window.preview?.fakes.documentPicker.queueDocument({
        name: 'roundbook-backup-2026-12-03.zip',
        content,
      }),
    bytes,
  );
}

async function pickArchive(page: Page, t: Translate, bytes = VERSION_1_BACKUP): Promise<void> {
  await openRestore(page, t);
  await queueArchive(page, bytes);
  await pressButton(page, t('restore.chooseFile'));
}

async function openSafetyBackups(page: Page, t: Translate): Promise<void> {
  await page.evaluate((bytes) => {
    for (const date of ['2026-08-14', '2026-10-02', '2026-11-20', '2026-12-03']) {
      const fileName = `roundbook-safety-${date}-2200.zip`;
      window.preview?.fakes.files.putFile({ directory: 'backups', fileName }, bytes);
    }
  }, VERSION_1_BACKUP);
  await pressButton(page, t('settings.title'));
  await page.getByText(t('dataSettings.showOlder')).scrollIntoViewIfNeeded();
}

const RECOVERY = { scenario: 'day-1', startupFault: 'unreadableDatabase' } as const;

export const states: ScreenState[] = [
  {
    name: 'prompt',
    scenario: 'completed',
    open: (page, t) => page.getByText(t('backup.prompt.title')).scrollIntoViewIfNeeded(),
  },
  { name: 'safety-backups', scenario: 'day-1', open: openSafetyBackups },
  { name: 'overview', scenario: 'mid-program', open: openBackup },
  {
    name: 'progress',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openBackup(page, t);
      await page.evaluate(() => void window.preview?.fakes.faults.pauseWrites());
      await pressButton(page, t('backup.share'));
      await waitForText(page, '10%');
    },
  },
  {
    name: 'saved',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openBackup(page, t);
      await page.evaluate(() => window.preview?.fakes.documentPicker.queueDirectory(new Map()));
      await pressButton(page, t('backup.save'));
      await waitForText(page, t('backup.outcomes.saved.title'));
    },
  },
  {
    name: 'shared-without-photo',
    scenario: 'mid-program',
    open: async (page, t) => {
      await openBackup(page, t);
      await page.evaluate(() => {
        const { files } = window.preview!.fakes;
        files.removeFile({ directory: 'photos', fileName: files.getFileNames('photos')[0]! });
      });
      await pressButton(page, t('backup.share'));
      await waitForText(page, t('backup.outcomes.shared.title'));
    },
  },
  {
    name: 'storage-full',
    scenario: 'mid-program',
    storageFull: true,
    open: async (page, t) => {
      await openBackup(page, t);
      await pressButton(page, t('backup.share'));
      await waitForText(page, t('backup.failures.storageFull'));
    },
  },
  { name: 'restore', scenario: 'day-1', open: openRestore },
  {
    name: 'restore-refused',
    scenario: 'day-1',
    open: async (page, t) => {
      const bytes = editBackupJson('records/weightEntries-1.json', (rows) => (rows[1].weight = -1));
      await pickArchive(page, t, bytes);
      await waitForText(page, t('restore.refusals.invalidRecord.title'));
    },
  },
  {
    name: 'restore-review',
    scenario: 'mid-program',
    open: async (page, t) => {
      await pickArchive(page, t);
      await waitForText(page, t('restore.safetyNotice.title'));
    },
  },
  {
    name: 'restore-missing-photo',
    scenario: 'no-program',
    open: async (page, t) => {
      await pickArchive(
        page,
        t,
        editBackup((entries) => delete entries['photos/side.jpg']),
      );
      await waitForText(page, t('restore.missingPhotosMessage'));
    },
  },
  {
    name: 'restore-confirmation',
    scenario: 'mid-program',
    open: async (page, t) => {
      await pickArchive(page, t);
      await pressButton(page, t('restore.action'));
      await waitForText(page, t('restore.confirmations.replace.title'));
    },
  },
  {
    name: 'restore-progress',
    scenario: 'day-1',
    open: async (page, t) => {
      await pickArchive(page, t);
      await pressButton(page, t('restore.action'));
      await page.evaluate(() => void window.preview?.fakes.faults.pauseWrites());
      await pressDialogButton(page, t('restore.confirmations.replace.action'));
      await waitForText(page, t('restore.restoring'));
    },
  },
  {
    name: 'restore-failed',
    scenario: 'mid-program',
    open: async (page, t) => {
      await pickArchive(page, t);
      await pressButton(page, t('restore.action'));
      await page.evaluate(() => window.preview?.fakes.faults.setStorageFull(true));
      await pressDialogButton(page, t('restore.confirmations.replace.action'));
      await waitForText(page, t('restore.failures.storageFull'));
    },
  },
  {
    name: 'safety-review',
    scenario: 'day-1',
    open: async (page, t) => {
      await openSafetyBackups(page, t);
      await pressButton(page, t('dataSettings.safetyBackupDetail'));
      await waitForText(page, t('restore.safetyNotice.title'));
    },
  },
  { name: 'recovery', ...RECOVERY, open: (page, t) => waitForText(page, t('recovery.title')) },
  {
    name: 'recovery-review',
    ...RECOVERY,
    open: async (page, t) => {
      await queueArchive(page, VERSION_1_BACKUP);
      await pressButton(page, t('restore.link'));
      await waitForText(page, t('restore.action'));
    },
  },
  {
    name: 'recovery-new-notebook',
    ...RECOVERY,
    open: async (page, t) => {
      await pressButton(page, t('recovery.newNotebook.action'));
      await waitForText(page, t('recovery.newNotebook.title'));
    },
  },
];
