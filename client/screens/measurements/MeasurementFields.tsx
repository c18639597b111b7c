import { useCallback, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';

import { Card } from '@/components/Card';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/Field';
import { NumberField } from '@/components/fields/NumberField';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores } from '@/hooks/useStores';
import type { LocalDate } from '@/lib/dates/localDates';
import { getReadings } from '@/lib/measurements/changes';
import { replaceText } from '@/lib/measurements/draft';
import { getUnitSymbol } from '@/lib/measurements/totals';
import type { MeasurementDraft, MeasurementField } from '@/lib/measurements/types';
import { formatQuantity } from '@/lib/numbers/numberFormat';
import { loadDiaryWeightText, loadPrecedingDays, type MeasurementFormData } from '@/store/measurementEntry';
import type { Stores } from '@/store/stores';

interface MeasurementFieldsProps extends MeasurementFormData {
  draft: MeasurementDraft;
  setDraft: Dispatch<SetStateAction<MeasurementDraft>>;
}

export function MeasurementFields({
  draft,
  setDraft,
  existing,
  initialDraft,
}: MeasurementFieldsProps): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const { showError } = useFeedback();
  const { date, units } = draft;
  const [diaryWeightText, setDiaryWeightText] = useState(initialDraft.texts.weight);
  const precedingDays = useQuery(
    [],
    useCallback((current: Stores) => loadPrecedingDays(current, existing, date), [existing, date]),
  );

  /** Replaces the weight with the diary's for `nextDate`, unless the user has changed it. */
  async function prefillWeight(nextDate: LocalDate): Promise<void> {
    const text = await loadDiaryWeightText(stores, nextDate, units);
    setDraft((current) =>
      current.texts.weight === diaryWeightText ? replaceText(current, 'weight', text) : current,
    );
    setDiaryWeightText(text);
  }

  function changeDate(nextDate: LocalDate): void {
    setDraft((current) => ({ ...current, date: nextDate }));
    if (!existing) prefillWeight(nextDate).catch(showError);
  }

  function renderField(name: MeasurementField): ReactElement {
    const previous = precedingDays.status === 'ready' && getReadings(precedingDays.data, name, units).at(-1);
    return (
      <NumberField
        hasNextField
        label={t(`measurements.fields.${name}`)}
        unit={getUnitSymbol(name, units)}
        placeholder={
          previous ? t('measurements.previousValue', { value: formatQuantity(previous.quantity) }) : undefined
        }
        value={draft.texts[name]}
        onChangeText={(text) => setDraft((current) => replaceText(current, name, text))}
      />
    );
  }

  return (
    <Card>
      <FieldPair
        first={<DateTimeField mode="date" label={t('common.date')} value={date} onChange={changeDate} />}
        second={renderField('weight')}
      />
      <FieldPair first={renderField('chest')} second={renderField('arm')} />
      <FieldPair first={renderField('waist')} second={renderField('hips')} />
      <FieldPair first={renderField('thigh')} />
    </Card>
  );
}
