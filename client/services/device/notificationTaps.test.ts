import * as Expo from 'expo-notifications';

import { subscribeToTaps } from './notificationTaps';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const firstDayResponse = { notification: { date: 1 } };
const secondDayResponse = { notification: { date: 2 } };

function subscribeAfterLaunch(launchResponse) {
  const [listener, remove] = [jest.fn(), jest.fn()];
  Expo.getLastNotificationResponse.mockReturnValue(launchResponse);
  Expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const unsubscribe = subscribeToTaps(listener);
  const [emitResponse] = Expo.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, remove, unsubscribe, emitResponse };
}

beforeEach(() => jest.resetAllMocks());

it('reports no tap after an ordinary launch', () => {
  expect(subscribeAfterLaunch(null).listener).not.toHaveBeenCalled();
});

it('reports the tap that launched the app', () => {
  expect(subscribeAfterLaunch(firstDayResponse).listener).toHaveBeenCalledTimes(1);
});

it('reports one tap when the launch response also arrives as an event', () => {
  const { listener, emitResponse } = subscribeAfterLaunch(firstDayResponse);
  emitResponse(firstDayResponse);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a tap on each day’s notification', () => {
  const { listener, emitResponse } = subscribeAfterLaunch(null);
  emitResponse(firstDayResponse);
  emitResponse(secondDayResponse);
  expect(listener).toHaveBeenCalledTimes(2);
});

it('clears a reported tap, so that a later subscriber does not receive it', () => {
  subscribeAfterLaunch(null).emitResponse(firstDayResponse);
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('removes the native subscription on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeAfterLaunch(null);
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
