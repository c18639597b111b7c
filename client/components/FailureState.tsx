import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

/** Fills a screen with the reason why its task failed, and announces it to screen readers. */
export function FailureState({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" style={styles.container}>
      <EmptyState illustration="alert" title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
