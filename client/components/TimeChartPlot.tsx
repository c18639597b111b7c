import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { colors, fontFamilies } from '@/constants/theme';
import type { ChartLayout, PlotBounds } from '@/lib/charts/chartLayout';

import { useUi } from './UiContext';

const labelProps = { fontFamily: fontFamilies.body, fontSize: 11, fill: colors.textTertiary };

interface TimeChartPlotProps {
  width: number;
  height: number;
  plot: PlotBounds;
  layout: ChartLayout;
  /** Around a trend line the dots are muted. */
  hasTrend: boolean;
}

/** Draws the axes, the line and the dots of a `TimeChart`. */
export function TimeChartPlot({ width, height, plot, layout, hasTrend }: TimeChartPlotProps): ReactElement {
  const { dates } = useUi();
  const gradientId = useId();
  const { valueTicks, dateTicks, dots, linePath, areaPath, lineEnd } = layout;
  const spansYears = new Set(dateTicks.map(({ date }) => date.slice(0, 4))).size > 2;
  const formatTickDate = spansYears ? dates.formatFullDate : dates.formatDate;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {valueTicks.map(({ label, y }) => (
        <G key={label}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
          <Text x={width} y={y + 4} textAnchor="end" {...labelProps}>
            {label}
          </Text>
        </G>
      ))}
      {dateTicks.map(({ date, x, textAnchor }) => (
        <Text key={date} x={x} y={height - 4} textAnchor={textAnchor} {...labelProps}>
          {formatTickDate(date)}
        </Text>
      ))}
      {areaPath && <Path d={areaPath} fill={`url(#${gradientId})`} />}
      {dots.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={hasTrend ? 2.25 : 3.5}
          fill={hasTrend ? colors.outline : colors.accent}
        />
      ))}
      {linePath && (
        <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2.75} strokeLinecap="round" />
      )}
      <Circle
        cx={lineEnd.x}
        cy={lineEnd.y}
        r={5}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={2.75}
      />
    </Svg>
  );
}
