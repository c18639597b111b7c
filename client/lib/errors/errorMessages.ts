import type { Translate } from '@/lib/settings/types';

import { isStorageFullError } from './storageErrors';

/** The user's text for a failed action. */
export function getErrorMessage(error: unknown, t: Translate): string {
  return t(isStorageFullError(error) ? 'errors.storageFull' : 'errors.actionFailed');
}
