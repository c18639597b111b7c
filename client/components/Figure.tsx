import type { ReactElement } from 'react';

import { AppText, type TextVariant } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
}

/** A large number followed by its small unit. Its text is "value unit". */
export function Figure({ value, unit, variant = 'title' }: FigureProps): ReactElement {
  return (
    <AppText variant={variant}>
      {unit ? `${value} ` : value}
      {unit ? <AppText variant="caption">{unit}</AppText> : null}
    </AppText>
  );
}
