import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { StateIcon } from '@/components/StateIcon';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { joinDetails } from '@/lib/program/names';
import { getPrefilledValues } from '@/lib/worksheet/setDraft';
import { formatSet } from '@/lib/worksheet/setFormat';
import { isCompletedSet, type SetRow } from '@/lib/worksheet/worksheetRows';

interface SetRowListProps {
  rows: readonly SetRow[];
  onSelect: (rowId: string) => void;
}

function getRowState({ result }: SetRow): 'pending' | 'done' | 'skipped' {
  if (result === null) return 'pending';
  return isCompletedSet(result) ? 'done' : 'skipped';
}

interface SetRowItemProps extends Pick<SetRowListProps, 'onSelect'> {
  row: SetRow;
}

/** Memoized, so that a stepper press renders only the active set. */
const SetRowItem = memo(function SetRowItem({ row, onSelect }: SetRowItemProps): ReactElement {
  const { t } = useLocalization();
  const units = useUnits();
  const { exercise, setIndex, setCount, result, lastTime, isPersonalBest } = row;
  const state = getRowState(row);
  const values = isCompletedSet(result) ? result : getPrefilledValues(row, units);
  const value = state !== 'skipped' && values && formatSet(values, units);
  const caption = joinDetails([
    setCount > 1 && t('worksheet.setNumber', { setNumber: setIndex + 1, setCount }),
    state !== 'pending' && lastTime && t('worksheet.lastTime', { result: formatSet(lastTime, units) }),
  ]);
  const stateLabel = t(`worksheet.states.${state}`);
  const accessibleName = [exercise.name, caption, stateLabel, value, isPersonalBest && t('worksheet.best')];

  return (
    <Touchable
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={() => onSelect(row.id)}
      style={styles.row}
    >
      <StateIcon state={state} />
      <Row fills wraps gap="none" style={styles.texts}>
        <Column style={styles.titles}>
          <AppText variant="bodyStrong">{exercise.name}</AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
        </Column>
        <Row wraps justify="flex-end" gap="none" style={[styles.result, isPersonalBest && styles.bestResult]}>
          {isPersonalBest && <Badge tone="success" icon="award" label={t('worksheet.best')} />}
          {state === 'skipped' && <AppText variant="caption">{stateLabel}</AppText>}
          {value && (
            <AppText variant="number" color={state === 'done' ? 'text' : 'textTertiary'} style={styles.value}>
              {value}
            </AppText>
          )}
        </Row>
      </Row>
    </Touchable>
  );
});

export function SetRowList({ rows, onSelect }: SetRowListProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((row) => (
        <SetRowItem key={row.id} row={row} onSelect={onSelect} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { columnGap: spacing.sm },
  // The name wraps down to this width before the result moves to a line of its own.
  titles: { flexBasis: 110, flexGrow: 1 },
  result: { marginLeft: 'auto', maxWidth: '100%', columnGap: spacing.sm },
  // The badge moves above a long result.
  bestResult: { maxWidth: '44%' },
  value: { fontSize: 15, letterSpacing: -0.5 },
});
