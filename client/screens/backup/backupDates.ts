import { getDatePart, getTimePart, type LocalDateTime } from '@/lib/dates/localDates';
import type { LastBackup } from '@/lib/settings/types';
import type { Localization } from '@/store/environment';

export function formatLastBackup(lastBackup: LastBackup | null, { t, dates }: Localization): string {
  if (!lastBackup) return t('backup.last.none');
  return t(`backup.last.${lastBackup.method}`, { date: dates.formatDate(lastBackup.date) });
}

/** "Jan 8, 2027 · 6:40 AM" */
export function formatBackupTime(backedUpAt: LocalDateTime, { dates }: Localization): string {
  return `${dates.formatFullDate(getDatePart(backedUpAt))} · ${dates.formatTime(getTimePart(backedUpAt))}`;
}
