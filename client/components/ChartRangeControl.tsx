import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartRange } from '@/lib/charts/chartRanges';

import { SegmentedControl } from './SegmentedControl';

interface ChartRangeControlProps {
  ranges: readonly ChartRange[];
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function ChartRangeControl({ ranges, value, onChange }: ChartRangeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('weight.chart.range')}
      options={ranges.map((range) => ({ value: range, label: t(`weight.chart.ranges.${range}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
