import { insertExercises } from '@/database/repositories/exercises';
import { hasScheduleDays, insertScheduleDays } from '@/database/repositories/scheduleDays';
import { insertSettings, selectSettings } from '@/database/repositories/settings';
import { isStorageFullError, NewerDatabaseError } from '@/lib/errors/storageErrors';
import type { ScheduleDay } from '@/lib/program/types';
import { getDefaultSettings } from '@/lib/settings/defaults';
import { getBundledExercises } from '@/lib/worksheet/bundledExercises';

import bundledScheduleDays from '../../assets/data/schedules.json';
import { readCurrentLog } from './programs';
import { markAllChanged } from './revisions';
import { loadLanguage } from './settings';
import type { StartupState, Stores } from './stores';

const AGREEMENT_KEY = 'agreementAcceptedAt';

/** Fills a new database with the schedules, the exercise lists and the default settings. */
export function insertBundledContent(stores: Stores): Promise<void> {
  return stores.database.write(async (runner) => {
    await insertScheduleDays(runner, bundledScheduleDays as ScheduleDay[]);
    await insertExercises(runner, getBundledExercises());
    await insertSettings(runner, getDefaultSettings(stores.environment.getState().deviceLocale));
  });
}

/** Reads the settings and the current program into the stores, and invalidates every query. */
export async function reloadStores(stores: Stores): Promise<void> {
  const { settings, log } = await stores.database.read(async (runner) => ({
    settings: await selectSettings(runner),
    log: await readCurrentLog(runner),
  }));
  stores.settings.setState(settings);
  stores.program.setState({ log });
  markAllChanged(stores);
}

function getDatabaseFailure(error: unknown): StartupState {
  if (error instanceof NewerDatabaseError) return { status: 'databaseTooNew' };
  return isStorageFullError(error) ? { status: 'loadFailed', error } : { status: 'databaseUnreadable' };
}

async function loadFirstLaunchContent(stores: Stores): Promise<StartupState> {
  stores.startup.setState({ status: 'loadingContent' }, true);
  await insertBundledContent(stores);
  await reloadStores(stores);
  return { status: 'ready', opensProgramSetup: true };
}

async function openNotebook(stores: Stores): Promise<StartupState> {
  try {
    if (await stores.database.read(hasScheduleDays)) {
      await reloadStores(stores);
      return { status: 'ready', opensProgramSetup: false };
    }
  } catch (error) {
    return getDatabaseFailure(error);
  }
  // An empty database beside a quarantined one means that a recovery was interrupted.
  if (await stores.services.sql.hasQuarantinedDatabase()) return { status: 'databaseUnreadable' };
  return loadFirstLaunchContent(stores);
}

/** Runs at launch and on Retry. It never rejects: each outcome is a `StartupState`. */
export async function startApp(stores: Stores): Promise<void> {
  try {
    const [acceptedAt] = await Promise.all([
      stores.services.keyValueStorage.getItem(AGREEMENT_KEY),
      loadLanguage(stores),
    ]);
    stores.startup.setState(
      acceptedAt === null ? { status: 'needsAgreement' } : await openNotebook(stores),
      true,
    );
  } catch (error) {
    stores.startup.setState({ status: 'loadFailed', error }, true);
  }
}

export async function acceptAgreement(stores: Stores): Promise<void> {
  const { keyValueStorage, clock } = stores.services;
  await keyValueStorage.setItem(AGREEMENT_KEY, clock.getNow().toISOString());
  stores.startup.setState({ status: 'loadingContent' }, true);
  await startApp(stores);
}
