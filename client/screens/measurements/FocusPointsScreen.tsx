export function FocusPointsScreen(): null {
  return null;
}
