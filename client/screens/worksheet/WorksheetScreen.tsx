export function WorksheetScreen(): null {
  return null;
}
