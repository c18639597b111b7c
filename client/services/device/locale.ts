import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/settings/types';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locales[0].regionCode,
    decimalSeparator: locales[0].decimalSeparator ?? '.',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  };
}
