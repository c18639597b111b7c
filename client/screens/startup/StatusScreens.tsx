import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { isStorageFullError } from '@/lib/errors/storageErrors';
import { startApp } from '@/store/startup';

export function LoadingScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <EmptyState
        illustration="grid"
        title={t('startup.loading.title')}
        message={t('startup.loading.message')}
      >
        <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
      </EmptyState>
    </Screen>
  );
}

export function LoadFailedScreen({ error }: { error: unknown }): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const { runAction, isRunning } = useAction();
  useAnnouncement(t('startup.failed.title'));
  return (
    <Screen>
      <EmptyState
        illustration="alert"
        title={t('startup.failed.title')}
        message={t(isStorageFullError(error) ? 'startup.failed.storageFull' : 'startup.failed.message')}
      >
        <Button
          icon="refresh-cw"
          label={t('common.retry')}
          isBusy={isRunning}
          onPress={() => runAction(() => startApp(stores))}
        />
      </EmptyState>
    </Screen>
  );
}

export function DatabaseTooNewScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <EmptyState
        illustration="alert"
        title={t('startup.tooNew.title')}
        message={t('startup.tooNew.message')}
      />
    </Screen>
  );
}
