import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card, RowGroup } from '@/components/Card';
import { DeleteButton } from '@/components/DeleteButton';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { StackHeader } from '@/components/Headers';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SaveButton } from '@/components/SaveButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores } from '@/hooks/useStores';
import { findNameError, NEW_EXERCISE_VALUES, stepSetCount } from '@/lib/worksheet/exerciseList';
import type { Exercise } from '@/lib/worksheet/types';
import type { RootScreenProps } from '@/navigation/routes';
import { addExercise, editExercise, loadExercises, setExerciseHidden } from '@/store/exercises';
import type { Stores } from '@/store/stores';

import { Stepper } from './Stepper';

interface ExerciseFormProps {
  title: string;
  workoutName: string;
  exerciseId: string | undefined;
  exercises: Exercise[];
}

function ExerciseForm({ title, workoutName, exerciseId, exercises }: ExerciseFormProps): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const navigation = useNavigation();
  const exercise = exercises.find(({ id }) => id === exerciseId);
  const initialValues = exercise ?? NEW_EXERCISE_VALUES;
  const [name, setName] = useState(initialValues.name);
  const [isWeighted, setIsWeighted] = useState(initialValues.isWeighted);
  const [setCount, updateSetCount] = useState(initialValues.setCount);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const { submitForm, isSubmitting } = useFormSubmit(
    name !== initialValues.name ||
      isWeighted !== initialValues.isWeighted ||
      setCount !== initialValues.setCount,
  );
  const nameError = findNameError(name, exercises, exerciseId);
  const setCountText = t('worksheet.setCount', { count: setCount });

  function saveExercise(): void {
    setHasTriedSaving(true);
    if (nameError) return;
    const values = { name, isWeighted, setCount };
    submitForm(
      () => (exercise ? editExercise(stores, exercise.id, values) : addExercise(stores, workoutName, values)),
      { message: t('worksheet.list.saved') },
    );
  }

  function removeExercise(id: string): void {
    submitForm(() => setExerciseHidden(stores, id, true), { message: t('worksheet.list.removed') });
  }

  return (
    <FormScreen
      title={title}
      hasSeveralInputs={false}
      headerAction={
        exercise && (
          <DeleteButton
            title={t('worksheet.list.removeTitle', { name: exercise.name })}
            message={t('worksheet.list.removeMessage')}
            onConfirm={() => removeExercise(exercise.id)}
          />
        )
      }
      footer={<SaveButton isBusy={isSubmitting} onPress={saveExercise} />}
    >
      <Card>
        <TextField
          label={t('common.name')}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={!exercise}
          error={hasTriedSaving && nameError ? t(`worksheet.list.${nameError}`) : undefined}
          onChangeText={setName}
        />
        <Field label={t('worksheet.list.kind')}>
          <SegmentedControl
            label={t('worksheet.list.kind')}
            options={[
              { value: false, label: t('worksheet.list.repsOnly') },
              { value: true, label: t('worksheet.list.weighted') },
            ]}
            value={isWeighted}
            onChange={setIsWeighted}
          />
        </Field>
        <Field label={t('worksheet.list.sets')}>
          <Row>
            <Stepper
              decreaseLabel={t('worksheet.list.decreaseSets')}
              increaseLabel={t('worksheet.list.increaseSets')}
              valueText={setCountText}
              onStep={(direction) => updateSetCount((count) => stepSetCount(count, direction))}
            >
              <AppText variant="bodyStrong" align="center">
                {setCountText}
              </AppText>
            </Stepper>
          </Row>
        </Field>
      </Card>
      {exercise && (
        <RowGroup>
          <ListRow
            icon="trending-up"
            title={t('worksheet.history.view')}
            onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id })}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function ExerciseEntryScreen({ route }: RootScreenProps<'ExerciseEntry'>): ReactElement {
  const { t } = useLocalization();
  const { workoutName, exerciseId } = route.params;
  const title = t(exerciseId === undefined ? 'worksheet.list.add' : 'worksheet.list.edit');
  const query = useQuery(
    [],
    useCallback((stores: Stores) => loadExercises(stores, workoutName), [workoutName]),
  );
  return (
    <QueryView
      query={query}
      renderFrame={(state) => <Screen header={<StackHeader title={title} exit="close" />}>{state}</Screen>}
    >
      {(exercises) => (
        <ExerciseForm title={title} workoutName={workoutName} exerciseId={exerciseId} exercises={exercises} />
      )}
    </QueryView>
  );
}
