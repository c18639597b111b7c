import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { NumberField } from '@/components/fields/NumberField';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useUi } from '@/components/UiContext';
import { colors, radii, spacing } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import { allowsNegativeResult, formatTestName, formatTestUnit } from '@/lib/fitTests/definitions';
import { applyTypedText, getResultRules, type FormRow } from '@/lib/fitTests/formRows';
import { formatResult, getResult } from '@/lib/fitTests/results';
import type { FitTest } from '@/lib/fitTests/types';
import type { Units } from '@/lib/numbers/quantities';

const INPUT_WIDTH = 108;
/** With less room than this beside the controls, the name takes a line of its own. */
const MIN_NAME_WIDTH = 96;

interface SignToggleProps {
  label: string;
  isNegative: boolean;
  onChange: (isNegative: boolean) => void;
}

function SignToggle({ label, isNegative, onChange }: SignToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isNegative}
      onPress={() => onChange(!isNegative)}
      style={[styles.sign, isNegative && styles.negativeSign]}
    >
      <AppText variant="number" color={isNegative ? 'surface' : 'text'}>
        {isNegative ? '−' : '±'}
      </AppText>
    </Touchable>
  );
}

interface ResultRowProps {
  row: FormRow;
  units: Units;
  previousFitTest: FitTest | null;
  isLast: boolean;
  onChange: (row: FormRow) => void;
  onOpenMenu: () => void;
}

export function ResultRow({
  row,
  units,
  previousFitTest,
  isLast,
  onChange,
  onOpenMenu,
}: ResultRowProps): ReactElement {
  const { t, dates } = useLocalization();
  const { fontScale } = useUi();
  const { definition } = row;
  const name = formatTestName(definition, t);
  const previousResult = previousFitTest && getResult(previousFitTest, definition, units);

  function renderRow(input: ReactElement): ReactElement {
    return (
      <Row wraps justify="flex-end">
        <Column style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{name}</AppText>
          {previousResult && (
            <AppText variant="caption">
              {t('common.labelAndValue', {
                label: dates.formatDate(previousFitTest.date),
                value: formatResult(previousResult, definition.unit),
              })}
            </AppText>
          )}
        </Column>
        <Row gap="none" style={styles.controls}>
          {(allowsNegativeResult(definition) || row.isNegative) && (
            <SignToggle
              label={t('fitTests.form.negative', { name })}
              isNegative={row.isNegative}
              onChange={(isNegative) => onChange({ ...row, isNegative })}
            />
          )}
          <View style={[styles.input, { width: INPUT_WIDTH * fontScale }]}>{input}</View>
          <IconButton
            variant="plain"
            icon="more-vertical"
            label={t('common.labelAndValue', { label: t('common.more'), value: name })}
            onPress={onOpenMenu}
          />
        </Row>
      </Row>
    );
  }

  return (
    <View style={styles.row}>
      <NumberField
        label={name}
        unit={formatTestUnit(definition.unit, units, t)}
        rules={getResultRules(definition)}
        hasNextField={!isLast}
        value={row.text}
        onChangeText={(text) => onChange(applyTypedText(row, text))}
        renderRow={renderRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  name: { flexGrow: 1, flexShrink: 1 },
  // The menu button's own padding stands in for the row's.
  controls: { flexShrink: 1, marginRight: -spacing.lg },
  input: { flexShrink: 1 },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  negativeSign: { backgroundColor: colors.text, borderColor: colors.text },
});
