import { fireEvent, screen } from '@testing-library/react-native';

import { confirmDialog, openTab, pickDateTime, pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';

describe('acceptance check 1: first launch', () => {
  it('shows Program Setup after Accept', async () => {
    const app = await renderApp({ scenario: null });
    await pressButton(app, 'Accept');
    expect(await screen.findByText('Choose your schedule')).toBeOnTheScreen();
  });

  it('closes the app and blocks it after Decline', async () => {
    const app = await renderApp({ scenario: null });
    await pressButton(app, 'Decline');
    expect(app.fakes.system.calls).toEqual(['exitApp']);
    expect(screen.getByText('You declined the agreement')).toBeOnTheScreen();
  });
});

it('returns to the agreement from the declined view', async () => {
  const app = await renderApp({ scenario: null });
  await pressButton(app, 'Decline');
  await pressButton(app, 'Back to the agreement');
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

it('shows the agreement in the device language', async () => {
  await renderApp({ scenario: null, language: 'es' });
  expect(screen.getByText('No es consejo médico')).toBeOnTheScreen();
});

it('continues to Program Setup when Retry follows a failed load', async () => {
  const app = await renderApp({ scenario: null });
  app.fakes.faults.failWrite(6);
  await pressButton(app, 'Accept');
  await pressButton(app, 'Retry');
  expect(await screen.findByText('Choose your schedule')).toBeOnTheScreen();
});

it('acceptance check 2: shows Classic (bonus), Day 1 and 0% after starting Classic with bonus', async () => {
  const app = await renderApp({ scenario: 'no-program' });
  await pressButton(app, 'Choose a schedule');
  await app.user.press(screen.getByRole('switch', { name: 'With bonus' }));
  await pressButton(app, 'Start');
  expect(screen.getByText('Classic (bonus)')).toBeOnTheScreen();
  expect(screen.getByText('Next workout · Day 1')).toBeOnTheScreen();
  expect(screen.getByText('0%')).toBeOnTheScreen();
});

it('says which days Start at will mark done', async () => {
  const app = await renderApp({ scenario: 'no-program' });
  await pressButton(app, 'Choose a schedule');
  await pressButton(app, /Start at/);
  await app.user.paste(screen.getByLabelText('Day'), '33');
  await pressButton(app, 'Done');
  expect(screen.getByText('Days 1–32 will be marked done, one a day: Dec 9 – Jan 9.')).toBeOnTheScreen();
});

it('shows a start date that is ahead on Profile', async () => {
  const app = await renderApp({ scenario: 'no-program' });
  await pressButton(app, 'Choose a schedule');
  await pickDateTime(app, /Start date/, '2027-01-18');
  await pressButton(app, 'Start');
  expect(screen.getByText('Starts Jan 18')).toBeOnTheScreen();
});

it('stays on Program Setup with a message when the program cannot be stored', async () => {
  const app = await renderApp({ scenario: 'no-program' });
  await pressButton(app, 'Choose a schedule');
  await app.user.press(screen.getByRole('radio', { name: /Mass/ }));
  app.fakes.faults.setStorageFull(true);
  await pressButton(app, 'Start');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Mass/ })).toBeChecked();
});

it('stores one program when Start is tapped twice', async () => {
  const app = await renderApp({ scenario: 'no-program' });
  await pressButton(app, 'Choose a schedule');
  const startButton = screen.getByRole('button', { name: 'Start' });
  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await app.settle();
  expect(app.fakes.sql.selectRows('select status from programs')).toEqual([{ status: 'active' }]);
});

it('switches to Spanish from Settings without a restart', async () => {
  const app = await renderApp();
  await pressButton(app, 'Settings');
  await app.user.press(screen.getByRole('radio', { name: 'Español' }));
  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});

it('recovers a mistaken Start Over through Resume', async () => {
  const app = await renderApp({ scenario: 'two-workouts' });
  await pressButton(app, 'Settings');
  await pressButton(app, /Start Over/);
  await confirmDialog(app, 'Start Over');
  await pressButton(app, 'Start');

  await openTab(app, 'Schedule');
  await pressButton(app, 'Program: Classic');
  await app.user.press(screen.getByRole('radio', { name: /Doubles/ }));
  await pressButton(app, 'Resume');
  await confirmDialog(app, 'Resume');

  await openTab(app, 'Profile');
  expect(screen.getByText('Next workout · Day 29')).toBeOnTheScreen();
});
