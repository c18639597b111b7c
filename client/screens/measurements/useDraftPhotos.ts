import { useRef, useState, type Dispatch, type SetStateAction } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { isStorageFullError } from '@/lib/errors/storageErrors';
import type { MeasurementDay, MeasurementDraft } from '@/lib/measurements/types';
import { discardMeasurementDraft } from '@/store/measurementEntry';
import { addPhotos, type PhotoSource } from '@/store/photos';

export interface DraftPhotos {
  fileNames: string[];
  /** The files that this form wrote, including those that the user removed again. */
  addedFileNames: string[];
  isAdding: boolean;
  isCameraDenied: boolean;
  addFromSource: (source: PhotoSource) => void;
  setFileNames: (fileNames: string[]) => void;
  discardAddedPhotos: () => void;
}

export function useDraftPhotos(
  draft: MeasurementDraft,
  setDraft: Dispatch<SetStateAction<MeasurementDraft>>,
  existing: MeasurementDay | null,
): DraftPhotos {
  const { t } = useLocalization();
  const stores = useStores();
  const { showToast } = useFeedback();
  const { runAction, isRunning } = useAction();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  // A recovered draft opens with the photos that it added in the last launch.
  const [addedFileNames, setAddedFileNames] = useState(() =>
    draft.photoFileNames.filter((fileName) => !existing?.photoFileNames.includes(fileName)),
  );
  // The discard dialog keeps the callback of the render that opened it, and an import may finish after that.
  const latestAddedFileNames = useRef(addedFileNames);
  const isDiscarded = useRef(false);

  /** A failure leaves the draft and its photos for the next launch. */
  async function discardDraft(fileNames: string[]): Promise<void> {
    await Promise.allSettled([discardMeasurementDraft(stores, fileNames)]);
  }

  async function pickFileNames(source: PhotoSource): Promise<string[]> {
    try {
      const result = await addPhotos(stores, draft, source);
      if (result.status !== 'cancelled') setIsCameraDenied(result.status === 'permissionDenied');
      return result.status === 'added' ? result.fileNames : [];
    } catch (error) {
      showToast({
        tone: 'error',
        message: t(isStorageFullError(error) ? 'errors.storageFull' : 'photos.addFailed'),
      });
      return [];
    }
  }

  async function addToForm(source: PhotoSource): Promise<void> {
    const newFileNames = await pickFileNames(source);
    const allAddedFileNames = [...addedFileNames, ...newFileNames];
    // Once the picker has closed, the stored draft is needed only to protect the photos of an open form.
    if (isDiscarded.current || allAddedFileNames.length === 0) return discardDraft(allAddedFileNames);
    latestAddedFileNames.current = allAddedFileNames;
    setAddedFileNames(allAddedFileNames);
    setDraft((current) => ({ ...current, photoFileNames: [...current.photoFileNames, ...newFileNames] }));
  }

  return {
    fileNames: draft.photoFileNames,
    addedFileNames,
    isAdding: isRunning,
    isCameraDenied,
    addFromSource: (source) => runAction(() => addToForm(source)),
    setFileNames: (photoFileNames) => setDraft((current) => ({ ...current, photoFileNames })),
    discardAddedPhotos: () => {
      isDiscarded.current = true;
      void discardDraft(latestAddedFileNames.current);
    },
  };
}
