import type { Listing, ListingSort } from '@fuelmark/domain/listings';
import { TIERS } from '@fuelmark/domain/products';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  EmptyState,
  FixedScreen,
  OfflineNotice,
  PagedList,
  TabHeader,
  Toolbar,
} from '../../components/ui';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useListingsQuery } from '../../hooks/market/useListings';
import { useAppNavigation } from '../../navigation/routes';
import { ListingCard, ListingGridSkeleton } from './ListingCard';
import { ListingRow } from './ListingRow';
import { ShareDisclosure } from './ShareDisclosure';
import { SortButton } from './SortButton';

const TIER_FILTERS = ['all', ...TIERS] as const;

export function MarketScreen(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  const [sort, setSort] = useState<ListingSort>('tier');
  const [tier, setTier] = useState<(typeof TIER_FILTERS)[number]>('all');
  const listingsQuery = useListingsQuery({ sort, tier });
  const listRef = useRef<FlashListRef<Listing>>(null);
  useScrollToTop(listRef);

  const ListingItem = isCompact ? ListingRow : ListingCard;
  return (
    <FixedScreen
      header={
        <TabHeader
          title={t('common:tabs.Market')}
          trailing={<SortButton value={sort} onChange={setSort} />}
        />
      }
    >
      <Toolbar>
        <ChipBar
          options={TIER_FILTERS}
          getLabel={(option) => (option === 'all' ? t('allTiers') : t(`common:tiers.${option}`))}
          value={tier}
          onChange={setTier}
        />
        {isOnline && <ShareDisclosure />}
        {!isOnline && listingsQuery.data && <OfflineNotice />}
      </Toolbar>
      <PagedList
        // Another filter or order starts at the top.
        key={`${sort}/${tier}`}
        ref={listRef}
        layout={isCompact ? 'rows' : 'grid'}
        query={listingsQuery}
        renderItem={(listing) => (
          <ListingItem
            listing={listing}
            onPress={() => navigation.navigate('ItemDetail', { listingId: listing.id })}
          />
        )}
        skeleton={isCompact ? undefined : <ListingGridSkeleton />}
        empty={
          tier === 'all' ? (
            <EmptyState icon="storefront" title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <EmptyState
              icon="storefront"
              title={t('empty.tierTitle', { tier: t(`common:tiers.${tier}`) })}
              action={{ label: t('empty.showAll'), onPress: () => setTier('all') }}
            />
          )
        }
      />
    </FixedScreen>
  );
}
