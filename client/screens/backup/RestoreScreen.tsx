import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization } from '@/hooks/useStores';
import { hasRecords } from '@/lib/backup/notebook';
import type { RootScreenProps } from '@/navigation/routes';
import { loadNotebookSummary } from '@/store/backup';
import { restoreBackup } from '@/store/restore';

import { DeleteSafetyBackupButton } from './DeleteSafetyBackupButton';
import { RestoreReview } from './RestoreReview';
import { useRestore } from './useRestore';

export function RestoreScreen({ navigation, route }: RootScreenProps<'Restore'>): ReactElement {
  const { t } = useLocalization();
  const safetyFileName = route.params?.safetyBackupFileName;
  const summaryQuery = useQuery([], loadNotebookSummary);
  const { task, failureText, preview, isRestored, openBackup, closeBackup, confirmRestore } =
    useRestore(restoreBackup);

  const openSafetyBackup = useEffectEvent(openBackup);
  useEffect(() => {
    if (safetyFileName) openSafetyBackup(safetyFileName);
  }, [safetyFileName]);

  usePreventRemove(task.isRunning && !isRestored, task.cancelTask);
  // Leaving must follow the render that turned `usePreventRemove` off.
  useEffect(() => {
    if (isRestored) navigation.reset({ routes: [{ name: 'Main' }] });
  }, [isRestored, navigation]);

  const canDelete = safetyFileName !== undefined && task.fraction === null;
  const header = (
    <StackHeader
      title={t('restore.title')}
      exit="close"
      action={canDelete && <DeleteSafetyBackupButton fileName={safetyFileName} />}
    />
  );

  if (task.fraction !== null) {
    const title = t(preview ? 'restore.restoring' : 'restore.checking');
    return (
      <Screen header={header}>
        <TaskProgress title={title} fraction={task.fraction} onCancel={task.cancelTask} />
      </Screen>
    );
  }
  if (!preview) {
    const label = t(safetyFileName ? 'restore.openSafetyBackup' : 'restore.chooseFile');
    return (
      <Screen
        header={header}
        footer={
          <Button
            icon="folder"
            label={label}
            isBusy={task.isRunning}
            onPress={() => openBackup(safetyFileName)}
          />
        }
      >
        {failureText ? (
          <FailureState {...failureText} />
        ) : (
          <EmptyState
            illustration="grid"
            title={t('restore.introduction.title')}
            message={t(
              safetyFileName ? 'restore.introduction.safetyMessage' : 'restore.introduction.message',
            )}
          />
        )}
      </Screen>
    );
  }
  return (
    <QueryView query={summaryQuery} renderFrame={(state) => <Screen header={header}>{state}</Screen>}>
      {(currentSummary) => {
        const kind = hasRecords(currentSummary) ? 'replace' : 'fill';
        const confirmation = {
          title: t(`restore.confirmations.${kind}.title`),
          message: t(`restore.confirmations.${kind}.message`),
          confirmLabel: t(`restore.confirmations.${kind}.action`),
          isDestructive: kind === 'replace',
        };
        return (
          <Screen
            header={header}
            footer={<Button label={t('restore.action')} onPress={() => confirmRestore(confirmation)} />}
          >
            {failureText && <Banner tone="danger" icon="alert-circle" {...failureText} />}
            <RestoreReview preview={preview} currentSummary={currentSummary} />
            {!safetyFileName && (
              <Button variant="plain" label={t('restore.useAnotherFile')} onPress={closeBackup} />
            )}
          </Screen>
        );
      }}
    </QueryView>
  );
}
