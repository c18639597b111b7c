import { execFileSync } from 'node:child_process';

import englishTexts from '../assets/locales/en.json';
import spanishTexts from '../assets/locales/es.json';

let android;
let ios;

function getPermissionNames(isRemoved) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

// Introspection runs the config plugins as a native build would, without a native SDK.
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

describe('Android manifest', () => {
  it('declares only the permissions in use, and INTERNET', () => {
    expect(getPermissionNames(false)).toEqual([
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      // The camera needs it on Android 7 to 9.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['ACCESS_NETWORK_STATE', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
    'removes %s, which a library adds',
    (name) => {
      expect(getPermissionNames(true)).toContain(name);
    },
  );

  it.each(['allowBackup', 'enableOnBackInvokedCallback'])('turns %s off', (attribute) => {
    expect(android.manifest.manifest.application[0].$[`android:${attribute}`]).toBe('false');
  });

  it('locks the portrait orientation', () => {
    const [activity] = android.manifest.manifest.application[0].activity;
    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });
});

describe('iOS', () => {
  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    'omits %s, which would expose the database in Files',
    (key) => {
      expect(ios.infoPlist).not.toHaveProperty(key);
    },
  );

  it('has the English permission texts and no others', () => {
    const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual(englishTexts.ios);
  });

  it('has each permission text in Spanish', () => {
    expect(Object.keys(spanishTexts.ios)).toEqual(Object.keys(englishTexts.ios));
  });

  it('has no double quote in a permission text, which would corrupt InfoPlist.strings', () => {
    expect([...Object.values(englishTexts.ios), ...Object.values(spanishTexts.ios)].join()).not.toContain(
      '"',
    );
  });

  it('declares both languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  });
});

it('uses the light appearance on both platforms', () => {
  const androidStyle = android.strings.resources.string.find(
    ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
  );
  expect([androidStyle._, ios.infoPlist.UIUserInterfaceStyle]).toEqual(['light', 'Light']);
});
