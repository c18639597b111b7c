import { act, configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { App } from '@/App';
import type { LocalDateTime } from '@/lib/dates/localDates';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import type { DateTimePickerProps } from '@/services/types';

import type { FakeDevice } from '../../dev/fakes/createFakeServices';
import { createTestDevice, type TestOptions } from './testDevice';

const PICKER_TEST_ID = 'date-time-picker';
const DONE_LABEL_PATTERN = new RegExp(`^(${en.common.done}|${es.common.done})$`);
/** Long enough for the app to poll the clock. */
const MAX_TIMER_ADVANCE_MS = 60_000;
const SETTLE_STEP_COUNT = 5;
const SETTLE_STEP_MS = 10;

export interface TestApp extends FakeDevice {
  user: ReturnType<typeof userEvent.setup>;
  /** Lets pending reads, writes and short timers finish. */
  settle: () => Promise<void>;
  /** Moves the device clock forward, and runs the timers of up to the first minute. */
  advanceClock: (milliseconds: number) => Promise<void>;
  advanceClockTo: (now: LocalDateTime) => Promise<void>;
  enterForeground: () => Promise<void>;
  tapNotification: () => Promise<void>;
  /** Sets the open picker to a `YYYY-MM-DD` or `HH:mm` value. On iOS the app's sheet stays open. */
  setPickerValue: (value: string) => Promise<void>;
  /** Sets the open picker's value and confirms it, on either platform. */
  pickValue: (value: string) => Promise<void>;
  /** Kills the app, clears injected faults, runs `whileClosed`, and launches the app again. */
  relaunch: (whileClosed?: () => unknown) => Promise<void>;
}

// Timeouts count fake time, so a long one costs little.
configure({ asyncUtilTimeout: 5000 });

function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID={PICKER_TEST_ID} {...props} />;
}

async function runAndSettle(action?: () => unknown): Promise<void> {
  await act(async () => void (await action?.()));
  // Each step lets React render, which may start further reads.
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

async function setPickerValue(value: string): Promise<void> {
  fireEvent(await screen.findByTestId(PICKER_TEST_ID, { includeHiddenElements: true }), 'change', value);
  await runAndSettle();
}

async function pickValue(value: string): Promise<void> {
  await setPickerValue(value);
  if (Platform.OS !== 'ios') return;
  fireEvent.press(screen.getByRole('button', { name: DONE_LABEL_PATTERN }));
  await runAndSettle();
}

/** Renders the real App on fakes and waits for startup. Find controls with `screen`. */
export async function renderApp(options: TestOptions = {}): Promise<TestApp> {
  // Fake timers keep a slow machine from expiring a toast. They still advance while a test is idle.
  jest.useFakeTimers({ advanceTimers: true });
  const { services, fakes } = await createTestDevice({
    dateTimePicker: {
      presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
      Component: TestDateTimePicker,
    },
    ...options,
  });

  async function launchApp(): Promise<void> {
    render(<App services={services} />);
    await runAndSettle();
  }

  function advanceClock(milliseconds: number): Promise<void> {
    fakes.clock.advance(milliseconds);
    return runAndSettle(() => jest.advanceTimersByTimeAsync(Math.min(milliseconds, MAX_TIMER_ADVANCE_MS)));
  }

  await launchApp();
  return {
    services,
    fakes,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    settle: () => runAndSettle(),
    advanceClock,
    advanceClockTo: (now) => advanceClock(new Date(now).getTime() - services.clock.getNow().getTime()),
    enterForeground: () => runAndSettle(fakes.system.enterForeground),
    tapNotification: () => runAndSettle(fakes.notifications.tapNotification),
    setPickerValue,
    pickValue,
    relaunch: async (whileClosed) => {
      screen.unmount();
      fakes.killProcess();
      fakes.faults.clear();
      await whileClosed?.();
      await launchApp();
    },
  };
}
