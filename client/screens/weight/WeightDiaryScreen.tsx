import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen, useContentStyle } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useToday, useUnits } from '@/hooks/useStores';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { groupRowsByMonth } from '@/lib/weight/diaryRows';
import type { WeightStatus } from '@/lib/weight/goal';
import type { Stores } from '@/store/stores';
import { loadWeightPage, loadWeightStatus, type WeightPage } from '@/store/weightDiary';

import { TrendCard } from './TrendCard';
import { WeightRow } from './WeightRow';

const FIRST_PAGE_ROW_COUNT = 40;

interface DiaryListProps {
  status: WeightStatus;
  page: WeightPage;
  onLoadMore: () => void;
}

function DiaryList({ status, page, onLoadMore }: DiaryListProps): ReactElement {
  const { dates } = useLocalization();
  const units = useUnits();
  const contentStyle = useContentStyle();
  const months = useMemo(() => groupRowsByMonth(page.rows), [page.rows]);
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
      onEndReached={page.hasMore ? onLoadMore : undefined}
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
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const loadDiary = useCallback(
    async (stores: Stores) => ({
      status: await loadWeightStatus(stores, units, today),
      page: await loadWeightPage(stores, rowCount, units),
    }),
    [rowCount, units, today],
  );
  const query = useQuery(['weights'], loadDiary);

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
      {({ status, page }) =>
        status ? (
          <Screen
            isScrollable={false}
            header={<TabHeader title={t('weight.diaryTitle')} action={addButton} />}
          >
            {/* Doubling keeps the total rows read proportional to the rows scrolled. */}
            <DiaryList status={status} page={page} onLoadMore={() => setRowCount(page.rows.length * 2)} />
          </Screen>
        ) : (
          renderFrame(emptyState)
        )
      }
    </QueryView>
  );
}
