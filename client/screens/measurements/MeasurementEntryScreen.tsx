export function MeasurementEntryScreen(): null {
  return null;
}
