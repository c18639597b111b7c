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
import { spacing } from '@/constants/theme';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { getFieldChange, getOverallChange } from '@/lib/measurements/changes';
import { getUnitSymbol } from '@/lib/measurements/totals';
import { TAPE_FIELDS, type MeasurementDay, type MeasurementMetric } from '@/lib/measurements/types';
import { formatChange } from '@/lib/numbers/numberFormat';

import { formatChangeSpan, formatPartialFields, NO_VALUE } from './measurementTexts';

/** The overall, per-field and weight changes over all records. Each opens its chart. */
export function ChangeCard({ boundaryDays }: { boundaryDays: readonly MeasurementDay[] }): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const units = useUnits();
  const overallChange = getOverallChange(boundaryDays, units);
  const weightChange = getFieldChange(boundaryDays, 'weight', units);
  const partialFields = overallChange && formatPartialFields(overallChange.fields, t);

  function openChart(field: MeasurementMetric): void {
    navigation.navigate('MeasurementChart', { field });
  }

  const fieldStats = TAPE_FIELDS.map((field) => {
    const fieldChange = getFieldChange(boundaryDays, field, units);
    return {
      value: fieldChange ? formatChange(fieldChange.change) : NO_VALUE,
      label: t(`measurements.fields.${field}`),
      onPress: () => openChart(field),
    };
  });

  return (
    <RowGroup>
      <Column style={styles.overall}>
        <Row wraps justify="space-between">
          <Touchable onPress={() => openChart('total')} style={styles.figure}>
            <AppText variant="label">{t('measurements.overallChange')}</AppText>
            <Figure
              variant="display"
              value={overallChange ? formatChange(overallChange.change) : NO_VALUE}
              unit={overallChange ? getUnitSymbol('total', units) : undefined}
            />
          </Touchable>
          {boundaryDays.length > 1 && (
            <Button
              variant="secondary"
              size="small"
              icon="columns"
              label={t('comparison.title')}
              onPress={() => navigation.navigate('Comparison')}
            />
          )}
        </Row>
        <AppText variant="caption">
          {overallChange
            ? formatChangeSpan(overallChange, getUnitSymbol('total', units), dates)
            : t('measurements.changeNeedsPair')}
        </AppText>
        {partialFields ? <AppText variant="caption">{partialFields}</AppText> : null}
      </Column>
      <Column style={styles.fields}>
        <StatRow size="compact" stats={fieldStats} />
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
