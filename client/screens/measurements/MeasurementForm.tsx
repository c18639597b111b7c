import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { DeleteButton } from '@/components/DeleteButton';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { RecordUnitsBanner } from '@/components/RecordUnitsBanner';
import { MAX_MEASUREMENT_NOTE_LENGTH } from '@/constants/limits';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLocalization, useStores, useUnits } from '@/hooks/useStores';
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
  const displayUnits = useUnits();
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

  function deleteDay(day: MeasurementDay): void {
    submitForm(() => deleteMeasurementDay(stores, day, photos.addedFileNames), {
      message: t('measurements.deleted'),
    });
  }

  return (
    <FormScreen
      title={t('measurements.title')}
      headerAction={
        existing &&
        !photos.isAdding && (
          <DeleteButton
            title={t('measurements.delete.title')}
            message={t('measurements.delete.message')}
            onConfirm={() => deleteDay(existing)}
          />
        )
      }
      footer={<MeasurementFooter draft={draft} isBusy={isSubmitting || photos.isAdding} onSave={saveDay} />}
    >
      <RecordUnitsBanner dimension="weightAndLength" recordUnits={draft.units} displayUnits={displayUnits} />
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
