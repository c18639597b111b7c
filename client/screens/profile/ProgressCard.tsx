import { useEffect, useRef, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DayGrid } from '@/components/DayGrid';
import { Column, Row } from '@/components/Layout';
import { useLocalization, useToday } from '@/hooks/useStores';
import { formatDaysDone, formatScheduleName } from '@/lib/program/names';
import { getFinishDate } from '@/lib/program/pace';
import type { ProgramProgress } from '@/lib/program/progress';
import type { Program } from '@/lib/program/types';

/** Pulses when `percent` changes. */
function AnimatedPercent({ percent }: { percent: number }): ReactElement {
  const scale = useSharedValue(1);
  const previousPercent = useRef(percent);
  useEffect(() => {
    if (percent === previousPercent.current) return;
    previousPercent.current = percent;
    scale.set(withSequence(withTiming(1.2, { duration: 140 }), withTiming(1, { duration: 260 })));
  }, [percent, scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={style}>
      <AppText variant="display">{`${percent}%`}</AppText>
    </Animated.View>
  );
}

export function ProgressCard({
  program,
  progress,
}: {
  program: Program;
  progress: ProgramProgress;
}): ReactElement {
  const { t, dates } = useLocalization();
  const today = useToday();
  const daysDone = formatDaysDone(progress, t);
  const finishDate = getFinishDate(progress, program.startDate, today);

  function describeLastWorkout(): string {
    const date = progress.lastWorkoutDate;
    if (date === null) return t('profile.noWorkoutYet');
    return date === today
      ? t('profile.lastWorkoutToday')
      : t('profile.lastWorkout', { date: dates.formatDate(date) });
  }

  return (
    <Card>
      <Row>
        <Column fills>
          <AppText variant="subheading" role="heading">
            {formatScheduleName(program, t)}
          </AppText>
          <AppText variant="caption">{daysDone}</AppText>
        </Column>
        <AnimatedPercent percent={progress.percent} />
      </Row>
      <DayGrid
        states={progress.days.map(({ state }) => state)}
        summary={t('profile.gridSummary', { daysDone })}
      />
      <Row wraps justify="space-between" gap="xs">
        <AppText variant="caption">{describeLastWorkout()}</AppText>
        {finishDate !== null && (
          <AppText variant="caption">
            {t('profile.finishDate', { date: dates.formatDate(finishDate) })}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
