import { fireEvent, screen } from '@testing-library/react-native';

import { saveFitTest } from '@/store/fitTests';

import { confirmDialog, openTab, pressButton } from '../support/controls';
import { chooseMenuItem } from '../support/measurementFlows';
import { renderApp } from '../support/renderApp';
import { launchStores } from '../support/testStores';

const EARLIER_FIT_TEST = {
  date: '2026-12-05',
  units: 'imperial',
  results: [
    { definition: { id: 'pushUps', name: null, unit: 'reps' }, value: 18 },
    { definition: { id: 'toeTouch', name: null, unit: 'length' }, value: -3 },
  ],
};

async function pressControl(app, role, name) {
  await app.user.press(screen.getAllByRole(role, { name }).at(-1));
  await app.settle();
}

function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openList(storedFitTest) {
  const app = await renderApp({
    beforeLaunch: async (device) =>
      storedFitTest && saveFitTest((await launchStores(device)).stores, null, storedFitTest),
  });
  await openTab(app, 'Focus Points');
  await pressControl(app, 'radio', 'Fit tests');
  return app;
}

async function openNewEntry(storedFitTest) {
  const app = await openList(storedFitTest);
  await pressControl(app, 'button', 'Add fit test');
  return app;
}

function chooseRowAction(app, testName, action) {
  return chooseMenuItem(app, `More: ${testName}`, action);
}

async function removeTest(app, testName) {
  await chooseRowAction(app, testName, 'Remove');
  await confirmDialog(app, 'Remove');
}

function getTestNames() {
  return screen
    .getAllByRole('button', { name: /^More: / })
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).replace('More: ', ''));
}

it('starts the first entry from the default list in the language of the app', async () => {
  const app = await renderApp({ language: 'es' });
  await openTab(app, 'Medidas');
  await pressControl(app, 'radio', 'Pruebas físicas');
  await pressControl(app, 'button', 'Añadir prueba física');
  expect(screen.getByLabelText('Dominadas')).toHaveDisplayValue('');
});

it('shows the previous result beside a blank field', async () => {
  await openNewEntry(EARLIER_FIT_TEST);
  expect(screen.getByText('Dec 5: −3.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Toe touch')).toHaveDisplayValue('');
});

it('saves 0 as a result and leaves the others blank', async () => {
  const app = await openNewEntry();
  enterText('Pull-ups', '0');
  await pressButton(app, 'Save');
  expect(screen.getByText('1 of 9 results')).toBeOnTheScreen();
});

it('says what a blank entry needs and disables Save', async () => {
  await openNewEntry();
  expect(screen.getByText('Enter at least one result to save')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('says that a fit test is in centimeters when the display is imperial', async () => {
  const app = await openList({ ...EARLIER_FIT_TEST, units: 'metric' });
  await pressButton(app, /Dec 5/);
  expect(screen.getByText('Recorded in centimeters')).toBeOnTheScreen();
});

it('saves a length as negative when its sign is switched', async () => {
  const app = await openNewEntry();
  enterText('Toe touch', '2.5');
  await pressControl(app, 'switch', 'Negative: Toe touch');
  await pressButton(app, 'Save');
  expect(screen.getByText('−2.5 in')).toBeOnTheScreen();
});

it('compares a renamed test with its earlier result', async () => {
  const app = await openNewEntry(EARLIER_FIT_TEST);
  await chooseRowAction(app, 'Push-ups', 'Rename');
  enterText('Name', 'Press-ups');
  await pressButton(app, 'Rename');
  enterText('Press-ups', '41');
  await pressButton(app, 'Save');
  expect(screen.getByText('Press-ups')).toBeOnTheScreen();
  expect(screen.getByText('+23')).toBeOnTheScreen();
});

it('starts the next entry from the added, moved and removed tests', async () => {
  const app = await openNewEntry();
  await removeTest(app, 'Vertical leap');
  await chooseRowAction(app, 'Pull-ups', 'Move up');
  await pressButton(app, 'Add a test');
  enterText('Name', 'Plank');
  await pressButton(app, 'Add');
  enterText('Plank', '1');
  await pressButton(app, 'Save');
  await pressControl(app, 'button', 'Add fit test');
  expect(getTestNames()).toEqual([
    'Pull-ups',
    'Resting heart rate',
    'Push-ups',
    'Toe touch',
    'Wall squat',
    'Bicep curls',
    'In and outs',
    'Heart rate after 2 minutes of jumping jacks',
    'Plank',
  ]);
});

it('continues the history of a removed test that is added again by name', async () => {
  const app = await openNewEntry(EARLIER_FIT_TEST);
  await removeTest(app, 'Push-ups');
  await pressButton(app, 'Add a test');
  enterText('Name', 'push-ups');
  await pressButton(app, 'Add');
  expect(screen.getByText('Dec 5: 18')).toBeOnTheScreen();
});

it('refuses a second test with the same name', async () => {
  const app = await openNewEntry();
  await pressButton(app, 'Add a test');
  enterText('Name', 'Push-ups ');
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('returns to the empty state when the only fit test is deleted', async () => {
  const app = await openList(EARLIER_FIT_TEST);
  await pressButton(app, /Dec 5/);
  await pressButton(app, 'Delete');
  await confirmDialog(app, 'Delete');
  expect(await screen.findByText('No fit tests yet')).toBeOnTheScreen();
});

it('shows a message and keeps the input when the write fails', async () => {
  const app = await openNewEntry();
  enterText('Push-ups', '18');
  app.fakes.faults.setStorageFull(true);
  await pressButton(app, 'Save');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Push-ups')).toHaveDisplayValue('18');
});
