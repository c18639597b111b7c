import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/controls';
import { ALL_TAPE_VALUES } from '../support/measurementDays';
import { chooseMenuItem, getStoredDays, openFocusPoints, renderWithDays } from '../support/measurementFlows';
import { renderApp } from '../support/renderApp';

const TWO_FULL_DAYS = {
  '2027-01-01': { ...ALL_TAPE_VALUES, weight: 180 },
  '2027-01-05': { ...ALL_TAPE_VALUES, waist: 21.5, weight: 178 },
};

async function renderTab(...parameters: Parameters<typeof renderWithDays>) {
  const app = await renderWithDays(...parameters);
  await openFocusPoints(app);
  return app;
}

describe('the Focus Points tab', () => {
  test('shows the overall change with both dates', async () => {
    await renderTab(TWO_FULL_DAYS);
    expect(screen.getByRole('button', { name: 'Overall change' })).toHaveTextContent(/−3\.5 in$/);
    expect(screen.getByText('100.0 → 96.5 in · Jan 1 – Jan 5')).toBeOnTheScreen();
  });

  test('shows the weight change separately', async () => {
    await renderTab(TWO_FULL_DAYS);
    expect(screen.getByRole('button', { name: 'Weight change' })).toHaveTextContent(/−2\.0 lb$/);
  });

  test('names the fields of a change that has fewer than five', async () => {
    await renderTab({ '2027-01-01': { waist: 36, hips: 40 }, '2027-01-05': { waist: 35, hips: 40 } });
    expect(screen.getByText('Only waist, hips')).toBeOnTheScreen();
  });

  test('says what the change needs when there is one day', async () => {
    await renderTab({ '2027-01-01': ALL_TAPE_VALUES });
    expect(screen.getByText(/^Take the same tape measurements on two days/)).toBeOnTheScreen();
  });

  test('shows the first total as the starting point when there is one day', async () => {
    await renderTab({ '2027-01-01': ALL_TAPE_VALUES });
    expect(screen.getByRole('button', { name: 'Starting point' })).toHaveTextContent(/100\.0 in$/);
  });

  test('shows a field’s change when no two totals are comparable', async () => {
    await renderTab({ '2027-01-01': ALL_TAPE_VALUES, '2027-01-05': { waist: 24 } });
    expect(screen.getByRole('button', { name: /Waist$/ })).toHaveTextContent(/^−1\.0/);
  });

  test('shows a day dated 2026-06-12 as Jun 12, with no total when it has no tape value', async () => {
    await renderTab({ '2026-06-12': { weight: 180 } });
    expect(screen.getByRole('button', { name: 'Jun 12' })).toHaveTextContent(/180\.0 lb\W*$/);
  });

  test('shows an error, not the empty state, when the read fails', async () => {
    const app = await renderWithDays(TWO_FULL_DAYS);
    app.fakes.faults.failReads(/measurement_days/);
    await openFocusPoints(app);
    expect(screen.getByText('This couldn’t be loaded')).toBeOnTheScreen();
  });

  test('reads 20 of 520 days at first, and 40 at the end of the list', async () => {
    const app = await renderApp({ scenario: 'ten-years' });
    await openFocusPoints(app);
    expect(screen.getByTestId('measurement-list').props.data).toHaveLength(20);
    fireEvent(screen.getByTestId('measurement-list'), 'endReached');
    await app.settle();
    expect(screen.getByTestId('measurement-list').props.data).toHaveLength(40);
  });

  test('offers to add a fit test in the Fit tests segment', async () => {
    const app = await renderTab({});
    await app.user.press(screen.getByRole('radio', { name: 'Fit tests' }));
    expect(screen.getAllByRole('button', { name: 'Add fit test' })[0]).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add measurements' })).toBeNull();
  });
});

