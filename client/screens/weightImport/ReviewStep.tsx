import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { StatRow } from '@/components/StatRow';
import { TaskProgress } from '@/components/TaskProgress';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { getErrorMessage } from '@/lib/errors/errorMessages';
import { listOpenQuestions, listQuestions } from '@/lib/weightImport/questions';
import type { Answers, WeightFile } from '@/lib/weightImport/types';
import type { Stores } from '@/store/stores';
import { importWeights, loadImportPreview, type ImportPreview } from '@/store/weightImport';

import { ImportFrame } from './ImportFrame';
import { NothingNewBanner, PreviewLists } from './PreviewLists';
import { DateOrderQuestion, UnitQuestion } from './Questions';

const COUNTED_LISTS = ['newRows', 'duplicateRows', 'skippedRows'] as const;

/** Without a preview, the counts depend on an open question. */
function RowCounts({ preview }: { preview: ImportPreview | null }): ReactElement {
  const { t } = useLocalization();
  const stats = COUNTED_LISTS.map((list) => ({
    value: preview ? t('weightImport.counts.value', { rowCount: preview[list].length }) : '–',
    label: t(`weightImport.counts.${list}`),
  }));
  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}

interface ReviewStepProps {
  fileName: string | undefined;
  file: WeightFile;
  onChooseFile: () => void;
  onImported: (entryIds: string[]) => void;
}

export function ReviewStep({ fileName, file, onChooseFile, onImported }: ReviewStepProps): ReactElement {
  const stores = useStores();
  const { t, dates } = useLocalization();
  const { runTask, cancelTask, isRunning, fraction, failure } = useTask();
  const [answers, setAnswers] = useState<Answers>({ units: null, dateOrder: null });
  const questions = useMemo(() => listQuestions(file), [file]);
  const query = useQuery(
    [],
    useCallback((currentStores: Stores) => loadImportPreview(currentStores, file, answers), [file, answers]),
  );
  // An import that committed after the user left would have no Undo.
  usePreventRemove(isRunning, cancelTask);

  const preview = query.status === 'ready' ? query.data : null;
  const isSettled =
    query.status === 'ready' && !query.isStale && listOpenQuestions(questions, answers).length === 0;
  const newRowCount = preview?.newRows.length ?? 0;
  const hasNothingNew = isSettled && newRowCount === 0;

  function changeAnswers(changes: Partial<Answers>): void {
    setAnswers({ ...answers, ...changes });
  }

  function startImport(): void {
    runTask(async (reportProgress) => {
      await reportProgress(0);
      const entryIds = await importWeights(stores, file, answers, reportProgress);
      stores.services.haptics.playSuccess();
      onImported(entryIds);
    });
  }

  function renderFooter(): ReactElement {
    if (hasNothingNew) return <Button label={t('weightImport.chooseAnotherFile')} onPress={onChooseFile} />;
    const label =
      newRowCount > 0 ? t('weightImport.importCount', { count: newRowCount }) : t('weightImport.import');
    return <Button label={label} isDisabled={!isSettled} onPress={startImport} />;
  }

  if (fraction !== null) {
    return (
      <ImportFrame>
        <TaskProgress title={t('weightImport.importing')} fraction={fraction} onCancel={cancelTask} />
      </ImportFrame>
    );
  }

  const range = preview?.range;
  const rangeEnds = range ? [...new Set([range.from, range.to])] : [];
  return (
    <ImportFrame
      fileName={fileName}
      fileDetail={rangeEnds.map(dates.formatFullDate).join(' – ')}
      footer={renderFooter()}
    >
      {failure && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('weightImport.nothingImported')}
          message={getErrorMessage(failure.error, t)}
        />
      )}
      <RowCounts preview={preview} />
      {questions.includes('dateOrder') && (
        <DateOrderQuestion
          file={file}
          value={answers.dateOrder}
          onChange={(dateOrder) => changeAnswers({ dateOrder })}
        />
      )}
      {questions.includes('unit') && (
        <UnitQuestion file={file} value={answers.units} onChange={(units) => changeAnswers({ units })} />
      )}
      {hasNothingNew && preview && <NothingNewBanner preview={preview} />}
      <QueryView query={query}>{(data) => data && <PreviewLists preview={data} />}</QueryView>
    </ImportFrame>
  );
}
