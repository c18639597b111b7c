import { useUi } from './UiContext';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system's text size is too large for columns side by side. */
export function useIsLargeText(): boolean {
  return useUi().fontScale > MAX_REGULAR_FONT_SCALE;
}
