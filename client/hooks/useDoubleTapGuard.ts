import { useRef } from 'react';

import { useStores } from './useStores';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * For a button that acts on the next item once its write has finished, which takes less time than a
 * double tap. The returned function calls `handleTap` unless it has just called one.
 */
export function useDoubleTapGuard(): (handleTap: () => void) => void {
  const { clock } = useStores().services;
  const lastTapTime = useRef(-Infinity);
  return (handleTap) => {
    const time = clock.getNow().getTime();
    // The difference is negative after the device clock was set back.
    if (Math.abs(time - lastTapTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTime.current = time;
    handleTap();
  };
}
