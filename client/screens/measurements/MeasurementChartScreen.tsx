export function MeasurementChartScreen(): null {
  return null;
}
