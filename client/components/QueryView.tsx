import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import type { Query } from '@/hooks/useQuery';

import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator color={colors.accent} size="large" aria-label={t('common.loading')} />
    </View>
  );
}

function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('common.readError.title'));
  return (
    <View role="alert" style={styles.error}>
      <EmptyState
        illustration="alert"
        title={t('common.readError.title')}
        message={t('common.readError.message')}
      >
        <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** The error state of one card among others. */
export function InlineError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="danger" icon="alert-circle" title={t('common.readError.title')}>
      <Button variant="secondary" size="small" label={t('common.retry')} onPress={onRetry} />
    </Banner>
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** Wraps the loading and error states, when `children` renders the whole screen. */
  renderFrame?: (state: ReactElement) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a spinner, an error with Retry, or the data. */
export function QueryView<Data>({
  query,
  renderFrame = (state) => state,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.status === 'ready') return children(query.data);
  return renderFrame(query.status === 'error' ? <ErrorState onRetry={query.retry} /> : <LoadingState />);
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  error: { flexGrow: 1 },
});
