import { MAX_DIFFICULTY } from '@/constants/limits';
import { categoryColors, colors } from '@/constants/theme';
import { roundToDecimals } from '@/lib/numbers/numberFormat';
import { getWeekIndex } from '@/lib/program/schedules';
import { INTENSITIES, type WorkoutEntry } from '@/lib/program/types';
import { findCatalogWorkout, isRest, type WorkoutCategory } from '@/lib/program/workoutCatalog';

import type { ReportContext } from '../context';
import type { Bar, BarsSection } from '../model';

interface Group {
  label: string;
  color: string;
  includesEntry: (entry: WorkoutEntry) => boolean;
}

const CATEGORIES = Object.keys(categoryColors) as WorkoutCategory[];

/** Leaves out the groups without entries. The largest group fills the bar. */
function countByGroup(entries: readonly WorkoutEntry[], groups: readonly Group[]): Bar[] {
  const counts = groups
    .map(({ label, color, includesEntry }) => ({ label, color, value: entries.filter(includesEntry).length }))
    .filter(({ value }) => value > 0);
  const maxCount = Math.max(...counts.map(({ value }) => value));
  return counts.map((count) => ({ ...count, text: String(count.value), fraction: count.value / maxCount }));
}

function countByCategory({ t }: ReportContext, entries: readonly WorkoutEntry[]): Bar[] {
  return countByGroup(
    entries,
    [...CATEGORIES, undefined].map((category) => ({
      label: category ? t(`program.categories.${category}`) : t('reports.journey.otherCategory'),
      color: category ? categoryColors[category] : colors.outline,
      includesEntry: ({ workoutName }) => findCatalogWorkout(workoutName)?.category === category,
    })),
  );
}

function countByIntensity({ t }: ReportContext, entries: readonly WorkoutEntry[]): Bar[] {
  return countByGroup(
    entries,
    INTENSITIES.map((intensity) => ({
      label: t(`program.intensities.${intensity}`),
      color: colors.accent,
      includesEntry: (entry) => entry.intensity === intensity,
    })),
  );
}

function averageDifficultyByWeek({ t }: ReportContext, entries: readonly WorkoutEntry[]): Bar[] {
  const ratingsByWeek = new Map<number, number[]>();
  for (const { dayIndex, difficulty } of entries) {
    if (difficulty === null) continue;
    const weekIndex = getWeekIndex(dayIndex);
    ratingsByWeek.set(weekIndex, [...(ratingsByWeek.get(weekIndex) ?? []), difficulty]);
  }
  return [...ratingsByWeek].map(([weekIndex, ratings]) => {
    const value = roundToDecimals(ratings.reduce((sum, rating) => sum + rating) / ratings.length, 1);
    return {
      label: t('program.week', { weekIndex }),
      color: colors.accent,
      value,
      text: value.toFixed(1),
      fraction: value / MAX_DIFFICULTY,
    };
  });
}

/** Covers the done workouts in `allEntries`, which is in day order, and leaves out days spent resting. */
export function createWorkoutBars(
  context: ReportContext,
  allEntries: readonly WorkoutEntry[],
): BarsSection[] {
  const { t } = context;
  const entries = allEntries.filter(({ status, workoutName }) => status === 'done' && !isRest(workoutName));
  const sections: BarsSection[] = [
    {
      type: 'bars',
      title: t('reports.sections.categories'),
      isCompact: true,
      bars: countByCategory(context, entries),
    },
    {
      type: 'bars',
      title: t('reports.sections.intensities'),
      isCompact: true,
      bars: countByIntensity(context, entries),
    },
    {
      type: 'bars',
      title: t('reports.sections.difficulty'),
      caption: t('reports.journey.difficultyScale'),
      bars: averageDifficultyByWeek(context, entries),
    },
  ];
  return sections.filter(({ bars }) => bars.length > 0);
}
