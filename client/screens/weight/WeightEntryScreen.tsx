export function WeightEntryScreen(): null {
  return null;
}
