import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/hooks/useStores';
import { hasRecords, type NotebookSummary } from '@/lib/backup/notebook';
import type { RestorePreview } from '@/store/restorePreview';

import { formatBackupTime } from './backupDates';
import { SummaryTable } from './SummaryTable';

interface RestoreReviewProps {
  preview: RestorePreview;
  /** Null when the notebook on this phone cannot be read. */
  currentSummary: NotebookSummary | null;
}

/** What an archive holds, beside what it will replace. */
export function RestoreReview({ preview, currentSummary }: RestoreReviewProps): ReactElement {
  const localization = useLocalization();
  const { t, dates } = localization;
  const { archive, summary, file, displayName } = preview;
  const currentColumns = currentSummary
    ? [{ title: t('restore.columns.current'), summary: currentSummary }]
    : [];
  const currentDate = currentSummary?.latestDate;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="archive"
          tone="accent"
          title={formatBackupTime(archive.backedUpAt, localization)}
          subtitle={file.directory === 'backups' ? t('restore.safetyBackup') : displayName}
        />
      </RowGroup>
      {archive.missingPhotoCount > 0 && (
        <Banner
          tone="danger"
          icon="image"
          title={t('restore.missingPhotos', { count: archive.missingPhotoCount })}
          message={t('restore.missingPhotosMessage')}
        />
      )}
      {currentDate && currentDate > (summary.latestDate ?? '') && (
        <Banner
          icon="clock"
          title={t('restore.newerRecords.title')}
          message={t('restore.newerRecords.message', { date: dates.formatDate(currentDate) })}
        />
      )}
      <SummaryTable title="" columns={[...currentColumns, { title: t('restore.columns.backup'), summary }]} />
      {currentSummary && hasRecords(currentSummary) && (
        <Banner
          icon="shield"
          title={t('restore.safetyNotice.title')}
          message={t('restore.safetyNotice.message')}
        />
      )}
    </>
  );
}
