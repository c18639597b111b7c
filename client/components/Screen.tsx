import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { ToastClearance } from './feedback/ToastClearance';

/** The tab bar already clears the home indicator, so a tab's own bottom inset is 0. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle({ hasFooter = false }: { hasFooter?: boolean } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
  };
}

interface FooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The pinned area that holds a screen's main action. */
export function Footer({ children, onHeightChange }: FooterProps): ReactElement {
  const paddingBottom = spacing.md + useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  // The startup screens are outside the navigator.
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const [height, setHeight] = useState(0);

  function updateHeight({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(nativeEvent.layout.height);
    onHeightChange?.(nativeEvent.layout.height);
  }

  return (
    <View onLayout={updateHeight} style={[styles.footer, { paddingBottom }]}>
      {isInNavigator && <ToastClearance height={tabBarHeight + height} />}
      {children}
    </View>
  );
}

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** False when the content is a list, which scrolls itself and takes `useContentStyle`. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A page inside the safe area. Scrollable content has the page margin and 12 points between children. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const contentStyle = useContentStyle({ hasFooter: Boolean(footer) });
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          // A sheet's touches pass through its React parents, where the default would spend one on closing the keyboard.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
