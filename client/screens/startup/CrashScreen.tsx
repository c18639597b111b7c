import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState illustration="alert" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button icon="refresh-cw" label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
