import { toLocalDate } from '@/lib/dates/localDates';
import { insertProgram } from '@/database/repositories/programs';
import { acceptAgreement } from '@/store/startup';
import { createStores } from '@/store/stores';

import type { FakeDevice } from '../fakes/createFakeServices';

export const SCENARIO_NAMES = ['no-program', 'day-1'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

/** Stores the scenario's data on a new `device`, with the agreement accepted. */
export async function seedScenario({ services }: FakeDevice, name: ScenarioName): Promise<void> {
  const stores = createStores(services);
  await acceptAgreement(stores);
  const now = services.clock.getNow();
  if (name === 'day-1') {
    await stores.database.write((runner) =>
      insertProgram(runner, {
        id: 'program-1',
        scheduleId: 'classic',
        bonus: false,
        startDate: toLocalDate(now),
        status: 'active',
        createdAt: new Date(now.getTime() - 60_000).toISOString(),
      }),
    );
  }
  await stores.database.close();
}
