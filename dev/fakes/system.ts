import type { System } from '@/services/types';

import { createEmitter, type Fake } from './fake';

export interface SystemControls {
  calls: ('exitApp' | 'openSettings')[];
  isKeptAwake: () => boolean;
  /** The app reads it again when it returns to the foreground. */
  setFontScale: (fontScale: number) => void;
  enterForeground: () => void;
  removeListeners: () => void;
}

export function createFakeSystem(): Fake<System, SystemControls> {
  const calls: SystemControls['calls'] = [];
  const foreground = createEmitter();
  const wakeLocks = new Set<symbol>();
  let fontScale = 1;
  return {
    service: {
      appVersion: '1.0.0',
      getFontScale: () => fontScale,
      exitApp: () => void calls.push('exitApp'),
      openSettings: async () => void calls.push('openSettings'),
      keepAwake: () => {
        const wakeLock = Symbol('wakeLock');
        wakeLocks.add(wakeLock);
        return () => void wakeLocks.delete(wakeLock);
      },
      subscribeToForeground: foreground.subscribe,
    },
    controls: {
      calls,
      isKeptAwake: () => wakeLocks.size > 0,
      setFontScale: (nextFontScale) => void (fontScale = nextFontScale),
      enterForeground: foreground.emit,
      removeListeners: foreground.removeListeners,
    },
  };
}
