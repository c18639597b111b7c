import type { DateFormatter } from '@/lib/dates/dateFormatter';
import { getFieldChange, getOverallChange, getReadings } from '@/lib/measurements/changes';
import { getUnitSymbol } from '@/lib/measurements/totals';
import { TAPE_FIELDS, type MeasurementDay, type MeasurementMetric } from '@/lib/measurements/types';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';
import type { Units } from '@/lib/numbers/quantities';
import type { Translate } from '@/lib/settings/types';

import { formatChangeSpan, formatPartialFields } from './measurementTexts';

interface TapeSummary {
  label: string;
  total: string | null;
  captions: string[];
  /** In the order of `TAPE_FIELDS`. */
  fieldValues: (string | null)[];
}

function formatStartingPoint(days: readonly MeasurementDay[], units: Units, t: Translate): TapeSummary {
  function formatFirstValue(metric: MeasurementMetric): string | null {
    const [reading] = getReadings(days, metric, units);
    return reading ? formatQuantity(reading.quantity) : null;
  }
  return {
    label: t('measurements.startingPoint'),
    total: formatFirstValue('total'),
    captions: [t('measurements.changeNeedsPair')],
    fieldValues: TAPE_FIELDS.map(formatFirstValue),
  };
}

/** The changes of the tape fields over `days`, oldest first, or their first values until one has a change. */
export function formatTapeSummary(
  days: readonly MeasurementDay[],
  units: Units,
  t: Translate,
  dates: DateFormatter,
): TapeSummary {
  const fieldChanges = TAPE_FIELDS.map((field) => getFieldChange(days, field, units));
  if (fieldChanges.every((change) => change === null)) return formatStartingPoint(days, units, t);

  const overallChange = getOverallChange(days, units);
  const captions = overallChange
    ? [
        formatChangeSpan(overallChange, getUnitSymbol('total', units), dates),
        formatPartialFields(overallChange.fields, t),
      ]
    : [t('measurements.changeNeedsPair')];
  return {
    label: t('measurements.overallChange'),
    total: overallChange && formatChange(overallChange.change),
    captions: captions.filter((caption) => caption !== null),
    fieldValues: fieldChanges.map((fieldChange) => fieldChange && formatChange(fieldChange.change)),
  };
}
