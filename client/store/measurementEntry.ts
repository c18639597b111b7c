import {
  deleteMeasurementDayRow,
  selectMeasurementDay,
  selectPrecedingDays,
  upsertMeasurementDay,
} from '@/database/repositories/measurementDays';
import { deleteMeasurementDraft } from '@/database/repositories/measurementDrafts';
import type { LocalDate } from '@/lib/dates/localDates';
import { createEmptyDraft, toDraft } from '@/lib/measurements/draft';
import type { MeasurementDay, MeasurementDayValues, MeasurementDraft } from '@/lib/measurements/types';
import { roundQuantity } from '@/lib/numbers/numberFormat';
import { toInputText } from '@/lib/numbers/numberInput';
import type { Units } from '@/lib/numbers/quantities';
import { getEntryWeight } from '@/lib/weight/trend';

import { createRecordIdentity, getToday } from './environment';
import { discardFiles } from './files';
import { getCurrentProgramId } from './programs';
import { commitChange } from './revisions';
import type { Stores } from './stores';
import { loadWeightOnDate } from './weights';

// In this module, `addedFileNames` are the photo files that the open form has written.

export interface MeasurementFormData {
  /** Null for a new day. */
  existing: MeasurementDay | null;
  initialDraft: MeasurementDraft;
}

/** The diary's weight on `date` as form text in `units`, or an empty string if it has none. */
export async function loadDiaryWeightText(stores: Stores, date: LocalDate, units: Units): Promise<string> {
  const entry = await loadWeightOnDate(stores, date);
  return toInputText(entry && roundQuantity(getEntryWeight(entry, units)));
}

/** With a null `id`, the form of a new day, dated today and with the diary's weight. */
export async function loadMeasurementForm(stores: Stores, id: string | null): Promise<MeasurementFormData> {
  const existing =
    id === null ? null : await stores.database.read((runner) => selectMeasurementDay(runner, id));
  if (existing) return { existing, initialDraft: toDraft(existing) };
  const draft = createEmptyDraft(getToday(stores), stores.settings.getState().units);
  const weight = await loadDiaryWeightText(stores, draft.date, draft.units);
  return { existing, initialDraft: { ...draft, texts: { ...draft.texts, weight } } };
}

/** The days that hold each field's last value before `existing`, or a new day, if dated `date`. */
export function loadPrecedingDays(
  stores: Stores,
  existing: MeasurementDay | null,
  date: LocalDate,
): Promise<MeasurementDay[]> {
  const { id, createdAt } = existing ?? createRecordIdentity(stores);
  return stores.database.read((runner) => selectPrecedingDays(runner, { id, createdAt, date }));
}

/** Replaces `existing`, or creates a day in the current program if it is null, then deletes the removed photos. */
export async function saveMeasurementDay(
  stores: Stores,
  existing: MeasurementDay | null,
  values: MeasurementDayValues,
  addedFileNames: readonly string[] = [],
): Promise<void> {
  const identity = existing ?? { ...createRecordIdentity(stores), programId: getCurrentProgramId(stores) };
  await commitChange(stores, ['measurements'], async (runner) => {
    await upsertMeasurementDay(runner, { ...identity, ...values });
    await deleteMeasurementDraft(runner);
  });
  const knownFileNames = [...(existing?.photoFileNames ?? []), ...addedFileNames];
  await discardFiles(
    stores,
    'photos',
    knownFileNames.filter((fileName) => !values.photoFileNames.includes(fileName)),
  );
}

export async function deleteMeasurementDay(
  stores: Stores,
  day: MeasurementDay,
  addedFileNames: readonly string[] = [],
): Promise<void> {
  await commitChange(stores, ['measurements'], async (runner) => {
    await deleteMeasurementDayRow(runner, day.id);
    await deleteMeasurementDraft(runner);
  });
  await discardFiles(stores, 'photos', [...day.photoFileNames, ...addedFileNames]);
}

/** Cancels the form. If this rejects, the draft keeps its photos and reopens at the next launch. */
export async function discardMeasurementDraft(
  stores: Stores,
  addedFileNames: readonly string[],
): Promise<void> {
  await stores.database.write(deleteMeasurementDraft);
  await discardFiles(stores, 'photos', addedFileNames);
}
