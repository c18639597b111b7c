import { useCallback } from 'react';

import type { ProgramLog } from '@/lib/program/types';
import { loadProgramLog } from '@/store/programs';
import type { Stores } from '@/store/stores';

import { useQuery, type Query } from './useQuery';
import { useCurrentLog } from './useStores';

/** The current program comes from the store without a read. An archived one is loaded. */
export function useProgramLog(programId: string): Query<ProgramLog> {
  const currentLog = useCurrentLog();
  const isCurrent = currentLog?.program.id === programId;
  const query = useQuery(
    isCurrent ? [] : ['programs'],
    useCallback(
      async (stores: Stores) => (isCurrent ? null : loadProgramLog(stores, programId)),
      [isCurrent, programId],
    ),
  );

  if (isCurrent) return { status: 'ready', data: currentLog, isStale: false };
  if (query.status !== 'ready') return query;
  return query.data === null || query.isStale ? { status: 'loading' } : { ...query, data: query.data };
}
