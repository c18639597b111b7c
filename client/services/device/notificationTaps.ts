import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

export function subscribeToTaps(listener: () => void): () => void {
  // The tap that launched the app can arrive both as the last response and as an event. The identifier
  // is the same every day, so the delivery date tells taps apart.
  let handledDeliveryDate: number | null = null;

  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    if (notification.date === handledDeliveryDate) return;
    handledDeliveryDate = notification.date;
    listener();
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
