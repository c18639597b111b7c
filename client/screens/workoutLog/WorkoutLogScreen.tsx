export function WorkoutLogScreen(): null {
  return null;
}
