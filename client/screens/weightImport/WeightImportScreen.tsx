import { useState, type ReactElement } from 'react';

import { TaskProgress } from '@/components/TaskProgress';
import { useLocalization, useStores } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { describeRefusal } from '@/lib/weightImport/messages';
import type { Refusal, WeightFile } from '@/lib/weightImport/types';
import { readWeightDocument } from '@/store/weightImport';

import { ImportFrame } from './ImportFrame';
import { FailureStep, ImportedStep, IntroStep } from './ImportSteps';
import { ReviewStep } from './ReviewStep';

type Step =
  | { name: 'intro' }
  | { name: 'refused'; refusal: Refusal }
  | { name: 'review'; file: WeightFile }
  | { name: 'imported'; entryIds: string[] };

export function WeightImportScreen(): ReactElement {
  const stores = useStores();
  const { t } = useLocalization();
  const { runTask, cancelTask, fraction, failure } = useTask();
  const [step, setStep] = useState<Step>({ name: 'intro' });
  const [fileName, setFileName] = useState<string>();

  function chooseFile(): void {
    runTask(async (reportProgress) => {
      const pickResult = await stores.services.documentPicker.pickDocument('csv');
      if (pickResult.status === 'cancelled') return;
      setFileName(pickResult.document.name);
      // A cancelled read must not return to the previous file's step.
      setStep({ name: 'intro' });
      await reportProgress(0);
      const result = await readWeightDocument(stores, pickResult.document, reportProgress);
      await reportProgress(1);
      setStep(
        result.status === 'parsed'
          ? { name: 'review', file: result.file }
          : { name: 'refused', refusal: result.refusal },
      );
    });
  }

  if (fraction !== null) {
    return (
      <ImportFrame>
        <TaskProgress title={t('weightImport.reading')} fraction={fraction} onCancel={cancelTask} />
      </ImportFrame>
    );
  }
  if (failure) {
    return (
      <FailureStep
        fileName={fileName}
        title={t('weightImport.readFailure.title')}
        remedy={t('weightImport.readFailure.remedy')}
        onChooseFile={chooseFile}
      />
    );
  }
  switch (step.name) {
    case 'intro':
      return <IntroStep onChooseFile={chooseFile} />;
    case 'refused':
      return (
        <FailureStep fileName={fileName} {...describeRefusal(step.refusal, t)} onChooseFile={chooseFile} />
      );
    case 'review':
      return (
        <ReviewStep
          fileName={fileName}
          file={step.file}
          onChooseFile={chooseFile}
          onImported={(entryIds) => setStep({ name: 'imported', entryIds })}
        />
      );
    case 'imported':
      return <ImportedStep entryIds={step.entryIds} onUndone={() => setStep({ name: 'intro' })} />;
  }
}
