import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader speak `text` on mount and on each change. Use it in place of `aria-live`,
 * which iOS ignores and which React Native does not pass on from a `Text`.
 */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text === null) return;
    // Without `queue`, an announcement interrupts what VoiceOver is saying, such as another announcement.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    else AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
