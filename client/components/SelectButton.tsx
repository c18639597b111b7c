import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  /** What is being chosen. The accessible name is "label: value". */
  label: string;
  value: string;
  onPress: () => void;
  icon?: IconName;
  /** `field` grows to fill its row; `chip` fits a header. */
  appearance?: 'field' | 'chip';
}

/** Shows the current choice and opens a menu or a sheet. */
export function SelectButton({
  label,
  value,
  onPress,
  icon = 'chevron-down',
  appearance = 'field',
}: SelectButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.labelAndValue', { label, value })}
      onPress={onPress}
      style={[styles.button, styles[appearance]]}
    >
      <AppText variant={appearance === 'chip' ? 'caption' : 'body'}>{value}</AppText>
      <Icon name={icon} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  field: {
    flexGrow: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  chip: { backgroundColor: colors.inset, borderRadius: radii.pill },
});
