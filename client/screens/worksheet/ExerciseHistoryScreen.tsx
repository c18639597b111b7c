import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Headers';
import { Column, Row } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen, useContentStyle } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/constants/theme';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { formatWorkoutName } from '@/lib/program/names';
import { getSessionId } from '@/lib/worksheet/sessions';
import { describeSet } from '@/lib/worksheet/setFormat';
import type { ExerciseHistory, SetSession } from '@/lib/worksheet/types';
import type { RootScreenProps } from '@/navigation/routes';
import { loadExerciseHistory } from '@/store/exercises';
import type { Stores } from '@/store/stores';

import { ExerciseSummary } from './ExerciseSummary';
import { PageHeading } from './PageHeading';

function SessionRow({ session, isBest }: { session: SetSession; isBest: boolean }): ReactElement {
  const { t, dates } = useLocalization();
  const units = useUnits();
  return (
    <Row accessible wraps style={styles.row}>
      <AppText variant="bodyStrong">{dates.formatRelativeDate(session.date)}</AppText>
      {isBest && <Badge tone="success" icon="award" label={t('worksheet.best')} />}
      <Column style={styles.sets}>
        {session.sets.map((set) => (
          <AppText key={set.setIndex} variant="number" align="right" style={styles.value}>
            {describeSet(set, units, t)}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

function HistoryList({
  history,
  onEndReached,
}: {
  history: ExerciseHistory;
  onEndReached: () => void;
}): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const { exercise, sessions, personalBest } = history;
  const bestSessionId = personalBest && getSessionId(personalBest);
  return (
    <FlatList
      data={sessions}
      tabIndex={0}
      windowSize={5}
      contentContainerStyle={contentStyle}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <>
          <Column gap="md">
            <PageHeading title={exercise.name} caption={formatWorkoutName(exercise.workoutName, t)} />
            <ExerciseSummary history={history} />
          </Column>
          {sessions.length > 0 && <SectionHeader isInList title={t('worksheet.history.results')} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="chart"
          title={t('worksheet.history.emptyTitle')}
          message={t('worksheet.history.emptyMessage')}
        >
          <Button label={t('worksheet.history.emptyAction')} onPress={() => navigation.goBack()} />
        </EmptyState>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === sessions.length - 1}>
          <SessionRow session={item} isBest={item.id === bestSessionId} />
        </CardSegment>
      )}
    />
  );
}

export function ExerciseHistoryScreen({ route }: RootScreenProps<'ExerciseHistory'>): ReactElement {
  const { t } = useLocalization();
  const { exerciseId } = route.params;
  const { query, loadMore } = usePagedQuery(
    ['worksheets'],
    useCallback(
      (stores: Stores, rowCount: number) => loadExerciseHistory(stores, exerciseId, rowCount),
      [exerciseId],
    ),
  );
  return (
    <Screen
      header={<StackHeader title={t('worksheet.history.title')} />}
      isScrollable={query.status !== 'ready'}
    >
      <QueryView query={query}>
        {(history) => <HistoryList history={history} onEndReached={loadMore} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, alignContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  sets: { marginLeft: 'auto', maxWidth: '100%' },
  value: { fontSize: 15, letterSpacing: -0.5 },
});
