import { createContext, useContext } from 'react';

import type { DateFormatter } from '@/lib/dates/dateFormatter';
import type { LocalDate } from '@/lib/dates/localDates';
import type { DeviceLocale } from '@/lib/settings/types';
import type { DateTimePicker, Haptics } from '@/services/types';

/** What the design system needs from the device. It has no access to the stores. */
export interface Ui {
  haptics: Haptics;
  dateTimePicker: DateTimePicker;
  deviceLocale: DeviceLocale;
  fontScale: number;
  dates: DateFormatter;
  today: LocalDate;
}

export const UiContext = createContext<Ui | null>(null);

export function useUi(): Ui {
  const ui = useContext(UiContext);
  if (!ui) throw new Error('useUi was called outside UiContext');
  return ui;
}
