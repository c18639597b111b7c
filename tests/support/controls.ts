import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { TestApp } from './renderApp';

const OVERLAY_DISMISSAL_MS = 150;

export async function pressButton(app: TestApp, name: string | RegExp) {
  await app.user.press(await screen.findByRole('button', { name }));
  await app.settle();
}

export async function openTab(app: TestApp, name: string) {
  await app.user.press(screen.getByRole('tab', { name }));
  await app.settle();
}

export async function confirmDialog(app: TestApp, name: string) {
  await app.user.press(within(await screen.findByTestId('confirm-dialog')).getByRole('button', { name }));
  await app.advanceClock(OVERLAY_DISMISSAL_MS);
}

/** Opens a date or time field and picks `value` in the platform's picker. */
export async function pickDateTime(app: TestApp, fieldName: RegExp, value: string) {
  await pressButton(app, fieldName);
  await app.setPickerValue(value);
  if (Platform.OS === 'ios') await pressButton(app, 'Done');
}
