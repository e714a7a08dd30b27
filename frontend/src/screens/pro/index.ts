import type { ProParams } from '../../navigation/params/pro';
import type { ScreenRegistry } from '../../navigation/routes';
import { GeneratedWorkoutScreen } from './GeneratedWorkoutScreen';
import { GenerateScreen } from './GenerateScreen';

export const PRO_SCREENS: ScreenRegistry<ProParams> = {
  Generate: { getComponent: () => GenerateScreen },
  GeneratedWorkout: { getComponent: () => GeneratedWorkoutScreen },
};
