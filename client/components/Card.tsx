import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, highlightGradient, radii, shadows, spacing } from '@/constants/theme';

import { Divider } from './Layout';

/** A padded surface whose children are 12 points apart. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** The one card of a screen that holds its main action. */
export function HighlightCard({ style, ...props }: ViewProps): ReactElement {
  return (
    <LinearGradient
      colors={highlightGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, styles.padded, styles.highlight, style]}
      {...props}
    />
  );
}

/** A card of rows with dividers between them. The rows bring their own padding. */
export function RowGroup({ style, children, ...props }: ViewProps): ReactElement {
  return (
    <View style={[styles.card, styles.clipped, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider isInset />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View style={[styles.segment, styles.clipped, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  highlight: { borderColor: colors.highlightBorder },
  clipped: { overflow: 'hidden' },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
