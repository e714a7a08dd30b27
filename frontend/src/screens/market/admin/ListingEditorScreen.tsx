import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/ui';
import { useMarketItemQuery } from '../../../hooks/market/useListings';
import type { ScreenProps } from '../../../navigation/routes';
import { ListingForm } from './ListingForm';

export function ListingEditorScreen({ route }: ScreenProps<'AdminListingEditor'>): ReactElement {
  const { t } = useTranslation('market');
  const itemQuery = useMarketItemQuery(route.params.productId);
  return (
    <QueryScreen title={t('adminListings.listing')} query={itemQuery}>
      {({ product, listing }) => <ListingForm product={product} listing={listing} />}
    </QueryScreen>
  );
}
