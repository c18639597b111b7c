import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocalization } from '@/hooks/useStores';

interface TaskProgressProps {
  title: string;
  fraction: number;
  onCancel?: () => void;
}

export function TaskProgress({ title, fraction, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useLocalization();
  useAnnouncement(title);
  return (
    <EmptyState illustration="grid" title={title} message={t('backup.keepOpen')}>
      <ProgressBar label={title} fraction={fraction} />
      <AppText variant="number" align="center" aria-hidden>
        {`${Math.round(fraction * 100)}%`}
      </AppText>
      {onCancel && (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={fraction === 1}
          onPress={onCancel}
        />
      )}
    </EmptyState>
  );
}
