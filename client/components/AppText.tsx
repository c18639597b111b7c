import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, textVariants, type ColorName } from '@/constants/theme';

export type TextVariant = keyof typeof textVariants;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and labels, and to `text` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color, align, style, ...props }: AppTextProps): ReactElement {
  const colorName = color ?? (variant === 'caption' || variant === 'label' ? 'textSecondary' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[colorName], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
