import type { DeviceLocale, Language, LanguageSetting, Settings } from './types';

const IMPERIAL_REGION_CODES = ['US', 'PR', 'LR', 'MM'];

export function getDefaultSettings({ regionCode }: DeviceLocale): Settings {
  return {
    units: regionCode !== null && IMPERIAL_REGION_CODES.includes(regionCode) ? 'imperial' : 'metric',
    reminderOn: false,
    reminderTime: '18:00',
    vibrate: true,
    weightGoal: null,
    lastBackup: null,
  };
}

export function resolveLanguage(setting: LanguageSetting, { languageCodes }: DeviceLocale): Language {
  if (setting !== 'system') return setting;
  return languageCodes.find((code) => code === 'en' || code === 'es') ?? 'en';
}
