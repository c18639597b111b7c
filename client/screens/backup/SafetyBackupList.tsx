import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { InlineError } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization } from '@/hooks/useStores';
import { loadSafetyBackups } from '@/store/backupFiles';

import { formatBackupTime } from './backupDates';

const PAGE_ROW_COUNT = 3;

export function SafetyBackupList(): ReactElement | null {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const query = useQuery(['backups'], loadSafetyBackups);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  if (query.status === 'error') return <InlineError onRetry={query.retry} />;
  if (query.status === 'loading' || query.data.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('dataSettings.safetyBackups')} />
      <RowGroup>
        {query.data.slice(0, rowCount).map(({ fileName, backedUpAt }) => (
          <ListRow
            key={fileName}
            icon="shield"
            title={formatBackupTime(backedUpAt, localization)}
            subtitle={t('dataSettings.safetyBackupDetail')}
            onPress={() => navigation.navigate('Restore', { safetyBackupFileName: fileName })}
          />
        ))}
        {query.data.length > rowCount && (
          <ListRow
            icon="more-horizontal"
            title={t('dataSettings.showOlder')}
            trailing={null}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </>
  );
}
