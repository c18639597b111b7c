import { nice, ticks } from 'd3-array';
import { area, curveMonotoneX, line } from 'd3-shape';

import { fromDayNumber, type LocalDate } from '@/lib/dates/localDates';
import { formatCount, roundToDecimals } from '@/lib/numbers/numberFormat';

import { downsamplePoints, type ChartPoint } from './chartPoints';

/** The most points that one series draws, whatever its length. */
const MAX_DRAWN_POINT_COUNT = 120;

/** Keeps a marker at either end of the time axis inside the plot. */
const HORIZONTAL_INSET = 7;
const VALUE_TICK_COUNT = 3;
/** Keeps a negligible difference from filling the plot's height. */
const MIN_VALUE_SPAN = 2;

export interface Position {
  x: number;
  y: number;
}

/** The area inside the axes, in the coordinates of the SVG. Labels go outside it. */
export interface PlotBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ChartSeries {
  /** In time order. Each is drawn as a dot. */
  points: readonly ChartPoint[];
  /** In time order. The line follows these, or `points` if omitted. */
  trend?: readonly ChartPoint[];
}

interface DateTick {
  date: LocalDate;
  x: number;
  textAnchor: 'start' | 'middle' | 'end';
}

export interface ChartLayout {
  valueTicks: { label: string; y: number }[];
  dateTicks: DateTick[];
  dots: Position[];
  /** SVG path data, or null if the line has fewer than two points. */
  linePath: string | null;
  areaPath: string | null;
  lineEnd: Position;
  getPosition: (point: ChartPoint) => Position;
  getTimeAt: (x: number) => number;
}

type Interval = readonly [start: number, end: number];

/** Maps `value` linearly from `source` to `target`. An empty `source` maps to the center of `target`. */
function mapInterval(value: number, source: Interval, target: Interval): number {
  const fraction = source[0] === source[1] ? 0.5 : (value - source[0]) / (source[1] - source[0]);
  return target[0] + fraction * (target[1] - target[0]);
}

function createValueAxis(values: number[]): { domain: Interval; ticks: number[] } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  if (maximum - minimum > MIN_VALUE_SPAN) {
    const domain = nice(minimum, maximum, VALUE_TICK_COUNT);
    return { domain, ticks: ticks(...domain, VALUE_TICK_COUNT) };
  }
  const center = (minimum + maximum) / 2;
  const domain: Interval = [center - MIN_VALUE_SPAN / 2, center + MIN_VALUE_SPAN / 2];
  return { domain, ticks: ticks(...domain, MIN_VALUE_SPAN).filter((tick) => tick >= 0 || minimum < 0) };
}

function createDateTicks(startTime: number, endTime: number, { left, right }: PlotBounds): DateTick[] {
  const startDate = fromDayNumber(startTime);
  const endDate = fromDayNumber(endTime);
  const middleDate = fromDayNumber((startTime + endTime) / 2);
  const start: DateTick = { date: startDate, x: left, textAnchor: 'start' };
  const middle: DateTick = { date: middleDate, x: (left + right) / 2, textAnchor: 'middle' };
  const end: DateTick = { date: endDate, x: right, textAnchor: 'end' };
  if (startDate === endDate) return [middle];
  return middleDate === startDate || middleDate === endDate ? [start, end] : [start, middle, end];
}

/** Computes what a renderer draws for a series on a time axis. Returns null if `points` is empty. */
export function createChartLayout({ points, trend }: ChartSeries, plot: PlotBounds): ChartLayout | null {
  const dotPoints = downsamplePoints(points, MAX_DRAWN_POINT_COUNT);
  const linePoints = trend ? downsamplePoints(trend, MAX_DRAWN_POINT_COUNT) : dotPoints;
  const lastLinePoint = linePoints.at(-1) ?? dotPoints.at(-1);
  if (!lastLinePoint) return null;

  const drawnPoints = [...dotPoints, ...linePoints];
  const times = drawnPoints.map(({ time }) => time);
  const values = drawnPoints.map(({ value }) => value);
  const startTime = Math.min(...times);
  const endTime = Math.max(...times);
  const timeDomain: Interval = [startTime, endTime];
  const xRange: Interval = [plot.left + HORIZONTAL_INSET, plot.right - HORIZONTAL_INSET];
  const valueAxis = createValueAxis(values);

  function getPosition({ time, value }: ChartPoint): Position {
    return {
      x: roundToDecimals(mapInterval(time, timeDomain, xRange), 1),
      y: roundToDecimals(mapInterval(value, valueAxis.domain, [plot.bottom, plot.top]), 1),
    };
  }

  const vertices = linePoints.map(getPosition).map(({ x, y }): [number, number] => [x, y]);
  const hasLine = vertices.length > 1;
  return {
    valueTicks: valueAxis.ticks.map((value) => ({
      label: formatCount(value),
      y: getPosition({ time: startTime, value }).y,
    })),
    dateTicks: createDateTicks(startTime, endTime, plot),
    dots: dotPoints.map(getPosition),
    linePath: hasLine ? line().curve(curveMonotoneX)(vertices) : null,
    areaPath: hasLine ? area().y0(plot.bottom).curve(curveMonotoneX)(vertices) : null,
    lineEnd: getPosition(lastLinePoint),
    getPosition,
    getTimeAt: (x) => mapInterval(x, xRange, timeDomain),
  };
}
