import { startApp } from '@/store/startup';
import { createStores, type Stores } from '@/store/stores';

import type { FakeDevice } from '../../dev/fakes/createFakeServices';
import { createTestDevice, type TestOptions } from './testDevice';

export interface TestStores extends FakeDevice {
  stores: Stores;
  /** Kills the process, clears injected faults, and starts new stores on the same device. */
  relaunch: () => Promise<TestStores>;
}

export async function launchStores(device: FakeDevice): Promise<TestStores> {
  const stores = createStores(device.services);
  await startApp(stores);
  return {
    services: device.services,
    fakes: device.fakes,
    stores,
    relaunch: () => {
      device.fakes.killProcess();
      device.fakes.faults.clear();
      return launchStores(device);
    },
  };
}

/** Started stores on fakes and real SQLite, for tests that render nothing. */
export async function createTestStores(options: TestOptions = {}): Promise<TestStores> {
  return launchStores(await createTestDevice(options));
}
