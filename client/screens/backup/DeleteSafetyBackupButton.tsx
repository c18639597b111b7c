import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { IconButton } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { deleteSafetyBackup } from '@/store/backupFiles';

export function DeleteSafetyBackupButton({ fileName }: { fileName: string }): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { askConfirmation, showToast } = useFeedback();
  const { runAction } = useAction();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('restore.deleteSafetyBackup.title'),
      message: t('restore.deleteSafetyBackup.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSafetyBackup(stores, fileName);
    showToast({ message: t('restore.deleteSafetyBackup.done') });
    navigation.goBack();
  }

  return <IconButton icon="trash-2" label={t('common.delete')} onPress={() => runAction(confirmDelete)} />;
}
