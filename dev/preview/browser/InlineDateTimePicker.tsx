import type { CSSProperties, ReactNode } from 'react';

import { colors, fontFamilies, minHeights, radii, spacing } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/types';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: minHeights.button,
  padding: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.input,
  background: colors.surface,
  color: colors.text,
  font: `17px ${fontFamilies.number}`,
};

export function InlineDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`System ${mode} picker`}
      defaultValue={value}
      min={mode === 'date' ? minimumDate : undefined}
      max={mode === 'date' ? maximumDate : undefined}
      required
      style={INPUT_STYLE}
      onChange={({ target }) => {
        // The phone's picker cannot produce an incomplete or out-of-range value.
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}
