import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, spacing } from '@/constants/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Clears the tab bar. */
const MIN_CLEARANCE = 60;

interface ToastViewProps {
  toast: Toast;
  /** The height of the focused screen's footer and of what is under it, or 0. */
  clearance: number;
  onHide: () => void;
}

/** Needs a new `key` for each toast, so that a repeated message is announced and timed again. */
export function ToastView({ toast, clearance, onHide }: ToastViewProps): ReactElement {
  const { message, tone = 'success', action } = toast;
  const { bottom } = useSafeAreaInsets();
  const isError = tone === 'error';
  const durationMs = isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(onHide, durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs, onHide]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.position, { bottom: Math.max(clearance, bottom + MIN_CLEARANCE) + spacing.sm }]}
    >
      <View role="alert" style={[styles.toast, !action && styles.transparentToTouch]}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          size={20}
          color={isError ? 'danger' : 'success'}
        />
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          <Button
            variant="link"
            size="small"
            label={action.label}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: 16,
    boxShadow: shadows.floating,
  },
  transparentToTouch: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
});
