import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartRangeControl } from '@/components/ChartRangeControl';
import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useQuery } from '@/hooks/useQuery';
import { useCurrentLog, useLocalization } from '@/hooks/useStores';
import { getAvailableRanges, type ChartRange } from '@/lib/charts/chartRanges';
import type { RootScreenProps } from '@/navigation/routes';
import { loadChartDays } from '@/store/measurements';
import type { Stores } from '@/store/stores';

import { MetricHistory } from './MetricHistory';

export function MeasurementChartScreen({ route }: RootScreenProps<'MeasurementChart'>): ReactElement {
  const metric = route.params.field;
  const { t } = useLocalization();
  const ranges = getAvailableRanges(useCurrentLog() !== null);
  // The figure that opens this screen is the change over all records.
  const [range, setRange] = useState<ChartRange>('all');
  const query = useQuery(
    ['measurements'],
    useCallback((stores: Stores) => loadChartDays(stores, range), [range]),
  );

  return (
    <Screen header={<StackHeader title={t(`measurements.fields.${metric}`)} />} isScrollable={false}>
      <View style={styles.ranges}>
        <ChartRangeControl ranges={ranges} value={range} onChange={setRange} />
      </View>
      <QueryView query={query}>{(days) => <MetricHistory days={days} metric={metric} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
