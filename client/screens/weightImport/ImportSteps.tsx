import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { ListRow } from '@/components/ListRow';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { deleteWeights } from '@/store/weights';

import { ImportFrame } from './ImportFrame';

export function IntroStep({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  const { t } = useLocalization();
  return (
    <ImportFrame
      footer={<Button icon="file-plus" label={t('weightImport.chooseFile')} onPress={onChooseFile} />}
    >
      <EmptyState
        illustration="chart"
        title={t('weightImport.intro.title')}
        message={t('weightImport.intro.message')}
      />
      <RowGroup>
        <ListRow
          icon="smartphone"
          title={t('weightImport.intro.appsTitle')}
          subtitle={t('weightImport.intro.appsDetail')}
        />
        <ListRow
          icon="grid"
          title={t('weightImport.intro.spreadsheetTitle')}
          subtitle={t('weightImport.intro.spreadsheetDetail')}
        />
      </RowGroup>
    </ImportFrame>
  );
}

interface FailureStepProps {
  fileName: string | undefined;
  title: string;
  remedy: string;
  onChooseFile: () => void;
}

export function FailureStep({ fileName, title, remedy, onChooseFile }: FailureStepProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ImportFrame
      fileName={fileName}
      fileDetail={t('weightImport.nothingImported')}
      footer={<Button label={t('weightImport.chooseAnotherFile')} onPress={onChooseFile} />}
    >
      <FailureState title={title} message={remedy} />
    </ImportFrame>
  );
}

export function ImportedStep({
  entryIds,
  onUndone,
}: {
  entryIds: string[];
  onUndone: () => void;
}): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { showToast } = useFeedback();
  const { runAction, isRunning } = useAction();
  const title = t('weightImport.imported.title', { count: entryIds.length });
  useAnnouncement(title);

  function undoImport(): void {
    runAction(async () => {
      await deleteWeights(stores, entryIds);
      showToast({ message: t('weightImport.imported.undone') });
      onUndone();
    });
  }

  return (
    <ImportFrame footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <EmptyState illustration="chart" title={title} message={t('weightImport.imported.message')}>
        <Button
          variant="secondary"
          icon="rotate-ccw"
          label={t('weightImport.imported.undo')}
          isBusy={isRunning}
          onPress={undoImport}
        />
      </EmptyState>
    </ImportFrame>
  );
}
