import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLocalization } from '@/hooks/useStores';

interface EmptyWorksheetProps {
  actionLabel: string;
  onPress: () => void;
}

export function EmptyWorksheet({ actionLabel, onPress }: EmptyWorksheetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      illustration="dumbbell"
      title={t('worksheet.empty.title')}
      message={t('worksheet.empty.message')}
    >
      <Button icon="plus" label={actionLabel} onPress={onPress} />
    </EmptyState>
  );
}
