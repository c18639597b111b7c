import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { minHeights } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a 44-point target and pressed feedback. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minHeights.touchTarget, minWidth: minHeights.touchTarget },
  pressed: { opacity: 0.6 },
});
