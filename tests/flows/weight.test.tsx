import { fireEvent, screen, within } from '@testing-library/react-native';

import { saveSettings } from '@/store/settings';
import { addWeight } from '@/store/weights';

import { confirmDialog, openTab, pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { launchStores } from '../support/testStores';

function renderWithEntry(values, { settings = { units: 'imperial' }, ...options } = {}) {
  return renderApp({
    ...options,
    beforeLaunch: async (device) => {
      const { stores } = await launchStores(device);
      await addWeight(stores, { recordedAt: '2027-01-10T07:00', units: 'imperial', note: '', ...values });
      await saveSettings(stores, settings);
    },
  });
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function confirmDelete(app) {
  await pressButton(app, 'Delete');
  await confirmDialog(app, 'Delete');
}

async function switchUnits(app, units) {
  await app.relaunch(async () => saveSettings((await launchStores(app)).stores, { units }));
}

it('acceptance check 9: the list and the chart follow an add, an edit and a delete, and end empty', async () => {
  const app = await renderApp();
  await openTab(app, 'Weight Diary');
  await pressButton(app, 'Add weight');
  await enterText('Weight', '180.4');
  await enterText('Note', 'Slept well\nLegs still sore');
  await pressButton(app, 'Save');
  expect(await screen.findByRole('img', { name: 'Weight chart: 180.4 lb on Jan 10' })).toBeOnTheScreen();

  await pressButton(app, 'Today, 9:00 AM, 180.4 lb, Slept well');
  await enterText('Weight', '180.0');
  await pressButton(app, 'Save');
  expect(await screen.findByRole('img', { name: 'Weight chart: 180.0 lb on Jan 10' })).toBeOnTheScreen();

  await pressButton(app, 'Today, 9:00 AM, 180.0 lb, Slept well');
  await confirmDelete(app);
  expect(await screen.findByRole('heading', { name: 'No weigh-ins yet' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /Weight chart/ })).toBeNull();
});

describe('the weight tile', () => {
  it('logs a weight with two taps and the digits', async () => {
    const app = await renderApp();
    await pressButton(app, /^Add weight/);
    expect(screen.getByLabelText('Weight')).toHaveProp('autoFocus', true);
    await enterText('Weight', '180.4');
    await pressButton(app, 'Save');
    expect(await screen.findByRole('button', { name: 'Add weight, 180.4 lb, Today' })).toBeOnTheScreen();
  });

  it('shows the change since the start of the program', async () => {
    await renderApp({ scenario: 'mid-program' });
    expect(await screen.findByText('−6.0 lb since Dec 5')).toBeOnTheScreen();
  });
});

describe('the entry form', () => {
  it('keeps exactly 180.0 lb when only the note is edited in metric', async () => {
    const app = await renderWithEntry({ weight: 180 }, { settings: { units: 'metric' } });
    await openTab(app, 'Weight Diary');
    await pressButton(app, 'Today, 7:00 AM, 81.6 kg');
    await enterText('Note', 'Edited');
    await pressButton(app, 'Save');
    await switchUnits(app, 'imperial');
    await openTab(app, 'Weight Diary');
    expect(screen.getByRole('button', { name: 'Today, 7:00 AM, 180.0 lb, Edited' })).toBeOnTheScreen();
  });

  it('shows the second weigh-in when two rows are tapped in quick succession', async () => {
    const app = await renderApp({ scenario: 'mid-program' });
    await openTab(app, 'Weight Diary');
    const secondRow = screen.getByRole('button', { name: /^Yesterday/ });
    await pressButton(app, /^Today/);
    fireEvent.press(secondRow);
    await app.settle();
    expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeOnTheScreen();
  });

  it('says that a weigh-in is in pounds when the display is metric', async () => {
    const app = await renderWithEntry({ weight: 180 }, { settings: { units: 'metric' } });
    await openTab(app, 'Weight Diary');
    await pressButton(app, /^Today/);
    expect(screen.getByText('Recorded in pounds')).toBeOnTheScreen();
  });

  it('saves an unchanged 80.5 in Spanish', async () => {
    const app = await renderWithEntry(
      { weight: 80.5, units: 'metric' },
      { settings: { units: 'metric' }, language: 'es', locale: { decimalSeparator: ',' } },
    );
    await openTab(app, 'Peso');
    await pressButton(app, /^Hoy.*80\.5 kg/);
    await pressButton(app, 'Guardar');
    expect(screen.getByText('Peso guardado')).toBeOnTheScreen();
  });

  it.each(['', '180,4', '0', '1000.01'])('disables Save for the weight "%s"', async (text) => {
    const app = await renderApp();
    await pressButton(app, /^Add weight/);
    await enterText('Weight', text);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('files a weigh-in under the month of the picked date', async () => {
    const app = await renderWithEntry({ weight: 180 });
    await openTab(app, 'Weight Diary');
    await pressButton(app, /^Today/);
    await pressButton(app, 'Date: Today');
    await app.pickValue('2026-12-24');
    await pressButton(app, 'Save');
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  it('shows a message and keeps the input when the write fails', async () => {
    const app = await renderApp();
    await pressButton(app, /^Add weight/);
    await enterText('Weight', '180.4');
    app.fakes.faults.setStorageFull(true);
    await pressButton(app, 'Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('180.4');
  });
});

describe('the diary', () => {
  it('offers the import while it is empty', async () => {
    const app = await renderApp();
    await openTab(app, 'Weight Diary');
    expect(screen.getByRole('button', { name: 'Import from another app' })).toBeOnTheScreen();
  });

  it('shows an error, not the empty state, when the read fails', async () => {
    const app = await renderApp({ scenario: 'mid-program' });
    app.fakes.faults.failReads(/weight_entries/);
    await openTab(app, 'Weight Diary');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows the nearest entry when the chart is touched', async () => {
    const app = await renderApp({ scenario: 'mid-program' });
    await openTab(app, 'Weight Diary');
    const chart = screen.getByRole('img', { name: /Weight chart/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } });
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });
    expect(within(chart).getByText('186.4 lb')).toBeOnTheScreen();
  });

  it('says that a range without weigh-ins is empty', async () => {
    const app = await renderWithEntry({ weight: 180, recordedAt: '2026-06-12T07:00' });
    await openTab(app, 'Weight Diary');
    await app.user.press(screen.getByRole('radio', { name: '1M' }));
    await app.settle();
    expect(screen.getByText(/No weigh-ins in this period/)).toBeOnTheScreen();
  });
});

describe('the goal', () => {
  const weightGoal = { weight: 175, units: 'imperial', direction: 'down' };

  async function enterFirstGoal() {
    const app = await renderWithEntry({ weight: 180 });
    await openTab(app, 'Weight Diary');
    await pressButton(app, 'Set a goal');
    await enterText('Goal weight', '190');
    return app;
  }

  async function openPassedGoal() {
    const app = await renderWithEntry({ weight: 174 }, { settings: { weightGoal } });
    await openTab(app, 'Weight Diary');
    await pressButton(app, 'Goal reached: 175.0 lb');
    return app;
  }

  it('appears in the diary once saved', async () => {
    await pressButton(await enterFirstGoal(), 'Save');
    expect(screen.getByRole('button', { name: 'Goal 190.0 lb' })).toBeOnTheScreen();
  });

  it('stays reached when it is passed and saved unchanged', async () => {
    await pressButton(await openPassedGoal(), 'Save');
    expect(screen.getByRole('button', { name: 'Goal reached: 175.0 lb' })).toBeOnTheScreen();
  });

  describe('set in pounds while the display is metric', () => {
    async function openGoal() {
      const app = await renderWithEntry({ weight: 180 }, { settings: { units: 'metric', weightGoal } });
      await openTab(app, 'Weight Diary');
      await pressButton(app, 'Goal 79.4 kg');
      return app;
    }

    it('takes a new value in kilograms', async () => {
      const app = await openGoal();
      await enterText('Goal weight', '78');
      await pressButton(app, 'Save');
      expect(screen.getByRole('button', { name: 'Goal 78.0 kg' })).toBeOnTheScreen();
    });

    it('stays in pounds when it is saved unchanged', async () => {
      const app = await openGoal();
      await pressButton(app, 'Save');
      expect((await launchStores(app)).stores.settings.getState().weightGoal).toEqual(weightGoal);
    });
  });

  it('can be deleted', async () => {
    await confirmDelete(await openPassedGoal());
    expect(screen.getByRole('button', { name: 'Set a goal' })).toBeOnTheScreen();
  });

  it('shows a message and keeps the input when the write fails', async () => {
    const app = await enterFirstGoal();
    app.fakes.faults.setStorageFull(true);
    await pressButton(app, 'Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Goal weight')).toHaveDisplayValue('190');
  });
});
