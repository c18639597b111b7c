import type { ReactElement } from 'react';

import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useProgramLog } from '@/hooks/useProgramLog';
import { useLocalization } from '@/hooks/useStores';
import { getProgress } from '@/lib/program/progress';
import type { RootScreenProps } from '@/navigation/routes';

import { WorkoutLogForm } from './WorkoutLogForm';

export function WorkoutLogScreen({ route, navigation }: RootScreenProps<'WorkoutLog'>): ReactElement {
  const { programId, dayIndex, workoutIndex } = route.params;
  const { t } = useLocalization();
  const query = useProgramLog(programId);
  const header = <StackHeader exit="close" title={t('program.day', { dayIndex })} />;

  return (
    <QueryView query={query} renderFrame={(state) => <Screen header={header}>{state}</Screen>}>
      {(log) => {
        const day = getProgress(log).days[dayIndex - 1];
        const workout = day?.workouts[workoutIndex];
        if (!day || !workout)
          throw new Error(`No workout has dayIndex ${dayIndex} and workoutIndex ${workoutIndex}`);
        return (
          <WorkoutLogForm
            key={`${programId}/${dayIndex}`}
            day={day}
            workout={workout}
            onSelectWorkout={(index) => navigation.setParams({ workoutIndex: index })}
          />
        );
      }}
    </QueryView>
  );
}
