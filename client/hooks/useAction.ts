import { useRef, useState } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';

interface Action {
  /** Runs `work` unless earlier work is still running, and shows a toast if it rejects. */
  runAction: (work: () => Promise<unknown>) => void;
  isRunning: boolean;
}

export function useAction(): Action {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State updates on the next render, which is too late for a double tap.
  const isLocked = useRef(false);

  function runAction(work: () => Promise<unknown>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    void work()
      .catch(showError)
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning };
}
