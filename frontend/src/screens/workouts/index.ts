import type { WorkoutsParams } from '../../navigation/params/workouts';
import type { ScreenRegistry } from '../../navigation/routes';

export const WORKOUTS_SCREENS: ScreenRegistry<WorkoutsParams> = {};
