import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import { getDraftStatus, parseDraft } from '@/lib/measurements/draft';
import { getFilledTapeFields, getTotal, getUnitSymbol } from '@/lib/measurements/totals';
import { TAPE_FIELDS, type MeasurementDraft } from '@/lib/measurements/types';
import { formatQuantity } from '@/lib/numbers/numberFormat';

import { NO_VALUE } from './measurementTexts';

interface MeasurementFooterProps {
  draft: MeasurementDraft;
  isBusy: boolean;
  onSave: () => void;
}

/** The live total beside Save, which has no room for the icon of `SaveButton`. */
export function MeasurementFooter({ draft, isBusy, onSave }: MeasurementFooterProps): ReactElement {
  const { t } = useLocalization();
  const status = getDraftStatus(draft);
  const values = parseDraft(draft);
  const total = getTotal(values, draft.units);
  const fieldCount = t('common.countOf', {
    current: getFilledTapeFields(values).length,
    total: TAPE_FIELDS.length,
  });

  return (
    <Row gap="lg">
      <Column style={styles.total}>
        {status === 'empty' ? (
          <AppText variant="caption">{t('measurements.needsContent')}</AppText>
        ) : (
          <Column accessible>
            <AppText variant="label">{t('measurements.fields.total')}</AppText>
            <Row wraps align="baseline" gap="none" style={styles.figure}>
              <Figure
                variant="heading"
                value={total ? formatQuantity(total) : NO_VALUE}
                unit={total ? getUnitSymbol('total', draft.units) : undefined}
              />
              {total && <AppText variant="caption">{fieldCount}</AppText>}
            </Row>
          </Column>
        )}
      </Column>
      <Button
        grows
        label={t('common.save')}
        isDisabled={status !== 'valid'}
        isBusy={isBusy}
        onPress={onSave}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // A fixed basis keeps Save from resizing as the total is typed.
  total: { flexBasis: '46%', flexShrink: 1 },
  figure: { columnGap: spacing.sm },
});
