import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TableRow } from '@/components/TableRow';
import { spacing } from '@/constants/theme';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { getDifference } from '@/lib/measurements/changes';
import { getQuantity, getTotal, getUnitSymbol } from '@/lib/measurements/totals';
import { TAPE_FIELDS, type MeasurementDay, type MeasurementMetric } from '@/lib/measurements/types';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';

import { NO_VALUE } from './measurementTexts';

const METRICS = [...TAPE_FIELDS, 'total', 'weight'] as const;

interface ComparisonTableProps {
  beforeDay: MeasurementDay;
  afterDay: MeasurementDay;
}

export function ComparisonTable({ beforeDay, afterDay }: ComparisonTableProps): ReactElement {
  const { t, dates } = useLocalization();
  const units = useUnits();
  const days = [beforeDay, afterDay];
  const metrics = METRICS.filter((metric) => days.some((day) => getQuantity(day, metric, units)));
  const hasIncomparableTotals =
    days.every((day) => getTotal(day, units)) && !getDifference(beforeDay, afterDay, 'total', units);

  function renderRow(metric: MeasurementMetric): ReactElement {
    const name = t(`measurements.fields.${metric}`);
    const quantities = days.map((day) => getQuantity(day, metric, units));
    const difference = getDifference(beforeDay, afterDay, metric, units);
    return (
      <TableRow
        key={metric}
        variant={metric === 'total' ? 'total' : 'body'}
        label={metric === 'weight' ? `${name} (${getUnitSymbol(metric, units)})` : name}
        values={[
          ...quantities.map((quantity) => (quantity ? formatQuantity(quantity) : NO_VALUE)),
          difference ? formatChange(difference) : NO_VALUE,
        ]}
      />
    );
  }

  return (
    <Card style={styles.table}>
      <TableRow
        variant="header"
        label={getUnitSymbol('total', units)}
        values={[...days.map(({ date }) => dates.formatDate(date)), t('common.change')]}
      />
      {metrics.map(renderRow)}
      {metrics.length === 0 && (
        <AppText variant="caption" style={styles.note}>
          {t('comparison.noValues')}
        </AppText>
      )}
      {hasIncomparableTotals && (
        <AppText variant="caption" style={styles.note}>
          {t('comparison.differentFields')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: spacing.sm },
  note: { paddingVertical: spacing.sm },
});
