export function ExerciseListScreen(): null {
  return null;
}
