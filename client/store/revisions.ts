import type { DatabaseWork } from '@/database/database';

import type { Stores, Topic } from './stores';

/** Makes every `useQuery` that depends on one of `topics` read again. */
export function markChanged(stores: Stores, topics: readonly Topic[]): void {
  stores.revisions.setState((revisions) =>
    Object.fromEntries(topics.map((topic) => [topic, revisions[topic] + 1])),
  );
}

export function markAllChanged(stores: Stores): void {
  markChanged(stores, Object.keys(stores.revisions.getState()) as Topic[]);
}

/** Runs `work` in one transaction and, once it has committed, marks `topics` as changed. */
export async function commitChange<Result>(
  stores: Stores,
  topics: readonly Topic[],
  work: DatabaseWork<Result>,
): Promise<Result> {
  const result = await stores.database.write(work);
  markChanged(stores, topics);
  return result;
}
