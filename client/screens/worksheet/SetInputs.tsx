import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldPair } from '@/components/fields/Field';
import { NumberField } from '@/components/fields/NumberField';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useStores';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { parseDraft, REPS_RULES, stepDraft, type DraftField, type SetDraft } from '@/lib/worksheet/setDraft';
import type { WorksheetEditor } from '@/store/worksheetEditor';

import { Stepper } from './Stepper';

/** A dash would look like a second minus button. */
const EMPTY_VALUE = '0';

interface SetInputsProps {
  draft: SetDraft;
  onChange: WorksheetEditor['updateDraft'];
}

/** Steppers, which become text fields while the user types a value or a value is invalid. */
export function SetInputs({ draft, onChange }: SetInputsProps): ReactElement {
  const { t } = useLocalization();
  const [typedField, setTypedField] = useState<DraftField | null>(null);
  const units = { reps: t('worksheet.repsUnit'), weight: WEIGHT_SYMBOLS[draft.units] };

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setTypedField(null));
    return () => subscription.remove();
  }, []);

  function renderTextField(field: DraftField): ReactElement {
    return (
      <NumberField
        label={t(`worksheet.${field}.label`)}
        value={draft[field]}
        unit={field === 'weight' ? units.weight : undefined}
        rules={field === 'reps' ? REPS_RULES : undefined}
        isRequired={field === 'reps'}
        hasNextField={field === 'reps' && draft.isWeighted}
        autoFocus={field === typedField}
        onChangeText={(text) => {
          // Otherwise correcting an invalid value would swap the field for its stepper mid-word.
          setTypedField(field);
          onChange((current) => ({ ...current, [field]: text }));
        }}
      />
    );
  }

  function renderStepper(field: DraftField): ReactElement {
    const value = draft[field].trim() || EMPTY_VALUE;
    const valueText = `${value} ${units[field]}`;
    return (
      <Stepper
        decreaseLabel={t(`worksheet.${field}.decrease`)}
        increaseLabel={t(`worksheet.${field}.increase`)}
        valueText={valueText}
        onStep={(direction) => onChange((current) => stepDraft(current, field, direction))}
      >
        <Touchable
          aria-label={t('common.labelAndValue', {
            label: t(`worksheet.${field}.label`),
            value: valueText,
          })}
          accessibilityHint={t('worksheet.typeHint')}
          style={styles.valueButton}
          onPress={() => setTypedField(field)}
        >
          <AppText variant="number" align="center" style={styles.value}>
            {value}
            <AppText variant="caption">{` ${units[field]}`}</AppText>
          </AppText>
        </Touchable>
      </Stepper>
    );
  }

  if (typedField !== null || parseDraft(draft) === null) {
    if (!draft.isWeighted) return renderTextField('reps');
    return <FieldPair first={renderTextField('reps')} second={renderTextField('weight')} />;
  }
  return (
    <Row wraps align="stretch">
      {renderStepper('reps')}
      {draft.isWeighted && renderStepper('weight')}
    </Row>
  );
}

const styles = StyleSheet.create({
  valueButton: { justifyContent: 'center' },
  value: { fontSize: 20, lineHeight: 24 },
});
