import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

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

/** The pinned area that holds a screen's main action. */
export function Footer({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const paddingBottom = spacing.md + useBottomInset();
  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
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
