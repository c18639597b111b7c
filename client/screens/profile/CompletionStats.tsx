import type { ReactElement } from 'react';

import { InlineError } from '@/components/QueryView';
import { StatRow, type Stat } from '@/components/StatRow';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { getOverallChange } from '@/lib/measurements/changes';
import { formatChange } from '@/lib/numbers/numberFormat';
import { LENGTH_SYMBOLS, WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { getProgramWeightChange } from '@/lib/program/weightChange';
import { loadCurrentMeasurementDays } from '@/store/measurements';
import { loadCurrentWeightEndpoints } from '@/store/weights';

/** The workout count, with the weight change and the overall change where records allow them. */
export function CompletionStats({ workoutCount }: { workoutCount: number }): ReactElement {
  const { t } = useLocalization();
  const units = useUnits();
  const weights = useQuery(['weights', 'programs'], loadCurrentWeightEndpoints);
  const days = useQuery(['measurements', 'programs'], loadCurrentMeasurementDays);
  if (weights.status === 'error') return <InlineError onRetry={weights.retry} />;
  if (days.status === 'error') return <InlineError onRetry={days.retry} />;

  const weightChange =
    weights.status === 'ready' &&
    days.status === 'ready' &&
    getProgramWeightChange(weights.data, days.data, units)?.change;
  const overallChange = days.status === 'ready' && getOverallChange(days.data, units)?.change;
  const stats: Stat[] = [{ value: String(workoutCount), label: t('profile.completed.workouts') }];
  if (weightChange)
    stats.push({
      value: `${formatChange(weightChange)} ${WEIGHT_SYMBOLS[units]}`,
      label: t('profile.completed.weight'),
    });
  if (overallChange)
    stats.push({
      value: `${formatChange(overallChange)} ${LENGTH_SYMBOLS[units]}`,
      label: t('profile.completed.total'),
    });
  return <StatRow stats={stats} />;
}
