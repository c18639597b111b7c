import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { colors } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';

/** `fraction` is null while the amount of work is unknown, as when the system lays out a PDF. */
export function WorkProgress({ fraction }: { fraction: number | null }): ReactElement {
  const { t } = useLocalization();
  const label = t('reports.actions.preparing');
  return (
    <Column gap="xs">
      <Row justify="center">
        {fraction === null && <ActivityIndicator color={colors.accent} aria-label={label} />}
        <AppText variant="caption">{label}</AppText>
      </Row>
      {fraction !== null && <ProgressBar label={label} fraction={fraction} />}
    </Column>
  );
}
