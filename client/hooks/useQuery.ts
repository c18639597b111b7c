import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Stores, Topic } from '@/store/stores';

import { useStores } from './useStores';

type Loader<Data> = (stores: Stores) => Promise<Data>;

export type Query<Data> =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  /** `isStale`: `data` came from an earlier `load`, and the current one is still running. */
  | { status: 'ready'; data: Data; isStale: boolean };

type Outcome<Data> = { load: Loader<Data> } & ({ status: 'ready'; data: Data } | { status: 'error' });

/**
 * Awaits `load`, and again when its identity changes or one of `topics` has a commit. A screen that
 * is not focused waits until it is, so a save never pays for hidden tabs. `load` must be stable: a
 * module-level function or the result of `useCallback`. A form passes no topics and reads once.
 */
export function useQuery<Data>(topics: readonly Topic[], load: Loader<Data>): Query<Data> {
  const stores = useStores();
  const [outcome, setOutcome] = useState<Outcome<Data> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const latestRequest = useRef<{ load: Loader<Data>; version: string } | null>(null);
  const topicList = topics.join();

  useFocusEffect(
    useCallback(() => {
      function loadIfOutdated(): void {
        const revisions = Object.entries(stores.revisions.getState());
        const version = `${attemptCount}:${revisions.filter(([topic]) => topicList.includes(topic)).join()}`;
        if (latestRequest.current?.load === load && latestRequest.current.version === version) return;

        const request = { load, version };
        latestRequest.current = request;
        function acceptOutcome(next: Outcome<Data>): void {
          if (latestRequest.current === request) setOutcome(next);
        }
        load(stores).then(
          (data) => acceptOutcome({ load, status: 'ready', data }),
          () => acceptOutcome({ load, status: 'error' }),
        );
      }

      loadIfOutdated();
      return stores.revisions.subscribe(loadIfOutdated);
    }, [stores, load, topicList, attemptCount]),
  );

  const retry = useCallback(() => {
    setOutcome(null);
    setAttemptCount((count) => count + 1);
  }, []);

  if (outcome === null) return { status: 'loading' };
  if (outcome.status === 'error') return { status: 'error', retry };
  return { status: 'ready', data: outcome.data, isStale: outcome.load !== load };
}
