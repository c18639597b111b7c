import { fireEvent, screen, within } from '@testing-library/react-native';

import { saveFitTest } from '@/store/fitTests';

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

/** A menu or a dialog reports its answer after it has closed. */
const OVERLAY_DISMISSAL_MS = 100;

async function pressControl(app, name, role = 'button', container = screen) {
  const controls = await container.findAllByRole(role, { name });
  await app.user.press(controls.at(-1));
  await app.advanceClock(OVERLAY_DISMISSAL_MS);
}

function confirmAction(app, name) {
  return pressControl(app, name, 'button', within(screen.getByTestId('confirm-dialog')));
}

function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openList(storedFitTest) {
  const app = await renderApp({
    beforeLaunch: async (device) =>
      storedFitTest && saveFitTest((await launchStores(device)).stores, null, storedFitTest),
  });
  await pressControl(app, 'Focus Points', 'tab');
  await pressControl(app, 'Fit tests', 'radio');
  return app;
}

async function openNewEntry(storedFitTest) {
  const app = await openList(storedFitTest);
  await pressControl(app, 'Add fit test');
  return app;
}

async function chooseRowAction(app, testName, action) {
  await pressControl(app, `More: ${testName}`);
  await pressControl(app, action);
}

async function removeTest(app, testName) {
  await chooseRowAction(app, testName, 'Remove');
  await confirmAction(app, 'Remove');
}

function getTestNames() {
  return screen
    .getAllByRole('button', { name: /^More: / })
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).replace('More: ', ''));
}

it('starts the first entry from the default list in the language of the app', async () => {
  const app = await renderApp({ language: 'es' });
  await pressControl(app, 'Medidas', 'tab');
  await pressControl(app, 'Pruebas físicas', 'radio');
  await pressControl(app, 'Añadir prueba física');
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
  await pressControl(app, 'Save');
  expect(screen.getByText('1 of 9 results')).toBeOnTheScreen();
});

it('saves a length as negative when its sign is switched', async () => {
  const app = await openNewEntry();
  enterText('Toe touch', '2.5');
  await pressControl(app, 'Negative: Toe touch', 'switch');
  await pressControl(app, 'Save');
  expect(screen.getByText('−2.5 in')).toBeOnTheScreen();
});

it('compares a renamed test with its earlier result', async () => {
  const app = await openNewEntry(EARLIER_FIT_TEST);
  await chooseRowAction(app, 'Push-ups', 'Rename');
  enterText('Name', 'Press-ups');
  await pressControl(app, 'Rename');
  enterText('Press-ups', '41');
  await pressControl(app, 'Save');
  expect(screen.getByText('Press-ups')).toBeOnTheScreen();
  expect(screen.getByText('+23')).toBeOnTheScreen();
});

it('starts the next entry from the added, moved and removed tests', async () => {
  const app = await openNewEntry();
  await removeTest(app, 'Vertical leap');
  await chooseRowAction(app, 'Pull-ups', 'Move up');
  await pressControl(app, 'Add a test');
  enterText('Name', 'Plank');
  await pressControl(app, 'Add');
  await pressControl(app, 'Save');
  await pressControl(app, 'Add fit test');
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
  await pressControl(app, 'Add a test');
  enterText('Name', 'push-ups');
  await pressControl(app, 'Add');
  expect(screen.getByText('Dec 5: 18')).toBeOnTheScreen();
});

it('refuses a second test with the same name', async () => {
  const app = await openNewEntry();
  await pressControl(app, 'Add a test');
  enterText('Name', 'Push-ups ');
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('returns to the empty state when the only fit test is deleted', async () => {
  const app = await openList(EARLIER_FIT_TEST);
  await pressControl(app, /Dec 5/);
  await pressControl(app, 'Delete');
  await confirmAction(app, 'Delete');
  expect(await screen.findByText('No fit tests yet')).toBeOnTheScreen();
});

it('shows a message and keeps the input when the write fails', async () => {
  const app = await openNewEntry();
  enterText('Push-ups', '18');
  app.fakes.faults.setStorageFull(true);
  await pressControl(app, 'Save');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Push-ups')).toHaveDisplayValue('18');
});
