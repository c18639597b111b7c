import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { spacing } from '@/constants/theme';

/** Names the workout or exercise that a screen is about, under the header's generic title. */
export function PageHeading({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <Column style={styles.heading}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText variant="caption">{caption}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
