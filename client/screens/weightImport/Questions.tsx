import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalization } from '@/hooks/useStores';
import { getDatePart } from '@/lib/dates/localDates';
import { UNIT_SYSTEMS, WEIGHT_SYMBOLS, type Units } from '@/lib/numbers/quantities';
import { findOrderDependentRow } from '@/lib/weightImport/questions';
import { DATE_ORDERS, type DateOrder, type WeightFile } from '@/lib/weightImport/types';

interface QuestionProps<Value> {
  file: WeightFile;
  value: Value | null;
  onChange: (value: Value) => void;
}

export function UnitQuestion({ file, value, onChange }: QuestionProps<Units>): ReactElement {
  const { t } = useLocalization();
  const hasSomeUnits = useMemo(() => file.rows.some(({ units }) => units !== null), [file]);
  const question = t(hasSomeUnits ? 'weightImport.questions.partialUnit' : 'weightImport.questions.unit');
  const options = UNIT_SYSTEMS.map((units) => ({ value: units, label: WEIGHT_SYMBOLS[units] }));
  return (
    <Card>
      <AppText variant="label">{question}</AppText>
      <SegmentedControl label={question} options={options} value={value} onChange={onChange} />
    </Card>
  );
}

export function DateOrderQuestion({ file, value, onChange }: QuestionProps<DateOrder>): ReactElement {
  const { t, dates } = useLocalization();
  const exampleRow = useMemo(() => findOrderDependentRow(file), [file]);
  const question = t('weightImport.questions.dateOrder', { text: exampleRow?.dateText });
  const options = DATE_ORDERS.map((order) => ({ value: order, label: t(`weightImport.questions.${order}`) }));
  const { dmy, mdy } = exampleRow?.dateReadings ?? {};
  return (
    <Card>
      <AppText variant="label">{question}</AppText>
      <SegmentedControl label={question} options={options} value={value} onChange={onChange} />
      {dmy && mdy ? (
        <AppText variant="caption">
          {t('weightImport.questions.dateReadings', {
            dmy: dates.formatFullDate(getDatePart(dmy)),
            mdy: dates.formatFullDate(getDatePart(mdy)),
          })}
        </AppText>
      ) : null}
      {file.provenDateOrders.length > 1 && (
        <AppText variant="caption">{t('weightImport.questions.mixedDateOrders')}</AppText>
      )}
    </Card>
  );
}
