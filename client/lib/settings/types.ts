import type { TFunction } from 'i18next';

import type { LocalDate, LocalTime } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';
import type { WeightGoal } from '@/lib/weight/types';

export type Translate = TFunction;

export const LANGUAGE_SETTINGS = ['system', 'en', 'es'] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type Language = Exclude<LanguageSetting, 'system'>;

export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  regionCode: string | null;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

export interface LastBackup {
  date: LocalDate;
  /** A share sheet does not report its outcome, so a shared backup is not known to be saved. */
  method: 'saved' | 'shared';
  /** The backup suggestion that was due, and that this backup ends. Dates cannot tell, since records can be backdated. */
  suggestionKey: string | null;
}

/** The settings that are stored in SQLite. */
export interface Settings {
  units: Units;
  reminderOn: boolean;
  reminderTime: LocalTime;
  vibrate: boolean;
  weightGoal: WeightGoal | null;
  lastBackup: LastBackup | null;
}
