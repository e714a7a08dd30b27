import type { LocalDate } from '@fuelmark/domain/dates';
import type { OwnFood } from '@fuelmark/domain/meals';
import type { MealSlot } from '@fuelmark/domain/nutrition';
import type { Photo } from '../../services/media/photoPicker';

export interface MealTarget {
  date: LocalDate;
  slot: MealSlot;
}

export type MealsParams = {
  /** With `productId` or `ownFoodId`, opens that food's portion sheet. */
  LogMeal: Partial<MealTarget> & { productId?: string; ownFoodId?: string };
  /** Edits `food`, or else creates one whose name starts as `name`. */
  OwnFood: { food?: OwnFood; name?: string };
  QuickAdd: MealTarget & { photo?: Photo };
  Targets: undefined;
  TargetCalculator: undefined;
  Trends: undefined;
};
