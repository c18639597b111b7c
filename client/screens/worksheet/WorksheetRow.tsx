import type { RootStackParamList } from '@/navigation/routes';

export function WorksheetRow(_props: RootStackParamList['Worksheet']): null {
  return null;
}
