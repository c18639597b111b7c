import type { Haptics } from '@/services/types';

import type { Fake } from './fake';

export interface HapticsControls {
  played: ('selection' | 'success')[];
}

export function createFakeHaptics(): Fake<Haptics, HapticsControls> {
  const played: HapticsControls['played'] = [];
  return {
    service: {
      playSelection: () => void played.push('selection'),
      playSuccess: () => void played.push('success'),
    },
    controls: { played },
  };
}
