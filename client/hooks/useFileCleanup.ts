import { useEffect } from 'react';

import { deleteTemporaryArchives } from '@/store/backupFiles';
import { deleteUnusedReportFiles } from '@/store/exportCleanup';

import { useStores } from './useStores';

/** Removes shared copies and the files of interrupted tasks. After a failure, the next launch tries again. */
export function useFileCleanup(): void {
  const stores = useStores();
  useEffect(() => {
    void Promise.allSettled([deleteTemporaryArchives(stores), deleteUnusedReportFiles(stores)]);
  }, [stores]);
}
