import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import type { Toast } from '@/components/feedback/ToastView';

import { useAction } from './useAction';

interface FormSubmit {
  /**
   * Runs `work` (a save or a delete) at most once to success, then shows `toast` and goes back.
   * If `work` rejects, the form stays open with its input and an error toast.
   */
  submitForm: (work: () => Promise<unknown>, toast: Toast) => void;
  isSubmitting: boolean;
}

/** Also asks before Close, a swipe or Android Back discards a form while `isDirty`. */
export function useFormSubmit(isDirty: boolean, onDiscard?: () => void): FormSubmit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showToast } = useFeedback();
  const { runAction, isRunning } = useAction();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasSucceeded = useRef(false);

  usePreventRemove(isDirty && !isSubmitted, ({ data }) => {
    if (isRunning) return;
    void askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  // Leaving must follow the render that turned `usePreventRemove` off.
  useEffect(() => {
    if (isSubmitted) navigation.goBack();
  }, [isSubmitted, navigation]);

  function submitForm(work: () => Promise<unknown>, toast: Toast): void {
    if (hasSucceeded.current) return;
    runAction(async () => {
      await work();
      hasSucceeded.current = true;
      showToast(toast);
      setIsSubmitted(true);
    });
  }

  return { submitForm, isSubmitting: isRunning || isSubmitted };
}
