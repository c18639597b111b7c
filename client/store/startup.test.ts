import { createTestStores } from '../../tests/support/testStores';
import { saveLanguage } from './settings';
import { acceptAgreement, startApp } from './startup';

const DAY_COUNT_QUERY = 'select count(*) as dayCount from schedule_days';

/** The acceptance and the migration make four writes, so the sixth is in the middle of the schedules. */
const SCHEDULE_WRITE_NUMBER = 6;

it('loads all 658 schedule days after Accept', async () => {
  const { stores, fakes } = await createTestStores({ scenario: null });
  await acceptAgreement(stores);
  expect(fakes.sql.selectRows(DAY_COUNT_QUERY)).toEqual([{ dayCount: 658 }]);
});

it('stores no schedule day when the load fails midway', async () => {
  const { stores, fakes } = await createTestStores({ scenario: null });
  fakes.faults.failWrite(SCHEDULE_WRITE_NUMBER);
  await acceptAgreement(stores);
  expect(stores.startup.getState().status).toBe('loadFailed');
  expect(fakes.sql.selectRows(DAY_COUNT_QUERY)).toEqual([{ dayCount: 0 }]);
});

it('resumes an interrupted load at the next launch without asking for the agreement', async () => {
  const { stores, fakes, relaunch } = await createTestStores({ scenario: null });
  fakes.faults.failWrite(SCHEDULE_WRITE_NUMBER, 'persistent');
  await acceptAgreement(stores);
  expect((await relaunch()).stores.startup.getState()).toEqual({ status: 'ready', opensProgramSetup: true });
});

it('reports a full disk as a failed load, not as an unreadable database', async () => {
  const { stores, services, fakes } = await createTestStores({ scenario: null });
  await services.keyValueStorage.setItem('agreementAcceptedAt', '2027-01-10T09:00:00.000Z');
  fakes.faults.setStorageFull(true);
  await startApp(stores);
  expect(stores.startup.getState().status).toBe('loadFailed');
});

it('skips Program Setup after Accept when the database already holds a notebook', async () => {
  const { stores } = await createTestStores({ scenario: 'mid-program' });
  await acceptAgreement(stores);
  expect(stores.startup.getState()).toEqual({ status: 'ready', opensProgramSetup: false });
});

it('refuses a database from a newer version and leaves it untouched', async () => {
  const { fakes, relaunch } = await createTestStores();
  fakes.sql.makeTooNew();
  const bytes = fakes.sql.exportBytes();
  const { stores } = await relaunch();
  expect(stores.startup.getState().status).toBe('databaseTooNew');
  expect(Buffer.compare(fakes.sql.exportBytes(), bytes)).toBe(0);
});

it.each([
  ['US', 'imperial'],
  ['ES', 'metric'],
])('defaults the units of region %s to %s', async (regionCode, expectedUnits) => {
  const { fakes, relaunch } = await createTestStores({ scenario: null });
  fakes.locale.updateLocale({ regionCode });
  const { stores } = await relaunch();
  await acceptAgreement(stores);
  expect(stores.settings.getState().units).toBe(expectedUnits);
});

it('keeps the chosen language after a relaunch', async () => {
  const { stores, relaunch } = await createTestStores();
  await saveLanguage(stores, 'es');
  expect((await relaunch()).stores.i18n.t('common.save')).toBe('Guardar');
});

it('uses English on a phone in an unsupported language', async () => {
  const { fakes, relaunch } = await createTestStores();
  fakes.locale.updateLocale({ languageCodes: ['de'] });
  expect((await relaunch()).stores.i18n.t('common.save')).toBe('Save');
});
