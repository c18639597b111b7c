import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

type SaveButtonProps = Pick<ComponentProps<typeof Button>, 'onPress' | 'isBusy' | 'isDisabled' | 'grows'> & {
  /** Defaults to "Save". */
  label?: string;
};

/** The main action in the footer of a `FormScreen`. */
export function SaveButton({ label, ...props }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button icon="check" label={label ?? t('common.save')} {...props} />;
}
