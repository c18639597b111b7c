import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

const stroke = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function getGridCellColor(index: number): string {
  if (index === 6) return colors.text;
  return index < 6 ? colors.accent : colors.border;
}

/** Each motif is drawn on a 72 × 92 card. */
const MOTIFS = {
  grid: Array.from({ length: 12 }, (_, index) => (
    <Rect
      key={index}
      x={11 + 18 * Math.floor(index / 4)}
      y={12 + 18 * (index % 4)}
      width={14}
      height={14}
      rx={4}
      fill={getGridCellColor(index)}
    />
  )),
  chart: (
    <>
      <Path d="M12 26h48M12 46h48M12 66h48" {...stroke} strokeWidth={2} stroke={colors.border} />
      <Path d="M13 28l13 14 11-5 20 26" {...stroke} stroke={colors.accent} />
      <Circle cx={57} cy={63} r={5} fill={colors.surface} stroke={colors.accent} strokeWidth={3} />
    </>
  ),
  photos: (
    <>
      <Rect x={5} y={5} width={62} height={82} rx={8} fill={colors.inset} />
      <Circle cx={36} cy={24} r={8} fill={colors.illustration} />
      <Path
        d="M36 34c-9 0-16 2-17 8l-4 26 5 1 5-21 2 18-2 21h22l-2-21 2-18 5 21 5-1-4-26c-1-6-8-8-17-8z"
        fill={colors.illustration}
      />
    </>
  ),
  pulse: <Path d="M10 48h12l7-20 13 38 7-18h13" {...stroke} stroke={colors.accent} />,
  dumbbell: (
    <>
      <Path d="M10 46h52" {...stroke} stroke={colors.text} />
      <Path d="M16 38v16M24 32v28M48 32v28M56 38v16" {...stroke} strokeWidth={6} stroke={colors.accent} />
    </>
  ),
  document: (
    <>
      <Path d="M14 18h28" {...stroke} stroke={colors.text} />
      <Path d="M14 30h44M14 40h34" {...stroke} stroke={colors.border} />
      <Path d="M18 76V66M30 76V60M42 76V63M54 76V53" {...stroke} strokeWidth={7} stroke={colors.accent} />
    </>
  ),
  alert: (
    <>
      <Circle cx={36} cy={46} r={22} {...stroke} stroke={colors.accent} />
      <Path d="M36 35v13M36 57v.1" {...stroke} stroke={colors.text} />
    </>
  ),
};

export type IllustrationName = keyof typeof MOTIFS;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const card = { width: 72, height: 92, rx: 12, fill: colors.surface, stroke: colors.highlightBorder };
  return (
    <Svg width={160} height={144} viewBox="0 0 160 144" aria-hidden>
      <Circle cx={80} cy={72} r={72} fill={colors.accentTint} />
      <Rect {...card} transform="translate(20 34) rotate(-10)" />
      <G transform="translate(62 24) rotate(6)">
        <Rect {...card} />
        {MOTIFS[name]}
      </G>
    </Svg>
  );
}
