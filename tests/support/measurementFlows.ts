import { screen, within } from '@testing-library/react-native';

import type { MeasurementDayValues } from '@/lib/measurements/types';

import { addDay } from './measurementDays';
import { renderApp, type TestApp } from './renderApp';
import type { TestOptions } from './testDevice';
import { launchStores } from './testStores';

type DaysByDate = Record<string, Partial<MeasurementDayValues>>;

/** Long enough for a menu or a dialog to close and run its action. */
const OVERLAY_CLOSE_MS = 150;

export function renderWithDays(days: DaysByDate, options: TestOptions = {}) {
  return renderApp({
    ...options,
    beforeLaunch: async (device) => {
      const { stores } = await launchStores(device);
      for (const [date, values] of Object.entries(days)) await addDay(stores, date, values);
      await options.beforeLaunch?.(device);
    },
  });
}

/** Presses the last match, which is the one in a dialog or an empty state if there are two. */
export async function pressButton(app: TestApp, name: string | RegExp) {
  await app.user.press((await screen.findAllByRole('button', { name })).at(-1)!);
  await app.advanceClock(OVERLAY_CLOSE_MS);
}

export async function confirmDialog(app: TestApp, name: string) {
  await app.user.press(within(await screen.findByTestId('confirm-dialog')).getByRole('button', { name }));
  await app.advanceClock(OVERLAY_CLOSE_MS);
}

export async function openFocusPoints(app: TestApp, name = 'Focus Points') {
  await app.user.press(await screen.findByRole('tab', { name }));
  await app.settle();
}

export async function openNewEntry(app: TestApp) {
  await openFocusPoints(app);
  await pressButton(app, 'Add measurements');
}

/** `dateText` is the date as the day's row shows it. */
export async function openEntry(app: TestApp, dateText: string) {
  await openFocusPoints(app);
  await pressButton(app, new RegExp(`^${dateText}`));
}

export function getStoredDays({ fakes }: TestApp) {
  return fakes.sql.selectRows('select * from measurement_days order by date');
}
