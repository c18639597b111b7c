import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '@/lib/errors/errorMessages';

import { useUi } from '../UiContext';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { MenuSheet, type Menu } from './MenuSheet';
import { SetToastClearanceContext } from './ToastClearance';
import { ToastView, type Toast } from './ToastView';

/** iOS refuses to present a picker, a share sheet or another overlay until the native modal is gone. */
const DISMISSAL_DURATION_MS = 100;

interface Feedback {
  /** Replaces the current toast. A success toast also plays a haptic. */
  showToast: (toast: Toast) => void;
  /** Shows the user's message for a failed action. */
  showError: (error: unknown) => void;
  /** Resolves after the dialog has closed. */
  askConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  showMenu: (menu: Menu) => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback was called outside FeedbackProvider');
  return feedback;
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useUi();
  const [toast, setToast] = useState<(Toast & { id: number }) | null>(null);
  const [toastClearance, setToastClearance] = useState(0);
  const [overlay, setOverlay] = useState<ReactElement | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const feedback = useMemo<Feedback>(() => {
    function replaceToast(nextToast: Toast): void {
      setToast((current) => ({ ...nextToast, id: (current?.id ?? 0) + 1 }));
    }

    function openOverlay(element: ReactElement): void {
      Keyboard.dismiss();
      setOverlay(element);
    }

    function closeOverlay(onClosed?: () => void): void {
      setOverlay(null);
      if (onClosed) setTimeout(onClosed, DISMISSAL_DURATION_MS);
    }

    return {
      showToast: (nextToast) => {
        if (nextToast.tone !== 'error') haptics.playSuccess();
        replaceToast(nextToast);
      },
      showError: (error) => replaceToast({ tone: 'error', message: getErrorMessage(error, t) }),
      askConfirmation: (confirmation) =>
        new Promise((resolve) =>
          openOverlay(
            <ConfirmDialog {...confirmation} onAnswer={(answer) => closeOverlay(() => resolve(answer))} />,
          ),
        ),
      showMenu: (menu) =>
        openOverlay(<MenuSheet {...menu} onSelect={(item) => closeOverlay(item?.onPress)} />),
    };
  }, [haptics, t]);

  return (
    <FeedbackContext value={feedback}>
      <SetToastClearanceContext value={setToastClearance}>{children}</SetToastClearanceContext>
      {toast && <ToastView key={toast.id} toast={toast} clearance={toastClearance} onHide={hideToast} />}
      {overlay}
    </FeedbackContext>
  );
}
