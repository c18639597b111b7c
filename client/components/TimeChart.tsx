import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';
import { createChartLayout, type Position } from '@/lib/charts/chartLayout';
import { findNearestPoint, type ChartPoint } from '@/lib/charts/chartPoints';

import { AppText } from './AppText';
import { TimeChartPlot } from './TimeChartPlot';

export const CHART_HEIGHT = 172;
const PLOT_TOP = 8;
const PLOT_BOTTOM = CHART_HEIGHT - 26;
const VALUE_AXIS_WIDTH = 34;
const MARKER_SIZE = 12;
const CALLOUT_DURATION_MS = 5000;
/** A larger callout would cover its own point, because the chart's height is fixed. */
const MAX_CALLOUT_FONT_SCALE = 1.3;

interface PointDescription {
  title: string;
  caption: string;
}

interface TimeChartProps<Point extends ChartPoint> {
  /** In time order. */
  points: readonly Point[];
  /** The line follows these, or `points` if omitted. */
  trend?: readonly ChartPoint[];
  /** What a screen reader says in place of the drawing. */
  summary: string;
  describePoint: (point: Point) => PointDescription;
}

function Callout({
  x,
  y,
  width,
  title,
  caption,
}: Position & PointDescription & { width: number }): ReactElement {
  const isPointHigh = y < (PLOT_TOP + PLOT_BOTTOM) / 2;
  return (
    <>
      <View style={[styles.cursor, { left: x }]} />
      <View style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]} />
      {/* Spacers in proportion to x keep the callout near the point and inside the chart. */}
      <View style={[styles.calloutRow, isPointHigh ? styles.belowPoint : styles.abovePoint]}>
        <View style={{ flexGrow: x }} />
        <View style={styles.callout}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CALLOUT_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_CALLOUT_FONT_SCALE}>
            {caption}
          </AppText>
        </View>
        <View style={{ flexGrow: width - x }} />
      </View>
    </>
  );
}

/** A line chart on a time axis. A touch or a horizontal drag shows the nearest point. */
export function TimeChart<Point extends ChartPoint>({
  points,
  trend,
  summary,
  describePoint,
}: TimeChartProps<Point>): ReactElement {
  const [width, setWidth] = useState(0);
  const [touchedPoint, setTouchedPoint] = useState<Point | null>(null);
  const [isTouching, setIsTouching] = useState(false);

  // Memoized, so that a drag redraws only the callout.
  const chart = useMemo(() => {
    const plot = { left: 0, top: PLOT_TOP, right: width - VALUE_AXIS_WIDTH, bottom: PLOT_BOTTOM };
    const layout = width > 0 ? createChartLayout({ points, trend }, plot) : null;
    if (!layout) return null;
    const props = { width, plot, layout, height: CHART_HEIGHT, hasTrend: trend !== undefined };
    return { layout, drawing: <TimeChartPlot {...props} /> };
  }, [points, trend, width]);

  useEffect(() => {
    if (isTouching || !touchedPoint) return;
    const timeoutId = setTimeout(() => setTouchedPoint(null), CALLOUT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isTouching, touchedPoint]);

  // As onResponderGrant this must not return true, which would stop an Android scroll view from scrolling.
  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    if (!chart) return;
    setIsTouching(true);
    setTouchedPoint(findNearestPoint(points, chart.layout.getTimeAt(nativeEvent.locationX)));
  }

  function cancelSelection(): void {
    setIsTouching(false);
    setTouchedPoint(null);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      onResponderRelease={() => setIsTouching(false)}
      onResponderTerminate={cancelSelection}
      style={styles.chart}
    >
      <View style={styles.content}>
        {chart?.drawing}
        {chart && touchedPoint && points.includes(touchedPoint) && (
          <Callout
            {...chart.layout.getPosition(touchedPoint)}
            {...describePoint(touchedPoint)}
            width={width}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, userSelect: 'none' },
  // locationX is relative to the touched view, so no child may receive the touch.
  content: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: PLOT_TOP,
    width: 1,
    height: PLOT_BOTTOM - PLOT_TOP,
    backgroundColor: colors.outline,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    backgroundColor: colors.text,
    borderColor: colors.surface,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  calloutRow: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  abovePoint: { top: 0 },
  belowPoint: { bottom: CHART_HEIGHT - PLOT_BOTTOM },
  callout: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.input,
    boxShadow: shadows.card,
  },
});
