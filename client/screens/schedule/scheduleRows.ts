import { textVariants } from '@/constants/theme';
import type { DayProgress } from '@/lib/program/progress';
import { splitIntoWeeks } from '@/lib/program/schedules';
import type { WorkoutEntry } from '@/lib/program/types';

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

/** The height of the stars and the note icon when they have a line of their own. */
export const RATING_LINE_HEIGHT = 16;

interface RowMetrics {
  fontScale: number;
  /** True when an entry's stars and note icon do not fit beside its date and intensity. */
  stacksRating: boolean;
}

export function hasRatingOrNote(entry: WorkoutEntry | null): boolean {
  return entry !== null && (entry.difficulty !== null || entry.note !== '');
}

function getDayHeight({ workouts, state }: DayProgress, { fontScale, stacksRating }: RowMetrics): number {
  const captionLineCount =
    state === 'pending' ? 0 : Math.max(1, workouts.filter(({ entry }) => entry).length);
  const ratingLineCount = stacksRating ? workouts.filter(({ entry }) => hasRatingOrNote(entry)).length : 0;
  const textHeight =
    workouts.length * textVariants.body.lineHeight + captionLineCount * textVariants.caption.lineHeight;
  return Math.max(
    MIN_DAY_HEIGHT,
    DAY_PADDING + textHeight * fontScale + ratingLineCount * RATING_LINE_HEIGHT,
  );
}

/** The list needs every height in advance to open at, and jump to, a row that it has not rendered. */
export function createScheduleRows(days: readonly DayProgress[], metrics: RowMetrics): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  let offset = 0;
  for (const week of splitIntoWeeks(days)) {
    for (const [dayOffset, day] of week.entries()) {
      const { dayIndex } = day;
      if (dayOffset === 0) {
        const height = WEEK_PADDING + textVariants.caption.lineHeight * metrics.fontScale;
        rows.push({ type: 'week', days: week, dayIndex, offset, height });
        offset += height;
      }
      const height = getDayHeight(day, metrics);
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

/**
 * The row to scroll to so that `dayIndex` is visible. Earlier rows of its week, and the week's header,
 * stay above it as far as they fit in `maxLeadingHeight`.
 */
export function getTopRowIndex(
  rows: readonly ScheduleRow[],
  dayIndex: number,
  maxLeadingHeight: number,
): number {
  const dayOffset = rows.find((row) => row.type === 'day' && row.dayIndex === dayIndex)?.offset ?? 0;
  const weekRowIndex = rows.findLastIndex((row) => row.type === 'week' && row.dayIndex <= dayIndex);
  return Math.max(
    weekRowIndex,
    rows.findIndex(({ offset }) => offset >= dayOffset - maxLeadingHeight),
  );
}
