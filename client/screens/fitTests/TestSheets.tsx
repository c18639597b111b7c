import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalization, useStores } from '@/hooks/useStores';
import { formatTestName } from '@/lib/fitTests/definitions';
import { hasTestName } from '@/lib/fitTests/formRows';
import { FIT_TEST_UNITS, type FitTestDefinition, type FitTestUnit } from '@/lib/fitTests/types';

interface NameFormProps {
  initialName: string;
  /** The tests whose names the new name must differ from. */
  otherDefinitions: readonly FitTestDefinition[];
  submitLabel: string;
  onSubmit: (name: string) => void;
  children?: ReactNode;
}

function NameForm({
  initialName,
  otherDefinitions,
  submitLabel,
  onSubmit,
  children,
}: NameFormProps): ReactElement {
  const { t } = useLocalization();
  const [text, setText] = useState(initialName);
  const name = text.trim();
  const isDuplicate = otherDefinitions.some((definition) => hasTestName(definition, name, t));
  return (
    <>
      <TextField
        autoFocus
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={setText}
        error={isDuplicate ? t('fitTests.editor.duplicateName') : undefined}
      />
      {children}
      <Button label={submitLabel} isDisabled={name === '' || isDuplicate} onPress={() => onSubmit(name)} />
    </>
  );
}

interface TestSheetProps {
  /** The form's other tests. */
  otherDefinitions: readonly FitTestDefinition[];
  onSubmit: (definition: FitTestDefinition) => void;
  onClose: () => void;
}

export function AddTestSheet({
  otherDefinitions,
  absentDefinitions,
  onSubmit,
  onClose,
}: TestSheetProps & { absentDefinitions: readonly FitTestDefinition[] }): ReactElement {
  const { t } = useLocalization();
  const { services } = useStores();
  const [unit, setUnit] = useState<FitTestUnit>('reps');

  function addTest(name: string): void {
    const knownDefinition = absentDefinitions.find(
      (definition) => definition.unit === unit && hasTestName(definition, name, t),
    );
    onSubmit(knownDefinition ?? { id: services.ids.createId(), name, unit });
  }

  return (
    <Sheet title={t('fitTests.editor.addTitle')} onClose={onClose}>
      <NameForm
        initialName=""
        otherDefinitions={otherDefinitions}
        submitLabel={t('fitTests.editor.add')}
        onSubmit={addTest}
      >
        <Field label={t('fitTests.editor.unit')}>
          <SegmentedControl
            label={t('fitTests.editor.unit')}
            options={FIT_TEST_UNITS.map((value) => ({ value, label: t(`fitTests.unitNames.${value}`) }))}
            value={unit}
            onChange={setUnit}
          />
        </Field>
      </NameForm>
      {absentDefinitions.length > 0 && (
        <Field label={t('fitTests.editor.addBack')}>
          <ButtonRow>
            {absentDefinitions.map((definition) => (
              <Button
                key={definition.id}
                variant="secondary"
                size="small"
                icon="plus"
                label={formatTestName(definition, t)}
                onPress={() => onSubmit(definition)}
              />
            ))}
          </ButtonRow>
        </Field>
      )}
    </Sheet>
  );
}

export function RenameTestSheet({
  definition,
  otherDefinitions,
  onSubmit,
  onClose,
}: TestSheetProps & { definition: FitTestDefinition }): ReactElement {
  const { t } = useLocalization();
  const currentName = formatTestName(definition, t);
  return (
    <Sheet
      title={t('fitTests.editor.renameTitle')}
      subtitle={t('fitTests.editor.renameHint')}
      onClose={onClose}
    >
      <NameForm
        initialName={currentName}
        otherDefinitions={otherDefinitions}
        submitLabel={t('fitTests.editor.rename')}
        // An unchanged default name stays null, so that it still follows the language.
        onSubmit={(name) => onSubmit(name === currentName ? definition : { ...definition, name })}
      />
    </Sheet>
  );
}
