import type { MealTarget } from './meals';

export type ScanParams = {
  /** The scanner over Log Meal. It returns there with the product's id. */
  ScanForMeal: { mealTarget: MealTarget };
  ScanHistory: undefined;
  AddProduct: { barcode: string; mealTarget?: MealTarget };
  ProductDetail: { productId: string };
  ReportProductError: { productId: string };
};
