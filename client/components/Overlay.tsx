import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { TouchBlocker, useTouchBlockerOnUnmount } from './TouchBlocker';

const ENTRANCE_DURATION_MS = 200;
const ENTRANCE_DISTANCE = 32;

interface OverlayProps {
  label: string;
  placement: 'center' | 'flex-end';
  /** Called for Android Back and for a press on the scrim. */
  onClose: () => void;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim, visible while mounted. */
export function Overlay({ label, placement, onClose, panelStyle, children }: OverlayProps): ReactElement {
  const { top } = useSafeAreaInsets();
  useTouchBlockerOnUnmount();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS })), [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { justifyContent: placement, paddingTop: top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle, entranceStyle]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <TouchBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  panel: { flexShrink: 1, backgroundColor: colors.surface },
});
