import type { FoodSearch } from '@fuelmark/domain/foodSearch';
import { convertProduct } from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Sheet, SkeletonCards } from '../../../components/ui';
import { useProductQuery } from '../../../hooks/products/useProducts';
import { AddFoodSheet, type AddSheetProps } from './AddFoodSheet';

interface AddProductSheetProps extends AddSheetProps {
  productId: string;
  foodSearch: FoodSearch;
}

/** The portion sheet of a product that the scanner or Product Detail handed over. */
export function AddProductSheet({
  productId,
  foodSearch,
  ...sheetProps
}: AddProductSheetProps): ReactElement {
  const { t } = useTranslation('meals');
  const productQuery = useProductQuery(productId);
  if (productQuery.data) {
    return (
      <AddFoodSheet
        result={foodSearch.getResult(convertProduct(productQuery.data))}
        source="barcode"
        {...sheetProps}
      />
    );
  }
  return (
    <Sheet title={t('logMeal')} onClose={sheetProps.onClose}>
      <QueryView query={productQuery} skeleton={<SkeletonCards heights={[46, 50, 68, 54]} />}>
        {() => <EmptyState icon="barcode-outline" title={t('portion.productMissing')} />}
      </QueryView>
    </Sheet>
  );
}
