import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { LoadingState, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores, useUnits } from '@/hooks/useStores';
import type { Report } from '@/lib/reports/model';
import type { MainTabParamList } from '@/navigation/routes';
import { loadReport } from '@/store/reports';
import type { Topic } from '@/store/stores';

import { EmptyReport } from './EmptyReport';
import { ReportActions } from './ReportActions';
import { ReportFilters } from './ReportFilters';
import { ReportPreview } from './ReportPreview';
import { useIsProlonged } from './useIsProlonged';
import { useReportFilter } from './useReportFilter';

const TOPICS: readonly Topic[] = ['programs', 'measurements', 'fitTests', 'weights', 'worksheets'];

export function ReportsScreen(): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const localization = useLocalization();
  const units = useUnits();
  const journeyProgramId = useRoute<RouteProp<MainTabParamList, 'Reports'>>().params?.journeyProgramId;
  const { filter, selection, changeFilter } = useReportFilter(journeyProgramId);
  const load = useCallback(
    () => loadReport(stores, selection, localization, units),
    [stores, selection, localization, units],
  );
  const query = useQuery(TOPICS, load);
  const loaded = query.status === 'ready' ? query.data : null;
  const report = loaded?.report ?? null;
  // After a change of selection, the previous report stays on screen unless the next one takes long.
  const isWaiting = useIsProlonged(loaded !== null && loaded.selection !== selection);
  const { t } = localization;

  // The report on screen can belong to the previous selection, which may have included photos.
  async function loadSelectedReport(): Promise<Report | null> {
    return (await load()).report;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('reports.title')}
          action={
            <IconButton
              icon="folder"
              label={t('exports.title')}
              onPress={() => navigation.navigate('Exports')}
            />
          }
        />
      }
      footer={report && <ReportActions getReport={loadSelectedReport} isDisabled={isWaiting} />}
    >
      <ReportPreview
        // A report that is opened from another screen starts at the top.
        key={journeyProgramId}
        report={isWaiting ? null : report}
        header={
          <ReportFilters
            filter={filter}
            programs={loaded?.programs ?? []}
            hasPhotos={loaded?.hasPhotos ?? false}
            onChange={changeFilter}
          />
        }
        placeholder={
          <QueryView query={query}>
            {(data) => (isWaiting ? <LoadingState /> : <EmptyReport loaded={data} onChange={changeFilter} />)}
          </QueryView>
        }
      />
    </Screen>
  );
}
