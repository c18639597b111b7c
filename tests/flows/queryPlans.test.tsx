import { screen } from '@testing-library/react-native';

import type { SqlValue } from '@/services/sql';

import type { FakeDevice } from '../../dev/fakes/createFakeServices';
import { openTab, pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';

/** These tables do not grow with the history. */
const SMALL_TABLE_PATTERN = /^SCAN (schedule_days|fit_test_definitions|measurement_drafts)\b/;
/** The cleanup of orphaned photos needs every row. It runs once, after Profile is visible. */
const PHOTO_CLEANUP_QUERY = 'select "photo_file_names" from "measurement_days"';

function recordReads({ services }: FakeDevice, reads: Map<string, SqlValue[]>) {
  const { openConnection } = services.sql;
  services.sql.openConnection = async () => {
    const connection = await openConnection();
    return {
      ...connection,
      executeQuery: (query, parameters) => {
        if (/^(select|with)/i.test(query) && query !== PHOTO_CLEANUP_QUERY) reads.set(query, parameters);
        return connection.executeQuery(query, parameters);
      },
    };
  };
}

function findTableScans({ fakes }: FakeDevice, reads: Map<string, SqlValue[]>) {
  const tableNames = fakes.sql
    .selectRows("select name from sqlite_master where type = 'table'")
    .map(({ name }) => name);
  return [...reads].flatMap(([query, parameters]) =>
    fakes.sql
      .selectRows(`EXPLAIN QUERY PLAN ${query}`, parameters)
      .map(({ detail }) => String(detail))
      .filter((step) => tableNames.some((name) => step === `SCAN ${name}`) && !SMALL_TABLE_PATTERN.test(step))
      .map((step) => `${step}: ${query}`),
  );
}

async function openOption(app, tab: string, option: string) {
  await openTab(app, tab);
  await app.user.press(screen.getByRole('radio', { name: option }));
  await app.settle();
}

it.each([
  ['Schedule', (app) => openTab(app, 'Schedule')],
  ['Workout Log', (app) => pressButton(app, 'Log next workout')],
  ['the worksheet', (app) => pressButton(app, /worksheet/i)],
  ['the weight form', (app) => pressButton(app, /^Add weight/)],
  ['Weight Diary', (app) => openOption(app, 'Weight Diary', 'All')],
  [
    'the measurement form',
    (app) => openTab(app, 'Focus Points').then(() => pressButton(app, 'Add measurements')),
  ],
  ['Compare', (app) => openTab(app, 'Focus Points').then(() => pressButton(app, 'Compare'))],
  [
    'the fit test form',
    (app) => openOption(app, 'Focus Points', 'Fit tests').then(() => pressButton(app, 'Add fit test')),
  ],
  ['the Weight Report', (app) => openOption(app, 'Reports', 'Weight')],
  ['the Journey Report', (app) => openOption(app, 'Reports', 'Journey')],
  ['Exports', (app) => openTab(app, 'Reports').then(() => pressButton(app, 'Exports'))],
])('uses an index for every read from launch to %s', async (_name, openScreen) => {
  const reads = new Map<string, SqlValue[]>();
  const app = await renderApp({
    scenario: 'mid-program',
    beforeLaunch: (device) => recordReads(device, reads),
  });
  const launchReadCount = reads.size;
  await openScreen(app);
  expect(reads.size).toBeGreaterThan(launchReadCount);
  expect(findTableScans(app, reads)).toEqual([]);
});
