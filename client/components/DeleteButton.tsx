import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './feedback/FeedbackProvider';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  /** The title of the confirmation. */
  title: string;
  message: string;
  onConfirm: () => void;
}

/** A form's header action, which asks before it deletes. */
export function DeleteButton({ title, message, onConfirm }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const label = t('common.delete');

  async function confirmDelete(): Promise<void> {
    if (await askConfirmation({ title, message, confirmLabel: label, isDestructive: true })) onConfirm();
  }

  return <IconButton icon="trash-2" label={label} onPress={() => void confirmDelete()} />;
}
