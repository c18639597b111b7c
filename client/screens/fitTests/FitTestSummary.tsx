import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/theme';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { formatTestName, formatTestUnit, isImprovement } from '@/lib/fitTests/definitions';
import {
  compareTestResults,
  formatResult,
  formatResultChange,
  type FitTestHistory,
  type TestComparison,
} from '@/lib/fitTests/results';
import { roundQuantity } from '@/lib/numbers/numberFormat';

function hasImproved({ definition, change }: TestComparison): boolean {
  return change !== null && isImprovement(definition.id, roundQuantity(change));
}

function ComparisonRow({ comparison }: { comparison: TestComparison }): ReactElement {
  const { t } = useLocalization();
  const units = useUnits();
  const { definition, first, latest, change } = comparison;
  const name = formatTestName(definition, t);
  const unitSymbol = formatTestUnit(definition.unit, units, t);
  const firstText = formatResult(first.result, definition.unit);
  if (!change) {
    return (
      <ListRow title={name} trailing={<Figure variant="number" value={firstText} unit={unitSymbol} />} />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={`${firstText} → ${formatResult(latest.result, definition.unit)} ${unitSymbol}`}
      trailing={
        <AppText variant="number" color={hasImproved(comparison) ? 'success' : 'text'}>
          {formatResultChange(change, definition.unit)}
        </AppText>
      }
    />
  );
}

/** Each test's first result against its latest. Renders nothing for an empty `history`. */
export function FitTestSummary({ history }: { history: FitTestHistory }): ReactElement | null {
  const { t, dates } = useLocalization();
  const units = useUnits();
  const firstFitTest = history.fitTests[0];
  const latestFitTest = history.fitTests.at(-1);
  if (!firstFitTest || !latestFitTest) return null;

  const comparisons = compareTestResults(history, units);
  const hasChanges = comparisons.some(({ change }) => change !== null);
  const improvementCount = comparisons.filter(hasImproved).length;

  return (
    <RowGroup>
      <Row wraps justify="space-between" style={styles.header}>
        <Column style={styles.titles}>
          <AppText variant="label">
            {t(hasChanges ? 'fitTests.summary.title' : 'fitTests.summary.startTitle')}
          </AppText>
          <AppText variant="heading">
            {dates.formatRange({ from: firstFitTest.date, to: latestFitTest.date })}
          </AppText>
          {!hasChanges && <AppText variant="caption">{t('fitTests.summary.needsSecond')}</AppText>}
        </Column>
        {improvementCount > 0 && (
          <Badge
            tone="success"
            icon="trending-up"
            label={t('fitTests.summary.improved', { count: improvementCount })}
          />
        )}
      </Row>
      {comparisons.map((comparison) => (
        <ComparisonRow key={comparison.definition.id} comparison={comparison} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  titles: { flexShrink: 1 },
});
