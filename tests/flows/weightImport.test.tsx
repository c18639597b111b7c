import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { dumpStorage } from '../support/storageDump';

const CSV = 'Date,Weight (lb)\n2027-01-08 07:05,180.4\n2027-01-09 07:05,179.8';

async function openImport() {
  const app = await renderApp();
  await pressButton(app, 'Settings');
  await pressButton(app, /Import weight history/);
  return app;
}

async function chooseFile(app, content, buttonName = 'Choose a file') {
  app.fakes.documentPicker.queueDocument({ name: 'weight.csv', content });
  await pressButton(app, buttonName);
}

async function openFile(content) {
  const app = await openImport();
  await chooseFile(app, content);
  return app;
}

describe('weight import', () => {
  it('stays on the first step when the picker is cancelled', async () => {
    const app = await openImport();

    await pressButton(app, 'Choose a file');

    expect(screen.getByText('Bring your weigh-ins with you')).toBeOnTheScreen();
  });

  it('shows imported entries in the Weight Diary', async () => {
    const app = await openFile(CSV);

    await pressButton(app, 'Import 2 entries');
    await pressButton(app, 'Done');
    await pressButton(app, 'Back');
    await openTab(app, 'Weight Diary');

    expect(await screen.findAllByText(/179\.8/)).not.toHaveLength(0);
  });

  it('restores the earlier data on Undo', async () => {
    const app = await openFile(CSV);
    const dumpBeforeImport = dumpStorage(app.fakes);
    await pressButton(app, 'Import 2 entries');

    await pressButton(app, 'Undo import');

    expect(dumpStorage(app.fakes)).toEqual(dumpBeforeImport);
  });

  it('shows a message and still offers Undo when it fails', async () => {
    const app = await openFile(CSV);
    await pressButton(app, 'Import 2 entries');
    app.fakes.faults.failWrite(1);

    await pressButton(app, 'Undo import');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo import' })).toBeEnabled();
  });

  it('finds nothing new in a file that was already imported', async () => {
    const app = await openFile(CSV);
    await pressButton(app, 'Import 2 entries');
    await pressButton(app, 'Done');
    await pressButton(app, /Import weight history/);

    await chooseFile(app, CSV);

    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('enables Import only once the unit is chosen', async () => {
    const app = await openFile('Date,Weight\n2027-01-08,80.4');
    expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeDisabled();

    await app.user.press(screen.getByRole('radio', { name: 'kg' }));
    await app.settle();

    expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
  });

  it('previews dates in the chosen order', async () => {
    const app = await openFile('Date,kg\n02/04/2026,80.4\n03/04/2026,80.1');

    await app.user.press(screen.getByRole('radio', { name: 'Month' }));

    expect(await screen.findByText('Feb 4, 2026 – Mar 4, 2026')).toBeOnTheScreen();
  });

  it('gives the line and the reason of an unreadable row', async () => {
    await openFile(`${CSV}\n2027-01-10,n/a`);

    expect(screen.getByText('Line 4 will be left out')).toBeOnTheScreen();
    expect(screen.getByText('“n/a” is not a weight')).toBeOnTheScreen();
  });

  it('warns before shortening a long note', async () => {
    await openFile(`Date,kg,Note\n2027-01-08,80.4,${'a'.repeat(301)}`);

    expect(screen.getByText('The note on line 2 will be shortened')).toBeOnTheScreen();
  });

  it('mounts a bounded number of rows when all of a long list is opened', async () => {
    const app = await openFile(`Date,kg\n${'2027-01-08,n/a\n'.repeat(1500)}`);

    await pressButton(app, 'Show all 1,500');

    expect(screen.getAllByText(/will be left out/).length).toBeLessThan(50);
  });

  it('names the cause of a refusal', async () => {
    await openFile('Date,Steps\n2026-01-05,8200');

    expect(screen.getByText('No weight column found')).toBeOnTheScreen();
  });

  it('previews another file after a refusal', async () => {
    const app = await openFile('');

    await chooseFile(app, CSV, 'Choose another file');

    expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeEnabled();
  });

  it('shows a message when the file cannot be copied', async () => {
    const app = await openImport();
    app.fakes.faults.failWrite(1);

    await chooseFile(app, CSV);

    expect(screen.getByText('This file couldn’t be opened')).toBeOnTheScreen();
  });

  it('shows a message and keeps the answer when the import fails', async () => {
    const app = await openFile('Date,Weight\n2027-01-08,80.4');
    await app.user.press(screen.getByRole('radio', { name: 'kg' }));
    await app.settle();
    app.fakes.faults.setStorageFull(true);

    await pressButton(app, 'Import 1 entry');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
  });

  it.each(['Cancel', 'Close'])(
    'returns to the review with nothing added on %s during the import',
    async (name) => {
      const app = await openFile(CSV);
      const dumpBeforeImport = dumpStorage(app.fakes);
      const resumeWrites = app.fakes.faults.pauseWrites();
      await pressButton(app, 'Import 2 entries');

      await pressButton(app, name);
      resumeWrites();

      expect(await screen.findByRole('button', { name: 'Import 2 entries' })).toBeEnabled();
      expect(dumpStorage(app.fakes)).toEqual(dumpBeforeImport);
    },
  );

  it('returns to the first step on Cancel while the file is read', async () => {
    const app = await openImport();
    const resumeWrites = app.fakes.faults.pauseWrites();
    await chooseFile(app, CSV);

    await pressButton(app, 'Cancel');
    resumeWrites();

    expect(await screen.findByText('Bring your weigh-ins with you')).toBeOnTheScreen();
  });
});
