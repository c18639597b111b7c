import type { MeasurementDay, MeasurementDayValues } from '@/lib/measurements/types';
import { saveMeasurementDay } from '@/store/measurementEntry';
import type { Stores } from '@/store/stores';

/** These add up to 100. */
export const ALL_TAPE_VALUES = { chest: 30, arm: 10, waist: 25, hips: 20, thigh: 15 };

export function buildDayValues(
  date: string,
  values: Partial<MeasurementDayValues> = {},
): MeasurementDayValues {
  const emptyFields = { weight: null, chest: null, arm: null, waist: null, hips: null, thigh: null };
  return { date, units: 'imperial', ...emptyFields, photoFileNames: [], note: '', ...values };
}

export function buildDay(date: string, values: Partial<MeasurementDay> = {}): MeasurementDay {
  return {
    id: date,
    programId: null,
    createdAt: `${date}T08:00:00.000Z`,
    ...buildDayValues(date),
    ...values,
  };
}

/** Saves a measurement day in the current program, with a file for each of its photos. */
export async function addDay(stores: Stores, date: string, values: Partial<MeasurementDayValues>) {
  for (const fileName of values.photoFileNames ?? []) {
    await stores.services.files.writeFile({ directory: 'photos', fileName }, fileName);
  }
  await saveMeasurementDay(stores, null, buildDayValues(date, values));
}
