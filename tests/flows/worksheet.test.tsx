import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { getBundledExercises } from '@/lib/worksheet/bundledExercises';
import { startProgram } from '@/store/programs';

import type { FakeDevice } from '../../dev/fakes/createFakeServices';
import { confirmDialog, pressButton } from '../support/controls';
import { renderApp, type TestApp } from '../support/renderApp';
import { launchStores } from '../support/testStores';
import { storeResults, WORKOUT_NAME } from '../support/worksheets';

const SHEET_DISMISSAL_MS = 100;
const FINISH_DELAY_MS = 800;

/** In Classic, Eccentric Upper is on days 29 and 36, and Triometrics, which has no list, is on day 37. */
function startAtDay(firstDayIndex: number) {
  return async (device: FakeDevice) => {
    const { stores } = await launchStores(device);
    await startProgram(stores, {
      scheduleId: 'classic',
      bonus: false,
      startDate: '2026-12-06',
      firstDayIndex,
    });
    const exercises = getBundledExercises().filter(({ workoutName }) => workoutName === WORKOUT_NAME);
    await storeResults(
      stores,
      exercises.map(({ id, isWeighted }, index) => ({
        dayIndex: 29,
        exerciseId: id,
        reps: 5 + index,
        weight: isWeighted ? 20 : null,
      })),
    );
  };
}

async function openWorksheet() {
  const app = await renderApp({ beforeLaunch: startAtDay(36) });
  await pressButton(app, 'Open worksheet');
  return app;
}

async function openMenuItem(label: string) {
  const app = await openWorksheet();
  await pressButton(app, 'More');
  await pressButton(app, label);
  await app.advanceClock(SHEET_DISMISSAL_MS);
  return app;
}

function selectSets({ fakes }: TestApp, dayIndex = 36) {
  return fakes.sql.selectRows(
    'select exercise_id, reps, weight from set_results where day_index = ? order by rowid',
    [dayIndex],
  );
}

