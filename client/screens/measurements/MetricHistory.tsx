import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Figure } from '@/components/Figure';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useContentStyle } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { TimeChart } from '@/components/TimeChart';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { toChartTime } from '@/lib/charts/chartPoints';
import { findComparableDays, getReadings, getReadingsChange, type Reading } from '@/lib/measurements/changes';
import { getUnitSymbol } from '@/lib/measurements/totals';
import type { MeasurementDay, MeasurementMetric } from '@/lib/measurements/types';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';
import { getChange } from '@/lib/numbers/quantities';

import { formatChangeSpan, formatPartialFields } from './measurementTexts';

interface ChartCardProps {
  metric: MeasurementMetric;
  /** Oldest first. */
  readings: readonly Reading[];
  latest: Reading;
  note: string | null;
}

function ChartCard({ metric, readings, latest, note }: ChartCardProps): ReactElement {
  const { t, dates } = useLocalization();
  const unit = getUnitSymbol(metric, useUnits());
  const change = getReadingsChange(readings);
  const caption = change ? formatChangeSpan(change, unit, dates) : dates.formatDate(latest.date);
  const values = change ? caption : `${formatQuantity(latest.quantity)} ${unit}`;
  return (
    <Card>
      <Column>
        <AppText variant="label">{t(change ? 'common.change' : 'measurements.chart.latest')}</AppText>
        <Figure
          variant="display"
          value={change ? formatChange(change.change) : formatQuantity(latest.quantity)}
          unit={unit}
        />
        <AppText variant="caption">{caption}</AppText>
        {note ? <AppText variant="caption">{note}</AppText> : null}
      </Column>
      <TimeChart
        points={readings.map((reading) => ({
          ...reading,
          time: toChartTime(reading.date),
          value: reading.quantity.value,
        }))}
        summary={t('measurements.chart.summary', { name: t(`measurements.fields.${metric}`), values })}
        describePoint={({ date, quantity }) => ({
          title: `${formatQuantity(quantity)} ${unit}`,
          caption: dates.formatDate(date),
        })}
      />
    </Card>
  );
}

interface MetricHistoryProps {
  /** Oldest first. */
  days: readonly MeasurementDay[];
  metric: MeasurementMetric;
}

/** The chart of one field, or of the total, above a list of its values. */
export function MetricHistory({ days, metric }: MetricHistoryProps): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const units = useUnits();
  const contentStyle = useContentStyle();
  const group = metric === 'total' ? findComparableDays(days) : null;
  const readings = getReadings(group?.days ?? days, metric, units);
  const newestFirst = [...readings].reverse();
  const [latest] = newestFirst;

  function renderRow({ item, index }: { item: Reading; index: number }): ReactElement {
    const previous = newestFirst[index + 1];
    return (
      <CardSegment isFirst={index === 0} isLast={!previous}>
        <ListRow
          title={dates.formatDate(item.date)}
          value={previous && formatChange(getChange(previous.quantity, item.quantity))}
          trailing={
            <Column style={styles.value}>
              <Figure
                variant="number"
                value={formatQuantity(item.quantity)}
                unit={getUnitSymbol(metric, units)}
              />
            </Column>
          }
        />
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={newestFirst}
      renderItem={renderRow}
      windowSize={5}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        latest && (
          <>
            <ChartCard
              metric={metric}
              readings={readings}
              latest={latest}
              note={group && formatPartialFields(group.fields, t)}
            />
            <SectionHeader title={t('measurements.chart.history')} isInList />
          </>
        )
      }
      ListEmptyComponent={
        <EmptyState
          illustration="chart"
          title={t('measurements.chart.emptyTitle')}
          message={t('measurements.chart.emptyMessage')}
        >
          <Button
            icon="plus"
            label={t('focusPoints.add.measurements')}
            onPress={() => navigation.navigate('MeasurementEntry')}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 84, alignItems: 'flex-end' },
});
