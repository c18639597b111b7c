import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDatabase, type Database } from '@/database/database';
import { toLocalDate, type LocalDate } from '@/lib/dates/localDates';
import type { ProgramLog } from '@/lib/program/types';
import { getDefaultSettings, resolveLanguage } from '@/lib/settings/defaults';
import type { DeviceLocale, LanguageSetting, Settings } from '@/lib/settings/types';
import { createI18n } from '@/locales/i18n';
import type { NotificationPermission } from '@/services/notifications';
import type { Services } from '@/services/types';

export type StartupState =
  | { status: 'starting' }
  | { status: 'needsAgreement' }
  | { status: 'loadingContent' }
  | { status: 'loadFailed'; error: unknown }
  | { status: 'databaseUnreadable' }
  | { status: 'databaseTooNew' }
  | { status: 'ready'; opensProgramSetup: boolean };

export interface EnvironmentState {
  today: LocalDate;
  deviceLocale: DeviceLocale;
  fontScale: number;
  languageSetting: LanguageSetting;
}

/** Written by the reminder subscriber. `permission` is null while the reminder is off. */
interface ReminderState {
  permission: NotificationPermission | null;
  hasFailed: boolean;
}

/** A group of tables. A commit increments the revision of each topic that it changed. */
export type Topic =
  'programs' | 'prompts' | 'measurements' | 'fitTests' | 'weights' | 'worksheets' | 'exports' | 'backups';

/** The app's state and its dependencies. Every function in `store/` takes it as its first parameter. */
export interface Stores {
  services: Services;
  database: Database;
  i18n: i18n;
  startup: StoreApi<StartupState>;
  environment: StoreApi<EnvironmentState>;
  settings: StoreApi<Settings>;
  /** The program that is not archived, if there is one. */
  program: StoreApi<{ log: ProgramLog | null }>;
  reminder: StoreApi<ReminderState>;
  revisions: StoreApi<Record<Topic, number>>;
}

export function createStores(services: Services): Stores {
  const deviceLocale = services.locale.getDeviceLocale();
  const today = toLocalDate(services.clock.getNow());
  const environment = createStore<EnvironmentState>(() => ({
    today,
    deviceLocale,
    fontScale: services.system.getFontScale(),
    languageSetting: 'system',
  }));

  const i18n = createI18n(resolveLanguage('system', deviceLocale));
  environment.subscribe((state) => {
    const language = resolveLanguage(state.languageSetting, state.deviceLocale);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  return {
    services,
    database: createDatabase(services.sql),
    i18n,
    startup: createStore<StartupState>(() => ({ status: 'starting' })),
    environment,
    settings: createStore(() => getDefaultSettings(deviceLocale)),
    program: createStore<{ log: ProgramLog | null }>(() => ({ log: null })),
    reminder: createStore<ReminderState>(() => ({ permission: null, hasFailed: false })),
    revisions: createStore(() => ({
      programs: 0,
      prompts: 0,
      measurements: 0,
      fitTests: 0,
      weights: 0,
      worksheets: 0,
      exports: 0,
      backups: 0,
    })),
  };
}
