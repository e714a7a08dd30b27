import type { MealsParams } from '../../navigation/params/meals';
import type { ScreenRegistry } from '../../navigation/routes';
import { LogMealScreen } from './logMeal/LogMealScreen';
import { OwnFoodScreen } from './logMeal/OwnFoodScreen';
import { QuickAddScreen } from './logMeal/QuickAddScreen';
import { TargetCalculatorScreen } from './targets/TargetCalculatorScreen';
import { TargetsScreen } from './targets/TargetsScreen';
import { TrendsScreen } from './trends/TrendsScreen';

export const MEALS_SCREENS: ScreenRegistry<MealsParams> = {
  LogMeal: { getComponent: () => LogMealScreen, isModal: true },
  OwnFood: { getComponent: () => OwnFoodScreen },
  QuickAdd: { getComponent: () => QuickAddScreen },
  Targets: { getComponent: () => TargetsScreen },
  TargetCalculator: { getComponent: () => TargetCalculatorScreen },
  Trends: { getComponent: () => TrendsScreen },
};
