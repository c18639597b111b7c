import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { StatRow } from '@/components/StatRow';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { spacing } from '@/constants/theme';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { getFieldChange } from '@/lib/measurements/changes';
import { getUnitSymbol } from '@/lib/measurements/totals';
import { TAPE_FIELDS, type MeasurementDay, type MeasurementMetric } from '@/lib/measurements/types';
import { formatChange } from '@/lib/numbers/numberFormat';

import { NO_VALUE } from './measurementTexts';
import { formatTapeSummary } from './tapeSummary';

const LARGE_TEXT_COLUMN_COUNT = 3;

/** The overall, per-field and weight changes over all records. Each opens its chart. */
export function ChangeCard({ boundaryDays }: { boundaryDays: readonly MeasurementDay[] }): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const { label, total, captions, fieldValues } = formatTapeSummary(boundaryDays, units, t, dates);
  const weightChange = getFieldChange(boundaryDays, 'weight', units);

  function openChart(field: MeasurementMetric): void {
    navigation.navigate('MeasurementChart', { field });
  }

  const fieldStats = TAPE_FIELDS.map((field, index) => ({
    value: fieldValues[index] ?? NO_VALUE,
    label: t(`measurements.fields.${field}`),
    onPress: () => openChart(field),
  }));
  const compareButton = boundaryDays.length > 1 && (
    <Button
      variant="secondary"
      size="small"
      icon="columns"
      label={t('comparison.title')}
      onPress={() => navigation.navigate('Comparison')}
    />
  );

  return (
    <RowGroup>
      <Column gap="md" style={styles.overall}>
        <Column>
          <Row wraps justify="space-between">
            <Touchable onPress={() => openChart('total')} style={styles.figure}>
              <AppText variant="label">{label}</AppText>
              <Figure
                variant="display"
                value={total ?? NO_VALUE}
                unit={total ? getUnitSymbol('total', units) : undefined}
              />
            </Touchable>
            {!isLargeText && compareButton}
          </Row>
          {captions.map((caption) => (
            <AppText key={caption} variant="caption">
              {caption}
            </AppText>
          ))}
        </Column>
        {isLargeText && compareButton}
      </Column>
      <Column style={styles.fields}>
        <StatRow
          size="compact"
          stats={fieldStats}
          columnCount={isLargeText ? LARGE_TEXT_COLUMN_COUNT : undefined}
        />
      </Column>
      {weightChange && (
        <ListRow
          title={t('measurements.weightChange')}
          subtitle={dates.formatRange({ from: weightChange.first.date, to: weightChange.latest.date })}
          trailing={
            <Figure
              variant="number"
              value={formatChange(weightChange.change)}
              unit={getUnitSymbol('weight', units)}
            />
          }
          onPress={() => openChart('weight')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  overall: { padding: spacing.lg, paddingBottom: spacing.md },
  figure: { flexShrink: 1 },
  fields: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
