export function TotalTile(): null {
  return null;
}
