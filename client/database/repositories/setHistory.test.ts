import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { SqlValue } from '@/services/sql';

import { createTestStores } from '../../../tests/support/testStores';
import { createSet, WORKOUT_NAME } from '../../../tests/support/worksheets';
import type { QueryRunner } from '../database';
import { selectBestSets, selectLatestSets } from './setHistory';

const SCOPE = { workoutName: WORKOUT_NAME, earlierThan: createSet() };

/** The plan steps of the correlated subquery, which runs once per exercise. */
async function explainSubquery(select: (runner: QueryRunner) => Promise<unknown>) {
  const { fakes } = await createTestStores();
  let steps: Record<string, SqlValue>[] = [];
  await select(
    drizzle(
      (query, parameters: SqlValue[]) => {
        steps = fakes.sql.selectRows(`explain query plan ${query}`, parameters);
        return Promise.resolve({ rows: [] });
      },
      undefined,
      { casing: 'snake_case' },
    ),
  );
  const subquery = steps.find(({ detail }) => String(detail).startsWith('CORRELATED'));
  return steps.filter(({ parent }) => parent === subquery?.id).map(({ detail }) => detail);
}

describe('the history queries', () => {
  it('find the latest sets with one index search and no sort', async () => {
    expect(await explainSubquery((runner) => selectLatestSets(runner, SCOPE, 10))).toEqual([
      expect.stringMatching(/^SEARCH candidate USING INDEX set_results_history/),
    ]);
  });

  it('find the best set with one index search and no sort', async () => {
    expect(await explainSubquery((runner) => selectBestSets(runner, SCOPE))).toEqual([
      expect.stringMatching(/^SEARCH candidate USING INDEX set_results_best/),
    ]);
  });
});
