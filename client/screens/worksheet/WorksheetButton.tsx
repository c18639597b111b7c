import type { RootStackParamList } from '@/navigation/routes';

export function WorksheetButton(_props: RootStackParamList['Worksheet']): null {
  return null;
}
