import type { LocalDate, LocalDateTime } from '@/lib/dates/localDates';
import { getUnusedBaseName } from '@/lib/files/fileNames';

const SAFETY_BACKUP_PATTERN = /^roundbook-safety-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)(?:-(\d+))?\.zip$/;

export const RESTORE_COPY_FILE_NAME = 'roundbook-restore.zip';

/** The backup of a notebook that a restore replaced. */
export interface SafetyBackup {
  fileName: string;
  backedUpAt: LocalDateTime;
}

function getUnusedArchiveName(baseName: string, usedFileNames: readonly string[]): string {
  return `${getUnusedBaseName(baseName, ['zip'], usedFileNames)}.zip`;
}

export function getBackupFileName(date: LocalDate, usedFileNames: readonly string[]): string {
  return getUnusedArchiveName(`roundbook-backup-${date}`, usedFileNames);
}

export function getSafetyBackupFileName(now: LocalDateTime, usedFileNames: readonly string[]): string {
  return getUnusedArchiveName(`roundbook-safety-${now.replace('T', '-').replace(':', '')}`, usedFileNames);
}

export function isArchiveFileName(fileName: string): boolean {
  return /^roundbook-.*\.zip$/.test(fileName);
}

/** Newest first. */
export function parseSafetyBackups(fileNames: readonly string[]): SafetyBackup[] {
  return fileNames
    .flatMap((fileName) => {
      const match = SAFETY_BACKUP_PATTERN.exec(fileName);
      if (!match) return [];
      const [, date, hours, minutes, copyNumber = '1'] = match;
      const backedUpAt = `${date}T${hours}:${minutes}`;
      return { fileName, backedUpAt, sortKey: backedUpAt + copyNumber.padStart(4, '0') };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ sortKey, ...safetyBackup }) => safetyBackup);
}
