import { textVariants } from '@/constants/theme';
import type { DayProgress } from '@/lib/program/progress';
import { splitIntoWeeks } from '@/lib/program/schedules';

interface RowLayout {
  /** The day itself, or the first day of the week. */
  dayIndex: number;
  offset: number;
  height: number;
}

export type ScheduleRow = RowLayout &
  (
    | { type: 'week'; days: DayProgress[] }
    | { type: 'day'; day: DayProgress; isFirst: boolean; isLast: boolean }
  );

const WEEK_PADDING = 28;
const DAY_PADDING = 22;
const MIN_DAY_HEIGHT = 58;

/** The rows that stay visible above the next day when the list opens. */
const LEADING_ROW_COUNT = 5;

function getDayHeight({ workouts, state }: DayProgress, fontScale: number): number {
  const captionLineCount =
    state === 'pending' ? 0 : Math.max(1, workouts.filter(({ entry }) => entry).length);
  const textHeight =
    workouts.length * textVariants.body.lineHeight + captionLineCount * textVariants.caption.lineHeight;
  return Math.max(MIN_DAY_HEIGHT, DAY_PADDING + textHeight * fontScale);
}

/** The list needs every height in advance to open at, and jump to, a row that it has not rendered. */
export function createScheduleRows(days: readonly DayProgress[], fontScale: number): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  let offset = 0;
  for (const week of splitIntoWeeks(days)) {
    for (const [dayOffset, day] of week.entries()) {
      const { dayIndex } = day;
      if (dayOffset === 0) {
        const height = WEEK_PADDING + textVariants.caption.lineHeight * fontScale;
        rows.push({ type: 'week', days: week, dayIndex, offset, height });
        offset += height;
      }
      const height = getDayHeight(day, fontScale);
      rows.push({
        type: 'day',
        day,
        dayIndex,
        offset,
        height,
        isFirst: dayOffset === 0,
        isLast: dayOffset === week.length - 1,
      });
      offset += height;
    }
  }
  return rows;
}

/** The row to scroll to so that `dayIndex` is visible, under its week's header where that fits. */
export function getTopRowIndex(rows: readonly ScheduleRow[], dayIndex: number): number {
  const dayRowIndex = rows.findIndex((row) => row.type === 'day' && row.dayIndex === dayIndex);
  const weekRowIndex = rows.findLastIndex((row) => row.type === 'week' && row.dayIndex <= dayIndex);
  return Math.max(weekRowIndex, dayRowIndex - LEADING_ROW_COUNT);
}
