import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useFileCleanup } from '@/hooks/useFileCleanup';
import { usePhotoRecovery } from '@/screens/measurements/usePhotoRecovery';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { useReminderSync } from '@/screens/reminder/useReminderSync';

import { lazyScreens } from './lazyScreens';
import type { MainTabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<MainTabParamList>();

export function MainTabs(): ReactElement {
  useReminderSync();
  usePhotoRecovery();
  useFileCleanup();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Profile" component={ProfileScreen} />
      <Tabs.Screen name="Schedule" getComponent={lazyScreens.getSchedule} />
      <Tabs.Screen name="FocusPoints" getComponent={lazyScreens.getFocusPoints} />
      <Tabs.Screen name="WeightDiary" getComponent={lazyScreens.getWeightDiary} />
      <Tabs.Screen name="Reports" getComponent={lazyScreens.getReports} />
    </Tabs.Navigator>
  );
}
