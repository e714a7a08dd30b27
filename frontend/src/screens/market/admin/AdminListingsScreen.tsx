import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FixedScreen, Header, PagedList } from '../../../components/ui';
import { useRecentListingsQuery } from '../../../hooks/market/useListings';
import type { ScreenProps } from '../../../navigation/routes';
import { ListingRow } from '../ListingRow';

export function AdminListingsScreen({ navigation }: ScreenProps<'AdminListings'>): ReactElement {
  const { t } = useTranslation('market');
  const listingsQuery = useRecentListingsQuery();
  return (
    <FixedScreen
      header={<Header title={t('adminListings.title')} />}
      footer={
        <Button
          icon="add"
          label={t('adminListings.create')}
          onPress={() => navigation.navigate('AdminListingProduct')}
        />
      }
    >
      <PagedList
        query={listingsQuery}
        renderItem={(listing) => (
          <ListingRow
            listing={listing}
            onPress={() => navigation.navigate('AdminListingEditor', { productId: listing.id })}
          />
        )}
        empty={
          <EmptyState
            icon="storefront"
            title={t('adminListings.emptyTitle')}
            message={t('adminListings.emptyMessage')}
          />
        }
      />
    </FixedScreen>
  );
}
