import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { TabHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { recoverFromBackup, recoverWithNewNotebook } from '@/store/restore';
import { startApp } from '@/store/startup';

import { RestoreReview } from './RestoreReview';
import { useRestore } from './useRestore';

/** Replaces the whole app while its database cannot be opened, so it runs outside any navigator. */
export function RecoveryScreen(): ReactElement {
  const stores = useStores();
  const { t } = useLocalization();
  const { askConfirmation, showToast } = useFeedback();
  const { runAction } = useAction();
  const { task, failureText, preview, openBackup, closeBackup, confirmRestore } =
    useRestore(recoverFromBackup);

  async function retryStartup(): Promise<void> {
    await stores.database.close();
    await startApp(stores);
    if (stores.startup.getState().status === 'databaseUnreadable') {
      showToast({ tone: 'error', message: t('recovery.retryFailed') });
    }
  }

  async function confirmNewNotebook(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('recovery.newNotebook.title'),
      message: t('recovery.newNotebook.message'),
      confirmLabel: t('recovery.newNotebook.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await recoverWithNewNotebook(stores);
  }

  const failureBanner = failureText && <Banner tone="danger" icon="alert-circle" {...failureText} />;
  const header = <TabHeader title={t('recovery.header')} />;

  if (task.fraction !== null) {
    return (
      <Screen header={header}>
        <TaskProgress
          title={t(preview ? 'restore.restoring' : 'restore.checking')}
          fraction={task.fraction}
          // A restore sets the unreadable file aside, which Cancel could not undo.
          onCancel={preview ? undefined : task.cancelTask}
        />
      </Screen>
    );
  }
  if (preview) {
    const confirmation = {
      title: t('restore.confirmations.fill.title'),
      message: t('recovery.restoreMessage'),
      confirmLabel: t('restore.confirmations.fill.action'),
    };
    const footer = (
      <>
        <Button label={t('restore.action')} onPress={() => confirmRestore(confirmation)} />
        <Button variant="plain" label={t('common.back')} onPress={closeBackup} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        {failureBanner}
        <RestoreReview preview={preview} currentSummary={null} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {failureBanner}
      <EmptyState illustration="alert" title={t('recovery.title')} message={t('recovery.message')}>
        <Button icon="refresh-cw" label={t('common.retry')} onPress={() => runAction(retryStartup)} />
        <Button variant="secondary" icon="upload" label={t('restore.link')} onPress={() => openBackup()} />
        <Button
          variant="plain"
          label={t('recovery.newNotebook.action')}
          onPress={() => runAction(confirmNewNotebook)}
        />
      </EmptyState>
    </Screen>
  );
}
