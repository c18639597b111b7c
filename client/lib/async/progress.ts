/**
 * Receives the completed fraction of a task, from 0 to 1. The task awaits it between steps, so the
 * caller can let the screen update, and can cancel the task by rejecting.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Maps the progress of one phase onto the part of the task between `start` and `end`. */
export function scaleProgress(reportProgress: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Returns a function to await after each of `stepCount` equal steps. */
export function createStepCounter(reportProgress: ReportProgress, stepCount: number): () => Promise<void> {
  let completedCount = 0;
  return () => {
    completedCount += 1;
    return reportProgress(completedCount / stepCount);
  };
}
