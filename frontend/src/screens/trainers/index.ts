import type { TrainersParams } from '../../navigation/params/trainers';
import type { ScreenRegistry } from '../../navigation/routes';

export const TRAINERS_SCREENS: ScreenRegistry<TrainersParams> = {};
