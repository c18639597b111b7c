import { useEffect, useState } from 'react';

/** Work that ends sooner shows no indicator, which would only flicker. */
const INDICATOR_DELAY_MS = 300;

/** True once `isActive` has lasted long enough to need a progress indicator. */
export function useIsProlonged(isActive: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timeoutId = setTimeout(() => setHasElapsed(true), INDICATOR_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [isActive]);
  return isActive && hasElapsed;
}
