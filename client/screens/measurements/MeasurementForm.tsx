import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { IconButton } from '@/components/IconButton';
import { MAX_MEASUREMENT_NOTE_LENGTH } from '@/constants/limits';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLocalization, useStores } from '@/hooks/useStores';
import { parseDraft } from '@/lib/measurements/draft';
import type { MeasurementDay, MeasurementDraft } from '@/lib/measurements/types';
import { deleteMeasurementDay, saveMeasurementDay, type MeasurementFormData } from '@/store/measurementEntry';

import { MeasurementFields } from './MeasurementFields';
import { MeasurementFooter } from './MeasurementFooter';
import { PhotoEditor } from './PhotoEditor';
import { useDraftPhotos } from './useDraftPhotos';

interface MeasurementFormProps extends MeasurementFormData {
  recoveredDraft?: MeasurementDraft;
}

export function MeasurementForm({
  existing,
  initialDraft,
  recoveredDraft,
}: MeasurementFormProps): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const { askConfirmation } = useFeedback();
  const [draft, setDraft] = useState(recoveredDraft ?? initialDraft);
  const photos = useDraftPhotos(draft, setDraft, existing);
  const isEdited = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const hasUnsavedChanges =
    isEdited || recoveredDraft !== undefined || photos.isAdding || photos.addedFileNames.length > 0;
  const { submitForm, isSubmitting } = useFormSubmit(hasUnsavedChanges, photos.discardAddedPhotos);

  function saveDay(): void {
    submitForm(() => saveMeasurementDay(stores, existing, parseDraft(draft), photos.addedFileNames), {
      message: t('measurements.saved'),
    });
  }

  async function confirmDelete(day: MeasurementDay): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('measurements.delete.title'),
      message: t('measurements.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    submitForm(() => deleteMeasurementDay(stores, day, photos.addedFileNames), {
      message: t('measurements.deleted'),
    });
  }

  return (
    <FormScreen
      title={t('measurements.title')}
      headerAction={
        existing && (
          <IconButton
            icon="trash-2"
            label={t('common.delete')}
            isDisabled={photos.isAdding}
            onPress={() => void confirmDelete(existing)}
          />
        )
      }
      footer={<MeasurementFooter draft={draft} isBusy={isSubmitting || photos.isAdding} onSave={saveDay} />}
    >
      <MeasurementFields draft={draft} setDraft={setDraft} existing={existing} initialDraft={initialDraft} />
      <PhotoEditor photos={photos} />
      <Card>
        <TextField
          label={t('common.note')}
          placeholder={t('measurements.notePlaceholder')}
          multiline
          maxLength={MAX_MEASUREMENT_NOTE_LENGTH}
          value={draft.note}
          onChangeText={(note) => setDraft((current) => ({ ...current, note }))}
        />
      </Card>
    </FormScreen>
  );
}
