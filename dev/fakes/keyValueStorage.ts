import type { KeyValueStorage } from '@/services/types';

import type { Fake } from './fake';
import { SQLITE_FULL_MESSAGE, type Faults } from './faults';

export interface KeyValueControls {
  items: Map<string, string>;
}

export function createFakeKeyValueStorage(faults: Faults): Fake<KeyValueStorage, KeyValueControls> {
  const items = new Map<string, string>();
  return {
    service: {
      getItem: async (key) => {
        await faults.checkRead(key);
        return items.get(key) ?? null;
      },
      setItem: async (key, value) => {
        await faults.checkWrite(`set ${key}`, SQLITE_FULL_MESSAGE);
        items.set(key, value);
      },
    },
    controls: { items },
  };
}
