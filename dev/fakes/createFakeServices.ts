import initSqlJs from 'sql.js';

import type { LocalDateTime } from '@/lib/dates/localDates';
import type { DeviceLocale, Language } from '@/lib/settings/types';
import type { DateTimePicker, Services } from '@/services/types';

import { createFakeClock, type ClockControls } from './clock';
import { createFakeDocumentPicker, type DocumentPickerControls } from './documentPicker';
import { createFaults, type FaultControls, type Faults } from './faults';
import { createFakeFiles, type FileControls } from './files';
import { createFakeHaptics, type HapticsControls } from './haptics';
import { createFakeImageResizer, type ImageResizerControls } from './imageResizer';
import { SAMPLE_PHOTO_SIZE, createStubJpeg, stubImageCodec, type ImageCodec } from './images';
import { createFakeKeyValueStorage, type KeyValueControls } from './keyValueStorage';
import { createFakeLocale, getUsLocale, type LocaleControls } from './locale';
import { createFakeNotifications, type NotificationControls } from './notifications';
import { createFakePhotoPicker, type PhotoPickerControls } from './photoPicker';
import { createFakePrinting, type PrintingControls } from './printing';
import { createFakeSharing, type SharingControls } from './sharing';
import { createFakeSql, type SqlControls } from './sql';
import { createFakeSystem, type SystemControls } from './system';

export const DEFAULT_NOW = '2027-01-10T09:00';

export interface FakeOptions {
  /** Defaults to `DEFAULT_NOW`. Null follows real time. */
  now?: LocalDateTime | null;
  /** The device language. The region stays US unless `locale` changes it. */
  language?: Language;
  locale?: Partial<DeviceLocale>;
  hasExactAlarmSetting?: boolean;
  /** The first group of each generated UUID. By default it differs between fake devices. */
  idPrefix?: string;
  dateTimePicker?: DateTimePicker;
  imageCodec?: ImageCodec;
  /** Needed in the browser only. */
  sqlWasmUrl?: string;
}

export interface FakeControls {
  faults: FaultControls;
  sql: SqlControls;
  keyValueStorage: KeyValueControls;
  clock: ClockControls;
  locale: LocaleControls;
  files: FileControls;
  documentPicker: DocumentPickerControls;
  photoPicker: PhotoPickerControls;
  imageResizer: ImageResizerControls;
  imageCodec: ImageCodec;
  sharing: SharingControls;
  printing: PrintingControls;
  notifications: NotificationControls;
  haptics: HapticsControls;
  system: SystemControls;
  /** Drops the app's connection, open transaction and listeners. Stored data and faults remain. */
  killProcess: () => void;
}

export interface FakeDevice {
  services: Services;
  fakes: FakeControls;
}

let deviceCount = 0;

function createFakeIds(idPrefix: string): Services['ids'] {
  let idCount = 0;
  return { createId: () => `${idPrefix}-0000-4000-8000-${String(++idCount).padStart(12, '0')}` };
}

export interface DeviceWithoutSql {
  services: Omit<Services, 'sql'>;
  fakes: Omit<FakeControls, 'sql' | 'killProcess'>;
}

/** Needs no WebAssembly, so the benchmark can use it without a JIT. */
export function createDeviceWithoutSql(
  options: FakeOptions,
  faults: Faults = createFaults(),
): DeviceWithoutSql {
  deviceCount += 1;
  const {
    now = DEFAULT_NOW,
    language = 'en',
    hasExactAlarmSetting = false,
    idPrefix = String(deviceCount).padStart(8, '0'),
    dateTimePicker = { presentation: 'dialog', Component: () => null },
    imageCodec = stubImageCodec,
  } = options;

  const keyValueStorage = createFakeKeyValueStorage(faults);
  const clock = createFakeClock(now);
  const locale = createFakeLocale({ ...getUsLocale(language), ...options.locale });
  const files = createFakeFiles(faults);
  const documentPicker = createFakeDocumentPicker(files.service, faults);
  const photoPicker = createFakePhotoPicker();
  const imageResizer = createFakeImageResizer(files.service, imageCodec, readUri);
  const sharing = createFakeSharing(files.service);
  const printing = createFakePrinting(files.service);
  const notifications = createFakeNotifications(clock.service.getNow, hasExactAlarmSetting);
  const haptics = createFakeHaptics();
  const system = createFakeSystem();

  async function readUri(uri: string): Promise<Uint8Array> {
    const cachedCopy = photoPicker.controls.cachedCopies.get(uri);
    if (cachedCopy) return cachedCopy;
    const file = files.controls.findFileByUri(uri);
    if (!file) throw new Error(`ENOENT: ${uri} does not exist`);
    return files.service.readBytes(file);
  }

  return {
    services: {
      keyValueStorage: keyValueStorage.service,
      clock: clock.service,
      ids: createFakeIds(idPrefix),
      locale: locale.service,
      files: files.service,
      documentPicker: documentPicker.service,
      photoPicker: photoPicker.service,
      imageResizer: imageResizer.service,
      sharing: sharing.service,
      printing: printing.service,
      notifications: notifications.service,
      haptics: haptics.service,
      system: system.service,
      viewCapture: {
        captureView: (_view, target) =>
          files.service.writeFile(target, createStubJpeg(SAMPLE_PHOTO_SIZE, 'captured view')),
      },
      dateTimePicker,
    },
    fakes: {
      faults,
      keyValueStorage: keyValueStorage.controls,
      clock: clock.controls,
      locale: locale.controls,
      files: files.controls,
      documentPicker: documentPicker.controls,
      photoPicker: photoPicker.controls,
      imageResizer: imageResizer.controls,
      imageCodec,
      sharing: sharing.controls,
      printing: printing.controls,
      notifications: notifications.controls,
      haptics: haptics.controls,
      system: system.controls,
    },
  };
}

export async function createFakeServices(options: FakeOptions = {}): Promise<FakeDevice> {
  const { sqlWasmUrl } = options;
  const faults = createFaults();
  const { services, fakes } = createDeviceWithoutSql(options, faults);
  const sql = createFakeSql(await initSqlJs(sqlWasmUrl ? { locateFile: () => sqlWasmUrl } : {}), faults);

  function killProcess(): void {
    sql.controls.closeConnection();
    fakes.notifications.removeListeners();
    fakes.system.removeListeners();
  }

  return { services: { ...services, sql: sql.service }, fakes: { ...fakes, sql: sql.controls, killProcess } };
}
