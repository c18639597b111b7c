export function ExerciseEntryScreen(): null {
  return null;
}
