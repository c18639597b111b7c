import { fireEvent, screen } from '@testing-library/react-native';

import { confirmDialog, openTab, pickDateTime, pressButton } from '../support/controls';
import { startTestProgram } from '../support/programs';
import { renderApp } from '../support/renderApp';
import { launchStores } from '../support/testStores';

function renderProgram(choice) {
  return renderApp({
    scenario: 'no-program',
    beforeLaunch: async (device) => startTestProgram((await launchStores(device)).stores, choice),
  });
}

function selectEntries(app, columns) {
  return app.fakes.sql.selectRows(
    `select ${columns} from workout_entries where not is_backfilled order by day_index, workout_index`,
  );
}

function pressOption(app, name) {
  return app.user.press(screen.getByRole('radio', { name }));
}

it('acceptance check 3: shows Day 2 next when Day 1 is logged three days late', async () => {
  const app = await renderApp();
  await app.advanceClockTo('2027-01-13T09:00');
  await pressButton(app, 'Log next workout');
  await pressButton(app, 'Save');
  expect(screen.getByText('Next workout · Day 2')).toBeOnTheScreen();
});

it('acceptance check 4: stores AM and PM and shows the day as done when both workouts are logged', async () => {
  const app = await renderProgram({ scheduleId: 'doubles' });
  for (const session of ['AM', 'PM']) {
    await pressButton(app, 'Log next workout');
    await pressOption(app, session);
    await pressButton(app, 'Save');
  }
  await openTab(app, 'Schedule');
  expect(selectEntries(app, 'session')).toEqual([{ session: 'am' }, { session: 'pm' }]);
  expect(
    screen.getByRole('button', { name: 'Day 1, Total Synergistics, Cold Start, Done' }),
  ).toBeOnTheScreen();
});

it('acceptance check 5: shows no session control on a single-workout day', async () => {
  const app = await renderApp();
  await pressButton(app, 'Log next workout');
  expect(screen.getByText('Intensity')).toBeOnTheScreen();
  expect(screen.queryByText('Session')).toBeNull();
});

