import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Tile } from '@/components/Tile';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { formatQuantity } from '@/lib/numbers/numberFormat';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { computeWeightStatistics } from '@/lib/weight/statistics';
import { formatWeight, formatWeightChange } from '@/lib/weight/weightFormat';
import { loadCurrentWeightEndpoints } from '@/store/weights';

/** The current program's latest weight and its change. Pressing it adds a weigh-in. */
export function WeightTile(): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const units = useUnits();
  const query = useQuery(['weights', 'programs'], loadCurrentWeightEndpoints);
  const label = t('weight.weight');

  if (query.status === 'error') {
    return (
      <Tile label={label} value={null} caption={t('weight.tile.error')} action="open" onPress={query.retry} />
    );
  }

  const statistics = query.status === 'ready' ? computeWeightStatistics(query.data, units) : null;

  function getCaption(): string {
    if (query.status === 'loading') return '';
    if (!statistics) return t('weight.tile.empty');
    const { start, change } = statistics;
    if (!change) return dates.formatRelativeDate(start.date);
    return t('weight.tile.change', {
      change: formatWeightChange(change, units),
      date: dates.formatDate(start.date),
    });
  }

  const caption = getCaption();
  const latestWeight = statistics?.latest.weight;
  const spokenParts = [t('weight.add'), latestWeight && formatWeight(latestWeight, units), caption];
  return (
    <Tile
      label={label}
      value={latestWeight ? formatQuantity(latestWeight) : null}
      unit={WEIGHT_SYMBOLS[units]}
      caption={caption}
      action="add"
      accessibleName={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('WeightEntry')}
    />
  );
}
