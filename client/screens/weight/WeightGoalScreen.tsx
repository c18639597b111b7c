export function WeightGoalScreen(): null {
  return null;
}
