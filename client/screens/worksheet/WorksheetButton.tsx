import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useLocalization } from '@/hooks/useStores';
import type { WorksheetTarget } from '@/store/worksheets';

import { useWorksheetProgress } from './useWorksheetProgress';

export function WorksheetButton(target: WorksheetTarget): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const progress = useWorksheetProgress(target);
  if (!progress || progress.setCount === 0) return null;
  return (
    <Button
      variant="secondary"
      size="small"
      icon="clipboard"
      label={t(progress.recordedSetCount > 0 ? 'worksheet.continue' : 'worksheet.open')}
      onPress={() => navigation.navigate('Worksheet', target)}
    />
  );
}
