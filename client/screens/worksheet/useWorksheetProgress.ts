import { useCallback } from 'react';

import { useQuery } from '@/hooks/useQuery';
import type { WorksheetProgress } from '@/lib/worksheet/worksheetRows';
import type { Stores } from '@/store/stores';
import { loadWorksheetProgress, type WorksheetTarget } from '@/store/worksheets';

/** Null while loading and after a failed read: the worksheet itself then shows the error with Retry. */
export function useWorksheetProgress({ workoutKey, workoutName }: WorksheetTarget): WorksheetProgress | null {
  const { programId, dayIndex, workoutIndex } = workoutKey;
  const load = useCallback(
    (stores: Stores) =>
      loadWorksheetProgress(stores, { workoutKey: { programId, dayIndex, workoutIndex }, workoutName }),
    [programId, dayIndex, workoutIndex, workoutName],
  );
  const query = useQuery(['worksheets'], load);
  return query.status === 'ready' && !query.isStale ? query.data : null;
}
