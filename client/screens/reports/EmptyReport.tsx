import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLocalization } from '@/hooks/useStores';
import { REPORT_OPTIONS, resolveProgram } from '@/lib/reports/selection';
import type { LoadedReport } from '@/store/reports';

import type { ChangeFilter } from './useReportFilter';

const CAUSES = {
  fitness: { illustration: 'photos', routeName: 'MeasurementEntry' },
  weight: { illustration: 'chart', routeName: 'WeightEntry' },
  program: { illustration: 'grid', routeName: 'ProgramSetup' },
  selection: { illustration: 'document', routeName: null },
} as const;

function getCause({ selection, programs }: LoadedReport): keyof typeof CAUSES {
  const { kind, range } = selection;
  const hasProgram = resolveProgram(selection, programs) !== null;
  if (kind === 'workouts' || kind === 'journey') return hasProgram ? 'selection' : 'program';
  return hasProgram || range ? 'selection' : kind;
}

export function EmptyReport({
  loaded,
  onChange,
}: {
  loaded: LoadedReport;
  onChange: ChangeFilter;
}): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const cause = getCause(loaded);
  const { illustration, routeName } = CAUSES[cause];

  function clearFilter(): void {
    const { kind, programId } = loaded.selection;
    onChange({ period: 'all', programId: REPORT_OPTIONS[kind].allowsAllPrograms ? null : programId });
  }

  return (
    <EmptyState
      illustration={illustration}
      title={t(`reports.empty.${cause}.title`)}
      message={t(`reports.empty.${cause}.message`)}
    >
      <Button
        label={t(`reports.empty.${cause}.action`)}
        onPress={routeName ? () => navigation.navigate(routeName) : clearFilter}
      />
    </EmptyState>
  );
}
