import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import type { DayState } from '@/lib/program/progress';

import { Icon } from './Icon';

/** The state of a day, a workout, a set or a radio option. Each state has its own shape. */
export function StateIcon({ state }: { state: DayState }): ReactElement {
  return (
    <View style={[styles.circle, styles[state]]}>
      {state === 'done' && <Icon name="check" size={15} color="surface" />}
      {state === 'skipped' && <Icon name="skip-forward" size={13} color="textSecondary" />}
      {state === 'next' && <View style={styles.dot} />}
      {state === 'partial' && <View style={styles.half} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  pending: { borderWidth: 1, borderColor: colors.outline },
  next: { borderWidth: 2, borderColor: colors.accent },
  partial: { borderWidth: 2, borderColor: colors.text, alignItems: 'flex-start' },
  done: { backgroundColor: colors.text },
  skipped: { backgroundColor: colors.border },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
  half: { width: '50%', height: '100%', backgroundColor: colors.text },
});
