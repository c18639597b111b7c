import { formatCount, roundQuantity } from '@/lib/numbers/numberFormat';
import { convertWeight, WEIGHT_SYMBOLS, type Units } from '@/lib/numbers/quantities';
import type { Translate } from '@/lib/settings/types';

import type { SetValues } from './types';

/** The set's weight as it is displayed in `units`. */
export function getDisplayWeight(set: SetValues, units: Units): number | null {
  return set.weight === null ? null : roundQuantity(convertWeight(set.weight, set.units, units));
}

/** "10 × 25 lb", or "12" for a set without weight. */
export function formatSet(set: SetValues, units: Units): string {
  const weight = getDisplayWeight(set, units);
  return weight === null ? String(set.reps) : `${set.reps} × ${formatCount(weight)} ${WEIGHT_SYMBOLS[units]}`;
}

/** As `formatSet`, but "12 reps" for a set without weight. */
export function describeSet(set: SetValues, units: Units, t: Translate): string {
  return set.weight === null ? t('worksheet.repCount', { count: set.reps }) : formatSet(set, units);
}
