import { getDatePart, getTimePart, toDayNumber, type LocalDateTime } from '@/lib/dates/localDates';

export interface ChartPoint {
  /** Days since 1970-01-01, with the time of day as the fraction. */
  time: number;
  value: number;
}

const MINUTES_PER_DAY = 1440;

/** Also takes a date without a time, as midnight. */
export function toChartTime(dateTime: LocalDateTime): number {
  const [hours = 0, minutes = 0] = getTimePart(dateTime).split(':').map(Number);
  return toDayNumber(getDatePart(dateTime)) + (hours * 60 + minutes) / MINUTES_PER_DAY;
}

/**
 * Reduces `points`, in time order, to at most `maxPointCount`: the first, the last, and the minimum
 * and maximum of each of a number of equal time intervals.
 */
export function downsamplePoints(
  points: readonly ChartPoint[],
  maxPointCount: number,
): readonly ChartPoint[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || points.length <= maxPointCount) return points;

  const bucketCount = Math.floor((maxPointCount - 2) / 2);
  const bucketDuration = (last.time - first.time) / bucketCount || 1;
  const buckets = new Map<number, { minimum: ChartPoint; maximum: ChartPoint }>();
  for (const point of points) {
    const bucketIndex = Math.min(Math.floor((point.time - first.time) / bucketDuration), bucketCount - 1);
    const bucket = buckets.get(bucketIndex);
    if (!bucket) buckets.set(bucketIndex, { minimum: point, maximum: point });
    else if (point.value < bucket.minimum.value) bucket.minimum = point;
    else if (point.value > bucket.maximum.value) bucket.maximum = point;
  }

  const extremes = [...buckets.values()].flatMap(({ minimum, maximum }) => [minimum, maximum]);
  return [...new Set([first, ...extremes, last])].sort((left, right) => left.time - right.time);
}

/** Returns null if `points` is empty. */
export function findNearestPoint<Point extends ChartPoint>(
  points: readonly Point[],
  time: number,
): Point | null {
  let nearest: Point | null = null;
  for (const point of points) {
    if (!nearest || Math.abs(point.time - time) <= Math.abs(nearest.time - time)) nearest = point;
  }
  return nearest;
}
