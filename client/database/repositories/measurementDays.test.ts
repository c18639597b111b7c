import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { buildDay } from '../../../tests/support/measurementDays';
import { createTestStores } from '../../../tests/support/testStores';
import type { DatabaseWork } from '../database';
import { selectBoundaryDays, selectPrecedingDays } from './measurementDays';

/** The steps of the query plan that read the `measurement_days` table. */
async function getTableSteps(select: DatabaseWork<unknown>) {
  const { fakes } = await createTestStores();
  const steps: string[] = [];
  const planner = drizzle(
    async (query, parameters) => {
      steps.push(
        ...fakes.sql
          .selectRows(`explain query plan ${query}`, parameters)
          .map(({ detail }) => String(detail)),
      );
      return { rows: [] };
    },
    undefined,
    { casing: 'snake_case' },
  );
  await select(planner);
  return steps.filter((step) => step.includes('measurement_days'));
}

const SEEK_BY_ID = expect.stringMatching(/^SEARCH .*\(id=\?\)$/);
const SEEK_BY_MASK = expect.stringMatching(/^SEARCH .*measurement_days_filled_fields \(<expr>=\?/);

test('finds the boundary days by index seeks', async () => {
  expect(await getTableSteps(selectBoundaryDays)).toEqual([SEEK_BY_ID, SEEK_BY_MASK, SEEK_BY_MASK]);
});

test('finds the preceding days by index seeks', async () => {
  const steps = await getTableSteps((runner) => selectPrecedingDays(runner, buildDay('2027-01-10')));
  expect(steps).toEqual([SEEK_BY_ID, SEEK_BY_MASK]);
});
