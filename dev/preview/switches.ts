import type { FakeControls } from '../fakes/createFakeServices';

interface FakeSwitch {
  label: string;
  apply: (fakes: FakeControls, isOn: boolean) => void;
}

/** Each is a URL parameter and a control in the panel. */
export const SWITCHES = {
  cameraDenied: {
    label: 'Camera permission denied',
    apply: (fakes, isOn) => fakes.photoPicker.setCameraDenied(isOn),
  },
  notificationsDenied: {
    label: 'Notification permission denied',
    apply: (fakes, isOn) => fakes.notifications.setPermission(isOn ? 'denied' : 'granted'),
  },
  storageFull: {
    label: 'Storage full',
    apply: (fakes, isOn) => fakes.faults.setStorageFull(isOn),
  },
  uses24HourClock: {
    label: '24-hour clock',
    apply: (fakes, isOn) => fakes.locale.updateLocale({ uses24HourClock: isOn }),
  },
} satisfies Record<string, FakeSwitch>;

export type SwitchName = keyof typeof SWITCHES;

export const SWITCH_NAMES = Object.keys(SWITCHES) as SwitchName[];
