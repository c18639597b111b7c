import { useCallback, useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DeleteButton } from '@/components/DeleteButton';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/Field';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { RecordUnitsBanner } from '@/components/RecordUnitsBanner';
import { SaveButton } from '@/components/SaveButton';
import { Screen } from '@/components/Screen';
import { MAX_WEIGHT_NOTE_LENGTH } from '@/constants/limits';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores, useUnits } from '@/hooks/useStores';
import { getDatePart, getTimePart, joinDateTime } from '@/lib/dates/localDates';
import { parseNumberInput, toInputText } from '@/lib/numbers/numberInput';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { getEntryWeight } from '@/lib/weight/trend';
import type { WeightEntry } from '@/lib/weight/types';
import { formatEntryTime, formatWeight } from '@/lib/weight/weightFormat';
import type { RootScreenProps } from '@/navigation/routes';
import { getLocalNow } from '@/store/environment';
import type { Stores } from '@/store/stores';
import {
  addWeight,
  deleteWeights,
  loadLatestWeightEntry,
  loadWeightEntry,
  updateWeight,
} from '@/store/weights';

interface WeightFormProps {
  title: string;
  /** Null for a new entry. */
  entry: WeightEntry | null;
  /** Shown as a hint for a new entry. */
  latestEntry: WeightEntry | null;
}

function WeightForm({ title, entry, latestEntry }: WeightFormProps): ReactElement {
  const { t, dates } = useLocalization();
  const stores = useStores();
  const displayUnits = useUnits();
  const units = entry?.units ?? displayUnits;

  const [initialRecordedAt] = useState(() => entry?.recordedAt ?? getLocalNow(stores));
  const initialWeightText = toInputText(entry?.weight ?? null);
  const initialNote = entry?.note ?? '';
  const [recordedAt, setRecordedAt] = useState(initialRecordedAt);
  const [weightText, setWeightText] = useState(initialWeightText);
  const [note, setNote] = useState(initialNote);
  const { submitForm, isSubmitting } = useFormSubmit(
    weightText !== initialWeightText || recordedAt !== initialRecordedAt || note !== initialNote,
  );
  const weight = parseNumberInput(weightText).value;

  function saveEntry(): void {
    if (weight === null) return;
    const values = { recordedAt, weight, units, note: note.trim() };
    submitForm(() => (entry ? updateWeight(stores, entry.id, values) : addWeight(stores, values)), {
      message: t('weight.form.saved'),
    });
  }

  function deleteEntry(entryId: string): void {
    submitForm(() => deleteWeights(stores, [entryId]), { message: t('weight.form.deleted') });
  }

  const date = getDatePart(recordedAt);
  const time = getTimePart(recordedAt);
  return (
    <FormScreen
      title={title}
      headerAction={
        entry && (
          <DeleteButton
            title={t('weight.form.deleteTitle')}
            message={t('weight.form.deleteMessage')}
            onConfirm={() => deleteEntry(entry.id)}
          />
        )
      }
      footer={<SaveButton isDisabled={weight === null} isBusy={isSubmitting} onPress={saveEntry} />}
    >
      <RecordUnitsBanner dimension="weight" recordUnits={units} displayUnits={displayUnits} />
      <Card>
        <NumberField
          autoFocus
          isRequired
          size="large"
          label={t('weight.weight')}
          unit={WEIGHT_SYMBOLS[units]}
          value={weightText}
          onChangeText={setWeightText}
        />
        {latestEntry && (
          <AppText variant="caption">
            {t('weight.form.latest', {
              weight: formatWeight(getEntryWeight(latestEntry, units), units),
              time: formatEntryTime(latestEntry, dates),
            })}
          </AppText>
        )}
      </Card>
      <Card>
        <FieldPair
          first={
            <DateTimeField
              mode="date"
              label={t('common.date')}
              value={date}
              onChange={(nextDate) => setRecordedAt(joinDateTime(nextDate, time))}
            />
          }
          second={
            <DateTimeField
              mode="time"
              label={t('common.time')}
              value={time}
              onChange={(nextTime) => setRecordedAt(joinDateTime(date, nextTime))}
            />
          }
        />
        <TextField
          multiline
          label={t('common.note')}
          placeholder={t('weight.form.notePlaceholder')}
          maxLength={MAX_WEIGHT_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      </Card>
    </FormScreen>
  );
}

export function WeightEntryScreen({ route }: RootScreenProps<'WeightEntry'>): ReactElement {
  const { t } = useLocalization();
  const entryId = route.params?.weightEntryId;
  const loadEntries = useCallback(
    async (stores: Stores) =>
      entryId === undefined
        ? { entry: null, latestEntry: await loadLatestWeightEntry(stores) }
        : { entry: await loadWeightEntry(stores, entryId), latestEntry: null },
    [entryId],
  );
  const query = useQuery([], loadEntries);
  const title = t(entryId === undefined ? 'weight.form.newTitle' : 'weight.form.editTitle');
  return (
    <QueryView
      query={query}
      renderFrame={(state) => <Screen header={<StackHeader title={title} exit="close" />}>{state}</Screen>}
    >
      {(entries) => <WeightForm key={entries.entry?.id} title={title} {...entries} />}
    </QueryView>
  );
}
