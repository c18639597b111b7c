import type { LocalDate } from '@/lib/dates/localDates';
import { parseNumberInput, toInputText } from '@/lib/numbers/numberInput';
import type { Units } from '@/lib/numbers/quantities';

import {
  MEASUREMENT_FIELDS,
  type MeasurementDay,
  type MeasurementDayValues,
  type MeasurementDraft,
  type MeasurementField,
} from './types';

function mapFields<Value>(getValue: (field: MeasurementField) => Value): Record<MeasurementField, Value> {
  const entries = MEASUREMENT_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<MeasurementField, Value>;
}

export function createEmptyDraft(date: LocalDate, units: Units): MeasurementDraft {
  return { measurementDayId: null, date, units, texts: mapFields(() => ''), photoFileNames: [], note: '' };
}

/** The draft keeps the day's own units, so that saving it never converts a value. */
export function toDraft(day: MeasurementDay): MeasurementDraft {
  const { id, date, units, photoFileNames, note } = day;
  return {
    measurementDayId: id,
    date,
    units,
    texts: mapFields((field) => toInputText(day[field])),
    photoFileNames,
    note,
  };
}

export function replaceText(
  draft: MeasurementDraft,
  field: MeasurementField,
  text: string,
): MeasurementDraft {
  return { ...draft, texts: { ...draft.texts, [field]: text } };
}

/** A field with invalid text has no value. */
export function parseDraft({
  date,
  units,
  texts,
  photoFileNames,
  note,
}: MeasurementDraft): MeasurementDayValues {
  return {
    date,
    units,
    ...mapFields((field) => parseNumberInput(texts[field]).value),
    photoFileNames,
    note: note.trim(),
  };
}

/** A draft needs at least one value, photo or note. */
export function getDraftStatus({
  texts,
  photoFileNames,
  note,
}: MeasurementDraft): 'valid' | 'invalid' | 'empty' {
  const statuses = MEASUREMENT_FIELDS.map((field) => parseNumberInput(texts[field]).status);
  if (statuses.includes('invalid')) return 'invalid';
  return statuses.includes('valid') || photoFileNames.length > 0 || note.trim() !== '' ? 'valid' : 'empty';
}