describe('the worksheet', () => {
  it('repeats last week’s 19 exercises in 19 taps and ends in Workout Log', async () => {
    const app = await openWorksheet();
    const logButton = screen.getByRole('button', { name: 'Log 5 reps' });

    for (let tapCount = 0; tapCount < 19; tapCount += 1) await app.user.press(logButton);
    await app.advanceClock(FINISH_DELAY_MS);

    expect(await screen.findByText('19 of 19 sets filled in')).toBeOnTheScreen();
    expect(selectSets(app)).toEqual(selectSets(app, 29));
  });

  it('ignores an extra tap after the last set, instead of saving the workout', async () => {
    const app = await openWorksheet();
    const logButton = screen.getByRole('button', { name: 'Log 5 reps' });
    for (let tapCount = 0; tapCount < 19; tapCount += 1) fireEvent.press(logButton);
    await app.settle();

    await pressButton(app, 'Finish');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('logs one set for each tap made while a write is pending', async () => {
    const app = await openWorksheet();
    const logButton = screen.getByRole('button', { name: 'Log 5 reps' });

    const resumeWrites = app.fakes.faults.pauseWrites();
    for (let tapCount = 0; tapCount < 4; tapCount += 1) fireEvent.press(logButton);
    resumeWrites();
    await app.settle();

    expect(selectSets(app).map(({ reps }) => reps)).toEqual([5, 6, 7, 8]);
  });

  it('finds every set and continues at the next one after a relaunch', async () => {
    const app = await openWorksheet();
    await pressButton(app, 'More reps');
    await pressButton(app, 'Log 6 reps');
    await pressButton(app, 'Skip');

    await app.relaunch();
    await pressButton(app, 'Continue worksheet');

    expect(
      screen.getByRole('button', { name: 'Standard Push-Ups, Last time 5, Logged, 6, Best' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Standard Pull-Ups, Last time 6, Skipped' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log 7 × 20 lb' })).toBeOnTheScreen();
  });

  it('announces a stepped value to screen readers', async () => {
    const app = await openWorksheet();
    const announce = jest.spyOn(
      AccessibilityInfo,
      Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility',
    );

    await pressButton(app, 'More reps');

    expect(announce.mock.lastCall?.[0]).toBe('6 reps');
  });

  it('logs a typed weight', async () => {
    const app = await openWorksheet();
    await pressButton(app, /^Military Press/);
    await pressButton(app, 'Weight: 20 lb');

    fireEvent.changeText(screen.getByLabelText('Weight'), '21.25');
    await pressButton(app, 'Log 7 × 21.25 lb');

    expect(selectSets(app)).toMatchObject([{ reps: 7, weight: 21.25 }]);
  });

  it('rejects a comma in the weight', async () => {
    const app = await openWorksheet();
    await pressButton(app, /^Military Press/);
    await pressButton(app, 'Weight: 20 lb');

    fireEvent.changeText(screen.getByLabelText('Weight'), '22,5');

    expect(screen.getByText('Use a dot for decimals')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log set' })).toBeDisabled();
  });

  it('shows a message and keeps the values when the write fails', async () => {
    const app = await openWorksheet();
    await pressButton(app, 'More reps');
    app.fakes.faults.setStorageFull(true);

    await pressButton(app, 'Log 6 reps');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log 6 reps' })).toBeOnTheScreen();
  });

  it('clears a reopened set', async () => {
    const app = await openWorksheet();
    await pressButton(app, 'Log 5 reps');
    await pressButton(app, /^Standard Push-Ups/);

    await pressButton(app, 'Clear this set');

    expect(selectSets(app)).toEqual([]);
  });

  it('returns to the Workout Log that opened it, with the note kept', async () => {
    const app = await renderApp({ beforeLaunch: startAtDay(36) });
    await pressButton(app, 'Log next workout');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Slow counts');
    await pressButton(app, /^Worksheet/);

    await pressButton(app, 'More');
    await pressButton(app, 'Finish now');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Slow counts');
  });

  it('keeps the screen awake only while it is open', async () => {
    const app = await openWorksheet();
    const wasKeptAwake = app.fakes.system.isKeptAwake();

    await pressButton(app, 'Back');

    expect([wasKeptAwake, app.fakes.system.isKeptAwake()]).toEqual([true, false]);
  });

  it('opens the history of the active exercise', async () => {
    const app = await openWorksheet();

    await pressButton(app, 'History of Standard Push-Ups');

    expect(screen.getByLabelText(/^Chart of Standard Push-Ups, from 5 reps on Jan 3/)).toBeOnTheScreen();
  });

  it('prints with the last results', async () => {
    const app = await openMenuItem('Print or export');

    await pressButton(app, 'Print');

    expect(app.fakes.printing.printedPages[0]?.html).toContain('7 × 20 lb');
  });

  it('exports an HTML and a CSV file', async () => {
    const app = await openMenuItem('Print or export');

    await pressButton(app, 'Export');

    expect((await app.services.files.listFileNames('exports')).sort()).toEqual([
      'worksheet-2027-01-10.csv',
      'worksheet-2027-01-10.html',
    ]);
  });
});

describe('the exercise list', () => {
  it('is not offered on Profile for a workout without exercises', async () => {
    await renderApp({ beforeLaunch: startAtDay(37) });

    expect(screen.getByRole('button', { name: 'Log next workout' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open worksheet' })).toBeNull();
  });

  it('is started from the empty worksheet', async () => {
    const app = await renderApp({ beforeLaunch: startAtDay(37) });
    await pressButton(app, 'Log next workout');
    await pressButton(app, /^Worksheet/);
    await pressButton(app, 'Add exercises');
    await pressButton(app, 'Add exercise');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Calf Raise Squats');
    await pressButton(app, 'More sets');
    await pressButton(app, 'Save');
    await pressButton(app, 'Back');

    expect(screen.getByText('Exercise 1 · Set 1 of 2')).toBeOnTheScreen();
  });

  it('changes the order of the worksheet', async () => {
    const app = await openMenuItem('Edit exercises');

    await pressButton(app, 'Move Standard Pull-Ups up');
    await pressButton(app, 'Back');

    expect(screen.getByRole('heading', { name: 'Standard Pull-Ups' })).toBeOnTheScreen();
  });

  it('offers to restore an exercise after a confirmed removal', async () => {
    const app = await openMenuItem('Edit exercises');
    await pressButton(app, /^Military Press/);

    await pressButton(app, 'Delete');
    await confirmDialog(app, 'Delete');

    expect(await screen.findByRole('button', { name: 'Put Military Press back' })).toBeOnTheScreen();
  });

  it('shows a message and keeps the name when the write fails', async () => {
    const app = await openMenuItem('Edit exercises');
    await pressButton(app, /^Military Press/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Arnold Press');
    app.fakes.faults.setStorageFull(true);

    await pressButton(app, 'Save');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Arnold Press');
  });
});
