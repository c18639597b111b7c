import { fireEvent, screen } from '@testing-library/react-native';

import { saveLanguage, saveSettings } from '@/store/settings';
import type { Stores } from '@/store/stores';

import { confirmDialog, pickDateTime } from '../support/controls';
import { addDay, ALL_TAPE_VALUES } from '../support/measurementDays';
import { renderApp, type TestApp } from '../support/renderApp';
import { addWeighIn } from '../support/reports';
import type { TestOptions } from '../support/testDevice';
import { launchStores } from '../support/testStores';

const FILE_NAMES = ['weight-report-2027-01-10.csv', 'weight-report-2027-01-10.html'];

async function pressControl(app: TestApp, role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  await app.user.press(await screen.findByRole(role, { name }));
  // A menu item acts once its sheet has closed.
  await app.advanceClock(200);
}

async function openReports(addRecords?: (stores: Stores) => Promise<unknown>, options: TestOptions = {}) {
  const app = await renderApp({
    beforeLaunch: async (device) => addRecords?.((await launchStores(device)).stores),
    ...options,
  });
  await app.user.press(await screen.findByRole('tab', { name: /Reports|Informes/ }));
  await app.settle();
  return app;
}

async function addTwoDays(stores: Stores) {
  await addDay(stores, '2026-11-01', { ...ALL_TAPE_VALUES, photoFileNames: ['a.jpg'] });
  await addDay(stores, '2027-01-08', { ...ALL_TAPE_VALUES, waist: 21.5 });
}

async function openWeightReport() {
  const app = await openReports((stores) => addWeighIn(stores, '2027-01-10', 180.4));
  await pressControl(app, 'radio', 'Weight');
  return app;
}

it('acceptance check 7: totals of 100 and 96.5 show an overall change of −3.5', async () => {
  await openReports(addTwoDays);
  expect(await screen.findByRole('heading', { name: 'Fitness Report' })).toBeOnTheScreen();
  expect(screen.getByText('Overall change')).toBeOnTheScreen();
  expect(screen.getByText('−3.5 in')).toBeOnTheScreen();
});

it('acceptance check 10: an exported Weight Report is two files that the share sheet can attach', async () => {
  const app = await openWeightReport();
  await pressControl(app, 'button', 'Export');
  expect(app.fakes.files.getFileNames('exports')).toEqual(FILE_NAMES);

  await pressControl(app, 'button', /Share CSV/);
  await pressControl(app, 'button', 'Exports');
  await pressControl(app, 'button', /Weight Report/);
  await pressControl(app, 'button', /Share report/);
  expect(app.fakes.sharing.sharedFiles.map(({ file }) => file)).toEqual(
    FILE_NAMES.map((fileName) => ({ directory: 'exports', fileName })),
  );
});

