import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { CategoryDot } from '@/components/CategoryDot';
import { TextField } from '@/components/fields/TextField';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { StateIcon } from '@/components/StateIcon';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalization } from '@/hooks/useStores';
import { formatWorkoutName } from '@/lib/program/names';
import {
  findCatalogWorkout,
  isRest,
  normalizeWorkoutName,
  WORKOUT_CATALOG,
} from '@/lib/program/workoutCatalog';

const CATALOG_NAMES = WORKOUT_CATALOG.map(({ name }) => name).sort((a, b) => a.localeCompare(b));

interface SubstituteSheetProps {
  scheduledName: string;
  workoutName: string;
  onChange: (workoutName: string) => void;
  onClose: () => void;
}

/** Offers the scheduled workout first, then the rest of the catalog, and takes any typed name. */
export function SubstituteSheet({
  scheduledName,
  workoutName,
  onChange,
  onClose,
}: SubstituteSheetProps): ReactElement {
  const { t } = useLocalization();
  const [text, setText] = useState(findCatalogWorkout(workoutName) ? '' : workoutName);
  const typedName = normalizeWorkoutName(text);
  const names = [...new Set([scheduledName, ...CATALOG_NAMES])].filter((name) => !isRest(name));

  function acceptName(name: string): void {
    if (name === '') return;
    onChange(name);
    onClose();
  }

  return (
    <Sheet title={t('workoutLog.different.title')} onClose={onClose}>
      <TextField
        label={t('common.name')}
        placeholder={t('workoutLog.different.placeholder')}
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => acceptName(typedName)}
      />
      {typedName !== '' && <Button label={t('common.done')} onPress={() => acceptName(typedName)} />}
      <RowGroup role="radiogroup" aria-label={t('workoutLog.workout')}>
        {names.map((name) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={name === workoutName}
            leading={<CategoryDot workoutName={name} />}
            title={formatWorkoutName(name, t)}
            subtitle={name === scheduledName ? t('workoutLog.different.scheduled') : undefined}
            trailing={<StateIcon state={name === workoutName ? 'done' : 'pending'} />}
            onPress={() => acceptName(name)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
