import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryColors, colors, radii } from '@/constants/theme';
import { findCatalogWorkout } from '@/lib/program/workoutCatalog';

export function CategoryDot({ workoutName }: { workoutName: string }): ReactElement {
  const category = findCatalogWorkout(workoutName)?.category;
  return (
    <View
      style={[styles.dot, { backgroundColor: category ? categoryColors[category] : colors.skippedCell }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
