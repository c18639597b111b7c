import { MAX_NUMERIC_VALUE } from '@/constants/limits';
import type { Translate } from '@/lib/settings/types';

import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './limits';
import type { Refusal, SkippedRow } from './types';

const MAX_QUOTED_CHARACTER_COUNT = 40;

export function describeRefusal(refusal: Refusal, t: Translate): { title: string; remedy: string } {
  const values = {
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxRowCount: MAX_ROW_COUNT,
    lineNumber: refusal.reason === 'unclosedQuote' ? refusal.lineNumber : null,
  };
  return {
    title: t(`weightImport.refusals.${refusal.reason}.title`, values),
    remedy: t(`weightImport.refusals.${refusal.reason}.remedy`, values),
  };
}

export function describeSkippedRow({ reason, text }: SkippedRow, t: Translate): string {
  const isLong = text.length > MAX_QUOTED_CHARACTER_COUNT;
  return t(`weightImport.skipReasons.${reason}`, {
    text: isLong ? `${text.slice(0, MAX_QUOTED_CHARACTER_COUNT)}…` : text,
    maxWeight: MAX_NUMERIC_VALUE,
  });
}
