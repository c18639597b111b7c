import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Stat {
  value: string;
  label: string;
  onPress?: () => void;
}

interface StatRowProps {
  stats: readonly Stat[];
  /** `compact` uses the monospaced face and fits five figures. */
  size?: 'regular' | 'compact';
  /** Gives the figures equal widths, so that the dividers of several lines align. */
  columnCount?: number;
}

/** Figures over their labels, with dividers between them. They wrap when they do not fit. */
export function StatRow({ stats, size = 'regular', columnCount }: StatRowProps): ReactElement {
  const isCompact = size === 'compact';
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {stats.map(({ value, label, onPress }) => {
          const Container = onPress ? Touchable : View;
          return (
            <Container
              key={label}
              accessible
              onPress={onPress}
              style={[
                styles.stat,
                !isCompact && styles.regular,
                columnCount !== undefined && { minWidth: `${Math.floor(100 / columnCount)}%` },
              ]}
            >
              <AppText
                variant={isCompact ? 'number' : 'heading'}
                align="center"
                style={isCompact && styles.compactValue}
              >
                {value}
              </AppText>
              <AppText variant="caption" align="center">
                {label}
              </AppText>
            </Container>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Every figure has a left divider. Shifting the row by its width clips the first of each line.
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginLeft: -1 },
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderLeftColor: colors.border,
    borderLeftWidth: 1,
  },
  regular: { minWidth: '30%', paddingHorizontal: spacing.xs },
  compactValue: { fontSize: 15 },
});
