import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { NumberField } from '@/components/fields/NumberField';
import { Sheet } from '@/components/Sheet';
import { useLocalization } from '@/hooks/useStores';
import { parseNumberInput, toInputText } from '@/lib/numbers/numberInput';

const DAY_RULES = { isInteger: true };

interface StartAtSheetProps {
  dayIndex: number;
  dayCount: number;
  onChange: (dayIndex: number) => void;
  onClose: () => void;
}

export function StartAtSheet({ dayIndex, dayCount, onChange, onClose }: StartAtSheetProps): ReactElement {
  const { t } = useLocalization();
  const [text, setText] = useState(toInputText(dayIndex));
  const { value } = parseNumberInput(text, DAY_RULES);
  const isPastLastDay = value !== null && value > dayCount;

  function acceptDay(): void {
    if (value === null || isPastLastDay) return;
    onChange(value);
    onClose();
  }

  return (
    <Sheet title={t('setup.startAt.title')} subtitle={t('setup.startAt.hint')} onClose={onClose}>
      <NumberField
        autoFocus
        isRequired
        size="large"
        label={t('setup.startAt.label')}
        unit={t('setup.startAt.unit', { dayCount })}
        rules={DAY_RULES}
        value={text}
        error={isPastLastDay ? t('setup.startAt.pastLastDay', { dayCount }) : undefined}
        onChangeText={setText}
        onSubmitEditing={acceptDay}
      />
      <Button label={t('common.done')} isDisabled={value === null || isPastLastDay} onPress={acceptDay} />
    </Sheet>
  );
}
