import { useState, type ReactElement } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { TabHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SelectButton } from '@/components/SelectButton';
import { useProgramLog } from '@/hooks/useProgramLog';
import { useQuery } from '@/hooks/useQuery';
import { useCurrentLog, useLocalization } from '@/hooks/useStores';
import { formatScheduleName, joinDetails } from '@/lib/program/names';
import type { Program } from '@/lib/program/types';
import { NoProgramState } from '@/screens/profile/NoProgramState';
import { loadPrograms } from '@/store/programs';

import { ResumeBar } from './ResumeBar';
import { ScheduleList } from './ScheduleList';

function ProgramSchedule({ programId }: { programId: string }): ReactElement {
  return <QueryView query={useProgramLog(programId)}>{(log) => <ScheduleList log={log} />}</QueryView>;
}

function ScheduleContent({ currentProgram }: { currentProgram: Program | null }): ReactElement {
  const { t, dates } = useLocalization();
  const { showMenu } = useFeedback();
  const [selectedProgramId, setSelectedProgramId] = useState<string | null>(null);
  const programsQuery = useQuery(['programs'], loadPrograms);
  const programs = programsQuery.status === 'ready' ? programsQuery.data : [];
  const program = programs.find(({ id }) => id === selectedProgramId) ?? currentProgram;

  function openPicker(): void {
    showMenu({
      title: t('schedule.programs'),
      items: programs.map((option) => ({
        label: formatScheduleName(option, t),
        subtitle: joinDetails([
          t(`program.statuses.${option.status}`),
          t('schedule.started', { date: dates.formatFullDate(option.startDate) }),
        ]),
        isSelected: option.id === program?.id,
        onPress: () => setSelectedProgramId(option.id),
      })),
    });
  }

  const picker = (program !== null || programs.length > 0) && (
    <SelectButton
      appearance="chip"
      label={t('schedule.program')}
      value={program ? formatScheduleName(program, t) : t('schedule.chooseProgram')}
      onPress={openPicker}
    />
  );

  function renderContent(): ReactElement {
    if (program && programsQuery.status !== 'error')
      return <ProgramSchedule key={program.id} programId={program.id} />;
    return <QueryView query={programsQuery}>{() => <NoProgramState />}</QueryView>;
  }

  return (
    <Screen
      header={<TabHeader title={t('schedule.title')} action={picker} />}
      footer={program?.status === 'archived' && <ResumeBar program={program} />}
      isScrollable={program === null}
    >
      {renderContent()}
    </Screen>
  );
}

export function ScheduleScreen(): ReactElement {
  const currentProgram = useCurrentLog()?.program ?? null;
  // The key returns the picker to the current program when that changes.
  return <ScheduleContent key={currentProgram?.id} currentProgram={currentProgram} />;
}
