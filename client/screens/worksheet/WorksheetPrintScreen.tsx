export function WorksheetPrintScreen(): null {
  return null;
}
