import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MeasurementDraft, MeasurementField } from '@/lib/measurements/types';
import type { WorkoutKey } from '@/lib/program/types';

export type MainTabParamList = {
  Profile: undefined;
  Schedule: undefined;
  FocusPoints: { section: 'measurements' | 'fitTests' } | undefined;
  WeightDiary: undefined;
  Reports: { journeyProgramId: string } | undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  ProgramSetup: undefined;
  WorkoutLog: WorkoutKey;
  Settings: undefined;
  About: undefined;
  Reminder: undefined;
  MeasurementEntry: { measurementDayId?: string; draft?: MeasurementDraft } | undefined;
  MeasurementChart: { field: MeasurementField | 'total' };
  PhotoViewer: { fileNames: string[]; initialIndex: number };
  Comparison: undefined;
  FitTestEntry: { fitTestId: string } | undefined;
  WeightEntry: { weightEntryId: string } | undefined;
  WeightGoal: undefined;
  Worksheet: { workoutKey: WorkoutKey; workoutName: string };
  ExerciseList: { workoutName: string };
  WorksheetPrint: { workoutName: string };
  ExerciseEntry: { workoutName: string; exerciseId?: string };
  ExerciseHistory: { exerciseId: string };
  Exports: undefined;
  Backup: undefined;
  /** Without parameters, the screen asks for a file. */
  Restore: { safetyBackupFileName: string } | undefined;
  WeightImport: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
