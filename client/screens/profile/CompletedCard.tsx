import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HighlightCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { useStartOver } from '@/hooks/useStartOver';
import { useLocalization } from '@/hooks/useStores';
import { countDaysBetween } from '@/lib/dates/localDates';
import { formatScheduleName, joinDetails } from '@/lib/program/names';
import { getLoggedRange, type ProgramProgress } from '@/lib/program/progress';
import type { ProgramLog } from '@/lib/program/types';

import { CompletionStats } from './CompletionStats';

export function CompletedCard({
  log,
  progress,
}: {
  log: ProgramLog;
  progress: ProgramProgress;
}): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const startOver = useStartOver();
  const { program } = log;
  const range = getLoggedRange(log);

  return (
    <HighlightCard>
      <Column gap="xs" style={styles.heading}>
        <Icon name="award" size={44} color="accent" />
        <AppText variant="display" role="heading" align="center">
          {t('profile.completed.title', { name: formatScheduleName({ ...program, bonus: false }, t) })}
        </AppText>
        <AppText color="textSecondary" align="center">
          {joinDetails([
            dates.formatRange(range),
            t('program.dayCount', { count: countDaysBetween(range.from, range.to) + 1 }),
          ])}
        </AppText>
      </Column>
      <CompletionStats workoutCount={progress.workoutCount} />
      <Column gap="sm">
        <Button
          icon="book-open"
          label={t('profile.completed.journey')}
          onPress={() =>
            navigation.navigate('Main', { screen: 'Reports', params: { journeyProgramId: program.id } })
          }
        />
        <Button
          variant="secondary"
          size="small"
          label={t('profile.completed.newProgram')}
          onPress={() => startOver(program)}
        />
      </Column>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
});
