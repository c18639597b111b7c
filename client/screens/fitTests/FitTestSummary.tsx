import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { TableRow } from '@/components/TableRow';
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

const BLANK_CELL = '–';

function formatCells({ definition: { unit }, first, latest, change }: TestComparison): string[] {
  const firstCell = formatResult(first.result, unit);
  if (!change) return [firstCell, BLANK_CELL, BLANK_CELL];
  return [firstCell, formatResult(latest.result, unit), formatResultChange(change, unit)];
}

/** Each test's first result against its latest. Renders nothing while every result is blank. */
export function FitTestSummary({ history }: { history: FitTestHistory }): ReactElement | null {
  const { t, dates } = useLocalization();
  const units = useUnits();
  const firstFitTest = history.fitTests[0];
  const latestFitTest = history.fitTests.at(-1);
  if (!firstFitTest || !latestFitTest) return null;

  const comparisons = compareTestResults(history, units);
  const hasChanges = comparisons.some(({ change }) => change !== null);
  const improvementCount = comparisons.filter(
    ({ definition, change }) => change && isImprovement(definition.id, roundQuantity(change)),
  ).length;
  const columnCount = hasChanges ? 3 : 1;
  const headers = [t('fitTests.summary.first'), t('fitTests.summary.latest'), t('common.change')];

  function formatLabel({ definition }: TestComparison): string {
    const name = formatTestName(definition, t);
    return definition.unit === 'reps' ? name : `${name} (${formatTestUnit(definition.unit, units, t)})`;
  }

  return (
    <Card>
      <Row wraps justify="space-between">
        <Column>
          <AppText variant="label">
            {t(hasChanges ? 'fitTests.summary.title' : 'fitTests.summary.startTitle')}
          </AppText>
          <AppText variant="heading">
            {dates.formatRange({ from: firstFitTest.date, to: latestFitTest.date })}
          </AppText>
        </Column>
        {improvementCount > 0 && (
          <Badge
            tone="success"
            icon="trending-up"
            label={t('fitTests.summary.improved', { count: improvementCount })}
          />
        )}
      </Row>
      <Column>
        {hasChanges && <TableRow variant="header" label={t('fitTests.summary.test')} values={headers} />}
        {comparisons.map((comparison) => (
          <TableRow
            key={comparison.definition.id}
            label={formatLabel(comparison)}
            values={formatCells(comparison).slice(0, columnCount)}
          />
        ))}
      </Column>
      {!hasChanges && <AppText variant="caption">{t('fitTests.summary.needsSecond')}</AppText>}
    </Card>
  );
}
