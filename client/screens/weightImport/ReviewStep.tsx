import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { StatRow } from '@/components/StatRow';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores } from '@/hooks/useStores';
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
  fileName: string;
  file: WeightFile;
  onChooseFile: () => void;
  onImported: (entryIds: string[]) => void;
}

export function ReviewStep({ fileName, file, onChooseFile, onImported }: ReviewStepProps): ReactElement {
  const stores = useStores();
  const { t, dates } = useLocalization();
  const { runAction, isRunning: isImporting } = useAction();
  const [answers, setAnswers] = useState<Answers>({ units: null, dateOrder: null });
  const [fraction, setFraction] = useState(0);
  const questions = useMemo(() => listQuestions(file), [file]);
  const query = useQuery(
    [],
    useCallback((currentStores: Stores) => loadImportPreview(currentStores, file, answers), [file, answers]),
  );
  // Leaving would not stop the transaction, and the user would lose its Undo.
  usePreventRemove(isImporting, () => undefined);

  const preview = query.status === 'ready' ? query.data : null;
  const isSettled =
    query.status === 'ready' && !query.isStale && listOpenQuestions(questions, answers).length === 0;
  const newRowCount = preview?.newRows.length ?? 0;
  const hasNothingNew = isSettled && newRowCount === 0;

  function changeAnswers(changes: Partial<Answers>): void {
    if (!isImporting) setAnswers({ ...answers, ...changes });
  }

  function startImport(): void {
    runAction(async () => {
      setFraction(0);
      const entryIds = await importWeights(stores, file, answers, setFraction);
      stores.services.haptics.playSuccess();
      onImported(entryIds);
    });
  }

  function renderFooter(): ReactElement {
    if (hasNothingNew) return <Button label={t('weightImport.chooseAnotherFile')} onPress={onChooseFile} />;
    const label =
      newRowCount > 0 ? t('weightImport.importCount', { count: newRowCount }) : t('weightImport.import');
    return (
      <>
        {isImporting && <ProgressBar label={t('weightImport.importing')} fraction={fraction} />}
        <Button
          label={isImporting ? t('weightImport.importing') : label}
          isDisabled={!isSettled}
          isBusy={isImporting}
          onPress={startImport}
        />
      </>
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
