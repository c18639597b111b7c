import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { useLocalization } from '@/hooks/useStores';
import { parseDraft, type SetDraft } from '@/lib/worksheet/setDraft';
import { describeSet } from '@/lib/worksheet/setFormat';

import type { WorksheetActions } from './useWorksheetActions';

interface WorksheetFooterProps {
  /** Undefined when no set is active. */
  draft: SetDraft | undefined;
  actions: WorksheetActions;
}

export function WorksheetFooter({ draft, actions }: WorksheetFooterProps): ReactElement {
  const { t } = useLocalization();
  if (!draft) {
    return (
      <Button
        icon="flag"
        label={t('worksheet.finish')}
        isBusy={actions.isFinishing}
        onPress={actions.finishWorksheet}
      />
    );
  }

  const values = parseDraft(draft);
  // The row does not wrap, so the main button stays under the thumb whatever its label.
  return (
    <Row align="stretch">
      <Button variant="secondary" label={t('common.skip')} onPress={actions.skipSet} />
      <Column fills>
        <Button
          grows
          icon="check"
          label={
            values
              ? t('worksheet.log', { result: describeSet(values, values.units, t) })
              : t('worksheet.logInvalid')
          }
          isDisabled={!values}
          onPress={actions.logSet}
        />
      </Column>
    </Row>
  );
}
