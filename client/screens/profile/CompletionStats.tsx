export function CompletionStats(_props: { workoutCount: number }): null {
  return null;
}
