import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { TimeChart } from '@/components/TimeChart';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { createExerciseChart } from '@/lib/worksheet/exerciseChart';
import { describeSet, formatSet } from '@/lib/worksheet/setFormat';
import type { ExerciseHistory } from '@/lib/worksheet/types';

/** The first, latest and best result, and the chart. */
export function ExerciseSummary({ history }: { history: ExerciseHistory }): ReactElement | null {
  const { t, dates } = useLocalization();
  const units = useUnits();
  const { exercise, chartSessions, first, personalBest } = history;
  const { measure, points } = useMemo(
    () => createExerciseChart(chartSessions, units),
    [chartSessions, units],
  );
  const oldest = points[0]?.set;
  const latest = points.at(-1)?.set;
  if (!first || !oldest || !latest) return null;

  const stats = [
    { label: t('worksheet.history.first'), value: formatSet(first, units) },
    { label: t('worksheet.history.latest'), value: formatSet(latest, units) },
    { label: t('worksheet.best'), value: formatSet(personalBest ?? first, units) },
  ];
  return (
    <>
      <Card>
        <StatRow stats={stats} />
      </Card>
      <Card>
        <AppText variant="label">
          {t(`worksheet.history.${measure}Chart`, { unit: WEIGHT_SYMBOLS[units] })}
        </AppText>
        <TimeChart
          points={points}
          describePoint={({ set }) => ({
            title: describeSet(set, units, t),
            caption: dates.formatDate(set.date),
          })}
          summary={t('worksheet.history.chartSummary', {
            name: exercise.name,
            first: describeSet(oldest, units, t),
            firstDate: dates.formatDate(oldest.date),
            latest: describeSet(latest, units, t),
            latestDate: dates.formatDate(latest.date),
          })}
        />
      </Card>
    </>
  );
}
