import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization } from '@/hooks/useStores';
import { formatWorkoutName } from '@/lib/program/names';
import { MAX_EXERCISE_COUNT } from '@/lib/worksheet/exerciseList';
import type { Exercise } from '@/lib/worksheet/types';
import type { RootScreenProps } from '@/navigation/routes';
import { loadExercises } from '@/store/exercises';
import type { Stores } from '@/store/stores';

import { EmptyWorksheet } from './EmptyWorksheet';
import { ListedExercise, RemovedExercise } from './ExerciseRows';
import { PageHeading } from './PageHeading';

function ExerciseList({
  workoutName,
  exercises,
}: {
  workoutName: string;
  exercises: Exercise[];
}): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const listed = exercises.filter(({ isHidden }) => !isHidden);
  const removed = exercises.filter(({ isHidden }) => isHidden);
  const isFull = listed.length >= MAX_EXERCISE_COUNT;

  function openNewExercise(): void {
    navigation.navigate('ExerciseEntry', { workoutName });
  }

  return (
    <Screen
      header={<StackHeader title={t('worksheet.list.title')} />}
      footer={
        listed.length > 0 && (
          <Button icon="plus" label={t('worksheet.list.add')} isDisabled={isFull} onPress={openNewExercise} />
        )
      }
    >
      {listed.length === 0 ? (
        <EmptyWorksheet actionLabel={t('worksheet.list.add')} onPress={openNewExercise} />
      ) : (
        <>
          <PageHeading
            title={formatWorkoutName(workoutName, t)}
            caption={
              isFull ? t('worksheet.list.full', { maxCount: MAX_EXERCISE_COUNT }) : t('worksheet.list.hint')
            }
          />
          <RowGroup>
            {listed.map((exercise, index) => (
              <ListedExercise
                key={exercise.id}
                exercise={exercise}
                isFirst={index === 0}
                isLast={index === listed.length - 1}
              />
            ))}
          </RowGroup>
        </>
      )}
      {removed.length > 0 && (
        <>
          <SectionHeader title={t('worksheet.list.removedTitle')} />
          <RowGroup>
            {removed.map((exercise) => (
              <RemovedExercise key={exercise.id} exercise={exercise} canRestore={!isFull} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}

export function ExerciseListScreen({ route }: RootScreenProps<'ExerciseList'>): ReactElement {
  const { t } = useLocalization();
  const { workoutName } = route.params;
  const query = useQuery(
    ['worksheets'],
    useCallback((stores: Stores) => loadExercises(stores, workoutName), [workoutName]),
  );
  return (
    <QueryView
      query={query}
      renderFrame={(state) => (
        <Screen header={<StackHeader title={t('worksheet.list.title')} />}>{state}</Screen>
      )}
    >
      {(exercises) => <ExerciseList workoutName={workoutName} exercises={exercises} />}
    </QueryView>
  );
}
