import { ArchiveError, SafetyBackupError } from '@/lib/backup/errors';
import { isStorageFullError } from '@/lib/errors/storageErrors';
import type { Translate } from '@/lib/settings/types';

export interface FailureText {
  title: string;
  message: string;
}

function formatRecordName({ record }: ArchiveError, t: Translate): string {
  return record
    ? t(`backup.recordNames.${record.table}`, { number: record.index + 1 })
    : t('backup.recordNames.settings');
}

/** Why the notebook on this phone cannot be written as an archive. */
function formatNotebookRefusal(error: ArchiveError, t: Translate): string {
  return error.reason === 'invalidRecord'
    ? t('backup.failures.invalidRecord', { record: formatRecordName(error, t) })
    : t('backup.failures.tooLarge');
}

export function describeBackupFailure(error: unknown, t: Translate): FailureText {
  const title = t('backup.failures.title');
  if (error instanceof ArchiveError) return { title, message: formatNotebookRefusal(error, t) };
  return {
    title,
    message: t(isStorageFullError(error) ? 'backup.failures.storageFull' : 'backup.failures.other'),
  };
}

export function describeRestoreFailure(error: unknown, t: Translate): FailureText {
  if (error instanceof ArchiveError) {
    return {
      title: t(`restore.refusals.${error.reason}.title`),
      message: t(`restore.refusals.${error.reason}.message`, { record: formatRecordName(error, t) }),
    };
  }
  if (error instanceof SafetyBackupError) {
    return { title: t('restore.failures.safetyBackup'), message: formatNotebookRefusal(error.refusal, t) };
  }
  return {
    title: t('restore.failures.title'),
    message: t(isStorageFullError(error) ? 'restore.failures.storageFull' : 'restore.failures.other'),
  };
}
