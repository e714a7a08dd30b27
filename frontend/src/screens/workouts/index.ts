import type { WorkoutsParams } from '../../navigation/params/workouts';
import type { ScreenRegistry } from '../../navigation/routes';
import { ActiveWorkoutScreen } from './active/ActiveWorkoutScreen';
import { WorkoutCalendarScreen } from './history/WorkoutCalendarScreen';
import { ImportWorkoutsScreen } from './import/ImportWorkoutsScreen';
import { LogWorkoutScreen } from './log/LogWorkoutScreen';
import { WorkoutLogScreen } from './log/WorkoutLogScreen';
import { WorkoutSummaryScreen } from './log/WorkoutSummaryScreen';
import { ExerciseProgressScreen } from './progress/ExerciseProgressScreen';
import { ProgressScreen } from './progress/ProgressScreen';
import { EditSavedWorkoutScreen } from './saved/EditSavedWorkoutScreen';
import { SavedWorkoutScreen } from './saved/SavedWorkoutScreen';
import { SavedWorkoutsScreen } from './saved/SavedWorkoutsScreen';

export const WORKOUTS_SCREENS: ScreenRegistry<WorkoutsParams> = {
  ActiveWorkout: { getComponent: () => ActiveWorkoutScreen, isModal: true },
  LogWorkout: { getComponent: () => LogWorkoutScreen, isModal: true },
  WorkoutSummary: { getComponent: () => WorkoutSummaryScreen, isModal: true },
  WorkoutLog: { getComponent: () => WorkoutLogScreen },
  WorkoutCalendar: { getComponent: () => WorkoutCalendarScreen },
  SavedWorkouts: { getComponent: () => SavedWorkoutsScreen },
  SavedWorkout: { getComponent: () => SavedWorkoutScreen },
  EditSavedWorkout: { getComponent: () => EditSavedWorkoutScreen, isModal: true },
  Progress: { getComponent: () => ProgressScreen },
  ExerciseProgress: { getComponent: () => ExerciseProgressScreen },
  ImportWorkouts: { getComponent: () => ImportWorkoutsScreen },
};
