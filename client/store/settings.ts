import { updateSettings } from '@/database/repositories/settings';
import { LANGUAGE_SETTINGS, type LanguageSetting, type Settings } from '@/lib/settings/types';

import type { Stores } from './stores';

const LANGUAGE_KEY = 'language';

export async function saveSettings(stores: Stores, changes: Partial<Settings>): Promise<void> {
  await stores.database.write((runner) => updateSettings(runner, changes));
  stores.settings.setState(changes);
}

export async function saveLanguage(stores: Stores, languageSetting: LanguageSetting): Promise<void> {
  await stores.services.keyValueStorage.setItem(LANGUAGE_KEY, languageSetting);
  stores.environment.setState({ languageSetting });
}

export async function loadLanguage(stores: Stores): Promise<void> {
  const storedValue = await stores.services.keyValueStorage.getItem(LANGUAGE_KEY);
  const languageSetting = LANGUAGE_SETTINGS.find((setting) => setting === storedValue) ?? 'system';
  stores.environment.setState({ languageSetting });
}
