import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: 'neutral' | 'success';
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const color = tone === 'success' ? 'success' : 'textSecondary';
  return (
    <View style={[styles.badge, { backgroundColor: tone === 'success' ? colors.successTint : colors.inset }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { fontFamily: fontFamilies.bodyStrong },
});
