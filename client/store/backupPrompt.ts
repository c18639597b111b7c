// Profile imports this module, so it must not import the archive code.
import { selectMeasurementDay } from '@/database/repositories/measurementDays';
import { toLocalDate, type LocalDate } from '@/lib/dates/localDates';
import { getLastEntryDate } from '@/lib/program/progress';
import type { ProgramLog } from '@/lib/program/types';

import { loadCheckIns } from './checkIns';
import { loadDismissedPromptIds } from './prompts';
import type { Stores } from './stores';

export interface BackupSuggestion {
  kind: 'checkIn' | 'completion';
  programId: string;
  promptId: string;
  /** A backup from this date on makes the suggestion unnecessary. */
  date: LocalDate;
}

function getCompletionSuggestion({ program, entries }: ProgramLog): BackupSuggestion | null {
  const date = getLastEntryDate(entries);
  if (program.status !== 'completed' || date === null) return null;
  return { kind: 'completion', programId: program.id, promptId: 'backup-completion', date };
}

/** A check-in is over once it is fully recorded, or partly recorded with its own prompt dismissed. */
async function loadCheckInSuggestion(
  stores: Stores,
  dismissedIds: readonly string[],
): Promise<BackupSuggestion | null> {
  const checkIn = (await loadCheckIns(stores)).at(-1);
  if (!checkIn?.measurementDayId) return null;
  const { id, programId, measurementDayId, missingItems } = checkIn;
  if (missingItems.length > 0 && !dismissedIds.includes(id)) return null;
  const day = await stores.database.read((runner) => selectMeasurementDay(runner, measurementDayId));
  if (!day) return null;
  const date = toLocalDate(new Date(day.createdAt));
  return { kind: 'checkIn', programId, promptId: `backup-${id}`, date };
}

/** The suggestion for the program's completion or its latest check-in, unless it is dismissed or backed up. */
export async function loadBackupSuggestion(stores: Stores): Promise<BackupSuggestion | null> {
  const { log } = stores.program.getState();
  if (!log) return null;
  const dismissedIds = await loadDismissedPromptIds(stores, log.program.id);
  const completion = getCompletionSuggestion(log);
  const checkIn = await loadCheckInSuggestion(stores, dismissedIds);
  const suggestion = completion && (!checkIn || completion.date >= checkIn.date) ? completion : checkIn;
  if (!suggestion || dismissedIds.includes(suggestion.promptId)) return null;
  const { lastBackup } = stores.settings.getState();
  return lastBackup && lastBackup.date >= suggestion.date ? null : suggestion;
}
