import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { LocalDate } from '@/lib/dates/localDates';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { useUi } from '../UiContext';
import { Field, inputStyles } from './Field';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** A LocalDate in date mode, a LocalTime in time mode. */
  value: string;
  onChange: (value: string) => void;
  /** Defaults to today, because a record cannot have a future date. Null removes the limit. */
  maximumDate?: LocalDate | null;
  minimumDate?: LocalDate;
  /** `field` is a labelled box; `row` belongs in a `RowGroup`. */
  appearance?: 'field' | 'row';
  rowIcon?: IconName;
}

function PickerOverlay({
  mode,
  label,
  value,
  onChange,
  maximumDate,
  minimumDate,
  onClose,
}: DateTimeFieldProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { dateTimePicker, deviceLocale, today } = useUi();
  const [pendingValue, setPendingValue] = useState(value);
  const lastDate = maximumDate === null ? undefined : (maximumDate ?? today);

  function acceptValue(pickedValue: string): void {
    onClose();
    onChange(mode === 'date' && lastDate !== undefined && pickedValue > lastDate ? lastDate : pickedValue);
  }

  const isDialog = dateTimePicker.presentation === 'dialog';
  const picker = (
    <dateTimePicker.Component
      mode={mode}
      value={pendingValue}
      maximumDate={mode === 'date' ? lastDate : undefined}
      minimumDate={minimumDate}
      uses24HourClock={deviceLocale.uses24HourClock}
      onChange={isDialog ? acceptValue : setPendingValue}
      onDismiss={onClose}
    />
  );
  if (isDialog) return picker;
  return (
    <Sheet title={label} onClose={onClose}>
      {picker}
      <Button label={t('common.done')} onPress={() => acceptValue(pendingValue)} />
    </Sheet>
  );
}

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode, label, value, appearance = 'field', rowIcon } = props;
  const { t } = useTranslation();
  const { dates } = useUi();
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? dates.formatRelativeDate(value) : dates.formatTime(value);
  const accessibleName = t('common.labelAndValue', { label, value: text });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {appearance === 'row' ? (
        <ListRow title={label} value={text} icon={rowIcon} aria-label={accessibleName} onPress={openPicker} />
      ) : (
        <Field label={label}>
          <Touchable aria-label={accessibleName} onPress={openPicker} style={inputStyles.box}>
            <Icon name={mode === 'date' ? 'calendar' : 'clock'} size={16} color="textSecondary" />
            <AppText>{text}</AppText>
          </Touchable>
        </Field>
      )}
      {isOpen && <PickerOverlay {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
