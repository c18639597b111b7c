import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useLocalization, useSettings } from '@/hooks/useStores';

import { formatLastBackup } from './backupDates';
import { SafetyBackupList } from './SafetyBackupList';

/** The "Your data" group of Settings. */
export function DataSettings(): ReactElement {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const { lastBackup } = useSettings();
  return (
    <>
      <SectionHeader title={t('dataSettings.title')} />
      <RowGroup>
        <ListRow
          icon="archive"
          title={t('dataSettings.backUp')}
          subtitle={formatLastBackup(lastBackup, localization)}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow icon="upload" title={t('restore.link')} onPress={() => navigation.navigate('Restore')} />
        <ListRow
          icon="file-plus"
          title={t('dataSettings.importWeights')}
          subtitle={t('dataSettings.importWeightsDetail')}
          onPress={() => navigation.navigate('WeightImport')}
        />
      </RowGroup>
      <SafetyBackupList />
    </>
  );
}
