import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fontFamilies, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Layout';
import { useIsLargeText } from './useIsLargeText';

/** Three figures of six characters fit a small phone's width up to this scale. */
const MAX_VALUE_FONT_SCALE = 1.4;

interface TableRowProps {
  label: string;
  /** Right-aligned columns of equal width. */
  values: readonly string[];
  variant?: 'header' | 'body' | 'total';
}

/** One row of a label and figures. Stacked without gaps, rows form a table, also inside a list. */
export function TableRow({ label, values, variant = 'body' }: TableRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isHeader = variant === 'header';
  const labelVariant = variant === 'total' ? 'bodyStrong' : 'body';
  return (
    <Row accessible wraps={isLargeText} gap="none" style={[styles.row, !isHeader && styles.ruled]}>
      <AppText
        variant={isHeader ? 'caption' : labelVariant}
        style={[isLargeText ? styles.labelLine : styles.labelColumn, isHeader && styles.headerText]}
      >
        {label}
      </AppText>
      {values.map((value, index) => (
        <AppText
          key={index}
          variant={isHeader ? 'caption' : 'number'}
          align="right"
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          style={[styles.value, isHeader ? [styles.headerText, styles.headerValue] : styles.valueText]}
        >
          {value}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  ruled: { borderTopColor: colors.border, borderTopWidth: 1 },
  labelColumn: { flex: 1.45, minWidth: 92 },
  labelLine: { width: '100%' },
  value: { flex: 1 },
  valueText: { fontSize: 14 },
  headerValue: { paddingLeft: spacing.xs },
  headerText: { fontFamily: fontFamilies.bodyStrong, fontSize: 12 },
});