it('acceptance check 12: with the language set to Spanish, the Fitness Report’s headings are Spanish', async () => {
  await openReports(async (stores) => {
    await addTwoDays(stores);
    await saveLanguage(stores, 'es');
  });
  for (const name of ['Informe de forma física', 'Medidas', 'Días de medición']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

describe('selection', () => {
  it('defaults to all programs and all dates', async () => {
    await openReports(addTwoDays);
    expect(screen.getByRole('button', { name: 'Program: All programs' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Dates: All dates' })).toBeOnTheScreen();
  });

  it('narrows the report to a preset', async () => {
    const app = await openReports(addTwoDays);
    await pressControl(app, 'button', 'Dates: All dates');
    await pressControl(app, 'radio', /Last 30 days/);
    expect(await screen.findByText('1 measurement day')).toBeOnTheScreen();
  });

  it('shows an empty state and no export for custom dates without records', async () => {
    const app = await openReports(addTwoDays);
    await pressControl(app, 'button', 'Dates: All dates');
    await pressControl(app, 'radio', /Custom dates/);
    await pickDateTime(app, /^From: /, '2027-01-09');
    expect(await screen.findByText('Nothing in this selection')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });

  it('reports an archived program', async () => {
    const app = await openReports(undefined, { scenario: 'mid-program' });
    await pressControl(app, 'radio', 'Workouts');
    await pressControl(app, 'button', /^Program: /);
    await pressControl(app, 'radio', /Archived/);
    await pressControl(app, 'button', 'Print');
    expect(app.fakes.printing.printedPages[0]?.html).toContain('Lean · Aug 7, 2026');
  });

  it('shows photos only after the user switches them on', async () => {
    const app = await openReports(addTwoDays);
    expect(screen.queryByTestId('photo')).toBeNull();
    await pressControl(app, 'switch', 'Include photos');
    expect(await screen.findByTestId('photo')).toBeOnTheScreen();
  });

  it('uses the current units', async () => {
    await openReports(async (stores) => {
      await addTwoDays(stores);
      await saveSettings(stores, { units: 'metric' });
    });
    expect(await screen.findByText('−8.9 cm')).toBeOnTheScreen();
  });

  it('opens the Journey Report from the completed card, and can leave it', async () => {
    const app = await renderApp({ scenario: 'completed' });
    await pressControl(app, 'button', /journey/i);
    expect(await screen.findByRole('heading', { name: 'Journey Report' })).toBeOnTheScreen();
    await pressControl(app, 'radio', 'Weight');
    expect(await screen.findByRole('heading', { name: 'Weight Report' })).toBeOnTheScreen();
  });
});

it('mounts a bounded number of rows for ten years of weigh-ins', async () => {
  const app = await openReports(undefined, { scenario: 'ten-years' });
  await pressControl(app, 'radio', 'Weight');
  const rows = await screen.findAllByText(/^\d+:\d\d\s[AP]M$/);
  expect(rows.length).toBeLessThan(50);
});

it('offers Retry when the records cannot be read', async () => {
  const app = await openReports((stores) => addWeighIn(stores, '2027-01-10', 180.4));
  app.fakes.faults.failReads(/weight_entries/);
  await pressControl(app, 'radio', 'Weight');
  app.fakes.faults.clear();
  await pressControl(app, 'button', 'Retry');
  expect(await screen.findByRole('heading', { name: 'Weight Report' })).toBeOnTheScreen();
});

describe('actions', () => {
  it('shows a toast and leaves no file when storage is full', async () => {
    const app = await openWeightReport();
    app.fakes.faults.setStorageFull(true);
    await pressControl(app, 'button', 'Export');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(app.fakes.files.getFiles()).toEqual([]);
  });

  it('shows progress while an export lasts longer than a second', async () => {
    const app = await openWeightReport();
    app.fakes.faults.pauseWrites();
    await pressControl(app, 'button', 'Export');
    await app.advanceClock(800);
    expect(screen.getByText('Preparing the report…')).toBeOnTheScreen();
  });

  it('prints the report on screen', async () => {
    const app = await openWeightReport();
    await pressControl(app, 'button', 'Print');
    expect(app.fakes.printing.printedPages).toMatchObject([
      { html: expect.stringContaining('<h1>Weight Report</h1>') },
    ]);
  });

  it('prints no photos when they are switched off just before the tap', async () => {
    const app = await openReports(addTwoDays);
    await pressControl(app, 'switch', 'Include photos');
    fireEvent.press(screen.getByRole('switch', { name: 'Include photos' }));
    fireEvent.press(screen.getByRole('button', { name: 'Print' }));
    await app.advanceClock(200);
    expect(app.fakes.printing.printedPages).toMatchObject([
      { html: expect.not.stringContaining('<figure>') },
    ]);
  });

  it('shares the summary as text', async () => {
    const app = await openReports(addTwoDays);
    await pressControl(app, 'button', 'Share');
    await pressControl(app, 'button', /Share summary/);
    expect(app.fakes.sharing.sharedTexts).toEqual(['Waist −3.5 in since Nov 1, 2026']);
  });

  it('confirms a saved copy', async () => {
    const app = await openWeightReport();
    app.fakes.documentPicker.queueDirectory(new Map());
    await pressControl(app, 'button', 'Share');
    await pressControl(app, 'button', /Save a copy to…/);
    expect(await screen.findByText('Copy saved')).toBeOnTheScreen();
  });

  it('says which file is missing when a copy is partial', async () => {
    const app = await openWeightReport();
    app.fakes.documentPicker.queueDirectory(new Map());
    await pressControl(app, 'button', 'Export');
    app.fakes.files.removeFile({ directory: 'exports', fileName: 'weight-report-2027-01-10.csv' });
    await pressControl(app, 'button', /Save a copy to…/);
    expect(await screen.findByText(/^The report was copied, but its CSV file wasn’t/)).toBeOnTheScreen();
  });
});

describe('Exports', () => {
  async function askToDeleteExport() {
    const app = await openWeightReport();
    await pressControl(app, 'button', 'Export');
    await pressControl(app, 'button', 'Close');
    await pressControl(app, 'button', 'Exports');
    await pressControl(app, 'button', /Weight Report/);
    await pressControl(app, 'button', /Delete/);
    return app;
  }

  it('deletes an export and its files after confirmation', async () => {
    const app = await askToDeleteExport();
    await confirmDialog(app, 'Delete');
    expect(await screen.findByText('No exports yet')).toBeOnTheScreen();
    expect(app.fakes.files.getFileNames('exports')).toEqual([]);
  });

  it('keeps an export when the user cancels', async () => {
    const app = await askToDeleteExport();
    await confirmDialog(app, 'Cancel');
    expect(app.fakes.files.getFileNames('exports')).toEqual(FILE_NAMES);
  });
});
