import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Layout';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** In a virtualized list there is no gap between children, so the header brings its own spacing. */
  isInList?: boolean;
}

export function SectionHeader({ title, detail, isInList = false }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={[styles.header, isInList ? styles.inList : styles.inScreen]}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  inScreen: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  inList: { paddingTop: 20, paddingBottom: spacing.sm },
});
