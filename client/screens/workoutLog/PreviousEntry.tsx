import { useCallback, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { InlineError } from '@/components/QueryView';
import { Stars } from '@/components/Stars';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization } from '@/hooks/useStores';
import type { LocalDate } from '@/lib/dates/localDates';
import type { WorkoutKey } from '@/lib/program/types';
import type { Stores } from '@/store/stores';
import { loadPreviousEntry } from '@/store/workoutEntries';

interface PreviousEntryProps {
  workoutKey: WorkoutKey;
  workoutName: string;
  maxDate: LocalDate;
}

/** The rating and note from the last time that the workout was done. */
export function PreviousEntry({ workoutKey, workoutName, maxDate }: PreviousEntryProps): ReactElement | null {
  const { t, dates } = useLocalization();
  const { programId, dayIndex, workoutIndex } = workoutKey;
  const query = useQuery(
    [],
    useCallback(
      (stores: Stores) =>
        loadPreviousEntry(stores, { programId, dayIndex, workoutIndex }, workoutName, maxDate),
      [programId, dayIndex, workoutIndex, workoutName, maxDate],
    ),
  );
  if (query.status === 'error') return <InlineError onRetry={query.retry} />;
  if (query.status === 'loading' || query.data?.workoutName !== workoutName) return null;

  const { performedDate, intensity, difficulty, note } = query.data;
  const label = t('workoutLog.lastTime', { date: dates.formatDate(performedDate) });
  return (
    <Row wraps gap="xs">
      <AppText variant="caption">
        {intensity
          ? t('common.labelAndValue', { label, value: t(`program.intensities.${intensity}`) })
          : label}
      </AppText>
      {difficulty !== null && <Stars count={difficulty} />}
      {note !== '' && <AppText variant="caption">{t('workoutLog.quotedNote', { note })}</AppText>}
    </Row>
  );
}
