import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler, Linking, PixelRatio } from 'react-native';

import type { System } from '../types';

/** Both calls reject on Android while the app has no activity, when there is no screen to keep on. */
function keepAwake(): () => void {
  // A tag for each caller, so that one caller's release does not end another's request.
  const tag = randomUUID();
  void Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
}

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  getFontScale: () => PixelRatio.getFontScale(),
  exitApp: () => BackHandler.exitApp(),
  openSettings: () => Linking.openSettings(),
  keepAwake,
  subscribeToForeground,
};
