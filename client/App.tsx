import type { Services } from '@/services/types';

export function App(_props: { services: Services }): null {
  return null;
}
