import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, minHeights, radii } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { outlined: 'text', primary: 'onAccent', plain: 'textSecondary' } as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name, which names the action. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: minHeights.touchTarget,
    height: minHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  plain: {},
  disabled: { opacity: 0.35 },
});
