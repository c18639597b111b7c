import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { useContentStyle } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useLocalization } from '@/hooks/useStores';
import type { MeasurementDay } from '@/lib/measurements/types';
import { loadBoundaryDays, loadMeasurementPage, type MeasurementPage } from '@/store/measurements';
import type { Stores } from '@/store/stores';

import { ChangeCard } from './ChangeCard';
import { MeasurementRow } from './MeasurementRow';

async function loadOverview(
  stores: Stores,
  rowCount: number,
): Promise<MeasurementPage & { boundaryDays: MeasurementDay[] }> {
  return { ...(await loadMeasurementPage(stores, rowCount)), boundaryDays: await loadBoundaryDays(stores) };
}

export function MeasurementList(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const { query, loadMore } = usePagedQuery(['measurements'], loadOverview);

  const emptyState = (
    <EmptyState
      illustration="photos"
      title={t('measurements.empty.title')}
      message={t('measurements.empty.message')}
    >
      <Button
        icon="plus"
        label={t('focusPoints.add.measurements')}
        onPress={() => navigation.navigate('MeasurementEntry')}
      />
    </EmptyState>
  );

  return (
    <QueryView query={query}>
      {({ rows, boundaryDays }) => (
        <FlatList
          testID="measurement-list"
          data={rows}
          keyExtractor={({ day }) => day.id}
          initialNumToRender={5}
          windowSize={5}
          onEndReached={loadMore}
          contentContainerStyle={contentStyle}
          ListEmptyComponent={emptyState}
          ListHeaderComponent={
            rows.length > 0 ? (
              <>
                <ChangeCard boundaryDays={boundaryDays} />
                <SectionHeader title={t('measurements.days')} isInList />
              </>
            ) : null
          }
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
              <MeasurementRow {...item} />
            </CardSegment>
          )}
        />
      )}
    </QueryView>
  );
}
