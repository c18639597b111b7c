import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useLocalization, useStores } from '@/hooks/useStores';
import type { RootStackParamList } from '@/navigation/routes';
import { recoverPhotos, type RecoveredDraft } from '@/store/photos';

/** Once per launch, reopens a measurement form that the last launch left open, and deletes orphan photos. */
export function usePhotoRecovery(): void {
  const stores = useStores();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { t } = useLocalization();
  const { showToast } = useFeedback();

  const reopenForm = useEffectEvent(({ draft, hasCaptureFailed }: RecoveredDraft) => {
    // `navigate` would reuse a form that the user has opened since launch, which would ignore the draft.
    navigation.push('MeasurementEntry', { draft });
    showToast(
      hasCaptureFailed
        ? { tone: 'error', message: t('photos.captureLost') }
        : { message: t('photos.draftRecovered') },
    );
  });

  useEffect(() => {
    // The timeout lets Profile draw first. A failure leaves the draft and the files for the next launch.
    const timeoutId = setTimeout(() => void Promise.allSettled([recoverPhotos(stores, reopenForm)]));
    return () => clearTimeout(timeoutId);
  }, [stores]);
}
