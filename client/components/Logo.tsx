import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

const CELL_OFFSETS = [12, 26, 40];

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={colors.accent} />
      {CELL_OFFSETS.flatMap((y, rowIndex) =>
        CELL_OFFSETS.map((x, columnIndex) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={12}
            height={12}
            rx={3.5}
            fill={rowIndex === 1 && columnIndex === 2 ? colors.onAccent : colors.surface}
            opacity={rowIndex === 2 ? 0.4 : 1}
          />
        )),
      )}
    </Svg>
  );
}

export function Wordmark({ variant }: { variant: 'heading' | 'display' }): ReactElement {
  return (
    <AppText
      variant={variant}
      role="heading"
      aria-label="Roundbook"
      allowFontScaling={false}
      style={styles.wordmark}
    >
      ROUND
      <AppText variant={variant} color="accentText" allowFontScaling={false}>
        BOOK
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  wordmark: { letterSpacing: 0.5 },
});
