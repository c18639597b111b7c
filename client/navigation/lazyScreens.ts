// Each screen's module, and the code that only it imports, is evaluated when the screen first opens.

export const lazyScreens = {
  getSchedule: () =>
    (require('@/screens/schedule/ScheduleScreen') as typeof import('@/screens/schedule/ScheduleScreen'))
      .ScheduleScreen,
  getProgramSetup: () =>
    (require('@/screens/setup/ProgramSetupScreen') as typeof import('@/screens/setup/ProgramSetupScreen'))
      .ProgramSetupScreen,
  getWorkoutLog: () =>
    (
      require('@/screens/workoutLog/WorkoutLogScreen') as typeof import('@/screens/workoutLog/WorkoutLogScreen')
    ).WorkoutLogScreen,
  getSettings: () =>
    (require('@/screens/settings/SettingsScreen') as typeof import('@/screens/settings/SettingsScreen'))
      .SettingsScreen,
  getAbout: () =>
    (require('@/screens/settings/AboutScreen') as typeof import('@/screens/settings/AboutScreen'))
      .AboutScreen,
  getReminder: () =>
    (require('@/screens/reminder/ReminderScreen') as typeof import('@/screens/reminder/ReminderScreen'))
      .ReminderScreen,
  getFocusPoints: () =>
    (
      require('@/screens/measurements/FocusPointsScreen') as typeof import('@/screens/measurements/FocusPointsScreen')
    ).FocusPointsScreen,
  getMeasurementEntry: () =>
    (
      require('@/screens/measurements/MeasurementEntryScreen') as typeof import('@/screens/measurements/MeasurementEntryScreen')
    ).MeasurementEntryScreen,
  getMeasurementChart: () =>
    (
      require('@/screens/measurements/MeasurementChartScreen') as typeof import('@/screens/measurements/MeasurementChartScreen')
    ).MeasurementChartScreen,
  getPhotoViewer: () =>
    (
      require('@/screens/measurements/PhotoViewerScreen') as typeof import('@/screens/measurements/PhotoViewerScreen')
    ).PhotoViewerScreen,
  getComparison: () =>
    (
      require('@/screens/measurements/ComparisonScreen') as typeof import('@/screens/measurements/ComparisonScreen')
    ).ComparisonScreen,
  getFitTestEntry: () =>
    (
      require('@/screens/fitTests/FitTestEntryScreen') as typeof import('@/screens/fitTests/FitTestEntryScreen')
    ).FitTestEntryScreen,
  getWeightDiary: () =>
    (require('@/screens/weight/WeightDiaryScreen') as typeof import('@/screens/weight/WeightDiaryScreen'))
      .WeightDiaryScreen,
  getWeightEntry: () =>
    (require('@/screens/weight/WeightEntryScreen') as typeof import('@/screens/weight/WeightEntryScreen'))
      .WeightEntryScreen,
  getWeightGoal: () =>
    (require('@/screens/weight/WeightGoalScreen') as typeof import('@/screens/weight/WeightGoalScreen'))
      .WeightGoalScreen,
  getWorksheet: () =>
    (require('@/screens/worksheet/WorksheetScreen') as typeof import('@/screens/worksheet/WorksheetScreen'))
      .WorksheetScreen,
  getExerciseList: () =>
    (
      require('@/screens/worksheet/ExerciseListScreen') as typeof import('@/screens/worksheet/ExerciseListScreen')
    ).ExerciseListScreen,
  getExerciseHistory: () =>
    (
      require('@/screens/worksheet/ExerciseHistoryScreen') as typeof import('@/screens/worksheet/ExerciseHistoryScreen')
    ).ExerciseHistoryScreen,
  getWorksheetPrint: () =>
    (
      require('@/screens/worksheet/WorksheetPrintScreen') as typeof import('@/screens/worksheet/WorksheetPrintScreen')
    ).WorksheetPrintScreen,
  getExerciseEntry: () =>
    (
      require('@/screens/worksheet/ExerciseEntryScreen') as typeof import('@/screens/worksheet/ExerciseEntryScreen')
    ).ExerciseEntryScreen,
  getReports: () =>
    (require('@/screens/reports/ReportsScreen') as typeof import('@/screens/reports/ReportsScreen'))
      .ReportsScreen,
  getExports: () =>
    (require('@/screens/reports/ExportsScreen') as typeof import('@/screens/reports/ExportsScreen'))
      .ExportsScreen,
  getBackup: () =>
    (require('@/screens/backup/BackupScreen') as typeof import('@/screens/backup/BackupScreen')).BackupScreen,
  getRestore: () =>
    (require('@/screens/backup/RestoreScreen') as typeof import('@/screens/backup/RestoreScreen'))
      .RestoreScreen,
  getRecovery: () =>
    (require('@/screens/backup/RecoveryScreen') as typeof import('@/screens/backup/RecoveryScreen'))
      .RecoveryScreen,
  getWeightImport: () =>
    (
      require('@/screens/weightImport/WeightImportScreen') as typeof import('@/screens/weightImport/WeightImportScreen')
    ).WeightImportScreen,
};
