import type { MealsParams } from '../../navigation/params/meals';
import type { ScreenRegistry } from '../../navigation/routes';

export const MEALS_SCREENS: ScreenRegistry<MealsParams> = {};
