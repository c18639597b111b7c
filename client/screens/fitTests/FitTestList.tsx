import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { useContentStyle } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useLocalization } from '@/hooks/useStores';
import type { FitTest } from '@/lib/fitTests/types';
import { loadFitTestPage } from '@/store/fitTests';

import { FitTestSummary } from './FitTestSummary';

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
  const { query, loadMore } = usePagedQuery(['fitTests'], loadFitTestPage);

  function renderFrame(content: ReactElement): ReactElement {
    return <ScrollView contentContainerStyle={contentStyle}>{content}</ScrollView>;
  }

  const emptyState = (
    <EmptyState illustration="pulse" title={t('fitTests.empty.title')} message={t('fitTests.empty.message')}>
      <Button
        icon="plus"
        label={t('focusPoints.add.fitTests')}
        onPress={() => navigation.navigate('FitTestEntry')}
      />
    </EmptyState>
  );

  return (
    <QueryView query={query} renderFrame={renderFrame}>
      {({ fitTests, endpoints }) =>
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
            onEndReached={loadMore}
            windowSize={5}
            contentContainerStyle={contentStyle}
          />
        )
      }
    </QueryView>
  );
}
