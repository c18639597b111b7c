import { createFakeServices, type FakeDevice, type FakeOptions } from '../../dev/fakes/createFakeServices';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import { seedScenario } from '../../dev/scenarios/seedScenario';

export interface TestOptions extends FakeOptions {
  /** Defaults to `day-1`. Null is a first launch, with the agreement not yet accepted. */
  scenario?: ScenarioName | null;
  /** Runs after seeding and before the app starts. */
  beforeLaunch?: (device: FakeDevice) => unknown;
}

export async function createTestDevice({
  scenario = 'day-1',
  beforeLaunch,
  ...fakeOptions
}: TestOptions): Promise<FakeDevice> {
  const device = await createFakeServices(fakeOptions);
  if (scenario !== null) await seedScenario(device, scenario);
  await beforeLaunch?.(device);
  return device;
}
