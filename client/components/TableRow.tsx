import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fontFamilies, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Layout';

interface TableRowProps {
  label: string;
  /** Right-aligned columns of equal width. */
  values: readonly string[];
  variant?: 'header' | 'body' | 'total';
}

/** One row of a label and figures. Stacked without gaps, rows form a table, also inside a list. */
export function TableRow({ label, values, variant = 'body' }: TableRowProps): ReactElement {
  const isHeader = variant === 'header';
  const labelVariant = variant === 'total' ? 'bodyStrong' : 'body';
  return (
    <Row accessible wraps justify="flex-end" gap="none" style={[styles.row, !isHeader && styles.ruled]}>
      <AppText
        variant={isHeader ? 'caption' : labelVariant}
        style={[styles.label, isHeader && styles.headerText]}
      >
        {label}
      </AppText>
      {values.map((value, index) => (
        <AppText
          key={index}
          variant={isHeader ? 'caption' : 'number'}
          align="right"
          style={[styles.value, isHeader ? styles.headerText : styles.valueText]}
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
  // With large text the figures move to a line under the label.
  label: { flexGrow: 1, flexBasis: '28%' },
  value: { minWidth: '23%', paddingLeft: 6 },
  valueText: { fontSize: 15 },
  headerText: { fontFamily: fontFamilies.bodyStrong, fontSize: 12 },
});
