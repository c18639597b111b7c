import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './Illustration';
import { Column } from './Layout';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The actions, main one first. */
  children?: ReactNode;
}

/** Centers itself in the free space of a scrollable `Screen`, or of a list as its `ListEmptyComponent`. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" style={styles.container}>
      <Illustration name={illustration} />
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xl },
  title: { marginTop: spacing.md, maxWidth: '100%' },
  message: { maxWidth: 288 },
  actions: { marginTop: spacing.md, minWidth: 200, maxWidth: '100%' },
});
