import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAX_DIFFICULTY } from '@/constants/limits';
import { colors } from '@/constants/theme';

import { Touchable } from './Touchable';
import { useUi } from './UiContext';

const STAR_PATH = 'M12 2l3.09 6.26L22 9.27l-5 4.87 1.18 6.88L12 17.77l-6.18 3.25L7 14.14 2 9.27l6.91-1.01z';
const STAR_COUNTS = Array.from({ length: MAX_DIFFICULTY }, (_, index) => index + 1);

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={STAR_PATH}
        fill={isFilled ? colors.accent : 'none'}
        stroke={isFilled ? colors.accent : colors.outline}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Stars({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.starCount', { count })}
      style={[styles.row, styles.display]}
    >
      {STAR_COUNTS.map((starCount) => (
        <Star key={starCount} isFilled={starCount <= count} size={12} />
      ))}
    </View>
  );
}

interface StarInputProps {
  label: string;
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Pressing the selected star clears the rating. */
export function StarInput({ label, value, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useUi();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, styles.input]}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('common.starCount', { count })}
          aria-checked={count === value}
          style={styles.target}
          onPress={() => {
            haptics.playSelection();
            onChange(count === value ? null : count);
          }}
        >
          <Star isFilled={count <= (value ?? 0)} size={32} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  display: { gap: 2 },
  input: { marginLeft: -6 },
  target: { alignItems: 'center', justifyContent: 'center' },
});
