import type { DeviceLocale, Language } from '@/lib/settings/types';
import type { Services } from '@/services/types';

import type { Fake } from './fake';

export interface LocaleControls {
  /** The app reads the locale again when it returns to the foreground. */
  updateLocale: (changes: Partial<DeviceLocale>) => void;
}

/** A phone in the United States, so that the language changes no units or clock format. */
export function getUsLocale(language: Language): DeviceLocale {
  return { languageCodes: [language], regionCode: 'US', decimalSeparator: '.', uses24HourClock: false };
}

export function createFakeLocale(initialLocale: DeviceLocale): Fake<Services['locale'], LocaleControls> {
  let locale = initialLocale;
  return {
    service: { getDeviceLocale: () => locale },
    controls: { updateLocale: (changes) => void (locale = { ...locale, ...changes }) },
  };
}
