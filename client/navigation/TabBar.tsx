import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, fontFamilies, radii, spacing } from '@/constants/theme';

import type { MainTabParamList } from './routes';

const TAB_ICONS: Record<keyof MainTabParamList, IconName> = {
  Profile: 'user',
  Schedule: 'calendar',
  FocusPoints: 'target',
  WeightDiary: 'trending-down',
  Reports: 'file-text',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof MainTabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textTertiary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={TAB_ICONS[name]} size={20} color={color} />
            </View>
            {/* As in the system tab bars, five labels leave little room to scale. */}
            <AppText
              align="center"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: spacing.xs },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.accentTint },
  label: { fontSize: 11, lineHeight: 14 },
  selectedLabel: { fontFamily: fontFamilies.bodyStrong },
});
