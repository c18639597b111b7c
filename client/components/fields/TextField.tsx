import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, spacing, textVariants } from '@/constants/theme';

import { Field, FieldError, inputStyles } from './Field';

/** The counter appears once the text reaches this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoFocus' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength: number;
  error?: string;
}

export function TextField({
  label,
  value,
  maxLength,
  error,
  multiline,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isNearLimit = value.length >= maxLength * COUNTER_THRESHOLD;
  return (
    <Field
      label={label}
      detail={isNearLimit ? t('common.countOf', { current: value.length, total: maxLength }) : undefined}
    >
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          value={value}
          maxLength={maxLength}
          multiline={multiline}
          returnKeyType={multiline ? undefined : 'done'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyles.text, styles.text, multiline && styles.multiline]}
          {...inputProps}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  // A line height misplaces the text of a single-line input on iOS.
  text: { fontFamily: textVariants.body.fontFamily, fontSize: textVariants.body.fontSize },
  multiline: {
    minHeight: 3 * textVariants.body.lineHeight,
    maxHeight: 7 * textVariants.body.lineHeight,
    // A margin, because scrolled text runs into padding. iOS pads a multiline input unless `paddingTop` is set.
    marginVertical: spacing.sm,
    paddingTop: 0,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
});
