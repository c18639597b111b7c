import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';

import { CardSegment } from '@/components/Card';
import { useContentStyle } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useUi } from '@/components/UiContext';
import { MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import { getProgress } from '@/lib/program/progress';
import { BLOCKS, getBlock, getWeekIndex } from '@/lib/program/schedules';
import type { ProgramLog } from '@/lib/program/types';

import { DayRow } from './DayRow';
import { createScheduleRows, getTopRowIndex, type ScheduleRow } from './scheduleRows';

/** The narrowest window, at the default text size, that fits an entry's details on one line. */
const MIN_SINGLE_LINE_WIDTH = 360;
/** The part of the window that earlier days may take above the day that the list scrolls to. */
const LEADING_HEIGHT_FRACTION = 0.4;

export function ScheduleList({ log }: { log: ProgramLog }): ReactElement {
  const { t } = useLocalization();
  const fontScale = Math.min(useUi().fontScale, MAX_FONT_SCALE);
  const { width, height } = useWindowDimensions();
  const stacksRating = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const maxLeadingHeight = (height * LEADING_HEIGHT_FRACTION) / fontScale;
  const contentStyle = useContentStyle();
  const listRef = useRef<FlatList<ScheduleRow>>(null);
  const { days, nextDay } = useMemo(() => getProgress(log), [log]);
  const rows = useMemo(
    () => createScheduleRows(days, { fontScale, stacksRating }),
    [days, fontScale, stacksRating],
  );
  const nextDayIndex = nextDay?.dayIndex ?? 1;
  const [initialRowIndex] = useState(() => getTopRowIndex(rows, nextDayIndex, maxLeadingHeight));
  const [visibleBlock, setVisibleBlock] = useState(() => getBlock(nextDayIndex));
  const blocks = BLOCKS.filter(({ firstDayIndex }) => firstDayIndex <= days.length);

  const scrollToDay = useCallback(
    (dayIndex: number) => {
      setVisibleBlock(getBlock(dayIndex));
      listRef.current?.scrollToIndex({
        index: getTopRowIndex(rows, dayIndex, maxLeadingHeight),
        animated: false,
      });
    },
    [rows, maxLeadingHeight],
  );

  // The tab stays mounted, so it follows the next day when that moves to another week.
  const shownWeekIndex = useRef(getWeekIndex(nextDayIndex));
  useFocusEffect(
    useCallback(() => {
      if (!nextDay || getWeekIndex(nextDay.dayIndex) === shownWeekIndex.current) return;
      shownWeekIndex.current = getWeekIndex(nextDay.dayIndex);
      scrollToDay(nextDay.dayIndex);
    }, [nextDay, scrollToDay]),
  );

  // The last block is too short to reach the top, so the middle of the list decides.
  function updateVisibleBlock({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    const middleRow = rows.findLast(({ offset }) => offset <= contentOffset.y + layoutMeasurement.height / 2);
    setVisibleBlock(getBlock(middleRow?.dayIndex ?? 1));
  }

  function renderRow(row: ScheduleRow): ReactElement {
    if (row.type === 'week') {
      const doneDayCount = row.days.filter(({ state }) => state === 'done').length;
      return (
        <SectionHeader
          isInList
          title={t('program.week', { weekIndex: getWeekIndex(row.dayIndex) })}
          detail={t('common.countOf', { current: doneDayCount, total: row.days.length })}
        />
      );
    }
    const borderHeight = row.isLast ? 2 : 1;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <DayRow
          day={row.day}
          isNext={row.day === nextDay}
          stacksRating={stacksRating}
          minHeight={row.height - borderHeight}
        />
      </CardSegment>
    );
  }

  return (
    <>
      {blocks.length > 1 && (
        <View style={styles.blocks}>
          <SegmentedControl
            label={t('schedule.block')}
            options={blocks.map((value) => ({ value, label: t(`schedule.blocks.${value.id}`) }))}
            value={visibleBlock}
            onChange={({ firstDayIndex }) => scrollToDay(firstDayIndex)}
          />
        </View>
      )}
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={({ type, dayIndex }) => `${type}${dayIndex}`}
        renderItem={({ item }) => renderRow(item)}
        getItemLayout={(_, index) => ({
          index,
          offset: rows[index]?.offset ?? 0,
          length: rows[index]?.height ?? 0,
        })}
        initialScrollIndex={initialRowIndex}
        initialNumToRender={12}
        windowSize={5}
        onScroll={({ nativeEvent }) => updateVisibleBlock(nativeEvent)}
        scrollEventThrottle={64}
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  blocks: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
