import { screen } from '@testing-library/react-native';

import { saveSettings } from '@/store/settings';
import { addWeight } from '@/store/weights';

import type { FakeDevice } from '../../dev/fakes/createFakeServices';
import { confirmDialog, openTab, pickDateTime, pressButton } from '../support/controls';
import { getStoredDays, openEntry, openNewEntry, renderWithDays } from '../support/measurementFlows';
import { renderApp, type TestApp } from '../support/renderApp';
import { launchStores } from '../support/testStores';

async function renderNewEntry(app?: TestApp) {
  const testApp = app ?? (await renderApp());
  await openNewEntry(testApp);
  return testApp;
}

async function switchToMetric(device: FakeDevice) {
  await saveSettings((await launchStores(device)).stores, { units: 'metric' });
}

async function addDiaryWeights(device: FakeDevice) {
  const { stores } = await launchStores(device);
  await addWeight(stores, { recordedAt: '2027-01-09T07:00', weight: 80, units: 'metric', note: '' });
  await addWeight(stores, { recordedAt: '2027-01-10T07:00', weight: 180.4, units: 'imperial', note: '' });
}

test('acceptance check 6: "25,00" in waist shows an error and disables Save, and "25.00" is accepted', async () => {
  const app = await renderNewEntry();
  await app.user.type(screen.getByLabelText('Chest'), '40');
  await app.user.type(screen.getByLabelText('Waist'), '25,00', { skipBlur: true });
  expect(screen.getByText('Use a dot for decimals')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await app.user.clear(screen.getByLabelText('Waist'));
  await app.user.type(screen.getByLabelText('Waist'), '25.00');
  expect(screen.queryByText('Use a dot for decimals')).toBeNull();
  await pressButton(app, 'Save');
  expect(getStoredDays(app)).toMatchObject([{ date: '2027-01-10', chest: 40, waist: 25 }]);
});

test('says what an empty entry needs and disables Save', async () => {
  await renderNewEntry();
  expect(screen.getByText('Add a value, a photo or a note')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('shows the live total of the tape fields', async () => {
  const app = await renderNewEntry();
  await app.user.type(screen.getByLabelText('Weight'), '180');
  await app.user.type(screen.getByLabelText('Chest'), '41.5');
  await app.user.type(screen.getByLabelText('Arm'), '14.25');
  expect(screen.getByText('55.75 in')).toBeOnTheScreen();
  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('hints each field’s previous value, whichever day holds it', async () => {
  await renderNewEntry(
    await renderWithDays({ '2027-01-01': { hips: 40.25, waist: 36 }, '2027-01-08': { waist: 35 } }),
  );
  expect(screen.getByLabelText('Hips')).toHaveProp('placeholder', 'Last 40.25');
  expect(screen.getByLabelText('Waist')).toHaveProp('placeholder', 'Last 35.0');
});

describe('the diary’s weight', () => {
  test('fills a new entry', async () => {
    await renderNewEntry(await renderApp({ beforeLaunch: addDiaryWeights }));
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('180.4');
  });

  test('follows the date, in the form’s units', async () => {
    const app = await renderNewEntry(await renderApp({ beforeLaunch: addDiaryWeights }));
    await pickDateTime(app, /^Date:/, '2027-01-09');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('176.4');
  });

  test('does not replace a typed weight', async () => {
    const app = await renderNewEntry(await renderApp({ beforeLaunch: addDiaryWeights }));
    await app.user.paste(screen.getByLabelText('Weight'), '179');
    await pickDateTime(app, /^Date:/, '2027-01-09');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('179');
  });
});

test('keeps exactly 180 lb when only the note is edited in metric', async () => {
  const app = await renderWithDays({ '2027-01-08': { weight: 180 } }, { beforeLaunch: switchToMetric });
  await openEntry(app, 'Jan 8');
  await app.user.type(screen.getByLabelText('Note'), 'Rested');
  await pressButton(app, 'Save');
  expect(getStoredDays(app)).toMatchObject([{ weight: 180, units: 'imperial', note: 'Rested' }]);
});

test('says that a day is in pounds and inches when the display is metric', async () => {
  const app = await renderWithDays({ '2027-01-08': { weight: 180 } }, { beforeLaunch: switchToMetric });
  await openEntry(app, 'Jan 8');
  expect(screen.getByText('Recorded in pounds and inches')).toBeOnTheScreen();
});

test('saves an unchanged 80.5 in Spanish', async () => {
  const app = await renderWithDays(
    { '2027-01-08': { weight: 80.5, units: 'metric' } },
    { language: 'es', locale: { regionCode: 'ES', decimalSeparator: ',' } },
  );
  await openTab(app, 'Medidas');
  await pressButton(app, /^8 ene/);
  await pressButton(app, 'Guardar');
  expect(screen.getByText('Medidas guardadas')).toBeOnTheScreen();
  expect(getStoredDays(app)).toMatchObject([{ weight: 80.5 }]);
});

test('shows a message and keeps the input when the save fails', async () => {
  const app = await renderNewEntry();
  await app.user.type(screen.getByLabelText('Waist'), '35.5');
  app.fakes.faults.setStorageFull(true);
  await pressButton(app, 'Save');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('35.5');
});

test('returns to the empty list when the only day is deleted', async () => {
  const app = await renderWithDays({ '2027-01-08': { waist: 35 } });
  await openEntry(app, 'Jan 8');
  await pressButton(app, 'Delete');
  await confirmDialog(app, 'Delete');
  expect(await screen.findByText('No measurement days yet')).toBeOnTheScreen();
});
