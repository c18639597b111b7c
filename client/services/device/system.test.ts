import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler } from 'react-native';

import { system } from './system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

it('reads the version from the app config', () => {
  expect(system.appVersion).toBe('1.2.3');
});

it('exits through BackHandler', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
  system.exitApp();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

it('releases only the caller’s own keep-awake request', () => {
  randomUUID.mockReturnValueOnce('first').mockReturnValueOnce('second');
  const releaseFirst = system.keepAwake();
  system.keepAwake();
  releaseFirst();
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['first'], ['second']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['first']]);
});

it('calls the foreground listener only when the app becomes active', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  system.subscribeToForeground(listener);
  const [, emitState] = addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) emitState(state);
  expect(listener).toHaveBeenCalledTimes(1);
});
