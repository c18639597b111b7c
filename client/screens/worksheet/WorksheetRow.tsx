import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/hooks/useStores';
import type { Translate } from '@/lib/settings/types';
import type { WorksheetProgress } from '@/lib/worksheet/worksheetRows';
import type { WorksheetTarget } from '@/store/worksheets';

import { useWorksheetProgress } from './useWorksheetProgress';

function describeProgress(
  { exerciseCount, setCount, recordedSetCount }: WorksheetProgress,
  t: Translate,
): string {
  if (setCount === 0) return t('worksheet.card.noExercises');
  if (recordedSetCount > 0) return t('worksheet.card.started', { recordedSetCount, count: setCount });
  return t('worksheet.card.notStarted', {
    exercises: t('worksheet.exerciseCount', { count: exerciseCount }),
  });
}

export function WorksheetRow(target: WorksheetTarget): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const progress = useWorksheetProgress(target);
  return (
    <RowGroup>
      <ListRow
        icon="clipboard"
        tone="accent"
        title={t('worksheet.title')}
        subtitle={progress ? describeProgress(progress, t) : undefined}
        onPress={() => navigation.navigate('Worksheet', target)}
      />
    </RowGroup>
  );
}
