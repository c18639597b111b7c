import { useRef, useState } from 'react';

import type { ReportProgress } from '@/lib/async/progress';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';

import { useAction } from './useAction';
import { useStores } from './useStores';

class TaskCancelledError extends Error {}

export interface Task {
  /** Runs `work` unless earlier work is still running, with the screen kept on. */
  runTask: (work: (reportProgress: ReportProgress) => Promise<void>) => void;
  /** Makes the next progress report reject. */
  cancelTask: () => void;
  isRunning: boolean;
  /** From 0 to 1. Null until the work first reports, as while a picker is open. */
  fraction: number | null;
  /** Set when the last work rejected for a reason other than `cancelTask`. */
  failure: { error: unknown } | null;
}

/** A long operation that has progress and Cancel, and whose failure stays on the screen. */
export function useTask(): Task {
  const { system } = useStores().services;
  const { runAction, isRunning } = useAction();
  const [fraction, setFraction] = useState<number | null>(null);
  const [failure, setFailure] = useState<Task['failure']>(null);
  const isCancelled = useRef(false);

  async function reportProgress(nextFraction: number): Promise<void> {
    // Whole percents limit the task to 100 renders.
    setFraction(Math.floor(nextFraction * 100) / 100);
    await yieldToEventLoop();
    if (isCancelled.current) throw new TaskCancelledError('The task was cancelled');
  }

  function runTask(work: (reportProgress: ReportProgress) => Promise<void>): void {
    runAction(async () => {
      isCancelled.current = false;
      setFailure(null);
      const allowSleep = system.keepAwake();
      try {
        await work(reportProgress);
      } catch (error) {
        // Work that is past its last report cannot be cancelled, and may still fail.
        if (!(error instanceof TaskCancelledError)) setFailure({ error });
      } finally {
        allowSleep();
        setFraction(null);
      }
    });
  }

  function cancelTask(): void {
    isCancelled.current = true;
  }

  return { runTask, cancelTask, isRunning, fraction, failure };
}
