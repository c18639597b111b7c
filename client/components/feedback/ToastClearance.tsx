import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

/** Takes the height above the window's bottom edge that toasts must leave free. */
export const SetToastClearanceContext = createContext<((height: number) => void) | null>(null);

/** Keeps toasts above `height` while the enclosing screen is focused. */
export function ToastClearance({ height }: { height: number }): null {
  const setClearance = useContext(SetToastClearanceContext);
  useFocusEffect(
    useCallback(() => {
      setClearance?.(height);
      return () => setClearance?.(0);
    }, [setClearance, height]),
  );
  return null;
}
