export function FitTestEntryScreen(): null {
  return null;
}
