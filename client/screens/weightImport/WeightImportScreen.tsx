import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { describeRefusal } from '@/lib/weightImport/messages';
import type { WeightFile } from '@/lib/weightImport/types';
import type { PickedDocument } from '@/services/files';
import { readWeightDocument } from '@/store/weightImport';

import { FailureStep, ImportedStep, IntroStep, ReadingStep } from './ImportSteps';
import { ReviewStep } from './ReviewStep';

type Step =
  | { name: 'intro' }
  | { name: 'reading'; fileName: string; fraction: number }
  | { name: 'failure'; fileName: string; title: string; remedy: string }
  | { name: 'review'; fileName: string; file: WeightFile }
  | { name: 'imported'; entryIds: string[] };

export function WeightImportScreen(): ReactElement {
  const stores = useStores();
  const { t } = useLocalization();
  const { runAction } = useAction();
  const [step, setStep] = useState<Step>({ name: 'intro' });

  async function readDocument(document: PickedDocument): Promise<Step> {
    const fileName = document.name;
    function showProgress(fraction: number): void {
      setStep({ name: 'reading', fileName, fraction });
    }

    showProgress(0);
    try {
      const result = await readWeightDocument(stores, document, showProgress);
      return result.status === 'parsed'
        ? { name: 'review', fileName, file: result.file }
        : { name: 'failure', fileName, ...describeRefusal(result.refusal, t) };
    } catch {
      const title = t('weightImport.readFailure.title');
      return { name: 'failure', fileName, title, remedy: t('weightImport.readFailure.remedy') };
    }
  }

  function chooseFile(): void {
    runAction(async () => {
      const result = await stores.services.documentPicker.pickDocument('csv');
      if (result.status === 'picked') setStep(await readDocument(result.document));
    });
  }

  switch (step.name) {
    case 'intro':
      return <IntroStep onChooseFile={chooseFile} />;
    case 'reading':
      return <ReadingStep {...step} />;
    case 'failure':
      return <FailureStep {...step} onChooseFile={chooseFile} />;
    case 'review':
      return (
        <ReviewStep
          {...step}
          onChooseFile={chooseFile}
          onImported={(entryIds) => setStep({ name: 'imported', entryIds })}
        />
      );
    case 'imported':
      return <ImportedStep {...step} onUndone={() => setStep({ name: 'intro' })} />;
  }
}