describe('the chart', () => {
  test('shows the field that was tapped', async () => {
    const app = await renderTab(TWO_FULL_DAYS);
    await pressButton(app, /Waist$/);
    expect(screen.getByLabelText(/^Waist chart: 25\.0 → 21\.5/)).toBeOnTheScreen();
  });

  test('opens with the change that was tapped when it spans more than a year', async () => {
    const app = await renderTab({ '2025-06-12': { waist: 30 }, ...TWO_FULL_DAYS });
    await pressButton(app, /Waist$/);
    expect(screen.getByLabelText(/^Waist chart: 30\.0 → 21\.5/)).toBeOnTheScreen();
  });

  test('leaves totals of other fields out', async () => {
    const app = await renderTab({ ...TWO_FULL_DAYS, '2027-01-08': { waist: 21 } });
    await pressButton(app, /^Overall change/);
    expect(screen.getByLabelText(/^Total chart: 100\.0 → 96\.5/)).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  async function openComparison() {
    const app = await renderTab({ ...TWO_FULL_DAYS, '2027-01-08': { waist: 21 } });
    await pressButton(app, 'Compare');
    return app;
  }

  test('starts with the first day against the latest', async () => {
    await openComparison();
    expect(screen.getByRole('button', { name: 'Before: Jan 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'After: Jan 8' })).toBeOnTheScreen();
    expect(screen.getByText('−4.0')).toBeOnTheScreen();
  });

  test('explains why totals of different fields have no difference', async () => {
    await openComparison();
    expect(screen.getByText(/^These totals add up different measurements/)).toBeOnTheScreen();
  });

  test('shows the differences of the day that the user picks', async () => {
    const app = await openComparison();
    await pressButton(app, 'After: Jan 8');
    await app.user.press(screen.getByRole('radio', { name: /^Jan 5, 2027/ }));
    expect(screen.getByText('−2.0')).toBeOnTheScreen();
  });

  test('shares one image', async () => {
    const app = await openComparison();
    await pressButton(app, 'Share image');
    expect(app.fakes.sharing.sharedFiles).toMatchObject([
      { file: { fileName: 'roundbook-comparison.jpg' }, mimeType: 'image/jpeg' },
    ]);
  });

  test('deletes the shared image at the next launch', async () => {
    const app = await openComparison();
    await pressButton(app, 'Share image');
    await app.relaunch();
    expect(app.fakes.files.getFileNames('temporary')).toEqual([]);
  });
});

describe('Profile', () => {
  test('shows the total and its change over the current program only', async () => {
    await renderApp({ scenario: 'mid-program' });
    expect(screen.getByRole('button', { name: 'Total' })).toHaveTextContent(
      /154\.5 in.*−3\.5 in since Dec 5$/,
    );
  });

  test('hides the day 28 prompt once measurements and a photo are saved from it', async () => {
    const app = await renderApp({ scenario: 'two-workouts' });
    await pressButton(app, /^Day 28 check-in/);
    await app.user.type(screen.getByLabelText('Waist'), '35');
    app.fakes.photoPicker.queuePhotos([{ width: 800, height: 600 }]);
    await chooseMenuItem(app, 'Add photo', 'Take a photo');
    await pressButton(app, 'Save');
    expect(getStoredDays(app)).toHaveLength(3);
    expect(screen.queryByText('Day 28 check-in')).toBeNull();
  });

  test('opens today’s measurement day when the check-in lacks photos', async () => {
    const app = await renderWithDays({ '2027-01-10': { waist: 35 } });
    await pressButton(app, /Take your photos and fit test$/);
    expect(screen.getByLabelText('Waist')).toHaveDisplayValue('35');
  });

  test('opens a new day when the check-in’s measurements are from an earlier date', async () => {
    const app = await renderWithDays({ '2027-01-09': { waist: 35 } });
    await pressButton(app, /Take your photos and fit test$/);
    expect(screen.getByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
  });

  test('keeps a dismissed prompt hidden after a relaunch', async () => {
    const app = await renderApp();
    await pressButton(app, 'Dismiss: Starting check-in');
    await app.relaunch();
    expect(screen.getByText('Add your measurements')).toBeOnTheScreen();
    expect(screen.queryByText('Starting check-in')).toBeNull();
  });
});
