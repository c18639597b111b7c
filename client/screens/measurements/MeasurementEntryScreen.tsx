import { useCallback, type ReactElement } from 'react';

import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization } from '@/hooks/useStores';
import type { RootScreenProps } from '@/navigation/routes';
import { loadMeasurementForm } from '@/store/measurementEntry';
import type { Stores } from '@/store/stores';

import { MeasurementForm } from './MeasurementForm';

export function MeasurementEntryScreen({ route }: RootScreenProps<'MeasurementEntry'>): ReactElement {
  const { t } = useLocalization();
  const recoveredDraft = route.params?.draft;
  const dayId = route.params?.measurementDayId ?? recoveredDraft?.measurementDayId ?? null;
  const query = useQuery(
    [],
    useCallback((stores: Stores) => loadMeasurementForm(stores, dayId), [dayId]),
  );
  return (
    <QueryView
      query={query}
      renderFrame={(state) => (
        <Screen header={<StackHeader title={t('measurements.title')} exit="close" />}>{state}</Screen>
      )}
    >
      {(formData) => (
        // A second tap replaces the route's params, and one day's input must not be saved over another day.
        <MeasurementForm key={formData.existing?.id} {...formData} recoveredDraft={recoveredDraft} />
      )}
    </QueryView>
  );
}
