import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PromptCard } from '@/components/PromptCard';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores, useToday } from '@/hooks/useStores';
import type { CheckIn, CheckInItem } from '@/lib/measurements/checkIns';
import type { Translate } from '@/lib/settings/types';
import { CHECK_IN_TOPICS, loadPendingCheckIn } from '@/store/checkIns';
import { dismissPrompt } from '@/store/prompts';

function formatMissingItems(missingItems: readonly CheckInItem[], t: Translate): string {
  const [first, second, third] = missingItems.map((item) => t(`checkIns.items.${item}`));
  if (third) return t('checkIns.recordThree', { first, second, third });
  return second ? t('checkIns.recordTwo', { first, second }) : t('checkIns.recordOne', { first });
}

function CheckInCard({
  id,
  programId,
  kind,
  dayIndex,
  missingItems,
  measurementDayId,
  measurementDate,
}: CheckIn): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const navigation = useNavigation();
  const { runAction } = useAction();
  const today = useToday();
  // Adding to an earlier day would misdate what is recorded now.
  const entryParams = measurementDayId && measurementDate === today ? { measurementDayId } : undefined;
  const needsOnlyFitTest = missingItems.every((item) => item === 'fitTest');

  function openForm(): void {
    if (needsOnlyFitTest) navigation.navigate('FitTestEntry');
    else navigation.navigate('MeasurementEntry', entryParams);
  }

  return (
    <PromptCard
      icon={needsOnlyFitTest ? 'activity' : 'camera'}
      title={t(`checkIns.titles.${kind}`, { dayIndex })}
      subtitle={formatMissingItems(missingItems, t)}
      onPress={openForm}
      onDismiss={() => runAction(() => dismissPrompt(stores, programId, id))}
    />
  );
}

/** A suggestion, so it stays hidden when its read fails. The tile beside it reports the failure. */
export function CheckInPrompt(): ReactElement | null {
  const query = useQuery(CHECK_IN_TOPICS, loadPendingCheckIn);
  return query.status === 'ready' && query.data ? <CheckInCard {...query.data} /> : null;
}
