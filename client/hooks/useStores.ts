import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { LocalDate } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';
import type { ProgramLog } from '@/lib/program/types';
import type { Settings } from '@/lib/settings/types';
import { getLocalization, type Localization } from '@/store/environment';
import type { Stores } from '@/store/stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext');
  return stores;
}

export function useSettings(): Settings {
  return useStore(useStores().settings);
}

export function useUnits(): Units {
  return useStore(useStores().settings, ({ units }) => units);
}

export function useToday(): LocalDate {
  return useStore(useStores().environment, ({ today }) => today);
}

export function useCurrentLog(): ProgramLog | null {
  return useStore(useStores().program, ({ log }) => log);
}

/** The translate function and the date formatter for the app's language. */
export function useLocalization(): Localization {
  const stores = useStores();
  const environment = useStore(stores.environment);
  return useMemo(() => getLocalization(stores, environment), [stores, environment]);
}
