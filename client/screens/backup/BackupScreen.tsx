import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { HighlightCard } from '@/components/Card';
import { StackHeader } from '@/components/Headers';
import { Column } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useUi } from '@/components/UiContext';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useSettings, useStores } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import type { RootScreenProps } from '@/navigation/routes';
import { loadNotebookSummary, saveBackup, shareBackup, type BackupResult } from '@/store/backup';

import { formatLastBackup } from './backupDates';
import { BackupOutcome } from './BackupOutcome';
import { describeBackupFailure } from './failureText';
import { SummaryTable } from './SummaryTable';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactElement {
  const stores = useStores();
  const localization = useLocalization();
  const { t } = localization;
  const { haptics } = useUi();
  const { lastBackup } = useSettings();
  const summaryQuery = useQuery([], loadNotebookSummary);
  const { runTask, cancelTask, isRunning, fraction, failure } = useTask();
  const [result, setResult] = useState<BackupResult | null>(null);
  usePreventRemove(isRunning, cancelTask);

  function startBackup(deliverBackup: typeof saveBackup): void {
    runTask(async (reportProgress) => {
      const nextResult = await deliverBackup(stores, reportProgress);
      if (nextResult) haptics.playSuccess();
      setResult(nextResult);
    });
  }

  const header = <StackHeader title={t('backup.title')} />;
  if (fraction !== null) {
    return (
      <Screen header={header}>
        <TaskProgress title={t('backup.progress')} fraction={fraction} onCancel={cancelTask} />
      </Screen>
    );
  }
  if (result) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <BackupOutcome result={result} />
      </Screen>
    );
  }
  const footer = (
    <ButtonRow>
      <Button grows icon="folder" label={t('backup.save')} onPress={() => startBackup(saveBackup)} />
      <Button
        grows
        variant="secondary"
        icon="share"
        label={t('backup.share')}
        onPress={() => startBackup(shareBackup)}
      />
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer}>
      {failure && <Banner tone="danger" icon="alert-circle" {...describeBackupFailure(failure.error, t)} />}
      <HighlightCard>
        <Column gap="xs">
          <AppText variant="heading" role="heading">
            {formatLastBackup(lastBackup, localization)}
          </AppText>
          <AppText color="textSecondary">{t('backup.introduction')}</AppText>
        </Column>
      </HighlightCard>
      <QueryView query={summaryQuery}>
        {(summary) => <SummaryTable title={t('backup.contents')} columns={[{ title: '', summary }]} />}
      </QueryView>
      <Banner icon="unlock" title={t('backup.privacy.title')} message={t('backup.privacy.message')} />
    </Screen>
  );
}
