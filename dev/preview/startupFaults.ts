import { scheduleDays } from '@/database/schema/program';
import { settings } from '@/database/schema/settings';
import { exercises } from '@/database/schema/worksheet';
import { createDatabase } from '@/database/database';

import type { FakeDevice } from '../fakes/createFakeServices';
import type { StartupFault } from './parameters';

const SLOW_LOAD_MS = 30_000;

/** Leaves the device as after an interrupted first launch: agreement accepted, tables empty. */
async function deleteBundledContent({ services }: FakeDevice): Promise<void> {
  const database = createDatabase(services.sql);
  await database.write(async (runner) => {
    for (const table of [scheduleDays, exercises, settings]) await runner.delete(table);
  });
  await database.close();
}

/** `device` must hold the `no-program` scenario. */
export async function injectStartupFault(device: FakeDevice, fault: StartupFault): Promise<void> {
  const { sql, faults } = device.fakes;
  switch (fault) {
    case 'unreadableDatabase':
      return sql.makeUnreadable();
    case 'newerDatabase':
      return sql.makeTooNew();
    case 'failingFirstLoad':
      await deleteBundledContent(device);
      return faults.failWrite(1);
    case 'slowFirstLoad':
      await deleteBundledContent(device);
      setTimeout(faults.pauseWrites(), SLOW_LOAD_MS);
  }
}
