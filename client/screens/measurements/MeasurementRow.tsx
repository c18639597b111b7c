import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { getDifference, type DayPair } from '@/lib/measurements/changes';
import { getFilledTapeFields, getTotal, getUnitSymbol } from '@/lib/measurements/totals';
import { TAPE_FIELDS } from '@/lib/measurements/types';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';

import { DayThumbnail } from './DayThumbnail';
import { formatDaySummary } from './measurementTexts';

function DayTotal({ day, previousDay }: DayPair): ReactElement | null {
  const { t } = useLocalization();
  const units = useUnits();
  const total = getTotal(day, units);
  if (!total) return null;

  const change = previousDay && getDifference(previousDay, day, 'total', units);
  const fieldCount = getFilledTapeFields(day).length;
  const captions = [
    change && formatChange(change),
    fieldCount < TAPE_FIELDS.length &&
      t('common.countOf', { current: fieldCount, total: TAPE_FIELDS.length }),
  ];
  return (
    <Column style={styles.total}>
      <Figure variant="number" value={formatQuantity(total)} unit={getUnitSymbol('total', units)} />
      <AppText variant="caption">{captions.filter(Boolean).join(' · ') || t('measurements.first')}</AppText>
    </Column>
  );
}

/** Not a `ListRow`, whose trailing content cannot move under the title when the text is large. */
export function MeasurementRow({ day, previousDay }: DayPair): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const summary = formatDaySummary(day, useUnits(), t);
  return (
    <Touchable
      onPress={() => navigation.navigate('MeasurementEntry', { measurementDayId: day.id })}
      style={styles.row}
    >
      <DayThumbnail day={day} />
      <Row fills wraps gap="xs">
        <Column style={styles.texts}>
          <AppText variant="bodyStrong">{dates.formatDate(day.date)}</AppText>
          {summary ? (
            <AppText variant="caption" numberOfLines={2}>
              {summary}
            </AppText>
          ) : null}
        </Column>
        <DayTotal day={day} previousDay={previousDay} />
      </Row>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
  total: { alignItems: 'flex-end', maxWidth: '100%' },
});
