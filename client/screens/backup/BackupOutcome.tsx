import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocalization } from '@/hooks/useStores';
import type { BackupResult } from '@/store/backup';

export function BackupOutcome({ result }: { result: BackupResult }): ReactElement {
  const { t } = useLocalization();
  const { method, fileName, missingPhotoCount } = result;
  const title = t(`backup.outcomes.${method}.title`);
  useAnnouncement(title);
  return (
    <>
      <EmptyState illustration="document" title={title} message={t(`backup.outcomes.${method}.message`)} />
      {missingPhotoCount > 0 && (
        <Banner
          tone="danger"
          icon="image"
          title={t('backup.missingPhotos', { count: missingPhotoCount })}
          message={t('backup.missingPhotosMessage')}
        />
      )}
      <RowGroup>
        <ListRow icon="check" tone="success" title={fileName} />
      </RowGroup>
    </>
  );
}
