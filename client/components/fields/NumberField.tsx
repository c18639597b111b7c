import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type KeyboardTypeOptions,
  type TextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { colors, MAX_FONT_SCALE, spacing, textVariants } from '@/constants/theme';
import { getDotSuggestion, parseNumberInput, type NumberRules } from '@/lib/numbers/numberInput';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { useUi } from '../UiContext';
import { Field, FieldError, inputStyles } from './Field';

interface NumberFieldProps extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  /** The text as typed. The form reads it with `parseNumberInput` and the same `rules`. */
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  rules?: NumberRules;
  isRequired?: boolean;
  /** The form's own objection to a number that satisfies `rules`. */
  error?: string;
  /** Makes the return key move to the next input. By default it closes the keyboard. */
  hasNextField?: boolean;
  size?: 'regular' | 'large';
  /** Lays the input out in a row of the caller's, in place of the label above it. The error goes below. */
  renderRow?: (input: ReactElement) => ReactNode;
  ref?: Ref<TextInput>;
}

function getKeyboardType(isInteger: boolean, decimalSeparator: string): KeyboardTypeOptions {
  if (isInteger) return 'number-pad';
  // The iOS decimal pad has only the region's separator, so in Spain it has no dot.
  return Platform.OS === 'ios' && decimalSeparator !== '.' ? 'numbers-and-punctuation' : 'decimal-pad';
}

function getReturnKeyProps(keyboardType: KeyboardTypeOptions, hasNextField: boolean): TextInputProps {
  // The iOS pads have no return key, and `returnKeyType` would add a toolbar under the form's own.
  if (Platform.OS === 'ios' && keyboardType !== 'numbers-and-punctuation') return {};
  if (!hasNextField) return { returnKeyType: 'done' };
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
}

export function NumberField({
  label,
  value,
  onChangeText,
  unit,
  rules = {},
  isRequired = false,
  error: formError,
  hasNextField = false,
  size = 'regular',
  renderRow,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { deviceLocale } = useUi();
  const [focusState, setFocusState] = useState<'untouched' | 'focused' | 'blurred'>('untouched');

  function getVisibleError(): string | null {
    const input = parseNumberInput(value, rules);
    if (input.status === 'empty' && isRequired && focusState === 'blurred')
      return t('common.numberErrors.required');
    // Any error but a comma may be a number that is not finished yet, such as "25.".
    const isVisible = input.status === 'invalid' && (value.includes(',') || focusState !== 'focused');
    return isVisible ? t(`common.numberErrors.${input.error}`) : null;
  }

  const error = formError ?? getVisibleError();
  const suggestion = getDotSuggestion(value, rules);
  const keyboardType = getKeyboardType(rules.isInteger ?? false, deviceLocale.decimalSeparator);
  const valueStyle = size === 'large' ? styles.large : styles.regular;

  const input = (
    <View
      style={[
        inputStyles.box,
        focusState === 'focused' && inputStyles.focused,
        error !== null && inputStyles.invalid,
      ]}
    >
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        keyboardType={keyboardType}
        {...getReturnKeyProps(keyboardType, hasNextField)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        selectTextOnFocus
        placeholderTextColor={colors.textTertiary}
        onFocus={() => setFocusState('focused')}
        onBlur={() => setFocusState('blurred')}
        style={[inputStyles.text, valueStyle, value === '' && size === 'regular' && styles.placeholder]}
        {...inputProps}
      />
      {unit ? (
        <AppText variant="caption" style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
    </View>
  );

  const errorRow = error !== null && (
    <Row wraps justify="space-between" gap="none" style={styles.error}>
      <FieldError message={error} />
      {suggestion !== null && (
        <Button
          variant="link"
          size="small"
          label={t('common.useNumber', { text: suggestion })}
          onPress={() => onChangeText(suggestion)}
        />
      )}
    </Row>
  );

  if (renderRow) {
    return (
      <Column gap="xs">
        {renderRow(input)}
        {errorRow}
      </Column>
    );
  }
  return (
    <Field label={label}>
      {input}
      {errorRow}
    </Field>
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: textVariants.number.fontFamily, fontSize: textVariants.number.fontSize },
  large: {
    fontFamily: textVariants.display.fontFamily,
    fontSize: textVariants.display.fontSize,
    minHeight: 68,
  },
  placeholder: { fontFamily: textVariants.body.fontFamily, fontSize: 14 },
  unit: { flexShrink: 0 },
  error: { columnGap: spacing.sm },
});
