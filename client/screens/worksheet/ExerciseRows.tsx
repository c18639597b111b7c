import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/theme';
import { useLocalization, useStores } from '@/hooks/useStores';
import type { Exercise } from '@/lib/worksheet/types';
import { moveExercise, setExerciseHidden } from '@/store/exercises';

interface ListedExerciseProps {
  exercise: Exercise;
  isFirst: boolean;
  isLast: boolean;
}

interface RemovedExerciseProps {
  exercise: Exercise;
  canRestore: boolean;
}

export function ListedExercise({ exercise, isFirst, isLast }: ListedExerciseProps): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const { id: exerciseId, name, workoutName, setCount, isWeighted } = exercise;
  const kind = t(isWeighted ? 'worksheet.list.weighted' : 'worksheet.list.repsOnly');

  function moveByOffset(offset: -1 | 1): void {
    stores.services.haptics.playSelection();
    moveExercise(stores, exercise, offset).catch(showError);
  }

  return (
    <Row gap="none" style={styles.row}>
      <Column fills>
        <ListRow
          title={name}
          subtitle={`${t('worksheet.setCount', { count: setCount })} · ${kind}`}
          trailing={null}
          onPress={() => navigation.navigate('ExerciseEntry', { workoutName, exerciseId })}
        />
      </Column>
      <IconButton
        variant="plain"
        icon="arrow-up"
        label={t('worksheet.list.moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => moveByOffset(-1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        label={t('worksheet.list.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => moveByOffset(1)}
      />
    </Row>
  );
}

export function RemovedExercise({ exercise: { id, name }, canRestore }: RemovedExerciseProps): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  return (
    <Row gap="none" style={styles.row}>
      <Column fills>
        <ListRow
          title={name}
          subtitle={t('worksheet.history.view')}
          trailing={null}
          onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: id })}
        />
      </Column>
      <IconButton
        variant="plain"
        icon="rotate-ccw"
        label={t('worksheet.list.restore', { name })}
        isDisabled={!canRestore}
        onPress={() => void setExerciseHidden(stores, id, false).catch(showError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
});
