export function ExerciseHistoryScreen(): null {
  return null;
}
