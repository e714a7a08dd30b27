import type { LocalDate } from '@fuelmark/domain/dates';
import type { MealSlot } from '@fuelmark/domain/nutrition';
import type { Photo } from '../../services/media/photoPicker';

export interface MealTarget {
  date: LocalDate;
  slot: MealSlot;
}

export type MealsParams = {
  /** With `productId`, opens that product's portion sheet. */
  LogMeal: Partial<MealTarget> & { productId?: string };
  QuickAdd: MealTarget & { photo?: Photo };
  Targets: undefined;
};
