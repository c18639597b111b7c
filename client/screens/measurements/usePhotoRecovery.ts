import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useLocalization, useStores } from '@/hooks/useStores';
import { recoverPhotos, type RecoveredDraft } from '@/store/photos';

/** Once per launch, reopens a measurement form that the last launch left open, and deletes orphan photos. */
export function usePhotoRecovery(): void {
  const stores = useStores();
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { showToast } = useFeedback();

  const reopenForm = useEffectEvent(({ draft, hasCaptureFailed }: RecoveredDraft) => {
    navigation.navigate('MeasurementEntry', { draft });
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
