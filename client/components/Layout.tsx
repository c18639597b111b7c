import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space of the parent row, and shrinks so that its text wraps. */
  fills?: boolean;
}

interface RowProps extends ColumnProps {
  /** Moves the children that do not fit to a new line. */
  wraps?: boolean;
  justify?: 'space-between' | 'center' | 'flex-end';
  align?: 'center' | 'flex-start' | 'baseline' | 'stretch';
}

export function Column({ gap = 'none', fills = false, style, ...props }: ColumnProps): ReactElement {
  return <View style={[gap !== 'none' && { gap: spacing[gap] }, fills && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  wraps = false,
  justify,
  align = 'center',
  style,
  ...props
}: RowProps): ReactElement {
  const rowStyle = { flexDirection: 'row', alignItems: align, justifyContent: justify } as const;
  return <Column gap={gap} style={[rowStyle, wraps && styles.wrap, style]} {...props} />;
}

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
});
