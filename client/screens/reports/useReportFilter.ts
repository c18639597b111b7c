import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useToday } from '@/hooks/useStores';
import type { DateRange } from '@/lib/dates/localDates';
import { getPresetRange, type RangePreset, type ReportSelection } from '@/lib/reports/selection';
import type { MainTabParamList } from '@/navigation/routes';

export interface ReportFilter extends Omit<ReportSelection, 'range'> {
  /** A preset stays a name, so that its dates follow the current day. */
  period: RangePreset | DateRange;
}

export type ChangeFilter = (changes: Partial<ReportFilter>) => void;

interface ReportFilterState {
  filter: ReportFilter;
  selection: ReportSelection;
  changeFilter: ChangeFilter;
}

const DEFAULT_FILTER: ReportFilter = {
  kind: 'fitness',
  programId: null,
  period: 'all',
  includesPhotos: false,
};

/** The user's choices. The route's `journeyProgramId` overrides them until the next change. */
export function useReportFilter(journeyProgramId: string | undefined): ReportFilterState {
  const navigation = useNavigation<BottomTabNavigationProp<MainTabParamList, 'Reports'>>();
  const today = useToday();
  const [chosenFilter, setChosenFilter] = useState(DEFAULT_FILTER);

  const filter = useMemo<ReportFilter>(
    () =>
      journeyProgramId ? { ...chosenFilter, kind: 'journey', programId: journeyProgramId } : chosenFilter,
    [chosenFilter, journeyProgramId],
  );
  const selection = useMemo(() => {
    const { period, ...choices } = filter;
    return { ...choices, range: typeof period === 'string' ? getPresetRange(period, today) : period };
  }, [filter, today]);

  function changeFilter(changes: Partial<ReportFilter>): void {
    setChosenFilter({ ...filter, ...changes });
    if (journeyProgramId) navigation.setParams({ journeyProgramId: undefined });
  }

  return { filter, selection, changeFilter };
}
