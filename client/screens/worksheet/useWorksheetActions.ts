import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useLocalization, useStores } from '@/hooks/useStores';
import { countPersonalBests } from '@/lib/worksheet/worksheetRows';
import type { RootScreenProps } from '@/navigation/routes';
import type { RecordOutcome, WorksheetEditor } from '@/store/worksheetEditor';

type ScreenProps = RootScreenProps<'Worksheet'>;

/** Workout Log's Save takes the position of the Log button, so one tap too many must not reach it. */
const FINISH_DELAY_MS = 800;

export interface WorksheetActions {
  /** True from the last set until the worksheet closes by itself. */
  isFinishing: boolean;
  logSet: () => void;
  skipSet: () => void;
  clearSet: () => void;
  finishWorksheet: () => void;
}

/** These bypass `useAction`, which drops a press during a write: the editor queues each one instead. */
export function useWorksheetActions(editor: WorksheetEditor): WorksheetActions {
  const { t } = useLocalization();
  const { haptics, system } = useStores().services;
  const { showToast, showError } = useFeedback();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { workoutKey } = useRoute<ScreenProps['route']>().params;
  const [isFinishing, setIsFinishing] = useState(false);

  useFocusEffect(useCallback(() => system.keepAwake(), [system]));
  useEffect(
    () => navigation.addListener('focus', () => void editor.reload().catch(showError)),
    [navigation, editor, showError],
  );

  const finishWorksheet = useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.getState().routes.at(-2)?.name === 'WorkoutLog') navigation.goBack();
    else navigation.replace('WorkoutLog', workoutKey);
  }, [navigation, workoutKey]);

  useEffect(() => {
    if (!isFinishing) return undefined;
    const timeoutId = setTimeout(() => {
      setIsFinishing(false);
      // The user may have reopened a set during the delay.
      if (editor.state.getState().activeRowId === null) finishWorksheet();
    }, FINISH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isFinishing, editor, finishWorksheet]);

  function handleOutcome(outcome: RecordOutcome): void {
    if (outcome === 'recorded') haptics.playSelection();
    if (outcome !== 'finished') return;
    const count = countPersonalBests(editor.state.getState().rows);
    showToast({ message: count > 0 ? t('worksheet.finishedWithBests', { count }) : t('worksheet.finished') });
    setIsFinishing(true);
  }

  return {
    isFinishing,
    logSet: () => void editor.logSet().then(handleOutcome, showError),
    skipSet: () => void editor.skipSet().then(handleOutcome, showError),
    clearSet: () => void editor.clearSet().catch(showError),
    finishWorksheet,
  };
}
