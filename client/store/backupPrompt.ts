// Profile imports this module, so it must not import the archive code.
import type { LastBackup } from '@/lib/settings/types';

import { loadCheckIns } from './checkIns';
import { loadDismissedPromptIds } from './prompts';
import type { Stores } from './stores';

export interface BackupSuggestion {
  kind: 'checkIn' | 'completion';
  programId: string;
  /** Names the latest check-in and the completion, so reaching either one makes a new suggestion. */
  promptId: string;
}

/** A check-in is over once it is fully recorded, or partly recorded with its own prompt dismissed. */
async function loadFinishedCheckInId(
  stores: Stores,
  dismissedIds: readonly string[],
): Promise<string | null> {
  const checkIn = (await loadCheckIns(stores)).at(-1);
  if (!checkIn?.measurementDayId) return null;
  return checkIn.missingItems.length === 0 || dismissedIds.includes(checkIn.id) ? checkIn.id : null;
}

async function loadDueSuggestion(stores: Stores): Promise<BackupSuggestion | null> {
  const program = stores.program.getState().log?.program;
  if (!program) return null;
  const dismissedIds = await loadDismissedPromptIds(stores, program.id);
  const checkInId = await loadFinishedCheckInId(stores, dismissedIds);
  const isCompleted = program.status === 'completed';
  if (checkInId === null && !isCompleted) return null;

  const promptId = ['backup', checkInId, isCompleted && 'completion'].filter(Boolean).join('-');
  if (dismissedIds.includes(promptId)) return null;
  return { kind: isCompleted ? 'completion' : 'checkIn', programId: program.id, promptId };
}

function getSuggestionKey({ programId, promptId }: BackupSuggestion): string {
  return `${programId}/${promptId}`;
}

/** The `suggestionKey` of a backup that is made now. */
export async function loadSuggestionKey(stores: Stores): Promise<LastBackup['suggestionKey']> {
  const suggestion = await loadDueSuggestion(stores);
  return suggestion && getSuggestionKey(suggestion);
}

/** The suggestion for the program's completion or its latest check-in, unless it is dismissed or backed up. */
export async function loadBackupSuggestion(stores: Stores): Promise<BackupSuggestion | null> {
  const suggestion = await loadDueSuggestion(stores);
  const { lastBackup } = stores.settings.getState();
  return suggestion && getSuggestionKey(suggestion) !== lastBackup?.suggestionKey ? suggestion : null;
}
