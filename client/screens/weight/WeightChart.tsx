import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { InlineError, LoadingState } from '@/components/QueryView';
import { CHART_HEIGHT, TimeChart } from '@/components/TimeChart';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useToday, useUnits } from '@/hooks/useStores';
import { getDatePart } from '@/lib/dates/localDates';
import type { ChartRange } from '@/lib/charts/chartRanges';
import { getEntryWeight } from '@/lib/weight/trend';
import { formatEntryTime, formatWeight } from '@/lib/weight/weightFormat';
import type { WeightPoint } from '@/lib/weight/weightSeries';
import type { Stores } from '@/store/stores';
import { loadWeightSeries } from '@/store/weightDiary';

export function WeightChart({ range }: { range: ChartRange }): ReactElement {
  const { t, dates } = useLocalization();
  const units = useUnits();
  const today = useToday();
  const loadSeries = useCallback(
    (stores: Stores) => loadWeightSeries(stores, range, units, today),
    [range, units, today],
  );
  const query = useQuery(['weights', 'programs'], loadSeries);

  function formatPointWeight({ entry }: WeightPoint): string {
    return formatWeight(getEntryWeight(entry, units), units);
  }

  function formatReading(point: WeightPoint): string {
    const date = dates.formatDate(getDatePart(point.entry.recordedAt));
    return t('weight.chart.reading', { weight: formatPointWeight(point), date });
  }

  function renderContent(): ReactElement {
    if (query.status === 'loading') return <LoadingState />;
    if (query.status === 'error') return <InlineError onRetry={query.retry} />;
    const { points, trend } = query.data;
    const first = points[0];
    const latest = points.at(-1);
    if (!first || !latest) {
      return (
        <AppText color="textSecondary" align="center">
          {t('weight.chart.empty')}
        </AppText>
      );
    }
    return (
      <TimeChart
        points={points}
        trend={trend}
        summary={t('weight.chart.summary', {
          count: points.length,
          first: formatReading(first),
          latest: formatReading(latest),
        })}
        describePoint={(point) => ({
          title: formatPointWeight(point),
          caption: formatEntryTime(point.entry, dates),
        })}
      />
    );
  }

  return <Column style={styles.frame}>{renderContent()}</Column>;
}

const styles = StyleSheet.create({
  // Every state has the chart's height, so the range control stays under the user's finger.
  frame: { minHeight: CHART_HEIGHT, justifyContent: 'center' },
});
