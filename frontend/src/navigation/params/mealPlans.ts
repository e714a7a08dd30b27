import type { Photo } from '../../services/media/photoPicker';
import type { MealTarget } from './meals';

export type MealPlansParams = {
  MealPlan: undefined;
  NewMealPlan: undefined;
  ShoppingList: undefined;
  PlatePhoto: MealTarget & { photo: Photo };
};
