import { insertDismissedPrompt, selectDismissedPromptIds } from '@/database/repositories/dismissedPrompts';

import { commitChange } from './revisions';
import type { Stores } from './stores';

export function loadDismissedPromptIds(stores: Stores, programId: string): Promise<string[]> {
  return stores.database.read((runner) => selectDismissedPromptIds(runner, programId));
}

export function dismissPrompt(stores: Stores, programId: string, promptId: string): Promise<void> {
  return commitChange(stores, ['prompts'], (runner) => insertDismissedPrompt(runner, programId, promptId));
}
