import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver ignores `aria-live`, so an element that has it also calls this hook with its text. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
