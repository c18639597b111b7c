import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

describe('renderApp', () => {
  it('shows a saved change after a relaunch', async () => {
    const app = await renderApp();
    await app.user.press(screen.getByRole('button', { name: 'Mark done' }));

    await app.relaunch();

    expect(screen.getByText('Next workout · Day 2')).toBeOnTheScreen();
  });

  it('shows the new day after the clock passes midnight', async () => {
    const app = await renderApp({ scenario: 'two-workouts' });

    await app.advanceClockTo('2027-01-11T00:05');

    expect(screen.getByText('Last workout Jan 10')).toBeOnTheScreen();
  });

  it('passes a picked date to its field', async () => {
    const app = await renderApp({ scenario: 'no-program' });
    await app.user.press(screen.getByRole('button', { name: 'Choose a schedule' }));
    await app.user.press(screen.getByRole('button', { name: 'Start date: Today' }));

    await app.pickValue('2027-01-09');

    expect(screen.getByRole('button', { name: 'Start date: Yesterday' })).toBeOnTheScreen();
  });
});
