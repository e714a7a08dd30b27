import type { ScanParams } from '../../navigation/params/scan';
import type { ScreenRegistry } from '../../navigation/routes';
import { AddProductScreen } from './AddProductScreen';
import { ProductDetailScreen } from './ProductDetailScreen';
import { ReportProductErrorScreen } from './ReportProductErrorScreen';
import { ScanForMealScreen } from './ScanForMealScreen';
import { ScanHistoryScreen } from './ScanHistoryScreen';

export const SCAN_SCREENS: ScreenRegistry<ScanParams> = {
  ScanForMeal: { getComponent: () => ScanForMealScreen },
  ScanHistory: { getComponent: () => ScanHistoryScreen },
  AddProduct: { getComponent: () => AddProductScreen },
  ProductDetail: { getComponent: () => ProductDetailScreen },
  ReportProductError: { getComponent: () => ReportProductErrorScreen },
};
