import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PromptCard } from '@/components/PromptCard';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores } from '@/hooks/useStores';
import { loadBackupSuggestion } from '@/store/backupPrompt';
import { CHECK_IN_TOPICS } from '@/store/checkIns';
import { dismissPrompt } from '@/store/prompts';

/** Suggests a backup on Profile. It is optional, so a failed read shows nothing. */
export function BackupPrompt(): ReactElement | null {
  const stores = useStores();
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { runAction } = useAction();
  const query = useQuery([...CHECK_IN_TOPICS, 'backups'], loadBackupSuggestion);

  if (query.status !== 'ready' || query.data === null) return null;
  const { kind, programId, promptId } = query.data;
  return (
    <PromptCard
      icon="archive"
      title={t('backup.prompt.title')}
      subtitle={t(`backup.prompt.${kind}`)}
      onPress={() => navigation.navigate('Backup')}
      onDismiss={() => runAction(() => dismissPrompt(stores, programId, promptId))}
    />
  );
}
