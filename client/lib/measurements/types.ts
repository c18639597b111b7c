import type { Instant, LocalDate } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';

export const TAPE_FIELDS = ['chest', 'arm', 'waist', 'hips', 'thigh'] as const;
export type TapeField = (typeof TAPE_FIELDS)[number];
export const MEASUREMENT_FIELDS = ['weight', ...TAPE_FIELDS] as const;
export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];
export type MeasurementMetric = MeasurementField | 'total';

export interface MeasurementValues extends Record<MeasurementField, number | null> {
  units: Units;
}

export interface MeasurementDay extends MeasurementValues {
  id: string;
  programId: string | null;
  date: LocalDate;
  /** Files in the `photos` directory. The first is the thumbnail. */
  photoFileNames: string[];
  note: string;
  createdAt: Instant;
}

/** The fields of a measurement day that the user sets. */
export type MeasurementDayValues = Omit<MeasurementDay, 'id' | 'programId' | 'createdAt'>;

/** The measurement form as typed, stored from the time a picker opens because Android may kill the app. */
export interface MeasurementDraft {
  /** Null for a new measurement day. */
  measurementDayId: string | null;
  date: LocalDate;
  units: Units;
  texts: Record<MeasurementField, string>;
  photoFileNames: string[];
  note: string;
}
