import { buildProduct } from '@fuelmark/domain/ingredients';
import type { Product, ProductLabel } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { ProductDetails, ProductDetailsSkeleton } from '../../components/products/ProductDetails';
import {
  Button,
  ButtonRow,
  EmptyState,
  Header,
  IconButton,
  Notice,
  QueryView,
  Screen,
} from '../../components/ui';
import { useFlaggedListQuery, useProductQuery } from '../../hooks/products/useProducts';
import { useProductDrafts } from '../../hooks/scan/useProductDrafts';
import { joinDetails } from '../../i18n/format';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import type { ProductDraft } from '../../store/productDrafts';
import { showErrorToast } from '../../store/toast';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const { productId } = route.params;
  const draft = useProductDrafts().find(({ barcodeKeys }) => barcodeKeys[0] === productId);
  return draft?.label ? (
    <ProvisionalProduct draft={draft} label={draft.label} />
  ) : (
    <SharedProduct productId={productId} />
  );
}

function SharedProduct({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useAppNavigation();
  const productQuery = useProductQuery(productId);
  const product = productQuery.data;

  function shareProduct({ name, brand, tier, flaggedIngredientIds }: Product): void {
    const message = t('detail.shareMessage', {
      name: joinDetails(name, brand),
      tier: t(`common:tiers.${tier}`),
      count: flaggedIngredientIds.length,
    });
    Share.share({ message }).catch(showErrorToast);
  }

  return (
    <Screen
      header={
        <Header
          trailing={
            product && (
              <IconButton
                icon="share-outline"
                label={t('detail.share')}
                onPress={() => shareProduct(product)}
              />
            )
          }
        />
      }
      footer={
        product && (
          <ButtonRow weights={[4, 5]}>
            <Button
              variant="secondary"
              label={t('report.title')}
              onPress={() => navigation.navigate('ReportProductError', { productId })}
            />
            <Button
              label={t('detail.addToLog')}
              // Returns to an open Log Meal, which holds the chosen day and meal.
              onPress={() =>
                navigation.navigate('LogMeal', { productId }, { pop: true, merge: true })
              }
            />
          </ButtonRow>
        )
      }
    >
      <QueryView query={productQuery} skeleton={<ProductDetailsSkeleton />}>
        {() =>
          product ? (
            <ProductDetails product={product} />
          ) : (
            <EmptyState
              icon="barcode-outline"
              title={t('detail.removedTitle')}
              message={t('detail.removedMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

/** Scores a draft on the device, against the cached flagged list. */
function ProvisionalProduct({
  draft,
  label,
}: {
  draft: ProductDraft;
  label: ProductLabel;
}): ReactElement {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  const flaggedListQuery = useFlaggedListQuery();
  const { barcodeKeys, scannedAt } = draft;
  const identity = { id: barcodeKeys[0], barcode: barcodeKeys[0], origin: 'member' } as const;
  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          variant="secondary"
          label={t('drafts.edit')}
          onPress={() => navigation.replace('AddProduct', { barcodeKeys })}
        />
      }
    >
      <QueryView query={flaggedListQuery} skeleton={<ProductDetailsSkeleton />}>
        {(flaggedList) => (
          <ProductDetails
            product={buildProduct({ ...label, ...identity }, { flaggedList, now: scannedAt })}
          >
            <Notice icon="time" color="warning" message={t('drafts.provisional')} />
          </ProductDetails>
        )}
      </QueryView>
    </Screen>
  );
}
