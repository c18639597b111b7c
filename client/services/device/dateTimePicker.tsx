import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';
import { getTimePart, joinDateTime, toLocalDate, toLocalDateTime } from '@/lib/dates/localDates';

import type { DateTimePicker, DateTimePickerProps } from '../types';

/** Times are picked on a date without a daylight-saving change, so that every time exists. */
const TIME_MODE_DATE = '2001-01-10';

interface NativeOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, picked: Date) => void;
}

function toNativeOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): NativeOptions {
  return {
    mode,
    value: dayjs(
      mode === 'date' ? joinDateTime(value, '12:00') : joinDateTime(TIME_MODE_DATE, value),
    ).toDate(),
    minimumDate: minimumDate === undefined ? undefined : dayjs(minimumDate).toDate(),
    maximumDate: maximumDate === undefined ? undefined : dayjs(maximumDate).endOf('day').toDate(),
    onValueChange: (_event, picked) =>
      onChange(mode === 'date' ? toLocalDate(picked) : getTimePart(toLocalDateTime(picked))),
  };
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...toNativeOptions(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="light"
      accentColor={colors.accentText}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** The library's Android component reopens its dialog whenever a callback changes, so this opens it once. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleChange = useEffectEvent((value: string) => props.onChange(value));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeOptions({ ...props, onChange: (value) => handleChange(value) }),
      is24Hour: props.uses24HourClock,
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void Promise.allSettled([DateTimePickerAndroid.dismiss(mode)]);
  }, [mode]);

  return null;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: DialogPicker }
    : { presentation: 'inline', Component: InlinePicker };
