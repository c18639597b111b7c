import type { ComponentType } from 'react';

import type { LocalDate } from '@/lib/dates/localDates';
import type { DeviceLocale } from '@/lib/settings/types';

import type { DocumentPicker, FileLocation, Files } from './files';
import type { Notifications } from './notifications';
import type { ImageResizer, PhotoPicker } from './photos';
import type { Sql } from './sql';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Sharing {
  /** Resolves when the sheet closes, whether or not the user shared. Only iOS attaches `message`. */
  shareFile: (file: FileLocation, options: { mimeType: string; message?: string }) => Promise<void>;
  shareText: (message: string) => Promise<void>;
}

export type PaperSize = 'letter' | 'a4';

export interface Printing {
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printHtml: (html: string, paperSize: PaperSize) => Promise<void>;
  /** Replaces `target` if it exists. */
  writePdf: (html: string, paperSize: PaperSize, target: FileLocation) => Promise<void>;
}

/** Feedback is best effort: these functions never throw. */
export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
}

export interface System {
  appVersion: string;
  /** The system's text size, where 1 is the default. */
  getFontScale: () => number;
  /** Leaves the app on Android. Does nothing on iOS, which does not allow it. */
  exitApp: () => void;
  openSettings: () => Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground: (listener: () => void) => () => void;
}

export interface ViewCapture {
  /** Writes a JPEG image of the mounted `view` (a View ref's current value), replacing `target`. */
  captureView: (view: object, target: FileLocation) => Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A LocalDate in date mode, a LocalTime in time mode. */
  value: string;
  maximumDate?: LocalDate;
  minimumDate?: LocalDate;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /**
   * `inline`: the component draws the picker, calls `onChange` on each adjustment, and the caller
   * supplies the sheet around it. `dialog`: mounting opens a system dialog, which calls exactly one
   * of `onChange` and `onDismiss`.
   */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DateTimePickerProps>;
}

/** Everything that the app needs from the device. An expected outcome is a value; a failure throws. */
export interface Services {
  sql: Sql;
  keyValueStorage: KeyValueStorage;
  clock: { getNow: () => Date };
  ids: { createId: () => string };
  locale: { getDeviceLocale: () => DeviceLocale };
  files: Files;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  sharing: Sharing;
  printing: Printing;
  notifications: Notifications;
  haptics: Haptics;
  system: System;
  viewCapture: ViewCapture;
  dateTimePicker: DateTimePicker;
}
