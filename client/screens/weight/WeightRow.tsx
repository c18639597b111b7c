import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/theme';
import { useLocalization, useSettings } from '@/hooks/useStores';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';
import { getFirstLine, type DiaryRow } from '@/lib/weight/diaryRows';
import { isTowardGoal } from '@/lib/weight/goal';
import { formatEntryTime, formatWeight, formatWeightChange } from '@/lib/weight/weightFormat';

export function WeightRow({ row: { entry, weight, change } }: { row: DiaryRow }): ReactElement {
  const { dates } = useLocalization();
  const navigation = useNavigation();
  const { units, weightGoal } = useSettings();
  const title = formatEntryTime(entry, dates, dates.formatWeekdayDate);
  const notePreview = getFirstLine(entry.note);
  const spokenParts = [
    title,
    formatWeight(weight, units),
    change && formatWeightChange(change, units),
    notePreview,
  ];
  return (
    <ListRow
      title={title}
      subtitle={notePreview}
      subtitleLineCount={1}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('WeightEntry', { weightEntryId: entry.id })}
      trailing={
        <Row wraps gap="none" justify="flex-end" align="baseline" style={styles.figures}>
          {change && (
            <AppText
              variant="caption"
              color={weightGoal && isTowardGoal(change, weightGoal) ? 'success' : undefined}
            >
              {formatChange(change)}
            </AppText>
          )}
          <AppText variant="number">{formatQuantity(weight)}</AppText>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '50%', columnGap: spacing.md },
});
