import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Tile } from '@/components/Tile';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { getOverallChange, getReadings } from '@/lib/measurements/changes';
import { getUnitSymbol } from '@/lib/measurements/totals';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';
import { loadCurrentMeasurementDays } from '@/store/measurements';

/** The current program's latest total and its overall change. */
export function TotalTile(): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const units = useUnits();
  const query = useQuery(['measurements', 'programs'], loadCurrentMeasurementDays);
  const label = t('measurements.fields.total');

  function openMeasurements(): void {
    navigation.navigate('Main', { screen: 'FocusPoints', params: { section: 'measurements' } });
  }

  if (query.status === 'loading') {
    return (
      <Tile
        label={label}
        value={null}
        caption={t('common.loading')}
        action="open"
        onPress={openMeasurements}
      />
    );
  }
  if (query.status === 'error') {
    return (
      <Tile label={label} value={null} caption={t('weight.tile.error')} action="open" onPress={query.retry} />
    );
  }

  const overallChange = getOverallChange(query.data, units);
  // The figure is the total that the change ends at, not a later one of fewer fields.
  const latest = overallChange?.latest ?? getReadings(query.data, 'total', units).at(-1);
  if (!latest) {
    return (
      <Tile
        label={label}
        value={null}
        caption={t('measurements.tile.empty')}
        action="add"
        onPress={() => navigation.navigate('MeasurementEntry')}
      />
    );
  }

  const unit = getUnitSymbol('total', units);
  const caption = overallChange
    ? t('measurements.tile.change', {
        change: formatChange(overallChange.change),
        unit,
        date: dates.formatDate(overallChange.first.date),
      })
    : dates.formatRelativeDate(latest.date);
  return (
    <Tile
      label={label}
      value={formatQuantity(latest.quantity)}
      unit={unit}
      caption={caption}
      action="open"
      onPress={openMeasurements}
    />
  );
}
