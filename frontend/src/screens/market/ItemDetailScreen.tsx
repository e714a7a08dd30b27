import type { Listing } from '@fuelmark/domain/listings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductDetails } from '../../components/products/ProductDetails';
import { ReportSheet } from '../../components/ReportSheet';
import {
  Badge,
  EmptyState,
  Header,
  IconButton,
  LinkRow,
  ListCard,
  QueryView,
  Row,
  Screen,
  SkeletonCards,
  Text,
} from '../../components/ui';
import { useMarketItemQuery } from '../../hooks/market/useListings';
import { formatMoney } from '../../i18n/formatMoney';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { BuyButton } from './BuyButton';
import { formatStock } from './formatStock';
import { ListingImage } from './ListingImage';

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useTranslation('market');
  const { listingId } = route.params;
  const itemQuery = useMarketItemQuery(listingId);
  const [isReporting, setIsReporting] = useState(false);
  const { product, listing } = itemQuery.data ?? {};
  return (
    <Screen
      header={
        <Header
          trailing={
            listing && (
              <IconButton
                icon="flag-outline"
                variant="muted"
                label={t('item.report')}
                onPress={() => setIsReporting(true)}
              />
            )
          }
        />
      }
      footer={listing && <BuyButton listing={listing} />}
      onRefresh={itemQuery.refetch}
    >
      <QueryView query={itemQuery} skeleton={<SkeletonCards heights={[238, 52, 32, 86, 120]} />}>
        {() =>
          product && listing ? (
            <>
              <ListingImage listing={listing} variant="hero" />
              <ProductDetails product={product}>
                <PriceAndStock listing={listing} />
              </ProductDetails>
              <ProductActions productId={product.id} />
            </>
          ) : (
            <EmptyState
              icon="storefront"
              title={t('item.removed')}
              action={{ label: t('item.goBack'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryView>
      {isReporting && (
        <ReportSheet
          targetType="listing"
          targetId={listingId}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Screen>
  );
}

function PriceAndStock({ listing }: { listing: Listing }): ReactElement {
  const { price, currency, stock } = listing;
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="heading">{formatMoney(price, currency)}</Text>
      <Badge label={formatStock(stock)} color={stock === 0 ? 'silver' : 'success'} />
    </Row>
  );
}

function ProductActions({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <LinkRow
        icon="restaurant"
        title={t('detail.addToLog')}
        onPress={() => navigation.navigate('LogMeal', { productId })}
      />
      <LinkRow
        icon="create"
        title={t('report.title')}
        onPress={() => navigation.navigate('ReportProductError', { productId })}
      />
    </ListCard>
  );
}
