import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen, useContentStyle } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useLocalization, useToday, useUnits } from '@/hooks/useStores';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { groupRowsByMonth, type DiaryRow } from '@/lib/weight/diaryRows';
import type { WeightStatus } from '@/lib/weight/goal';
import type { Stores } from '@/store/stores';
import { loadWeightPage, loadWeightStatus } from '@/store/weightDiary';

import { TrendCard } from './TrendCard';
import { WeightRow } from './WeightRow';

interface DiaryListProps {
  status: WeightStatus;
  rows: DiaryRow[];
  onLoadMore: () => void;
}

function DiaryList({ status, rows, onLoadMore }: DiaryListProps): ReactElement {
  const { dates } = useLocalization();
  const units = useUnits();
  const contentStyle = useContentStyle();
  const months = useMemo(() => groupRowsByMonth(rows), [rows]);
  return (
    <SectionList
      sections={months}
      keyExtractor={({ entry }) => entry.id}
      ListHeaderComponent={<TrendCard status={status} />}
      renderSectionHeader={({ section }) => (
        <SectionHeader isInList title={dates.formatMonth(section.key)} detail={WEIGHT_SYMBOLS[units]} />
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <WeightRow row={item} />
        </CardSegment>
      )}
      onEndReached={onLoadMore}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={contentStyle}
    />
  );
}

export function WeightDiaryScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const units = useUnits();
  const today = useToday();
  const loadDiary = useCallback(
    async (stores: Stores, rowCount: number) => ({
      status: await loadWeightStatus(stores, units, today),
      ...(await loadWeightPage(stores, rowCount, units)),
    }),
    [units, today],
  );
  const { query, loadMore } = usePagedQuery(['weights'], loadDiary);

  function openEntryForm(): void {
    navigation.navigate('WeightEntry');
  }

  function renderFrame(content: ReactElement): ReactElement {
    return <Screen header={<TabHeader title={t('weight.diaryTitle')} />}>{content}</Screen>;
  }

  const addButton = (
    <IconButton variant="primary" icon="plus" label={t('weight.add')} onPress={openEntryForm} />
  );
  const emptyState = (
    <EmptyState illustration="chart" title={t('weight.empty.title')} message={t('weight.empty.message')}>
      <Button icon="plus" label={t('weight.add')} onPress={openEntryForm} />
      <Button
        variant="plain"
        icon="download"
        label={t('weight.empty.import')}
        onPress={() => navigation.navigate('WeightImport')}
      />
    </EmptyState>
  );

  return (
    <QueryView query={query} renderFrame={renderFrame}>
      {({ status, rows }) =>
        status ? (
          <Screen
            isScrollable={false}
            header={<TabHeader title={t('weight.diaryTitle')} action={addButton} />}
          >
            <DiaryList status={status} rows={rows} onLoadMore={loadMore} />
          </Screen>
        ) : (
          renderFrame(emptyState)
        )
      }
    </QueryView>
  );
}
