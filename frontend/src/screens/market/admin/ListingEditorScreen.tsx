import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryView, Screen, SkeletonCards } from '../../../components/ui';
import { useMarketItemQuery } from '../../../hooks/market/useListings';
import type { ScreenProps } from '../../../navigation/routes';
import { ListingForm } from './ListingForm';

export function ListingEditorScreen({ route }: ScreenProps<'AdminListingEditor'>): ReactElement {
  const { t } = useTranslation('errors');
  const itemQuery = useMarketItemQuery(route.params.productId);
  const item = itemQuery.data;
  if (item?.product) return <ListingForm product={item.product} listing={item.listing} />;
  return (
    <Screen header={<Header />}>
      <QueryView query={itemQuery} skeleton={<SkeletonCards heights={[68, 200, 72, 72]} />}>
        {() => <EmptyState icon="cube" title={t('notFound')} />}
      </QueryView>
    </Screen>
  );
}
