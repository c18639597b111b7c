import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import { lazyScreens } from './lazyScreens';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    card: colors.surface,
    primary: colors.accentText,
  },
};

const SETUP_STATE = { index: 1, routes: [{ name: 'Main' }, { name: 'ProgramSetup' }] };

export function RootNavigator({ opensProgramSetup }: { opensProgramSetup: boolean }): ReactElement {
  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={opensProgramSetup ? SETUP_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="ProgramSetup" getComponent={lazyScreens.getProgramSetup} />
        <Stack.Screen name="Settings" getComponent={lazyScreens.getSettings} />
        <Stack.Screen name="About" getComponent={lazyScreens.getAbout} />
        <Stack.Screen name="Reminder" getComponent={lazyScreens.getReminder} />
        <Stack.Screen name="MeasurementChart" getComponent={lazyScreens.getMeasurementChart} />
        <Stack.Screen name="Comparison" getComponent={lazyScreens.getComparison} />
        <Stack.Screen name="Worksheet" getComponent={lazyScreens.getWorksheet} />
        <Stack.Screen name="WorksheetPrint" getComponent={lazyScreens.getWorksheetPrint} />
        <Stack.Screen name="ExerciseList" getComponent={lazyScreens.getExerciseList} />
        <Stack.Screen name="ExerciseHistory" getComponent={lazyScreens.getExerciseHistory} />
        <Stack.Screen name="Exports" getComponent={lazyScreens.getExports} />
        <Stack.Screen name="Backup" getComponent={lazyScreens.getBackup} />
        <Stack.Screen name="Restore" getComponent={lazyScreens.getRestore} />
        {/* Forms are cards, not modals: on iOS the app's toasts and dialogs cannot cover a native modal. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="ExerciseEntry" getComponent={lazyScreens.getExerciseEntry} />
          <Stack.Screen name="FitTestEntry" getComponent={lazyScreens.getFitTestEntry} />
          <Stack.Screen name="MeasurementEntry" getComponent={lazyScreens.getMeasurementEntry} />
          <Stack.Screen name="PhotoViewer" getComponent={lazyScreens.getPhotoViewer} />
          <Stack.Screen name="WeightEntry" getComponent={lazyScreens.getWeightEntry} />
          <Stack.Screen name="WeightGoal" getComponent={lazyScreens.getWeightGoal} />
          <Stack.Screen name="WeightImport" getComponent={lazyScreens.getWeightImport} />
          <Stack.Screen name="WorkoutLog" getComponent={lazyScreens.getWorkoutLog} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
