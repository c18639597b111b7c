import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import type { MenuItem } from '@/components/feedback/MenuSheet';
import { IconButton } from '@/components/IconButton';
import { useLocalization } from '@/hooks/useStores';

interface WorksheetMenuProps {
  title: string;
  workoutName: string;
  onFinish: () => void;
}

export function WorksheetMenu({ title, workoutName, onFinish }: WorksheetMenuProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { showMenu } = useFeedback();
  const items: MenuItem[] = [
    { icon: 'flag', label: t('worksheet.finishEarly'), onPress: onFinish },
    {
      icon: 'edit-2',
      label: t('worksheet.list.open'),
      onPress: () => navigation.navigate('ExerciseList', { workoutName }),
    },
    {
      icon: 'printer',
      label: t('worksheet.report.open'),
      onPress: () => navigation.navigate('WorksheetPrint', { workoutName }),
    },
  ];
  return (
    <IconButton icon="more-horizontal" label={t('common.more')} onPress={() => showMenu({ title, items })} />
  );
}
