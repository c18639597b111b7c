import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { useAnnouncement } from './useAnnouncement';

interface TaskProgressProps {
  title: string;
  fraction: number;
  onCancel?: () => void;
}

/** The content of a screen while its `useTask` work runs. */
export function TaskProgress({ title, fraction, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState illustration="grid" title={title} message={t('task.keepOpen')}>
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
