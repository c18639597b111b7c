export function WeightDiaryScreen(): null {
  return null;
}
