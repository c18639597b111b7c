import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, IconTile, type IconName, type Tone } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { useUi } from './UiContext';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** Clamps a subtitle that previews the user's text. */
  subtitleLineCount?: number;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  value,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={20} color="textSecondary" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Row fills wraps justify="space-between" gap="none" style={styles.texts}>
        <Column style={styles.titles}>
          <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {value ? <AppText color="textSecondary">{value}</AppText> : null}
      </Row>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the target is as wide as the card. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const { haptics } = useUi();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  texts: { columnGap: spacing.sm },
  titles: { flexShrink: 1 },
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.surface },
});
