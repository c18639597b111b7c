import { useEffect, useState } from 'react';

import type { Confirmation } from '@/components/feedback/ConfirmDialog';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useLocalization, useStores } from '@/hooks/useStores';
import { useTask, type Task } from '@/hooks/useTask';
import { getLocalization } from '@/store/environment';
import type { restoreBackup } from '@/store/restore';
import {
  discardRestoreCopy,
  previewPickedBackup,
  previewSafetyBackup,
  type RestorePreview,
} from '@/store/restorePreview';

import { describeRestoreFailure, type FailureText } from './failureText';

interface Restore {
  task: Task;
  failureText: FailureText | null;
  /** The validated archive. While it is null, a running task is the validation. */
  preview: RestorePreview | null;
  isRestored: boolean;
  /** Validates the named safety backup, or else a file that the user picks. */
  openBackup: (safetyBackupFileName?: string) => void;
  closeBackup: () => void;
  confirmRestore: (confirmation: Confirmation) => void;
}

/** The steps of a restore, which the Restore and Recovery screens share: validate, confirm, apply. */
export function useRestore(applyBackup: typeof restoreBackup): Restore {
  const stores = useStores();
  const { t } = useLocalization();
  const { askConfirmation, showToast } = useFeedback();
  const task = useTask();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => () => void discardRestoreCopy(stores), [stores]);

  function openBackup(safetyBackupFileName?: string): void {
    task.runTask(async (reportProgress) => {
      setPreview(
        safetyBackupFileName === undefined
          ? await previewPickedBackup(stores, reportProgress)
          : await previewSafetyBackup(stores, safetyBackupFileName, reportProgress),
      );
    });
  }

  function closeBackup(): void {
    task.runTask(async () => {
      await discardRestoreCopy(stores);
      setPreview(null);
    });
  }

  function confirmRestore(confirmation: Confirmation): void {
    task.runTask(async (reportProgress) => {
      if (!preview || !(await askConfirmation(confirmation))) return;
      await reportProgress(0);
      const { isLanguageRestored } = await applyBackup(stores, preview, reportProgress);
      // The restore may have changed the language since this render.
      const restored = getLocalization(stores);
      showToast(
        isLanguageRestored
          ? { message: restored.t('restore.done') }
          : { message: restored.t('restore.doneWithoutLanguage'), tone: 'error' },
      );
      setIsRestored(true);
    });
  }

  const failureText = task.failure && describeRestoreFailure(task.failure.error, t);
  return { task, failureText, preview, isRestored, openBackup, closeBackup, confirmRestore };
}
