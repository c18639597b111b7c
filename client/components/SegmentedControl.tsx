import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useUi } from './UiContext';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** A value that matches no option selects none. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useUi();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                align="center"
                color={isSelected ? 'surface' : 'textSecondary'}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 22, backgroundColor: colors.inset },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: 19 },
  selectedPill: { backgroundColor: colors.text },
  label: { fontSize: 14, lineHeight: 20 },
  selectedLabel: { fontFamily: fontFamilies.bodyStrong },
});
