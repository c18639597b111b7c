import type { DateFormatter } from '@/lib/dates/dateFormatter';
import type { MeasurementChange } from '@/lib/measurements/changes';
import { getQuantity, getUnitSymbol } from '@/lib/measurements/totals';
import { TAPE_FIELDS, type MeasurementDay, type TapeField } from '@/lib/measurements/types';
import { formatQuantity } from '@/lib/numbers/numberFormat';
import type { Units } from '@/lib/numbers/quantities';
import type { Translate } from '@/lib/settings/types';

export const NO_VALUE = '–';

/** "180.8 lb · 3 photos", or the note of a day that has neither. */
export function formatDaySummary(day: MeasurementDay, units: Units, t: Translate): string {
  const weight = getQuantity(day, 'weight', units);
  const photoCount = day.photoFileNames.length;
  const parts = [
    weight && `${formatQuantity(weight)}\u00A0${getUnitSymbol('weight', units)}`,
    photoCount > 0 && t('photos.count', { count: photoCount }),
  ];
  return parts.filter(Boolean).join(' · ') || day.note;
}

/** "Only waist, hips", or null for a total of all tape fields. */
export function formatPartialFields(fields: readonly TapeField[], t: Translate): string | null {
  if (fields.length === TAPE_FIELDS.length) return null;
  const names = fields.map((field) => t(`measurements.fields.${field}`).toLowerCase());
  return t('measurements.onlyFields', { fields: names.join(', ') });
}

/** "158.0 → 154.5 in · Dec 5 – Jan 8" */
export function formatChangeSpan(
  { first, latest }: MeasurementChange,
  unit: string,
  dates: DateFormatter,
): string {
  const values = `${formatQuantity(first.quantity)} → ${formatQuantity(latest.quantity)}\u00A0${unit}`;
  return `${values} · ${dates.formatRange({ from: first.date, to: latest.date })}`;
}
