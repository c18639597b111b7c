import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChartRangeControl } from '@/components/ChartRangeControl';
import { Figure } from '@/components/Figure';
import type { IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { useCurrentLog, useLocalization, useSettings, useToday } from '@/hooks/useStores';
import { formatQuantity, roundQuantity } from '@/lib/numbers/numberFormat';
import { WEIGHT_SYMBOLS, type Quantity } from '@/lib/numbers/quantities';
import { getAvailableRanges, getDefaultRange, type ChartRange } from '@/lib/charts/chartRanges';
import { getGoalProgress, isTowardGoal, type WeightStatus } from '@/lib/weight/goal';
import { getEntryWeight } from '@/lib/weight/trend';
import { formatWeight, formatWeightChange } from '@/lib/weight/weightFormat';

import { WeightChart } from './WeightChart';

function getRateIcon(weeklyRate: Quantity): IconName {
  const displayedRate = roundQuantity(weeklyRate);
  if (displayedRate === 0) return 'arrow-right';
  return displayedRate < 0 ? 'arrow-down-right' : 'arrow-up-right';
}

function RateBadge({ weeklyRate }: { weeklyRate: Quantity }): ReactElement {
  const { t } = useLocalization();
  const { units, weightGoal } = useSettings();
  return (
    <Badge
      icon={getRateIcon(weeklyRate)}
      tone={weightGoal && isTowardGoal(weeklyRate, weightGoal) ? 'success' : 'neutral'}
      label={t('weight.weeklyRate', { change: formatWeightChange(weeklyRate, units) })}
    />
  );
}

function GoalButton({ status }: { status: WeightStatus }): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const { units, weightGoal } = useSettings();
  const today = useToday();

  function formatLabel(): string {
    if (!weightGoal) return t('weight.goal.set');
    const weight = formatWeight(getEntryWeight(weightGoal, units), units);
    const progress = getGoalProgress(weightGoal, status, units, today);
    if (progress.status === 'reached') return t('weight.goal.reached', { weight });
    if (progress.expectedDate === null) return t('weight.goal.pending', { weight });
    return t('weight.goal.expected', { weight, date: dates.formatDate(progress.expectedDate) });
  }

  return (
    <Button
      variant="link"
      size="small"
      label={formatLabel()}
      onPress={() => navigation.navigate('WeightGoal')}
    />
  );
}

export function TrendCard({ status }: { status: WeightStatus }): ReactElement {
  const { t } = useLocalization();
  const { units } = useSettings();
  const today = useToday();
  const programStartDate = useCurrentLog()?.program.startDate ?? null;
  const [chosenRange, setChosenRange] = useState<ChartRange | null>(null);
  const ranges = getAvailableRanges(programStartDate !== null);
  const range =
    ranges.find((candidate) => candidate === chosenRange) ??
    getDefaultRange(programStartDate, status.latestDate, today);

  return (
    <Card style={styles.card}>
      <Column>
        <Row wraps justify="space-between">
          <AppText variant="label">{t('weight.trend')}</AppText>
          {status.weeklyRate && <RateBadge weeklyRate={status.weeklyRate} />}
        </Row>
        <Row wraps justify="space-between" gap="none" style={styles.figureRow}>
          <Figure variant="display" value={formatQuantity(status.trend)} unit={WEIGHT_SYMBOLS[units]} />
          <GoalButton status={status} />
        </Row>
      </Column>
      <WeightChart range={range} />
      <Column style={styles.ranges}>
        <ChartRangeControl ranges={ranges} value={range} onChange={setChosenRange} />
      </Column>
      {!status.weeklyRate && (
        <AppText variant="caption" align="center">
          {t('weight.rateHint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // The five Spanish labels need this width to stay on one line at 320 points.
  ranges: { marginHorizontal: -spacing.xs },
  figureRow: { columnGap: spacing.sm },
});
