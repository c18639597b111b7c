import { screen } from '@testing-library/react-native';

import type { MeasurementDayValues } from '@/lib/measurements/types';

import { openTab, pressButton } from './controls';
import { addDay } from './measurementDays';
import { renderApp, type TestApp } from './renderApp';
import type { TestOptions } from './testDevice';
import { launchStores } from './testStores';

type DaysByDate = Record<string, Partial<MeasurementDayValues>>;

const MENU_DISMISSAL_MS = 150;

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

/** Opens the menu of the button `buttonName`, and waits for the action of its item `itemName`. */
export async function chooseMenuItem(app: TestApp, buttonName: string, itemName: string) {
  await pressButton(app, buttonName);
  await pressButton(app, itemName);
  await app.advanceClock(MENU_DISMISSAL_MS);
}

export function openFocusPoints(app: TestApp) {
  return openTab(app, 'Focus Points');
}

export async function openNewEntry(app: TestApp) {
  await openFocusPoints(app);
  // The empty state repeats the header's button.
  await app.user.press(screen.getAllByRole('button', { name: 'Add measurements' })[0]!);
  await app.settle();
}

/** `dateText` is the date as the day's row shows it. */
export async function openEntry(app: TestApp, dateText: string) {
  await openFocusPoints(app);
  await pressButton(app, new RegExp(`^${dateText}`));
}

export function getStoredDays({ fakes }: TestApp) {
  return fakes.sql.selectRows('select * from measurement_days order by date');
}