describe('Workout Log', () => {
  it('stores every field', async () => {
    const app = await renderApp();
    await pressButton(app, 'Log next workout');
    await pickDateTime(app, /^Date/, '2027-01-09');
    await pickDateTime(app, /^Time/, '23:30');
    await pressOption(app, 'Modified');
    await pressOption(app, '4 stars');
    await app.user.paste(screen.getByLabelText('Note'), 'Paused twice');
    await pressButton(app, 'Save');
    expect(selectEntries(app, 'performed_date, performed_time, intensity, difficulty, note')).toEqual([
      {
        performed_date: '2027-01-09',
        performed_time: '23:30',
        intensity: 'modified',
        difficulty: 4,
        note: 'Paused twice',
      },
    ]);
  });

  it('does not accept a future date', async () => {
    const app = await renderApp();
    await pressButton(app, 'Log next workout');
    await pickDateTime(app, /^Date/, '2027-01-11');
    expect(screen.getByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
  });

  it('stores one entry and goes back once when Save is tapped twice', async () => {
    const app = await renderApp();
    await openTab(app, 'Schedule');
    await pressButton(app, /^Day 1,/);
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await app.settle();
    expect(
      app.fakes.faults.writeLog.filter((text) => text.startsWith('insert into "workout_entries"')),
    ).toHaveLength(1);
    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('shows a message, keeps the form and stores nothing on a full disk', async () => {
    const app = await renderApp();
    await pressButton(app, 'Log next workout');
    await app.user.paste(screen.getByLabelText('Note'), 'Paused twice');
    app.fakes.faults.setStorageFull(true);
    await pressButton(app, 'Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Paused twice');
    expect(selectEntries(app, 'id')).toEqual([]);
  });

  it("saves both notes after switching between a day's two workouts", async () => {
    const app = await renderProgram({ scheduleId: 'doubles' });
    await pressButton(app, 'Log next workout');
    await app.user.paste(screen.getByLabelText('Note'), 'Morning');
    await pressOption(app, 'Cold Start');
    await app.user.paste(screen.getByLabelText('Note'), 'Evening');
    await pressButton(app, 'Save both');
    expect(selectEntries(app, 'note')).toEqual([{ note: 'Morning' }, { note: 'Evening' }]);
  });

  it("keeps one workout's note on screen when the other is skipped", async () => {
    const app = await renderProgram({ scheduleId: 'doubles' });
    await pressButton(app, 'Log next workout');
    await app.user.paste(screen.getByLabelText('Note'), 'Morning');
    await pressOption(app, 'Cold Start');
    await pressButton(app, 'Skip');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Morning');
  });

  it('skips one workout when Skip is tapped twice while the other has input', async () => {
    const app = await renderProgram({ scheduleId: 'doubles' });
    await pressButton(app, 'Log next workout');
    await pressOption(app, '4 stars');
    await pressOption(app, 'Cold Start');
    await pressButton(app, 'Skip');
    await app.advanceClock(150);
    await pressButton(app, 'Skip');
    expect(selectEntries(app, 'workout_name')).toEqual([{ workout_name: 'Cold Start' }]);
  });

  it('keeps the input when the user declines to discard it', async () => {
    const app = await renderApp();
    await pressButton(app, 'Log next workout');
    await app.user.paste(screen.getByLabelText('Note'), 'Paused twice');
    await pressButton(app, 'Close');
    await confirmDialog(app, 'Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Paused twice');
  });

  it('counts characters near the limit of the note', async () => {
    const app = await renderApp();
    await pressButton(app, 'Log next workout');
    await app.user.paste(screen.getByLabelText('Note'), 'a'.repeat(950));
    expect(screen.getByText('950 of 1000')).toBeOnTheScreen();
  });

  it('stores the name of a different workout', async () => {
    const app = await renderApp();
    await pressButton(app, 'Log next workout');
    await pressButton(app, 'More');
    await pressButton(app, 'Did a different workout');
    await app.user.paste(await screen.findByLabelText('Name'), 'Swim');
    await pressButton(app, 'Done');
    await pressButton(app, 'Save');
    expect(selectEntries(app, 'workout_name')).toEqual([{ workout_name: 'Swim' }]);
  });

  it("shows last time's rating and note", async () => {
    const app = await renderApp({ scenario: 'mid-program' });
    await openTab(app, 'Schedule');
    await pressButton(app, /^Day 36,/);
    expect(screen.getByRole('img', { name: '4 stars' })).toBeOnTheScreen();
    expect(screen.getByText('“Slow counts are brutal. Go heavier on the press.”')).toBeOnTheScreen();
  });

  it('reopens the day after a confirmed Delete', async () => {
    const app = await renderProgram({ firstDayIndex: 4 });
    await openTab(app, 'Schedule');
    await pressButton(app, /^Day 2,/);
    await pressButton(app, 'More');
    await pressButton(app, 'Delete');
    await confirmDialog(app, 'Delete');
    expect(screen.getByRole('button', { name: 'Day 2, Agility X, Up next' })).toBeOnTheScreen();
  });
});

it("tells screen readers a logged day's date, rating and note in Schedule", async () => {
  const app = await renderApp();
  await pressButton(app, 'Log next workout');
  await pressOption(app, '4 stars');
  await app.user.paste(screen.getByLabelText('Note'), 'Paused twice');
  await pressButton(app, 'Save');
  await openTab(app, 'Schedule');
  expect(screen.getByHintText('Jan 10 · Normal · 4 stars · Has a note')).toHaveAccessibleName(/^Day 1,/);
});

describe('Profile', () => {
  it('logs one workout when Mark done is tapped twice', async () => {
    const app = await renderApp();
    await pressButton(app, 'Mark done');
    await app.advanceClock(150);
    await pressButton(app, 'Mark done');
    expect(selectEntries(app, 'day_index')).toEqual([{ day_index: 1 }]);
  });

  it('removes the entry on Undo', async () => {
    const app = await renderApp();
    await pressButton(app, 'Mark done');
    await pressButton(app, 'Undo');
    expect(screen.getByText('Next workout · Day 1')).toBeOnTheScreen();
  });

  it('withdraws Undo once the entry has been edited', async () => {
    const app = await renderApp();
    await pressButton(app, 'Mark done');
    await openTab(app, 'Schedule');
    await pressButton(app, /^Day 1,/);
    await app.user.paste(screen.getByLabelText('Note'), 'Paused twice');
    await pressButton(app, 'Save');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it.each([
    ['Rested', 'Rest'],
    ['Did Dynamix', 'Dynamix'],
  ])('stores "%s" as done under the name %s', async (label, expectedName) => {
    const app = await renderProgram({ firstDayIndex: 7 });
    await pressButton(app, label);
    expect(selectEntries(app, 'workout_name, status')).toEqual([
      { workout_name: expectedName, status: 'done' },
    ]);
  });

  it('shows the completion card when the last workout is logged', async () => {
    const app = await renderProgram({ firstDayIndex: 90 });
    await pressButton(app, 'Rested');
    expect(screen.getByText('You finished Classic')).toBeOnTheScreen();
  });

  it('stops saying "today" when the app stays open overnight', async () => {
    const app = await renderApp();
    await pressButton(app, 'Mark done');
    await app.advanceClockTo('2027-01-11T00:01');
    expect(screen.getByText('Last workout Jan 10')).toBeOnTheScreen();
    expect(screen.queryByText('Done for today')).toBeNull();
  });
});
