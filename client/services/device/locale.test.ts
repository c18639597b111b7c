import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceLocale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

it('lists every language and takes the region and separator from the first', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ca', regionCode: 'ES', decimalSeparator: ',' },
    { languageCode: 'en', regionCode: 'US', decimalSeparator: '.' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  expect(getDeviceLocale()).toEqual({
    languageCodes: ['ca', 'en'],
    regionCode: 'ES',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});

it('falls back to a dot and the 12-hour clock when the phone reports neither', () => {
  getLocales.mockReturnValue([{ languageCode: null, regionCode: null, decimalSeparator: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);
  expect(getDeviceLocale()).toEqual({
    languageCodes: [],
    regionCode: null,
    decimalSeparator: '.',
    uses24HourClock: false,
  });
});
