import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, minHeights, radii, spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface ButtonColors {
  background: string;
  border: string;
  content: ColorName;
}

const VARIANTS = {
  primary: { background: colors.accent, border: colors.accent, content: 'onAccent' },
  secondary: { background: colors.surface, border: colors.outline, content: 'text' },
  destructive: { background: colors.danger, border: colors.danger, content: 'surface' },
  plain: { background: 'transparent', border: 'transparent', content: 'textSecondary' },
  link: { background: 'transparent', border: 'transparent', content: 'accentText' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  background: colors.disabled,
  border: colors.disabled,
  content: 'textSecondary',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Takes the free width of a `ButtonRow`. */
  grows?: boolean;
  /** Replaces `label` as the accessible name. It must contain the visible text. */
  accessibleName?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  grows = false,
  accessibleName = label,
}: ButtonProps): ReactElement {
  const { background, border, content } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isSmall ? styles.small : styles.regular,
        variant === 'link' && styles.link,
        grows && styles.grow,
        { backgroundColor: background, borderColor: border },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={content} size={isSmall ? 16 : 18} />}
      <AppText
        variant="bodyStrong"
        color={content}
        align="center"
        style={isSmall ? styles.smallLabel : styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wraps align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  regular: { minHeight: minHeights.button, paddingHorizontal: 20 },
  small: { paddingHorizontal: spacing.md },
  link: { paddingHorizontal: 0 },
  grow: { flexGrow: 1 },
  label: { fontSize: 16 },
  smallLabel: { fontSize: 14, lineHeight: 20 },
});
