import { useNavigation, type Route } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useStores } from '@/hooks/useStores';
import { getProgress } from '@/lib/program/progress';
import type { WorkoutKey } from '@/lib/program/types';
import type { RootStackParamList } from '@/navigation/routes';
import { watchReminder } from '@/store/reminder';

function isLogOfDay(route: Route<string>, { programId, dayIndex }: WorkoutKey): boolean {
  if (route.name !== 'WorkoutLog') return false;
  const openKey = route.params as RootStackParamList['WorkoutLog'];
  return openKey.programId === programId && openKey.dayIndex === dayIndex;
}

/** Keeps the reminder current and opens the next workout when it is tapped. Call once, in the Main screen. */
export function useReminderSync(): void {
  const stores = useStores();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();

  useEffect(() => watchReminder(stores), [stores]);

  useEffect(() => {
    function openNextWorkout(): void {
      // The notification may be older than the last entry, so its text is not used.
      const { log } = stores.program.getState();
      const key = log && getProgress(log).nextWorkout?.key;
      const { routes } = navigation.getState();
      // A second form for the same day could overwrite what the first one saves.
      if (!key || routes.some((route) => isLogOfDay(route, key))) return;
      // A workout saved during a restore would be in neither the safety backup nor the restored notebook.
      if (routes.some(({ name }) => name === 'Restore')) return;
      // `push` keeps an open form and its input underneath, where `navigate` could reuse its screen.
      navigation.push('WorkoutLog', key);
    }

    return stores.services.notifications.subscribeToTaps(openNextWorkout);
  }, [stores, navigation]);
}
