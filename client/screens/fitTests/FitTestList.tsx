import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { useContentStyle } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization } from '@/hooks/useStores';
import type { FitTest } from '@/lib/fitTests/types';
import { loadFitTestPage } from '@/store/fitTests';
import type { Stores } from '@/store/stores';

import { FitTestSummary } from './FitTestSummary';

const FIRST_PAGE_ROW_COUNT = 10;

function FitTestRow({ fitTest: { id, date, results } }: { fitTest: FitTest }): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const filledCount = results.filter(({ value }) => value !== null).length;
  return (
    <ListRow
      icon="activity"
      tone="accent"
      title={dates.formatRelativeDate(date)}
      subtitle={t('fitTests.list.resultCount', { filledCount, count: results.length })}
      onPress={() => navigation.navigate('FitTestEntry', { fitTestId: id })}
    />
  );
}

export function FitTestList(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const loadPage = useCallback((stores: Stores) => loadFitTestPage(stores, rowCount), [rowCount]);
  const query = useQuery(['fitTests'], loadPage);

  function renderFrame(content: ReactElement): ReactElement {
    return <ScrollView contentContainerStyle={contentStyle}>{content}</ScrollView>;
  }

  const emptyState = (
    <EmptyState illustration="pulse" title={t('fitTests.empty.title')} message={t('fitTests.empty.message')}>
      <Button icon="plus" label={t('fitTests.add')} onPress={() => navigation.navigate('FitTestEntry')} />
    </EmptyState>
  );

  return (
    <QueryView query={query} renderFrame={renderFrame}>
      {({ fitTests, hasMore, endpoints }) =>
        fitTests.length === 0 ? (
          renderFrame(emptyState)
        ) : (
          <FlatList
            data={fitTests}
            ListHeaderComponent={
              <>
                <FitTestSummary history={endpoints} />
                <SectionHeader isInList title={t('fitTests.list.title')} />
              </>
            }
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === fitTests.length - 1}>
                <FitTestRow fitTest={item} />
              </CardSegment>
            )}
            onEndReached={hasMore ? () => setRowCount(fitTests.length * 2) : undefined}
            windowSize={5}
            contentContainerStyle={contentStyle}
          />
        )
      }
    </QueryView>
  );
}
