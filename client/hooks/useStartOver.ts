import { useNavigation } from '@react-navigation/native';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { formatScheduleName } from '@/lib/program/names';
import type { Program } from '@/lib/program/types';
import { archiveProgram } from '@/store/programs';

/** Returns a function that confirms, archives the current `program` and opens Program Setup. */
export function useStartOver(): (program: Program) => void {
  const { t } = useLocalization();
  const stores = useStores();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { runAction } = useAction();

  return (program) =>
    runAction(async () => {
      const isConfirmed = await askConfirmation({
        title: t('settings.startOver.confirmTitle'),
        message: t('settings.startOver.confirmMessage', { name: formatScheduleName(program, t) }),
        confirmLabel: t('settings.startOver.title'),
      });
      if (!isConfirmed) return;
      await archiveProgram(stores);
      navigation.navigate('ProgramSetup');
    });
}
