import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../types';

/** A phone without a vibration motor may reject, which is not a fault of the action. */
export const haptics: Haptics = {
  playSelection: () => void Promise.allSettled([selectionAsync()]),
  playSuccess: () => void Promise.allSettled([impactAsync(ImpactFeedbackStyle.Light)]),
};
