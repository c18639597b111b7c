export function FitTestList(): null {
  return null;
}
