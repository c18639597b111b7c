import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '@/constants/theme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 18, color = 'text' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}

const TONES = {
  neutral: { background: colors.inset, color: 'text' },
  accent: { background: colors.accentTint, color: 'accentText' },
  danger: { background: colors.dangerTint, color: 'danger' },
  success: { background: colors.successTint, color: 'success' },
} as const;

export type Tone = keyof typeof TONES;

/** An icon on a tinted square, at the start of a row. */
export function IconTile({ name, tone = 'neutral' }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: TONES[tone].background }]}>
      <Icon name={name} color={TONES[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radii.input, alignItems: 'center', justifyContent: 'center' },
});
