import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Logo, Wordmark } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { useCurrentLog, useLocalization } from '@/hooks/useStores';
import { getProgress } from '@/lib/program/progress';
import type { ProgramLog } from '@/lib/program/types';
import { BackupPrompt } from '@/screens/backup/BackupPrompt';
import { CheckInPrompt } from '@/screens/measurements/CheckInPrompt';
import { TotalTile } from '@/screens/measurements/TotalTile';
import { WeightTile } from '@/screens/weight/WeightTile';

import { CompletedCard } from './CompletedCard';
import { NextWorkoutCard } from './NextWorkoutCard';
import { NoProgramState } from './NoProgramState';
import { ProgressCard } from './ProgressCard';

function ProgramOverview({ log }: { log: ProgramLog }): ReactElement {
  const progress = useMemo(() => getProgress(log), [log]);
  const { nextDay, nextWorkout } = progress;
  return (
    <>
      {nextDay && nextWorkout ? (
        <NextWorkoutCard program={log.program} progress={progress} day={nextDay} workout={nextWorkout} />
      ) : (
        <CompletedCard log={log} progress={progress} />
      )}
      <CheckInPrompt />
      <ProgressCard program={log.program} progress={progress} />
      <Row gap="md" align="stretch" wraps>
        <WeightTile />
        <TotalTile />
      </Row>
      <BackupPrompt />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const log = useCurrentLog();
  return (
    <Screen
      header={
        <TabHeader
          title={
            <Row>
              <Logo size={28} />
              <Wordmark variant="heading" />
            </Row>
          }
          action={
            <IconButton
              icon="settings"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      {log ? <ProgramOverview key={log.program.id} log={log} /> : <NoProgramState />}
    </Screen>
  );
}
