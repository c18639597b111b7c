import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useReducer,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet } from 'react-native';

const BLOCK_DURATION_MS = 300;

/** Covers its parent for a moment, so that the second tap of a double tap misses what has just appeared. */
export function TouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  if (!isBlocking) return null;
  return <Pressable testID="touch-blocker" aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} />;
}

const BlockTouchesContext = createContext<(() => void) | null>(null);

export function TouchBlockerProvider({ children }: { children: ReactNode }): ReactElement {
  const [requestCount, blockTouches] = useReducer((count: number) => count + 1, 0);
  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {requestCount > 0 && <TouchBlocker key={requestCount} />}
    </BlockTouchesContext>
  );
}

/** Covers the app with a `TouchBlocker` when the caller unmounts, which protects the controls that were under it. */
export function useTouchBlockerOnUnmount(): void {
  const blockTouches = useContext(BlockTouchesContext);
  if (!blockTouches) throw new Error('useTouchBlockerOnUnmount was called outside TouchBlockerProvider');
  useLayoutEffect(() => blockTouches, [blockTouches]);
}
