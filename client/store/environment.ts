import { createDateFormatter, type DateFormatter } from '@/lib/dates/dateFormatter';
import {
  toLocalDate,
  toLocalDateTime,
  type Instant,
  type LocalDate,
  type LocalDateTime,
} from '@/lib/dates/localDates';
import { resolveLanguage } from '@/lib/settings/defaults';
import type { Language, Translate } from '@/lib/settings/types';

import type { EnvironmentState, Stores } from './stores';

const CLOCK_POLL_INTERVAL_MS = 30_000;

export interface Localization {
  language: Language;
  t: Translate;
  dates: DateFormatter;
}

export function getLocalNow(stores: Stores): LocalDateTime {
  return toLocalDateTime(stores.services.clock.getNow());
}

export function getToday(stores: Stores): LocalDate {
  return toLocalDate(stores.services.clock.getNow());
}

/** The `id` and `createdAt` of a new record. */
export function createRecordIdentity({ services }: Stores): { id: string; createdAt: Instant } {
  return { id: services.ids.createId(), createdAt: services.clock.getNow().toISOString() };
}

export function getLocalization(
  stores: Stores,
  state: EnvironmentState = stores.environment.getState(),
): Localization {
  const { today, deviceLocale, languageSetting } = state;
  const language = resolveLanguage(languageSetting, deviceLocale);
  const t = stores.i18n.getFixedT(language);
  return {
    language,
    t,
    dates: createDateFormatter({ language, t, today, uses24HourClock: deviceLocale.uses24HourClock }),
  };
}

function refreshToday(stores: Stores): void {
  const today = getToday(stores);
  if (today !== stores.environment.getState().today) stores.environment.setState({ today });
}

/** An update renders every screen and reloads localized queries, so it happens only on a change. */
function refreshDeviceSettings({ environment, services }: Stores): void {
  const deviceLocale = services.locale.getDeviceLocale();
  const fontScale = services.system.getFontScale();
  const state = environment.getState();
  if (JSON.stringify(deviceLocale) !== JSON.stringify(state.deviceLocale))
    environment.setState({ deviceLocale });
  if (fontScale !== state.fontScale) environment.setState({ fontScale });
}

/** Keeps `today`, the device locale and the font scale current until the returned function is called. */
export function watchEnvironment(stores: Stores): () => void {
  const intervalId = setInterval(() => refreshToday(stores), CLOCK_POLL_INTERVAL_MS);
  const unsubscribe = stores.services.system.subscribeToForeground(() => {
    refreshToday(stores);
    refreshDeviceSettings(stores);
  });
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}
