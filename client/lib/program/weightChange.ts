import type { LocalDate } from '@/lib/dates/localDates';
import { getFieldChange } from '@/lib/measurements/changes';
import type { MeasurementDay } from '@/lib/measurements/types';
import type { Quantity, Units } from '@/lib/numbers/quantities';
import { computeWeightStatistics } from '@/lib/weight/statistics';
import type { WeightEntry } from '@/lib/weight/types';

/**
 * A program's weight change: the diary's or, with fewer than two weigh-ins, the measurement days'.
 * `entries` and `days` are the program's records, oldest first.
 */
export function getProgramWeightChange(
  entries: readonly WeightEntry[],
  days: readonly MeasurementDay[],
  units: Units,
): { change: Quantity; firstDate: LocalDate } | null {
  const statistics = computeWeightStatistics(entries, units);
  if (statistics?.change) return { change: statistics.change, firstDate: statistics.start.date };
  const measured = getFieldChange(days, 'weight', units);
  return measured && { change: measured.change, firstDate: measured.first.date };
}
