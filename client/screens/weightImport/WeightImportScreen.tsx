export function WeightImportScreen(): null {
  return null;
}
