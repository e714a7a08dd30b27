import type { BarcodeKeys } from '@fuelmark/domain/barcodes';
import type { MealTarget } from './meals';

export type ScanParams = {
  /** The scanner over Log Meal. It returns there with the product's id. */
  ScanForMeal: { mealTarget: MealTarget };
  ScanHistory: undefined;
  AddProduct: { barcodeKeys: BarcodeKeys; mealTarget?: MealTarget };
  /** Shows the provisional result while `productId` has a confirmed draft. */
  ProductDetail: { productId: string };
  ReportProductError: { productId: string };
};
