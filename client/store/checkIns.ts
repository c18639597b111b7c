import { getCheckIns, type CheckIn } from '@/lib/measurements/checkIns';

import { readProgramFitTestHistory } from './fitTests';
import { readProgramMeasurementDays } from './measurements';
import { loadDismissedPromptIds } from './prompts';
import type { Stores, Topic } from './stores';

/** The topics that `loadCheckIns` and `loadPendingCheckIn` depend on. */
export const CHECK_IN_TOPICS: readonly Topic[] = ['programs', 'measurements', 'fitTests', 'prompts'];

/** The check-ins that the current program has reached, in day order. Empty without a program. */
export async function loadCheckIns(stores: Stores): Promise<CheckIn[]> {
  const { log } = stores.program.getState();
  if (!log) return [];
  return stores.database.read(async (runner) => {
    const measurementDays = await readProgramMeasurementDays(runner, log.program);
    const { fitTests } = await readProgramFitTestHistory(runner, log.program);
    return getCheckIns(log, { measurementDays, fitTests });
  });
}

/** The latest check-in, unless it is recorded or dismissed. An earlier one can no longer be recorded. */
export async function loadPendingCheckIn(stores: Stores): Promise<CheckIn | null> {
  const checkIn = (await loadCheckIns(stores)).at(-1);
  if (!checkIn || checkIn.missingItems.length === 0) return null;
  const dismissedIds = await loadDismissedPromptIds(stores, checkIn.programId);
  return dismissedIds.includes(checkIn.id) ? null : checkIn;
}
