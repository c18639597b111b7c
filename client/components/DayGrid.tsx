import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import type { DayState } from '@/lib/program/progress';
import { splitIntoWeeks } from '@/lib/program/schedules';

interface DayGridProps {
  states: readonly DayState[];
  /** The text alternative. */
  summary: string;
}

const DayCell = memo(function DayCell({ state }: { state: DayState }): ReactElement {
  return <View style={[styles.cell, styles[state]]} />;
});

/** One cell per program day and one column per week. */
export function DayGrid({ states, summary }: DayGridProps): ReactElement {
  return (
    <View accessible role="img" aria-label={summary} style={styles.grid}>
      {splitIntoWeeks(states).map((week, weekOffset) => (
        <View key={weekOffset} style={styles.week}>
          {week.map((state, dayOffset) => (
            <DayCell key={dayOffset} state={state} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.xs },
  week: { flex: 1, gap: 3 },
  cell: { height: 12, borderRadius: 4 },
  pending: { backgroundColor: colors.inset },
  next: { borderWidth: 2, borderColor: colors.text },
  partial: { backgroundColor: colors.partialCell, borderWidth: 2, borderColor: colors.accent },
  done: { backgroundColor: colors.accent },
  skipped: { backgroundColor: colors.skippedCell },
});
